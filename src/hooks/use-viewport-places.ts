import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PlaceCluster, PlaceSummary } from '@/lib/api/types';
import { containsPosition, expandBounds, snapBounds, type Bounds } from '@/lib/geometry/bounds';
import { getLongitudeSpan, type Viewport } from '@/lib/geometry/viewport';
import { filtersStore, matchesFilters, type PlaceFilters } from '@/lib/places/filters';
import { isPlaceInBounds } from '@/lib/places/geometry';
import { placeCacheStore } from '@/lib/places/place-cache';
import { createViewportQuery } from '@/lib/places/queries';

const GRID_CELL_POINTS = 64;
const NO_CLUSTERS: PlaceCluster[] = [];

export interface ViewportPlaces {
  /** A little larger than the viewport. `places` and `clusters` cover it. */
  bounds: Bounds;
  places: PlaceSummary[];
  /** Present instead of `places` when the server found too many to list. */
  clusters: PlaceCluster[];
  countInView: number;
  isLoading: boolean;
  error: Error | null;
  refetch: () => void;
}

/** Snapped to a grid, so that a small pan needs no request. */
function getRequestBounds({ bounds, zoom }: Viewport): Bounds {
  const cellDegrees = getLongitudeSpan(Math.round(zoom), GRID_CELL_POINTS);
  return expandBounds(snapBounds(bounds, cellDegrees), cellDegrees / 2);
}

/** Applies the user's filters, unless `fixedFilters` replaces them. */
export function useViewportPlaces(viewport: Viewport, fixedFilters?: PlaceFilters): ViewportPlaces {
  const filters = useStore(filtersStore, (userFilters) => fixedFilters ?? userFilters);
  const cachedPlaces = useStore(placeCacheStore, (state) => state.places);
  const bounds = useMemo(() => getRequestBounds(viewport), [viewport]);
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    ...createViewportQuery(bounds, filters),
    placeholderData: keepPreviousData,
  });

  const clusters = data?.clusters.length ? data.clusters : NO_CLUSTERS;
  const places = useMemo(
    () =>
      clusters.length > 0
        ? []
        : cachedPlaces.filter(
            (place) => matchesFilters(place, filters) && isPlaceInBounds(place, bounds),
          ),
    [bounds, cachedPlaces, clusters, filters],
  );
  const countInView =
    places.filter((place) => isPlaceInBounds(place, viewport.bounds)).length +
    clusters
      .filter((cluster) => containsPosition(viewport.bounds, cluster))
      .reduce((total, { count }) => total + count, 0);

  return {
    bounds,
    places,
    clusters,
    countInView,
    isLoading: isPending || isPlaceholderData,
    error,
    refetch: () => void refetch(),
  };
}
