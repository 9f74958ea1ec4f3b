/** Bookmarks. Each holds its own copy of the place, because the place cache evicts. */
import { matchQuery, replaceEqualDeep, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { z } from 'zod';

import { queryClient } from '@/lib/api/query-client';
import type { PlaceSummary } from '@/lib/api/types';
import { createLenientArraySchema, createPersistedStore } from '@/lib/storage';
import type { Unsubscribe } from '@/platform/types';

import { placeCacheStore } from './place-cache';
import { createPlaceQuery, getPlaceKey } from './queries';
import { placeSummarySchema } from './stored-schemas';

/** This many of the largest places fit in one stored value. */
export const MAX_SAVED_PLACE_COUNT = 200;

interface PlaceList {
  places: PlaceSummary[];
}

/** `places` is ordered by when each was saved, newest first. */
export const savedPlacesStore = createPersistedStore<PlaceList>({
  name: 'savedPlaces',
  version: 1,
  schema: z.object({ places: createLenientArraySchema(placeSummarySchema) }),
  initialState: { places: [] },
  isUserContent: true,
});

function getSavedPlaces(): PlaceSummary[] {
  return savedPlacesStore.getState().places;
}

/** Skips the write to storage when nothing differs. */
function setSavedPlaces(places: PlaceSummary[]): void {
  const sharedPlaces = replaceEqualDeep(getSavedPlaces(), places);
  if (sharedPlaces !== getSavedPlaces()) savedPlacesStore.setState({ places: sharedPlaces });
}

/** Returns false when MAX_SAVED_PLACE_COUNT is reached. */
export function savePlace(place: PlaceSummary): boolean {
  const otherPlaces = getSavedPlaces().filter(({ id }) => id !== place.id);
  if (otherPlaces.length >= MAX_SAVED_PLACE_COUNT) return false;
  // Parsing drops the fields of a PlaceDetail, some of which are about the signed-in member.
  setSavedPlaces([placeSummarySchema.parse(place), ...otherPlaces]);
  return true;
}

export function unsavePlace(placeId: string): void {
  setSavedPlaces(getSavedPlaces().filter(({ id }) => id !== placeId));
}

function copyFromPlaceCache({ places }: PlaceList): void {
  const cachedById = new Map(places.map((place) => [place.id, place]));
  setSavedPlaces(
    getSavedPlaces()
      .map((place) => cachedById.get(place.id) ?? place)
      .filter(({ status }) => status !== 'hidden'),
  );
}

/** A place also leaves the cache when it moves or is evicted, so only a 404 removes its bookmark. */
function refetchUncachedPlaces(cache: PlaceList, previousCache: PlaceList): void {
  const cachedIds = new Set(cache.places.map(({ id }) => id));
  const previousIds = new Set(previousCache.places.map(({ id }) => id));
  for (const { id } of getSavedPlaces()) {
    if (previousIds.has(id) && !cachedIds.has(id))
      void queryClient.prefetchQuery(createPlaceQuery(id));
  }
}

function removeMissingPlace(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  if (event.action.data !== null) return;
  setSavedPlaces(
    getSavedPlaces().filter(({ id }) => !matchQuery({ queryKey: getPlaceKey(id) }, event.query)),
  );
}

/** Applies every response of the server to the saved places, until the result is called. */
export function startSavedPlaceSync(): Unsubscribe {
  const stopWatchingCache = placeCacheStore.subscribe((cache, previousCache) => {
    copyFromPlaceCache(cache);
    refetchUncachedPlaces(cache, previousCache);
  });
  const stopWatchingQueries = queryClient.getQueryCache().subscribe(removeMissingPlace);
  return () => {
    stopWatchingCache();
    stopWatchingQueries();
  };
}
