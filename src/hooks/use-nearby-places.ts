import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PlaceSummary, Position } from '@/lib/api/types';
import { containsPosition } from '@/lib/geometry/bounds';
import { roundPosition } from '@/lib/geometry/position';
import type { Viewport } from '@/lib/geometry/viewport';
import { filtersStore, matchesFilters } from '@/lib/places/filters';
import { isPlaceInBounds, sortByDistance } from '@/lib/places/geometry';
import { getCachedPlaces } from '@/lib/places/place-cache';
import { createNearbyQuery } from '@/lib/places/queries';

import { useUserPosition } from './use-user-position';
import type { ViewportPlaces } from './use-viewport-places';

const MAX_OFFLINE_PLACE_COUNT = 30;

export interface NearbyPlaces {
  /** Nearest first. Undefined while loading. */
  places: PlaceSummary[] | undefined;
  /** The user when in view, else the centre of the map. */
  origin: Position;
  isAroundUser: boolean;
  error: Error | null;
  refetch: () => void;
}

/** The places in view. Where those are clustered or there are none, the nearest ones anywhere. */
export function useNearbyPlaces(
  viewport: Viewport,
  viewportPlaces: ViewportPlaces,
  isListOpen: boolean,
): NearbyPlaces {
  const filters = useStore(filtersStore);
  const userPosition = useUserPosition();
  const isAroundUser = userPosition !== null && containsPosition(viewport.bounds, userPosition);
  const origin = isAroundUser ? userPosition : viewport.center;

  const placesInView = useMemo(
    () => viewportPlaces.places.filter((place) => isPlaceInBounds(place, viewport.bounds)),
    [viewport.bounds, viewportPlaces.places],
  );
  const { data, error, refetch } = useQuery({
    ...createNearbyQuery(roundPosition(origin), filters),
    enabled: isListOpen && placesInView.length === 0 && !viewportPlaces.isLoading,
    placeholderData: keepPreviousData,
  });

  const places = useMemo(() => {
    if (placesInView.length > 0) return sortByDistance(placesInView, origin);
    if (!error) return data && sortByDistance(data.places, origin);
    const cachedPlaces = getCachedPlaces().filter((place) => matchesFilters(place, filters));
    return sortByDistance(cachedPlaces, origin).slice(0, MAX_OFFLINE_PLACE_COUNT);
  }, [data, error, filters, origin, placesInView]);

  return { places, origin, isAroundUser, error, refetch: () => void refetch() };
}
