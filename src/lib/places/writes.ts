/** Requests that change an existing place. Each updates the caches with the response. */
import { callApi } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import type { Photo, PlaceDetail } from '@/lib/api/types';
import { getProfile } from '@/lib/auth/session';
import type { DevicePosition } from '@/platform/types';

import { applyPhotosChange, applyPlaceChange, applyPlaceRemoval, refreshPlace } from './changes';

async function applyResponse(placeId: string, request: Promise<PlaceDetail>): Promise<PlaceDetail> {
  const memberId = getProfile()?.id;
  try {
    const place = await request;
    // The response holds this member's own rating, which the next account must not see.
    if (getProfile()?.id === memberId) applyPlaceChange(place);
    else refreshPlace(placeId);
    return place;
  } catch (error) {
    // These refusals show that the cached place is outdated.
    if (hasErrorCode(error, 'not_found', 'place_hidden', 'already_confirmed')) {
      refreshPlace(placeId);
    }
    throw error;
  }
}

export function confirmPlace(placeId: string, position: DevicePosition): Promise<PlaceDetail> {
  const params = { path: { place_id: placeId } };
  const body = { lat: position.lat, lon: position.lon, accuracyM: position.accuracyM };
  return applyResponse(
    placeId,
    callApi((client) => client.POST('/places/{place_id}/confirm', { params, body })),
  );
}

export function ratePlace(placeId: string, stars: number): Promise<PlaceDetail> {
  const params = { path: { place_id: placeId } };
  return applyResponse(
    placeId,
    callApi((client) => client.PUT('/places/{place_id}/rating', { params, body: { stars } })),
  );
}

/** A retry after a lost response finds its target deleted already, which is the intended result. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

export async function deletePlace(placeId: string): Promise<void> {
  const params = { path: { place_id: placeId } };
  await callApi((client) => client.DELETE('/places/{place_id}', { params })).catch(ignoreNotFound);
  applyPlaceRemoval(placeId);
}

export async function deletePhoto(photo: Photo): Promise<void> {
  const params = { path: { photo_id: photo.id } };
  await callApi((client) => client.DELETE('/photos/{photo_id}', { params })).catch(ignoreNotFound);
  applyPhotosChange(photo.placeId, (photos) => photos.filter(({ id }) => id !== photo.id));
}
