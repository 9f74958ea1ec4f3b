import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { PlaceMarker } from '@/components/map/place-marker';
import { endSession, getProfile } from '@/lib/auth/session';

import { DEFAULT_POSITION, offsetPosition } from '../../dev/fake-api';
import { findMarker, moveMap, queryMarker } from '../support/map';
import { UTRECHT } from '../support/platform';
import {
  fakeApi,
  renderApp,
  restartApp,
  returnToForeground,
  setOnline,
} from '../support/render-app';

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

  it('shows a place that another device adds', async () => {
    await renderMapWithPlace();
    const point = offsetPosition(DEFAULT_POSITION, 400);

    fakeApi.publishPlaceChange(fakeApi.createPlace({ title: 'New', point }));

    expect(await findMarker('New')).toBeOnTheScreen();
  });

  it('catches up after a reconnect', async () => {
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

  it('continues as a guest when the token is refused on a read', async () => {
    await renderMapWithPlace({ user: fakeApi.createUser() });
    fakeApi.revokeSessions();
    fakeApi.createPlace({ title: 'Far away', point: UTRECHT });

    await moveMap(UTRECHT);

    expect(await findMarker('Far away')).toBeOnTheScreen();
    expect(getProfile()).toBeNull();
  });
});
