/** Keeps every cache in step after a write. */
import { queryClient, restartQueries } from '@/lib/api/query-client';
import type { Photo, PlaceDetail } from '@/lib/api/types';

import { removeCachedPlaces } from './place-cache';
import {
  cachePlaceDetail,
  contributionsQuery,
  getPlaceKey,
  PLACE_KEY,
  PLACE_LIST_KEY,
} from './queries';

function refreshPlaceLists(): void {
  void restartQueries({ queryKey: [PLACE_LIST_KEY] });
  void restartQueries({ queryKey: contributionsQuery.queryKey });
}

/** Call this after a write whose response is not the place, such as hiding it. */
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

/** Call this after a write that adds or removes a photo. */
export function applyPhotosChange(placeId: string, update: (photos: Photo[]) => Photo[]): void {
  queryClient.setQueryData<PlaceDetail | null>(
    getPlaceKey(placeId),
    (place) => place && { ...place, photos: update(place.photos) },
  );
  refreshPlace(placeId);
}
