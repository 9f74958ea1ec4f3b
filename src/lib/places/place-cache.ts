/** The places that this device has seen. The map draws from here, online and offline. */
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import type { PlaceSummary } from '@/lib/api/types';
import { memoizeByIdentity } from '@/lib/memoize';
import { createPersistedStore, takeWithinStorageLimit } from '@/lib/storage';

import { placeSummarySchema } from './stored-schemas';

export const MAX_CACHED_PLACE_COUNT = 1_000;

const serializePlace = memoizeByIdentity((place: PlaceSummary) => JSON.stringify(place));

/** Most places are the same at each write, so this joins their JSON from earlier writes. */
function serializeCache({ places }: { places: PlaceSummary[] }): string {
  const storedPlaces = takeWithinStorageLimit(places, serializePlace);
  return `{"places":[${storedPlaces.map(serializePlace).join(',')}]}`;
}

/** `places` is ordered by when each was last seen, newest first. */
export const placeCacheStore = createPersistedStore<{ places: PlaceSummary[] }>({
  name: 'places',
  version: 1,
  schema: z.object({ places: z.array(placeSummarySchema) }),
  initialState: { places: [] },
  serializeState: serializeCache,
});

export function getCachedPlaces(): PlaceSummary[] {
  return placeCacheStore.getState().places;
}

/**
 * Stores `places`, and removes each other cached place for which `isRemoved` is true: the server's
 * response would have held it if it still existed.
 */
export function cachePlaces(
  places: PlaceSummary[],
  isRemoved: (place: PlaceSummary) => boolean = () => false,
): void {
  const previousPlaces = getCachedPlaces();
  const cachedById = new Map(previousPlaces.map((place) => [place.id, place]));
  // An unchanged place keeps its identity, so its marker and its card are not rendered again.
  const seenPlaces = places.map((place) => replaceEqualDeep(cachedById.get(place.id), place));
  for (const { id } of places) cachedById.delete(id);
  const otherPlaces = [...cachedById.values()].filter((place) => !isRemoved(place));
  const nextPlaces = [...seenPlaces, ...otherPlaces].slice(0, MAX_CACHED_PLACE_COUNT);
  if (!shallow(nextPlaces, previousPlaces)) placeCacheStore.setState({ places: nextPlaces });
}

export function removeCachedPlaces(isRemoved: (place: PlaceSummary) => boolean): void {
  cachePlaces([], isRemoved);
}
