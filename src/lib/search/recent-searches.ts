import { z } from 'zod';

import { COUNTRIES } from '@/constants/enums';
import type { PlaceSummary } from '@/lib/api/types';
import { createPersistedStore } from '@/lib/storage';

import { getResultKey, isPlace, type GeocodeResult, type SearchResult } from './results';

const MAX_RECENT_SEARCH_COUNT = 8;

/** A place is kept by id, so that it leaves the list once it is deleted or hidden. */
type RecentSearch = string | GeocodeResult;

const locationSchema: z.ZodType<GeocodeResult> = z.object({
  name: z.string(),
  matchedName: z.string().nullable(),
  kind: z.enum([
    'locality',
    'municipality',
    'district',
    'neighbourhood',
    'station',
    'park',
    'street',
    'postcode',
    'address',
  ]),
  parent: z.string().nullable(),
  country: z.enum(COUNTRIES),
  lat: z.number(),
  lon: z.number(),
});

/** `searches` is ordered newest first. */
export const recentSearchesStore = createPersistedStore<{ searches: RecentSearch[] }>({
  name: 'recentSearches',
  version: 1,
  schema: z.object({ searches: z.array(z.union([z.string(), locationSchema])) }),
  initialState: { searches: [] },
});

export function addRecentSearch(result: SearchResult): void {
  const otherSearches = recentSearchesStore
    .getState()
    .searches.filter(
      (search) =>
        (typeof search === 'string' ? search : getResultKey(search)) !== getResultKey(result),
    );
  const searches = [isPlace(result) ? result.id : result, ...otherSearches];
  recentSearchesStore.setState({ searches: searches.slice(0, MAX_RECENT_SEARCH_COUNT) });
}

export function clearRecentSearches(): void {
  recentSearchesStore.setState({ searches: [] });
}

export function getRecentLocations(): GeocodeResult[] {
  return recentSearchesStore.getState().searches.filter((search) => typeof search !== 'string');
}

export function resolveRecentSearches(
  searches: RecentSearch[],
  knownPlaces: PlaceSummary[],
): SearchResult[] {
  return searches.flatMap<SearchResult>((search) =>
    typeof search === 'string' ? knownPlaces.filter(({ id }) => id === search) : search,
  );
}
