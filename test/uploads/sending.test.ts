import { focusManager } from '@tanstack/react-query';

import { HOUR_MS } from '@/constants/durations';
import { endSession } from '@/lib/auth/session';
import { toastStore } from '@/lib/toast';
import {
  discardUpload,
  mergeIntoExistingPlace,
  queuePhotos,
  retryUpload,
  submitPlace,
} from '@/lib/uploads/actions';
import { getOwnUploads } from '@/lib/uploads/store';
import { describeUploadReason } from '@/lib/uploads/upload-state';

import { fakeApi } from '../support/network';
import { buildSubmission, createPhotoFile } from '../support/submissions';

import {
  advanceClock,
  listUploads,
  member,
  platform,
  restartQueue,
  setOnline,
  signIn,
  waitUntil,
  waitUntilIdle,
} from './queue-harness';

const PARIS = { lat: 48.86, lon: 2.35 };
const LOST_RESPONSE = { afterCommit: true, drop: true, count: 1 };

async function queueOffline(...submissions) {
  setOnline(false);
  for (const submission of submissions) await submitPlace(member.id, submission);
}

async function restoreConnection() {
  setOnline(true);
  await waitUntilIdle();
}

const listTitles = () => fakeApi.listPlaces().map(({ title }) => title);
const countRequests = (route: string) => fakeApi.listRequests(route).length;

describe('with the form open', () => {
  it('sends the place at once and empties the queue', async () => {
    expect(await submitPlace(member.id, buildSubmission())).toBe('sent');
    expect(listUploads()).toEqual([]);
  });

  it('keeps the place when no response arrives', async () => {
    fakeApi.addFault('POST /places', { drop: true });

    expect(await submitPlace(member.id, buildSubmission())).toBe('waiting');
    expect(listUploads()).toHaveLength(1);
  });

  it.each([422, 429, 500])('gives the place and its photo back after a %i', async (status) => {
    fakeApi.addFault('POST /places', { status });

    const submitting = submitPlace(member.id, buildSubmission({ photoCount: 1 }));

    await expect(submitting).rejects.toMatchObject({ status });
    expect(listUploads()).toEqual([]);
    expect(platform.photos.files.size).toBe(1);
  });

  it('stores one place when it is submitted twice at once', async () => {
    const submission = buildSubmission();

    await Promise.all([submitPlace(member.id, submission), submitPlace(member.id, submission)]);

    expect(fakeApi.listPlaces()).toHaveLength(1);
  });

  it('applies a change made after an error that hid the commit', async () => {
    const submission = buildSubmission({ title: 'Typo' });
    fakeApi.addFault('POST /places', { afterCommit: true, status: 502, count: 1 });
    await submitPlace(member.id, submission).catch(() => undefined);

    await submitPlace(member.id, {
      ...submission,
      content: { ...submission.content, title: 'Fixed' },
    });

    expect(listTitles()).toEqual(['Fixed']);
  });

  it('keeps a refused entry when its edit is refused too', async () => {
    const submission = buildSubmission({ point: PARIS, photoCount: 1 });
    await queueOffline(submission);
    await restoreConnection();
    const refusedUploads = listUploads();

    await submitPlace(member.id, { ...submission, photoIds: [] }).catch(() => undefined);

    expect(listUploads()).toEqual(refusedUploads);
  });
});

