import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Position } from '@/lib/api/types';
import { roundPosition } from '@/lib/geometry/position';
import { getLastCamera } from '@/lib/map/last-camera';
import { getRecentLocations } from '@/lib/search/recent-searches';
import {
  countResults,
  createSearchQuery,
  searchDevice,
  type SearchResults,
} from '@/lib/search/results';

import { useIsOnline } from './use-is-online';
import { useUserPosition } from './use-user-position';

const DEBOUNCE_MS = 180;
// Further out, the middle of the map says nothing about where the user is looking.
const MIN_ORIGIN_ZOOM = 9;

export interface Search {
  /** While loading, the results of an earlier query, or undefined if it had none. */
  results: SearchResults | undefined;
  isLoading: boolean;
  /** With an error or while offline, `results` holds only what is on the device. */
  error: Error | null;
  isOnline: boolean;
  refetch: () => void;
}

function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedQuery(query), query === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [query]);
  return debouncedQuery;
}

/** Near results rank first: near the part of the map in view, else near the user. */
function useSearchOrigin(): Position | undefined {
  const userPosition = useUserPosition();
  const [origin] = useState(() => {
    const camera = getLastCamera();
    const position = camera && camera.zoom >= MIN_ORIGIN_ZOOM ? camera.center : userPosition;
    return position ? roundPosition(position) : undefined;
  });
  return origin;
}

export function useSearch(query: string): Search {
  const isOnline = useIsOnline();
  const origin = useSearchOrigin();
  const { data, error, isFetching, refetch } = useQuery({
    ...createSearchQuery(useDebouncedQuery(query), origin),
    enabled: isOnline,
    placeholderData: keepPreviousData,
  });
  const state = { isOnline, refetch: () => void refetch() };

  if (!isOnline || (error && !isFetching)) {
    const results = searchDevice(query, origin, getRecentLocations());
    return { ...state, results, isLoading: false, error: isOnline ? error : null };
  }
  const isLoading = data?.query !== query;
  const hasRows = data !== undefined && countResults(data) > 0;
  return { ...state, results: isLoading && !hasRows ? undefined : data, isLoading, error: null };
}
