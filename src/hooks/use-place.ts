import { useQuery } from '@tanstack/react-query';

import type { PlaceDetail, PlaceSummary } from '@/lib/api/types';
import { createPlaceQuery } from '@/lib/places/queries';

import { useKnownPlace } from './use-known-place';
import { useWaitingPlaces } from './use-waiting-places';

export interface PlaceState {
  /** Known at once for a place that was on the map, also offline. */
  place: PlaceSummary | undefined;
  detail: PlaceDetail | undefined;
  /** The place is still in the upload queue, so it has no detail. */
  isWaiting: boolean;
  /** The place was deleted, or is hidden from this user. */
  isGone: boolean;
  error: Error | null;
  refetch: () => void;
}

export function usePlace(placeId: string): PlaceState {
  const isWaiting = useWaitingPlaces().some(({ id }) => id === placeId);
  const { data, error, refetch } = useQuery({ ...createPlaceQuery(placeId), enabled: !isWaiting });
  const knownPlace = useKnownPlace(placeId);
  return {
    place: knownPlace ?? data ?? undefined,
    detail: data ?? undefined,
    isWaiting,
    isGone: data === null && !knownPlace,
    error,
    refetch: () => void refetch(),
  };
}