describe('in the background', () => {
  it('sends on reconnect, in order', async () => {
    await queueOffline(buildSubmission({ title: 'First' }), buildSubmission({ title: 'Second' }));

    await restoreConnection();

    expect(listTitles()).toEqual(['First', 'Second']);
  });

  it('sends on start', async () => {
    fakeApi.addFault('POST /places', { drop: true, count: 1 });
    await submitPlace(member.id, buildSubmission());

    await restartQueue();
    await waitUntilIdle();

    expect(fakeApi.listPlaces()).toHaveLength(1);
  });

  it('sends on return to the foreground', async () => {
    fakeApi.addFault('POST /places', { drop: true, count: 1 });
    await submitPlace(member.id, buildSubmission());

    focusManager.setFocused(true);
    await waitUntilIdle();

    expect(fakeApi.listPlaces()).toHaveLength(1);
  });

  it('stores and charges a place once when its response is lost', async () => {
    fakeApi.store.limits.places.maxHitCount = 1;
    fakeApi.addFault('POST /places', LOST_RESPONSE);
    await submitPlace(member.id, buildSubmission());

    await advanceClock(2_000);

    expect(fakeApi.listPlaces()).toHaveLength(1);
    expect(listUploads()).toEqual([]);
  });

  it('sends an entry that is added while another is in flight', async () => {
    const place = fakeApi.createPlace();
    const release = fakeApi.holdRequests('POST /places/:id/photos');
    await queuePhotos(member.id, place.id, [createPhotoFile()]);
    await waitUntil(() => countRequests('POST /places/:id/photos') === 1);

    await queuePhotos(member.id, place.id, [createPhotoFile()]);
    release();
    await waitUntilIdle();

    expect(fakeApi.store.photos.size).toBe(2);
  });

  it('doubles the delay after each server error', async () => {
    fakeApi.addFault('POST /places', { status: 500 });
    await queueOffline(buildSubmission());
    await restoreConnection();

    const requestCounts = [];
    for (const durationMs of [1_999, 1, 3_999, 1]) {
      await advanceClock(durationMs);
      requestCounts.push(countRequests('POST /places'));
    }

    expect(requestCounts).toEqual([1, 2, 2, 3]);
  });

  it('sends later entries while the first keeps failing', async () => {
    fakeApi.addFault('POST /places', { status: 500, count: 1 });
    await queueOffline(buildSubmission({ title: 'First' }), buildSubmission({ title: 'Second' }));

    await restoreConnection();

    expect(listTitles()).toEqual(['Second']);
  });

  it('does not bring back an entry that was discarded in flight', async () => {
    const release = fakeApi.holdRequests('POST /places', { status: 422 });
    await queueOffline(buildSubmission());
    setOnline(true);
    await waitUntil(() => countRequests('POST /places') === 1);

    await discardUpload(listUploads()[0]);
    release();
    await waitUntilIdle();

    expect(listUploads()).toEqual([]);
  });
});

describe('the 21st place of the day', () => {
  beforeEach(async () => {
    await queueOffline(...Array.from({ length: 21 }, () => buildSubmission()));
    await restoreConnection();
  });

  it('says how long it waits', () => {
    expect(listUploads().map(describeUploadReason)).toEqual([
      'You’ve reached today’s limit. We’ll send it in 24 hours.',
    ]);
  });

  it('is not sent before Retry-After, also after a restart', async () => {
    await restartQueue();
    await advanceClock(23 * HOUR_MS);

    expect(countRequests('POST /places')).toBe(21);
  });

  it('is sent after Retry-After', async () => {
    await advanceClock(24 * HOUR_MS);

    expect(fakeApi.listPlaces()).toHaveLength(21);
  });
});

