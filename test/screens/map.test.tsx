import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getLastCamera } from '@/lib/map/last-camera';

import { buildSquare, DEFAULT_POSITION, offsetPosition } from '../../dev/fake-api';
import { findMarker, moveMap, queryMarker } from '../support/map';
import { UTRECHT } from '../support/platform';
import { fakeApi, renderApp, restartApp } from '../support/render-app';

const PARIS = { lat: 48.8566, lon: 2.3522 };

const pressChip = (name) => fireEventAsync.press(screen.getByRole('checkbox', { name }));
const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

describe('start', () => {
  it('centres on the user', async () => {
    await renderApp({ position: UTRECHT });

    await waitFor(() => expect(getLastCamera()?.center.lon).toBeCloseTo(UTRECHT.lon));
  });

  it.each([
    ['location is denied', { permission: 'denied' }],
    ['the user is in Paris', { position: PARIS }],
  ])('shows both countries when %s', async (_name, device) => {
    fakeApi.createPlace({ point: { lat: 53.2, lon: 6.56 } });
    fakeApi.createPlace({ point: { lat: 49.68, lon: 5.81 } });

    await renderApp(device);

    expect(await screen.findByText('2 places in view')).toBeOnTheScreen();
  });

  it('returns to the last viewport', async () => {
    fakeApi.createPlace({ title: 'Far away', point: UTRECHT });
    await renderApp();
    await screen.findByLabelText('You are here');
    await moveMap(UTRECHT);

    await restartApp();

    expect(await findMarker('Far away')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  it('names the kind and the status of a place', async () => {
    fakeApi.createPlace({ title: 'Kraan' });

    await renderApp();

    expect(await screen.findByLabelText('Kraan, Water point, Unverified')).toBeOnTheScreen();
  });

  it.each([
    ['unverified', true],
    ['verified', false],
  ])('draws a zone that is %s with isDashed %s', async (status, isDashed) => {
    fakeApi.createPlace({ category: 'offleash_zone', status });

    await renderApp();

    expect(await screen.findByTestId('polygon')).toHaveProp('isDashed', isDashed);
  });

  it('draws a zone of which only a corner is in view', async () => {
    const center = offsetPosition(UTRECHT, 1_000, 1_000);
    fakeApi.createPlace({ category: 'dog_beach', polygon: buildSquare(center, 2_000) });
    await renderApp({ permission: 'denied' });

    await moveMap(UTRECHT, 18);

    expect(await screen.findByTestId('polygon')).toBeOnTheScreen();
  });

  it('zooms in when a cluster is pressed', async () => {
    fakeApi.createPlace({ title: 'First' });
    fakeApi.createPlace();
    await renderApp({ permission: 'denied' });

    await pressButton('2 places, zoom in');

    expect(await findMarker('First')).toBeOnTheScreen();
  });

  it('counts every place in the clusters of the server', async () => {
    const author = fakeApi.createUser();
    for (let index = 0; index < 301; index++) fakeApi.createPlace({ author });

    await renderApp({ permission: 'denied' });

    expect(await screen.findByText('301 places in view')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['Shop', { category: 'shop' }],
    ['Verified', { status: 'verified' }],
    ['Fenced', { category: 'offleash_zone', isFenced: true }],
    ['Swimming water', { category: 'dog_beach', hasSwimmingWater: true }],
    ['Dogs inside', { category: 'hospitality', dogsInside: true }],
  ])('%s keeps only the places that match', async (chipName, fields) => {
    fakeApi.createPlace({ title: 'Match', ...fields });
    fakeApi.createPlace({ title: 'Other', point: offsetPosition(DEFAULT_POSITION, 400) });
    await renderApp();
    await findMarker('Other');

    await pressChip(chipName);

    expect(await findMarker('Match')).toBeOnTheScreen();
    expect(queryMarker('Other')).toBeNull();
  });

  it('remembers them', async () => {
    await renderApp();
    await pressChip('Beach');

    await restartApp();

    expect(screen.getByRole('checkbox', { name: 'Beach' })).toBeChecked();
  });

  it('clears them in one press', async () => {
    await renderApp();
    await pressChip('Beach');

    await pressButton('Clear filters');

    expect(screen.getByRole('checkbox', { name: 'Beach' })).not.toBeChecked();
  });
});

describe('nearby list', () => {
  it('lists the nearest place first', async () => {
    fakeApi.createPlace({ title: 'Tap far', point: offsetPosition(DEFAULT_POSITION, 400) });
    fakeApi.createPlace({ title: 'Tap near', point: offsetPosition(DEFAULT_POSITION, 100) });
    await renderApp();

    await pressButton(/2 places in view/);

    const titles = screen.getAllByText(/^Tap/).map(({ props }) => props.children);
    expect(titles).toEqual(['Tap near', 'Tap far']);
  });

  it('renders no card while it is collapsed', async () => {
    fakeApi.createPlace({ title: 'Kraan' });

    await renderApp();

    await findMarker('Kraan');
    expect(screen.queryByText('Kraan', { includeHiddenElements: true })).toBeNull();
  });

  it('lists the nearest places when none is in view', async () => {
    fakeApi.createPlace({ title: 'Far away', point: UTRECHT });
    await renderApp();

    await pressButton(/No places in view/);

    expect(await screen.findByText('Far away')).toBeOnTheScreen();
  });

  it('returns to the same places after one of them is closed', async () => {
    fakeApi.createPlace({ title: 'Tap near' });
    fakeApi.createPlace({ title: 'Tap far', point: offsetPosition(DEFAULT_POSITION, 3000) });
    await renderApp();
    await screen.findByLabelText('You are here');
    await moveMap(DEFAULT_POSITION, 12);
    await pressButton(/2 places in view/);
    await fireEventAsync.press(screen.getByText('Tap near'));

    await pressButton('Close');

    expect(await screen.findByText('Tap far')).toBeOnTheScreen();
    expect(getLastCamera().zoom).toBe(12);
  });

  it('shows the current viewport after a place is closed', async () => {
    fakeApi.createPlace({ title: 'Kraan' });
    await renderApp();
    await fireEventAsync.press(await findMarker('Kraan'));
    await moveMap(UTRECHT);

    await pressButton('Close');

    expect(await screen.findByText('No places in view')).toBeOnTheScreen();
  });

  it('recovers from a failed load', async () => {
    fakeApi.createPlace({ title: 'Kraan' });
    const removeFault = fakeApi.addFault('GET /places', { status: 500 });
    await renderApp();
    await screen.findByText('Places didn’t load');
    removeFault();

    await pressButton('Try again');

    expect(await findMarker('Kraan')).toBeOnTheScreen();
  });
});

describe('locate me', () => {
  it('offers Settings when location is denied', async () => {
    const platform = await renderApp({ permission: 'denied' });
    await pressButton('Show my position');

    await pressButton('Open Settings');

    expect(platform.openSettings).toHaveBeenCalled();
  });

  it('says so when there is no fix', async () => {
    await renderApp({ position: null });

    await pressButton('Show my position');

    expect(await screen.findByText(/can’t find your position/)).toBeOnTheScreen();
  });

  it('stays on both countries for a user in Paris', async () => {
    await renderApp({ position: PARIS });

    await pressButton('Show my position');

    expect(await screen.findByText(/covers the Netherlands and Belgium/)).toBeOnTheScreen();
  });
});
