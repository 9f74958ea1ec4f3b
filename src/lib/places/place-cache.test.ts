import AsyncStorage from '@react-native-async-storage/async-storage';

import { cachePlaces, getCachedPlaces, MAX_CACHED_PLACE_COUNT } from './place-cache';

function buildPlaces(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({ id: String(index), ...fields }));
}

it('evicts the place that was seen longest ago', () => {
  cachePlaces([{ id: 'oldest' }]);

  cachePlaces(buildPlaces(MAX_CACHED_PLACE_COUNT));

  expect(getCachedPlaces().map(({ id }) => id)).not.toContain('oldest');
});

it('keeps the identity of a place that did not change', () => {
  const place = { id: 'a', centroid: { lat: 52, lon: 5 } };
  cachePlaces([place]);

  cachePlaces([{ id: 'a', centroid: { lat: 52, lon: 5 } }]);

  expect(getCachedPlaces()[0]).toBe(place);
});

it('stores no more than Android can read back', async () => {
  cachePlaces(buildPlaces(MAX_CACHED_PLACE_COUNT, { description: '🐕'.repeat(1_000) }));

  const storedText = await AsyncStorage.getItem('kwispel.places');

  expect(Buffer.byteLength(storedText)).toBeLessThan(2 * 1024 * 1024);
});

it('writes nothing for a response that changes nothing', () => {
  cachePlaces(buildPlaces(3));
  jest.mocked(AsyncStorage.setItem).mockClear();

  cachePlaces(buildPlaces(3));

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it('serialises only the places that changed since the last write', () => {
  cachePlaces(buildPlaces(3));
  const stringify = jest.spyOn(JSON, 'stringify');

  cachePlaces([{ id: '1', title: 'Renamed' }]);

  expect(stringify.mock.calls).toEqual([[{ id: '1', title: 'Renamed' }]]);
  stringify.mockRestore();
});

it('stores the new content of a place that changed', async () => {
  cachePlaces([{ id: 'a', title: 'Kraan' }]);

  cachePlaces([{ id: 'a', title: 'Renamed' }]);

  expect(await AsyncStorage.getItem('kwispel.places')).toMatch('Renamed');
});

it('writes the format of storage version 1', async () => {
  const places = buildPlaces(2, { title: 'Café "De Kluif"' });

  cachePlaces(places);

  const expectedText = JSON.stringify({ state: { places }, version: 1 });
  expect(await AsyncStorage.getItem('kwispel.places')).toBe(expectedText);
});
