import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { PlaceMarker } from '@/components/map/place-marker';
import { queryClient } from '@/lib/api/query-client';
import { endSession, getProfile, profileStore } from '@/lib/auth/session';
import { toggleFilterFlag } from '@/lib/places/filters';
import { removeCachedPlaces } from '@/lib/places/place-cache';
import { createPlaceQuery, getPlaceKey } from '@/lib/places/queries';
import { ratePlace } from '@/lib/places/writes';

import { DEFAULT_POSITION, offsetPosition } from '../../dev/fake-api';
import { findMarker, moveMap, queryMarker } from '../support/map';
import { renderPlace } from '../support/place-sheet';
import { UTRECHT } from '../support/platform';
import {
  fakeApi,
  renderApp,
  restartApp,
  returnToForeground,
  setOnline,
} from '../support/render-app';
import { pressButton } from '../support/sign-in';

async function renderMapWithPlace(options = {}) {
  const place = fakeApi.createPlace({ title: 'Kraan' });
  await renderApp(options);
  await findMarker('Kraan');
  return place;
}

describe('offline', () => {
  it('shows the banner', async () => {
    await renderApp({ isOnline: false });

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('shows a visited area at another zoom, after a restart', async () => {
    await renderMapWithPlace();
    await moveMap(UTRECHT);
    await restartApp({ isOnline: false });

    await moveMap(offsetPosition(DEFAULT_POSITION, 20), 18);

    expect(await findMarker('Kraan')).toBeOnTheScreen();
  });

  it('draws cached places before the first response', async () => {
    await renderMapWithPlace();
    fakeApi.holdRequests('GET /places');

    await restartApp();

    expect(queryMarker('Kraan')).toBeOnTheScreen();
  });

  it('falls back to the cache when a request times out', async () => {
    await renderMapWithPlace();
    const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());

    await restartApp();

    expect(await findMarker('Kraan')).toBeOnTheScreen();
    expect(timeout).toHaveBeenCalledWith(15_000);
    timeout.mockRestore();
  });

  it.each([
    ['is not JSON', '{"state":'],
    ['has another shape', '{"state":{"places":[{"id":7}]},"version":1,"buster":"1"}'],
    ['has another version', '{"state":{"places":[]},"version":99}'],
  ])('starts when the stored cache %s', async (_name, storedText) => {
    await AsyncStorage.setItem('kwispel.places', storedText);
    await AsyncStorage.setItem('kwispel.queries', storedText);
    fakeApi.createPlace({ title: 'Kraan' });
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const error = jest.spyOn(console, 'error').mockImplementation();

    await renderApp();

    expect(await findMarker('Kraan')).toBeOnTheScreen();
    [warn, error].forEach((spy) => spy.mockRestore());
  });
});

describe('refresh', () => {
  it('removes a deleted place from the stored cache', async () => {
    const place = await renderMapWithPlace();
    fakeApi.store.places.delete(place.id);
    await returnToForeground();
    await waitFor(() => expect(queryMarker('Kraan')).toBeNull());

    await restartApp({ isOnline: false });

    expect(queryMarker('Kraan')).toBeNull();
  });

  it('removes the stored detail of a place that is no longer listed', async () => {
    const place = fakeApi.createPlace({ title: 'Kraan' });
    await renderPlace(place);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('kwispel.queries')).toMatch('Kraan'),
    );
    await pressButton('Close');
    fakeApi.store.places.delete(place.id);

    await returnToForeground();

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('kwispel.queries')).not.toMatch('Kraan'),
    );
  });

  it('stores nothing at the start of a request for a place', async () => {
    const place = await renderMapWithPlace();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    fakeApi.holdRequests('GET /places/:id');
    jest.mocked(AsyncStorage.setItem).mockClear();

    void queryClient.prefetchQuery(createPlaceQuery(place.id));
    await waitFor(() => expect(fakeApi.listRequests('GET /places/:id')).toHaveLength(1));

    expect(AsyncStorage.setItem).not.toHaveBeenCalledWith('kwispel.queries', expect.anything());
  });

  it('keeps the cached places that a filter left out of a response', async () => {
    await renderMapWithPlace();
    await act(async () => toggleFilterFlag('verified'));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await setOnline(false);

    await act(async () => toggleFilterFlag('verified'));

    expect(queryMarker('Kraan')).toBeOnTheScreen();
  });

  it('loads evicted places again on a return to their viewport', async () => {
    fakeApi.createPlace({ title: 'Far away', point: UTRECHT });
    await renderMapWithPlace();
    await moveMap(UTRECHT);
    await findMarker('Far away');
    await moveMap(DEFAULT_POSITION);
    await act(async () => removeCachedPlaces(() => true));

    await moveMap(UTRECHT);

    expect(await findMarker('Far away')).toBeOnTheScreen();
  });

  it('discards a pending response that a live update has outdated', async () => {
    await renderMapWithPlace();
    const requestCount = fakeApi.listRequests('GET /places').length;
    fakeApi.holdRequests('GET /places', { count: 1, afterCommit: true });
    await moveMap(UTRECHT);
    await waitFor(() => expect(fakeApi.listRequests('GET /places')).toHaveLength(requestCount + 1));

    fakeApi.publishPlaceChange(fakeApi.createPlace({ title: 'New', point: UTRECHT }));

    expect(await findMarker('New')).toBeOnTheScreen();
  });

  it('shows a place that another device adds', async () => {
    await renderMapWithPlace();
    const point = offsetPosition(DEFAULT_POSITION, 400);

    fakeApi.publishPlaceChange(fakeApi.createPlace({ title: 'New', point }));

    expect(await findMarker('New')).toBeOnTheScreen();
  });

  it('refetches after a reconnect', async () => {
    await renderMapWithPlace();
    await setOnline(false);
    fakeApi.createPlace({ title: 'New', point: offsetPosition(DEFAULT_POSITION, 400) });

    await setOnline(true);

    expect(await findMarker('New')).toBeOnTheScreen();
  });

  it('renders no unchanged marker again after a pan', async () => {
    await renderMapWithPlace();
    const getMarkerElement = () => screen.UNSAFE_getByType(PlaceMarker.type).children[0].props;
    const propsBefore = getMarkerElement();
    fakeApi.createPlace({ title: 'New', point: offsetPosition(DEFAULT_POSITION, 400) });

    await moveMap(offsetPosition(DEFAULT_POSITION, 500), 15);
    await findMarker('New');

    expect(screen.UNSAFE_getAllByType(PlaceMarker.type).map((m) => m.children[0].props)).toContain(
      propsBefore,
    );
  });
});

