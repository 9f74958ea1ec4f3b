/** What a search finds: dog-friendly places, and locations from the geocoder. */
import type { UseQueryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { PlaceSummary, Position, Schemas } from '@/lib/api/types';
import { memoizeByIdentity } from '@/lib/memoize';
import { sortByDistance } from '@/lib/places/geometry';
import { getCachedPlaces } from '@/lib/places/place-cache';
import { PLACE_LIST_KEY } from '@/lib/places/queries';

import { createKeyMatcher, matchesQuery, toSearchKey } from './matching';

export const MAX_QUERY_LENGTH = 100;
const MAX_CACHED_RESULT_COUNT = 20;

export type GeocodeResult = Schemas['GeocodeResult'];
export type SearchResult = PlaceSummary | GeocodeResult;

export interface SearchResults {
  /** The query that these results answer. */
  query: string;
  places: PlaceSummary[];
  locations: GeocodeResult[];
}

export function isPlace(result: SearchResult): result is PlaceSummary {
  return 'id' in result;
}

export function getResultKey(result: SearchResult): string {
  return isPlace(result) ? result.id : [result.kind, result.name, result.lat, result.lon].join();
}

export function countResults({ places, locations }: SearchResults): number {
  return places.length + locations.length;
}

/** Both lists arrive together, so that no row moves under a finger that is about to press it. */
export function createSearchQuery(
  query: string,
  origin: Position | undefined,
): UseQueryOptions<SearchResults> {
  const params = { query: { q: query, ...origin } };
  return {
    queryKey: [PLACE_LIST_KEY, 'search', params.query],
    queryFn: async ({ signal }) => {
      if (toSearchKey(query) === '') return { query, places: [], locations: [] };
      const [{ places }, { results }] = await Promise.all([
        callApi((client) => client.GET('/places/search', { params, signal })),
        callApi((client) => client.GET('/geocode', { params, signal })),
      ]);
      return { query, places, locations: results };
    },
  };
}

const getTitleKey = memoizeByIdentity(({ title }: PlaceSummary) => toSearchKey(title));

/** Searches the cached places and `knownLocations`, without the server. */
export function searchDevice(
  query: string,
  origin: Position | undefined,
  knownLocations: GeocodeResult[],
): SearchResults {
  const matchesKey = createKeyMatcher(query);
  const places = getCachedPlaces().filter((place) => matchesKey(getTitleKey(place)));
  return {
    query,
    places: (origin ? sortByDistance(places, origin) : places).slice(0, MAX_CACHED_RESULT_COUNT),
    locations: knownLocations.filter(({ name, matchedName }) =>
      matchesQuery(`${name} ${matchedName ?? ''}`, query),
    ),
  };
}

/** The result that the keyboard's search key opens, or undefined if the user has to choose. */
export function findIntendedResult({
  query,
  places,
  locations,
}: SearchResults): SearchResult | undefined {
  const [location] = locations;
  if (!location) return places.length === 1 ? places[0] : undefined;
  const isNamedExactly = toSearchKey(location.matchedName ?? location.name) === toSearchKey(query);
  return isNamedExactly || places.length === 0 ? location : undefined;
}
