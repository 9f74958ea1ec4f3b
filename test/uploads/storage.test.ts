import AsyncStorage from '@react-native-async-storage/async-storage';

import { getStoredDraft, storeDraft, toDraft } from '@/lib/places/draft';
import { discardUploadsOf, submitPlace } from '@/lib/uploads/actions';
import { getPhotoUri } from '@/lib/uploads/photo-files';
import { uploadStore } from '@/lib/uploads/store';

import { fakeApi } from '../support/network';
import { buildSubmission, createPhotoFile } from '../support/submissions';

import {
  advanceClock,
  listUploads,
  member,
  platform,
  restartQueue,
  setOnline,
  waitUntil,
  waitUntilIdle,
} from './queue-harness';

const PLACE_ID = '0b0e6c6e-3f0a-4d52-9c53-5b1f1f0f7a11';

const getStorageKey = (id: string) => `kwispel.upload.${member.id}.${id}`;

async function listStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('kwispel.upload.'));
}

it('stores an entry before it sends it', async () => {
  const submission = buildSubmission();
  fakeApi.holdRequests('POST /places');

  void submitPlace(member.id, submission);
  await waitUntil(() => fakeApi.listRequests('POST /places').length > 0);

  expect(await listStorageKeys()).toEqual([getStorageKey(submission.id)]);
});

it('sends an entry that version 1 stored', async () => {
  const storedEntry = `{"version":1,"kind":"place","id":"${PLACE_ID}","placeId":"${PLACE_ID}",
    "ownerId":"${member.id}","queuedAt":1,"rateLimitedUntil":0,"refusal":null,"allowDuplicate":false,
    "content":{"category":"shop","point":{"lat":50.84,"lon":5.69},"polygon":null,"title":"Stored",
    "description":"","venueType":null,"dogsInside":null,"seasonal":null,"seasonNote":null,
    "leashPeriods":[],"defaultLeashRule":null,"isFenced":null,"hasSwimmingWater":null,
    "hasLighting":null,"isClosedInWinter":null}}`;
  await AsyncStorage.setItem(getStorageKey(PLACE_ID), storedEntry);

  await restartQueue();
  await waitUntilIdle();

  expect(fakeApi.findPlace(PLACE_ID)?.title).toBe('Stored');
});

it('uploads a queued photo after a restart with a new document path', async () => {
  const submission = buildSubmission({ photoCount: 1 });
  setOnline(false);
  await submitPlace(member.id, submission);

  platform.photos.documentUri = 'file:///updated';
  await restartQueue();
  setOnline(true);
  await waitUntilIdle();

  expect(getPhotoUri(submission.photoIds[0])).toMatch('file:///updated/');
  expect(fakeApi.store.photos.size).toBe(1);
});

it('stores the draft again when the server rejects its place', async () => {
  const submission = buildSubmission();
  storeDraft(member.id, toDraft(submission));
  fakeApi.addFault('POST /places', { status: 500 });

  await expect(submitPlace(member.id, submission)).rejects.toThrow('500');

  expect(getStoredDraft(member.id)).toEqual(toDraft(submission));
});

describe('a failed write', () => {
  it('rejects, sends nothing and keeps the draft', async () => {
    const submission = buildSubmission();
    storeDraft(member.id, toDraft(submission));
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('The disk is full.'));

    await expect(submitPlace(member.id, submission)).rejects.toThrow('Free up some space');

    expect(fakeApi.listRequests('POST /places')).toEqual([]);
    expect(getStoredDraft(member.id)).toBeDefined();
  });

  it('after the server’s answer doubles nothing', async () => {
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('The disk is busy.'));
    await submitPlace(member.id, buildSubmission());

    await advanceClock(2_000);

    expect(fakeApi.listPlaces()).toHaveLength(1);
    expect(await listStorageKeys()).toEqual([]);
  });
});

describe.each([
  ['truncated', '{"version":1,"kind":"pho'],
  ['from a newer version', '{"version":2,"kind":"video"}'],
])('an entry that is %s', (_name, storedText) => {
  let photoId: string;

  beforeEach(async () => {
    photoId = createPhotoFile();
    await AsyncStorage.setItem(getStorageKey(photoId), storedText);
    await restartQueue();
  });

  it('is reported', () => {
    expect(uploadStore.getState().unreadableKeys).toEqual([{ ownerId: member.id, id: photoId }]);
  });

  it('stays stored, with its file, while other entries are sent', async () => {
    await submitPlace(member.id, buildSubmission());

    expect(await AsyncStorage.getItem(getStorageKey(photoId))).toBe(storedText);
    expect(platform.photos.files.size).toBe(1);
  });
});

it('keeps entries and files through a start on which storage cannot be read', async () => {
  setOnline(false);
  await submitPlace(member.id, buildSubmission({ photoCount: 1 }));
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('The database is locked.'));
  await restartQueue();

  await restartQueue();

  expect(listUploads()).toHaveLength(2);
  expect(platform.photos.files.size).toBe(1);
});

it('removes on start only the files that no entry or draft uses', async () => {
  const submission = buildSubmission({ photoCount: 1 });
  storeDraft(member.id, toDraft(submission));
  createPhotoFile();

  await restartQueue();

  expect([...platform.photos.files.keys()]).toEqual([`${submission.photoIds[0]}.jpg`]);
});

it('leaves nothing of a deleted account', async () => {
  setOnline(false);
  await submitPlace(member.id, buildSubmission({ photoCount: 1 }));
  storeDraft(member.id, toDraft(buildSubmission({ photoCount: 1 })));

  await discardUploadsOf(member.id);

  expect(await listStorageKeys()).toEqual([]);
  expect(getStoredDraft(member.id)).toBeUndefined();
  expect(platform.photos.files.size).toBe(0);
});