describe('accounts', () => {
  it('shows the next user no hidden place of the previous one', async () => {
    const author = fakeApi.createUser();
    fakeApi.createPlace({ title: 'Kraan', author, status: 'hidden' });
    await renderApp({ user: author });
    await findMarker('Kraan');
    await setOnline(false);

    await act(endSession);

    expect(queryMarker('Kraan')).toBeNull();
  });

  it('shows the next user no rating of the previous one', async () => {
    const place = fakeApi.createPlace();
    await renderPlace(place, { user: fakeApi.createUser() });
    await act(() => ratePlace(place.id, 4));
    await screen.findByRole('radio', { name: '4 stars', checked: true });
    await setOnline(false);

    await act(endSession);

    await waitFor(() => expect(screen.getByRole('radio', { name: '4 stars' })).not.toBeChecked());
  });

  it('shows a guest no rating whose response arrives after the sign-out', async () => {
    const place = fakeApi.createPlace();
    await renderPlace(place, { user: fakeApi.createUser() });
    const releaseResponse = fakeApi.holdRequests('PUT /places/:id/rating', { afterCommit: true });
    const rating = ratePlace(place.id, 4);
    await waitFor(() => expect(fakeApi.findPlace(place.id).ratingSum).toBe(4));
    await act(endSession);

    releaseResponse();
    await act(() => rating);

    expect(queryClient.getQueryData(getPlaceKey(place.id))?.ownRating).not.toBe(4);
  });

  it('ends a session whose stored token and profile belong to different members', async () => {
    await renderApp({ user: fakeApi.createUser() });
    await act(async () => profileStore.setState({ profile: fakeApi.createUser() }));

    await restartApp();

    await waitFor(() => expect(getProfile()).toBeNull());
  });

  it('continues as a guest when the token is refused on a read', async () => {
    await renderMapWithPlace({ user: fakeApi.createUser() });
    fakeApi.revokeSessions();
    fakeApi.createPlace({ title: 'Far away', point: UTRECHT });

    await moveMap(UTRECHT);

    expect(await findMarker('Far away')).toBeOnTheScreen();
    expect(getProfile()).toBeNull();
  });
});
