import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/lib/navigation';

import { findMarker } from '../support/map';
import { fakeApi, openUrl, renderApp, restartApp, returnToForeground } from '../support/render-app';

const getOpenPlaceId = () => navigationRef.getCurrentRoute()?.params?.placeId;

async function renderMapWithPlace(options = {}) {
  fakeApi.createPlace({ title: 'First tap' });
  await renderApp(options);
  await findMarker('First tap');
}

it("starts in the device's language", async () => {
  await renderApp({ language: 'nl' });

  expect(screen.getByRole('checkbox', { name: 'Strand' })).toBeOnTheScreen();
});

it('opens the place of the link that starts it', async () => {
  const place = fakeApi.createPlace();

  await renderApp({ initialUrl: `kwispel://p/${place.id}` });

  expect(getOpenPlaceId()).toBe(place.id);
});

it('closes the screen on top for a link to a place', async () => {
  const place = fakeApi.createPlace({ title: 'Kraan' });
  await renderApp();
  await fireEventAsync.press(await screen.findByText('Search a place or address'));

  await openUrl(`kwispel://p/${place.id}`);

  expect(await screen.findByRole('heading', { name: 'Kraan' })).toBeOnTheScreen();
  expect(screen.getAllByTestId('map', { includeHiddenElements: true })).toHaveLength(1);
});

it('opens the place of a link that arrives while it runs', async () => {
  const place = fakeApi.createPlace();
  await renderApp();

  await openUrl(`kwispel://p/${place.id}`);

  expect(getOpenPlaceId()).toBe(place.id);
});

it('keeps the session over a restart', async () => {
  const user = fakeApi.createUser();
  await renderMapWithPlace({ user });
  const requestCount = fakeApi.listRequests('GET /places').length;

  await restartApp();

  await waitFor(() =>
    expect(fakeApi.listRequests('GET /places')[requestCount].userId).toBe(user.id),
  );
});

it('refetches on a return to the foreground', async () => {
  await renderMapWithPlace();
  fakeApi.createPlace({ title: 'Second tap' });

  await returnToForeground();

  expect(await findMarker('Second tap')).toBeOnTheScreen();
});
