import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fonts } from '@/constants/theme';
import { navigationRef } from '@/lib/navigation';
import { removeCachedPlaces } from '@/lib/places/place-cache';

import { DEFAULT_POSITION, offsetPosition } from '../../dev/fake-api';
import { fakeApi, renderApp, restartApp, setOnline } from '../support/render-app';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
const pressButton = async (name: string | RegExp) => fireEvent.press(await findButton(name));
const openSearch = () => pressButton('Search a place or address');
const typeQuery = (text: string) => fireEvent.changeText(screen.getByRole('searchbox'), text);
const submitQuery = () => fireEvent(screen.getByRole('searchbox'), 'submitEditing');
const getRoute = () => navigationRef.getCurrentRoute();

async function searchFor(text: string, appOptions = {}) {
  await renderApp(appOptions);
  await openSearch();
  typeQuery(text);
}

async function renderMapWithCachedPlace(title: string) {
  fakeApi.createPlace({ title });
  await renderApp();
  await screen.findAllByLabelText(new RegExp(`^${title},`));
}

describe('results', () => {
  it('lists places above addresses and towns', async () => {
    fakeApi.createGeocodeResult({ name: 'Sint Pieterskade', kind: 'street' });
    fakeApi.createPlace({ title: 'Kraan Sint Pieter' });

    await searchFor('sint pie');

    const rows = await screen.findAllByRole('button', { name: /Sint Pieter/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/^Kraan Sint Pieter/);
  });

  it('tells namesakes apart by kind, area and distance', async () => {
    const position = offsetPosition(DEFAULT_POSITION, 15_000, 0);
    const station = { name: 'Hasselt', kind: 'station', parent: 'Limburg', country: 'BE' } as const;
    fakeApi.createGeocodeResult({ ...station, ...position });

    await searchFor('hasselt');

    expect(await findButton(/^Hasselt, Station · Limburg, Belgium, 15\skm$/)).toBeOnTheScreen();
  });

  it('shows no distance without a position', async () => {
    fakeApi.createGeocodeResult({ name: 'Utrecht' });

    await searchFor('utrecht', { permission: 'denied' });

    expect(await findButton('Utrecht, Netherlands')).toBeOnTheScreen();
  });

  it('shows the alternate name that matched', async () => {
    fakeApi.createGeocodeResult({ name: 'Liège', matchedName: 'Luik' });

    await searchFor('luik');

    expect(await findButton(/^Luik \(Liège\)/)).toBeOnTheScreen();
  });

  it('shows the places after the third on request', async () => {
    fakeApi.createGeocodeResult({ name: 'Breda' });
    for (const number of [1, 2, 3, 4]) fakeApi.createPlace({ title: `Breda ${number}` });
    await searchFor('breda');

    await pressButton('More');

    expect(screen.getAllByRole('button', { name: /^Breda \d/ })).toHaveLength(4);
  });

  it('sends one request for a burst of keystrokes', async () => {
    await searchFor('a');
    typeQuery('am');
    typeQuery('ams');

    await screen.findByText('No trace of that');

    expect(fakeApi.listRequests('GET /geocode').map(({ query }) => query.q)).toEqual(['ams']);
  });

  it('stays on the last query when an earlier reply arrives late', async () => {
    fakeApi.createGeocodeResult({ name: 'Amersfoort' });
    fakeApi.createGeocodeResult({ name: 'Amsterdam' });
    const releaseFirstReply = fakeApi.holdRequests('GET /geocode', { count: 1 });
    await searchFor('am');
    await waitFor(() => expect(fakeApi.listRequests('GET /geocode')).toHaveLength(1));
    typeQuery('amst');
    await findButton(/^Amsterdam/);

    await act(async () => releaseFirstReply());

    expect(queryButton(/^Amersfoort/)).toBeNull();
  });

  it('asks the server nothing for text without a letter or digit', async () => {
    await searchFor('🐕');

    await screen.findByText('No trace of that');

    expect(fakeApi.listRequests('GET /geocode')).toEqual([]);
  });
});

describe('choosing a result', () => {
  it('opens a place', async () => {
    const place = fakeApi.createPlace({ title: 'Kraan bij vijver' });
    await searchFor('vijver');

    await pressButton(/^Kraan bij vijver/);

    expect(getRoute()).toMatchObject({ name: 'Map', params: { placeId: place.id } });
  });

  it.each([
    ['locality', 12],
    ['address', 17],
  ] as const)('moves the map to a %s at zoom %d', async (kind, zoom) => {
    const center = { lat: 52.09, lon: 5.12 };
    fakeApi.createGeocodeResult({ name: 'Doel', kind, ...center });
    await searchFor('doel');

    await pressButton(/^Doel/);

    expect(getRoute()).toMatchObject({ name: 'Map', params: { camera: { center, zoom } } });
  });

  it('marks an address on the map', async () => {
    fakeApi.createGeocodeResult({ name: 'Oudegracht 99', kind: 'address' });
    await searchFor('oudegracht 99');

    await pressButton(/^Oudegracht 99,/);

    expect(await screen.findByLabelText('Oudegracht 99')).toBeOnTheScreen();
  });

  it('goes to the typed town when the search key is pressed before the reply', async () => {
    fakeApi.createPlace({ title: 'Kraan in Breda' });
    fakeApi.createGeocodeResult({ name: 'Breda' });
    await searchFor('breda');

    submitQuery();

    await waitFor(() => expect(getRoute()).toMatchObject({ params: { camera: { zoom: 12 } } }));
  });

  it('keeps the list when the search key leaves a choice', async () => {
    fakeApi.createPlace({ title: 'Kraan oost' });
    fakeApi.createPlace({ title: 'Kraan west' });
    await searchFor('kraan');

    submitQuery();

    await screen.findByText('Dog-friendly places');
    expect(getRoute()?.name).toBe('Search');
  });
});

describe('recent searches', () => {
  async function chooseUtrecht() {
    fakeApi.createGeocodeResult({ name: 'Utrecht' });
    await searchFor('utr');
    await pressButton(/^Utrecht/);
  }

  it('are kept after a restart', async () => {
    await chooseUtrecht();

    await restartApp();
    await openSearch();

    expect(await findButton(/^Utrecht/)).toBeOnTheScreen();
  });

  it('list a repeated choice once', async () => {
    await chooseUtrecht();
    await openSearch();

    await pressButton(/^Utrecht/);
    await openSearch();

    expect(screen.getAllByRole('button', { name: /^Utrecht/ })).toHaveLength(1);
  });

  it('can be cleared', async () => {
    await chooseUtrecht();
    await openSearch();

    await pressButton('Clear');

    expect(screen.getByText('Where are you walking?')).toBeOnTheScreen();
  });

  it('are searched while offline', async () => {
    await chooseUtrecht();
    await setOnline(false);
    await openSearch();

    typeQuery('utr');

    expect(await screen.findByText('Addresses and towns')).toBeOnTheScreen();
  });

  it('drop a place that no longer exists', async () => {
    fakeApi.createPlace({ title: 'Kraan bij vijver' });
    await searchFor('vijver');
    await pressButton(/^Kraan bij vijver/);
    await act(async () => navigationRef.navigate('Search'));
    await screen.findByText('Recent searches');

    await act(async () => removeCachedPlaces(() => true));

    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});

describe('without an answer', () => {
  it('shows a skeleton while loading', async () => {
    fakeApi.holdRequests('GET /geocode');

    await searchFor('utrecht');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('searches the cached places while offline', async () => {
    await renderMapWithCachedPlace("Café 't Hoekje");
    await setOnline(false);
    await openSearch();

    typeQuery('’t hoekje');

    expect(await findButton(/^Café 't Hoekje/)).toBeOnTheScreen();
  });

  it('extends the bold match of a listed place with each key', async () => {
    await renderMapWithCachedPlace('Kraan');
    await setOnline(false);
    await openSearch();
    typeQuery('kr');
    await screen.findByText('Kr');

    typeQuery('kraa');

    expect(await screen.findByText('Kraa')).toHaveStyle({ fontFamily: fonts.extraBold });
  });

  it('searches the server once the connection is back', async () => {
    fakeApi.createGeocodeResult({ name: 'Utrecht' });
    await searchFor('utrecht', { isOnline: false });
    await screen.findByText('Not on this phone');

    await setOnline(true);

    expect(await findButton(/^Utrecht/)).toBeOnTheScreen();
  });

  it('shows the cached places beside an error', async () => {
    await renderMapWithCachedPlace('Kraan bij vijver');
    fakeApi.addFault('GET /places/search', { status: 500 });
    await openSearch();

    typeQuery('vijver');

    await screen.findByText('That didn’t load');
    expect(queryButton(/^Kraan bij vijver/)).toBeOnTheScreen();
  });

  it('retries after an error', async () => {
    fakeApi.createGeocodeResult({ name: 'Utrecht' });
    fakeApi.addFault('GET /geocode', { drop: true, count: 1 });
    await searchFor('utrecht');

    await pressButton('Try again');

    expect(await findButton(/^Utrecht/)).toBeOnTheScreen();
  });
});
