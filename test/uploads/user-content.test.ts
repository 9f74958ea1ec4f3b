/** Drafts and saved places, which exist only on the device. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getStoredDraft, storeDraft, toDraft } from '@/lib/places/draft';
import { savedPlacesStore, savePlace } from '@/lib/places/saved-places';
import { hydratePersistedStores } from '@/lib/storage';
import { toastStore } from '@/lib/toast';

import { fakeApi } from '../support/network';
import { resetStores } from '../support/resettable-zustand';
import { buildSubmission } from '../support/submissions';

import { member, platform, restartQueue, waitUntil } from './queue-harness';

const DRAFTS_KEY = 'kwispel.drafts';
const SAVED_PLACES_KEY = 'kwispel.savedPlaces';

/** Starts with `state` stored under `key`, and with nothing in memory. */
async function restartWithStoredState(key: string, state: object, { isReadable = true } = {}) {
  resetStores();
  await AsyncStorage.setItem(key, JSON.stringify({ state, version: 1 }));
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation();
  getItem.mockImplementation((readKey) =>
    readKey === key && !isReadable ? Promise.reject(new Error('Locked.')) : readItem(readKey),
  );
  await hydratePersistedStores();
  getItem.mockImplementation(readItem);
  await restartQueue();
}

// A failed read lasts until the next successful one.
afterEach(hydratePersistedStores);

describe('an invalid entry', () => {
  it('discards no other saved place', async () => {
    const place = fakeApi.createPlace();

    await restartWithStoredState(SAVED_PLACES_KEY, { places: [{ id: 7 }, place] });

    expect(savedPlacesStore.getState().places).toMatchObject([{ id: place.id }]);
  });

  it('discards no other account’s draft', async () => {
    const draft = toDraft(buildSubmission());

    await restartWithStoredState(DRAFTS_KEY, { draftByOwnerId: { other: 7, [member.id]: draft } });

    expect(getStoredDraft(member.id)).toEqual(draft);
  });
});

describe('after a failed read', () => {
  it('a new bookmark does not overwrite the stored ones', async () => {
    const place = fakeApi.createPlace();
    await restartWithStoredState(SAVED_PLACES_KEY, { places: [place] }, { isReadable: false });

    savePlace(fakeApi.createPlace());

    expect(await AsyncStorage.getItem(SAVED_PLACES_KEY)).toMatch(place.id);
  });

  it('the member is told that a new draft is not stored', async () => {
    await restartWithStoredState(DRAFTS_KEY, { draftByOwnerId: {} }, { isReadable: false });

    storeDraft(member.id, toDraft(buildSubmission()));
    await waitUntil(() => toastStore.getState().toast);

    expect(toastStore.getState().toast.message).toMatch('couldn’t store it');
  });

  it('the photo files of a draft stay', async () => {
    const draftByOwnerId = { [member.id]: toDraft(buildSubmission({ photoCount: 1 })) };

    await restartWithStoredState(DRAFTS_KEY, { draftByOwnerId }, { isReadable: false });

    expect(platform.photos.files.size).toBe(1);
  });
});
