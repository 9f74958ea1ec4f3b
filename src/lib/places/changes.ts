/** Keeps every cache in step after a write. */
import type { QueryFilters } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/query-client';
import type { PlaceDetail } from '@/lib/api/types';

import { removeCachedPlaces } from './place-cache';
import { cachePlaceDetail, contributionsQuery, getPlaceKey, PLACE_KEY, PLACE_LIST_KEY } from './queries';

/** An answer that is already under way may predate the write, so it is cancelled first. */
export async function restartQueries(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function refreshPlaceLists(): void {
  void restartQueries({ queryKey: [PLACE_LIST_KEY] });
  void restartQueries({ queryKey: contributionsQuery.queryKey });
}

/** Call this after a write whose answer is not the place, such as a photo upload. */
export function refreshPlace(placeId: string): void {
  void restartQueries({ queryKey: getPlaceKey(placeId) });
  refreshPlaceLists();
}

/** Call this after a write that can change any place, such as blocking a member. */
export function refreshAllPlaces(): void {
  void restartQueries({ queryKey: [PLACE_KEY] });
  refreshPlaceLists();
}

function setPlaceData(placeId: string, place: PlaceDetail | null): void {
  const queryKey = getPlaceKey(placeId);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, place);
  refreshPlaceLists();
}

/** Call this with the place that the server returned for a write. */
export function applyPlaceChange(place: PlaceDetail): void {
  cachePlaceDetail(place);
  setPlaceData(place.id, place);
}

export function applyPlaceRemoval(placeId: string): void {
  removeCachedPlaces(({ id }) => id === placeId);
  setPlaceData(placeId, null);
}
