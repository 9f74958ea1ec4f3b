import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { queryClient } from '@/lib/api/query-client';
import { removeCachedPlaces } from '@/lib/places/place-cache';
import { getPlaceKey } from '@/lib/places/queries';
import { MAX_SAVED_PLACE_COUNT, savedPlacesStore } from '@/lib/places/saved-places';

import { findMarker } from '../support/map';
import { renderPlace } from '../support/place-sheet';
import { fakeApi, renderApp, restartApp, returnToForeground } from '../support/render-app';
import { pressButton } from '../support/sign-in';

const openSavedTab = () => fireEventAsync.press(screen.getByLabelText(/^Saved, tab|^Saved$/));
const getList = () => within(screen.getByTestId('saved-places'));
const getRow = (place) => fakeApi.store.places.get(place.id);
const HIDING = { reason: 'closed', hiddenAt: '2027-01-01T00:00:00Z', moderatorId: null };

async function savePlace(placeOptions = {}, appOptions = {}) {
  const place = fakeApi.createPlace(placeOptions);
  await renderPlace(place, appOptions);
  await pressButton('Save place');
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByTestId('place-sheet')).toBeNull());
  return place;
}

it('leads from the empty list to the map', async () => {
  await renderApp();
  await openSavedTab();

  await pressButton('Explore the map');

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

it("lists a guest's saved zone with its leash rule", async () => {
  await savePlace({ category: 'dog_beach' });

  await openSavedTab();

  expect(getList().getByText('Off-leash all year')).toBeOnTheScreen();
});

it('returns to the list when a saved place is closed', async () => {
  const place = await savePlace();
  await openSavedTab();
  await fireEventAsync.press(getList().getByText(place.title));

  await pressButton('Close');

  expect(screen.getByTestId('saved-places')).toBeOnTheScreen();
});

it('drops a place whose bookmark is removed', async () => {
  const place = await savePlace();
  await openSavedTab();
  await fireEventAsync.press(getList().getByText(place.title));

  await pressButton('Remove from Saved');

  expect(savedPlacesStore.getState().places).toEqual([]);
});

it('opens a place offline after it has left the place cache', async () => {
  const place = await savePlace({ description: 'Behind the chapel' });
  await restartApp({ isOnline: false });
  await act(async () => {
    removeCachedPlaces(() => true);
    queryClient.clear();
  });
  await openSavedTab();

  await fireEventAsync.press(getList().getByText(place.title));

  expect(await screen.findByText('Behind the chapel')).toBeOnTheScreen();
});

it('refreshes a place that has changed', async () => {
  const place = await savePlace();
  getRow(place).title = 'New title';

  await openSavedTab();

  expect(await getList().findByText('New title')).toBeOnTheScreen();
});

it('drops a place that was deleted', async () => {
  const place = await savePlace();
  fakeApi.store.places.delete(place.id);

  await openSavedTab();

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

it('drops a place that was hidden, also for its author', async () => {
  const user = fakeApi.createUser();
  const place = await savePlace({ author: user }, { user });
  getRow(place).hiding = HIDING;

  await openSavedTab();

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

it('drops a hidden place as soon as the map is refreshed', async () => {
  const place = await savePlace({ title: 'Kraan' });
  await findMarker('Kraan');
  getRow(place).hiding = HIDING;

  await returnToForeground();

  await waitFor(() => expect(savedPlacesStore.getState().places).toEqual([]));
});

it('keeps a place that has left the place cache but still exists', async () => {
  const place = await savePlace();
  getRow(place).title = 'New title';

  await act(async () => removeCachedPlaces(() => true));

  await waitFor(() => expect(savedPlacesStore.getState().places[0].title).toBe('New title'));
});

it('says so when the device cannot store a bookmark', async () => {
  await renderPlace(fakeApi.createPlace());
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

  await pressButton('Save place');

  expect(await screen.findByText(/couldn’t store it/)).toBeOnTheScreen();
});

it('keeps a place whose refresh fails', async () => {
  const place = await savePlace();
  fakeApi.addFault('GET /places/:id', { drop: true });

  await openSavedTab();

  await waitFor(() =>
    expect(queryClient.getQueryState(getPlaceKey(place.id)).status).toBe('error'),
  );
  expect(getList().getByText(place.title)).toBeOnTheScreen();
});

it('says when the list is full', async () => {
  const place = fakeApi.createPlace();
  await renderPlace(place);
  const places = Array.from({ length: MAX_SAVED_PLACE_COUNT }, (_, index) => ({
    ...place,
    id: `${index}`,
  }));
  await act(async () => savedPlacesStore.setState({ places }));

  await pressButton('Save place');

  expect(await screen.findByText(/^You can save up to 200 places/)).toBeOnTheScreen();
});
