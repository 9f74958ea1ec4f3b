import { useMemo } from 'react';

import type { PlaceSummary } from '@/lib/api/types';
import { getViewport, type Camera, type Size } from '@/lib/geometry/viewport';
import { NO_FILTERS } from '@/lib/places/filters';
import { isPlaceInBounds, sortByDistance } from '@/lib/places/geometry';

import { useViewportPlaces } from './use-viewport-places';
import { useWaitingPlaces } from './use-waiting-places';

const MIN_VISIBLE_ZOOM = 13;
const MAX_PLACE_COUNT = 40;

/** The places around a draft, nearest first, whatever the filters of the main map are. */
export function useExistingPlaces(camera: Camera, size: Size, draftId: string): PlaceSummary[] {
  const viewport = useMemo(() => getViewport(camera, size, 0), [camera, size]);
  const { places, bounds } = useViewportPlaces(viewport, NO_FILTERS);
  const waitingPlaces = useWaitingPlaces().filter((place) => isPlaceInBounds(place, bounds));
  if (camera.zoom < MIN_VISIBLE_ZOOM) return [];

  const placeById = new Map([...waitingPlaces, ...places].map((place) => [place.id, place]));
  placeById.delete(draftId);
  return sortByDistance([...placeById.values()], camera.center).slice(0, MAX_PLACE_COUNT);
}
