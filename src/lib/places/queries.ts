import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/query-client';
import type { PlaceDetail, PlaceSummary, Position, Schemas } from '@/lib/api/types';
import type { Bounds } from '@/lib/geometry/bounds';

import { matchesFilters, type PlaceFilters } from './filters';
import { isPlaceInBounds } from './geometry';
import { cachePlaces, getCachedPlaces, removeCachedPlaces } from './place-cache';
import { placeSummarySchema } from './stored-schemas';

/** The first element of the key of every query that lists places. */
export const PLACE_LIST_KEY = 'placeList';
/** The first element of the key of every query for one place. */
export const PLACE_KEY = 'place';

function toFilterParameters({ categories, ...flags }: PlaceFilters) {
  return { ...flags, categories: categories.join(',') || undefined };
}

/** Stores `places`, and removes every other place in scope together with its stored detail. */
function replaceCachedPlaces(
  places: PlaceSummary[],
  isInScope: (place: PlaceSummary) => boolean,
): void {
  const listedIds = new Set(places.map(({ id }) => id));
  for (const place of getCachedPlaces()) {
    if (listedIds.has(place.id) || !isInScope(place)) continue;
    queryClient.removeQueries({ queryKey: getPlaceKey(place.id), type: 'inactive' });
  }
  cachePlaces(places, isInScope);
}

export function createViewportQuery(
  bounds: Bounds,
  filters: PlaceFilters,
): UseQueryOptions<Schemas['ViewportContent']> {
  const bbox = [bounds.west, bounds.south, bounds.east, bounds.north].join(',');
  const query = { bbox, ...toFilterParameters(filters) };
  return {
    queryKey: [PLACE_LIST_KEY, 'viewport', query],
    meta: { bounds },
    // The map draws from the place cache, which may have evicted the places of a recent response.
    staleTime: 0,
    queryFn: async ({ signal }) => {
      const viewport = await callApi((client) =>
        client.GET('/places', { params: { query }, signal }),
      );
      if (viewport.clusters.length === 0) {
        replaceCachedPlaces(
          viewport.places,
          (place) => isPlaceInBounds(place, bounds) && matchesFilters(place, filters),
        );
      }
      return viewport;
    },
  };
}

export function createNearbyQuery(
  origin: Position,
  filters: PlaceFilters,
): UseQueryOptions<Schemas['PlaceList']> {
  const query = { ...origin, ...toFilterParameters(filters) };
  return {
    queryKey: [PLACE_LIST_KEY, 'nearby', query],
    queryFn: async ({ signal }) => {
      const nearby = await callApi((client) =>
        client.GET('/places/nearby', { params: { query }, signal }),
      );
      cachePlaces(nearby.places);
      return nearby;
    },
  };
}

export function cachePlaceDetail(place: PlaceDetail): void {
  // Parsing drops the detail's own fields, some of which are about the signed-in member.
  cachePlaces([placeSummarySchema.parse(place)]);
}

export function getPlaceKey(placeId: string): [string, string] {
  return [PLACE_KEY, placeId];
}

/** Its data is null for a place that was deleted or is hidden from this user. */
export function createPlaceQuery(placeId: string): UseQueryOptions<PlaceDetail | null> {
  return {
    queryKey: getPlaceKey(placeId),
    gcTime: Infinity,
    staleTime: 0,
    queryFn: async ({ signal }) => {
      try {
        const place = await callApi((client) =>
          client.GET('/places/{place_id}', { params: { path: { place_id: placeId } }, signal }),
        );
        cachePlaceDetail(place);
        return place;
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
        removeCachedPlaces(({ id }) => id === placeId);
        return null;
      }
    },
  };
}

export const contributionsQuery = queryOptions({
  queryKey: ['contributions'],
  gcTime: Infinity,
  queryFn: ({ signal }) => callApi((client) => client.GET('/me/contributions', { signal })),
});