describe('photos', () => {
  it('follow their place, in the order in which they were picked', async () => {
    const submission = buildSubmission({ photoCount: 3 });
    await queueOffline(submission);
    await restartQueue();

    await restoreConnection();

    expect([...fakeApi.store.photos.keys()]).toEqual(submission.photoIds);
  });

  it('wait while their place is refused', async () => {
    await queueOffline(buildSubmission({ point: PARIS, photoCount: 1 }));

    await restoreConnection();

    expect(countRequests('POST /places/:id/photos')).toBe(0);
  });

  it('are stored once when the response is lost', async () => {
    fakeApi.addFault('POST /places/:id/photos', LOST_RESPONSE);
    await submitPlace(member.id, buildSubmission({ photoCount: 1 }));

    await advanceClock(2_000);

    expect(fakeApi.store.photos.size).toBe(1);
    expect(listUploads()).toEqual([]);
  });

  it('leave no file once sent', async () => {
    await submitPlace(member.id, buildSubmission({ photoCount: 2 }));
    await waitUntilIdle();

    expect(platform.photos.files.size).toBe(0);
  });

  it('fail for a deleted place without blocking later entries', async () => {
    const [deletedPlace, place] = [fakeApi.createPlace(), fakeApi.createPlace()];
    setOnline(false);
    await queuePhotos(member.id, deletedPlace.id, [createPhotoFile()]);
    await queuePhotos(member.id, place.id, [createPhotoFile()]);
    fakeApi.store.places.delete(deletedPlace.id);

    await restoreConnection();

    expect(listUploads()).toMatchObject([{ refusal: { code: 'not_found' } }]);
    expect(fakeApi.findPlace(place.id).photos).toHaveLength(1);
  });

  it('are never retried once the server cannot read them', async () => {
    fakeApi.addFault('POST /places/:id/photos', { code: 'unsupported_image' });
    await submitPlace(member.id, buildSubmission({ photoCount: 1 }));

    await advanceClock(HOUR_MS);

    expect(countRequests('POST /places/:id/photos')).toBe(1);
  });

  it('need attention when their file is gone', async () => {
    await queueOffline(buildSubmission({ photoCount: 1 }));
    platform.photos.files.clear();

    await restoreConnection();

    expect(listUploads()).toMatchObject([{ refusal: { code: 'unsupported_image' } }]);
  });

  it('stay queued when a captive portal answers 200', async () => {
    platform.photos.uploadFile = async () => ({ status: 200, body: '<h1>Free Wi-Fi</h1>' });

    await submitPlace(member.id, buildSubmission({ photoCount: 1 }));
    await waitUntilIdle();

    expect(listUploads()).toMatchObject([{ kind: 'photo', refusal: null }]);
  });

  it('are discarded with their place', async () => {
    await queueOffline(buildSubmission({ photoCount: 2 }));

    await discardUpload(listUploads()[0]);

    expect(listUploads()).toEqual([]);
    expect(platform.photos.files.size).toBe(0);
  });
});

describe('a duplicate', () => {
  let existingPlace, submission;

  beforeEach(async () => {
    existingPlace = fakeApi.createPlace({ category: 'shop' });
    submission = buildSubmission({ point: existingPlace.point, photoCount: 2 });
    await queueOffline(submission);
    await restoreConnection();
  });

  it('is added once its owner says that it differs', async () => {
    await retryUpload(submission.id, { allowDuplicate: true });
    await waitUntilIdle();

    expect(fakeApi.findPlace(submission.id).photos).toHaveLength(2);
  });

  it('gives its photos to the existing place', async () => {
    await mergeIntoExistingPlace(member.id, submission, existingPlace.id);
    await waitUntilIdle();

    expect(fakeApi.listPlaces()).toMatchObject([{ id: existingPlace.id, photos: [{}, {}] }]);
  });
});

describe('accounts', () => {
  it('neither shows nor sends the entries of another account', async () => {
    await queueOffline(buildSubmission());
    await endSession();
    await signIn(fakeApi.createUser());

    await restoreConnection();

    expect(getOwnUploads()).toEqual([]);
    expect(countRequests('POST /places')).toBe(0);
  });

  it('sends no follow-up as the account that signed in meanwhile', async () => {
    fakeApi.addFault('POST /places', LOST_RESPONSE);
    await submitPlace(member.id, buildSubmission());
    const release = fakeApi.holdRequests('POST /places');
    jest.advanceTimersByTime(2_000);
    await waitUntil(() => countRequests('POST /places') === 2);

    await signIn(fakeApi.createUser());
    release();
    await waitUntilIdle();

    expect(countRequests('PATCH /places/:id')).toBe(0);
  });

  it.each(['POST /places', 'POST /places/:id/photos'])(
    'asks to sign in after a 401 on %s',
    async (route) => {
      fakeApi.addFault(route, { status: 401 });
      await queueOffline(buildSubmission({ photoCount: 1 }));

      await restoreConnection();

      expect(toastStore.getState().toast?.message).toBe('Sign in again to send what you saved.');
    },
  );

  it('resumes when the same account signs in again', async () => {
    await queueOffline(buildSubmission());
    fakeApi.revokeSessions();
    await restoreConnection();

    await signIn(member);
    await waitUntilIdle();

    expect(fakeApi.listPlaces()).toMatchObject([{ authorId: member.id }]);
  });
});
