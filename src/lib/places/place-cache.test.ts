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
