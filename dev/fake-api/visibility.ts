/** Who sees a place or a photo. */
import { createError, requireRow } from './errors';
import type { PhotoRow, PlaceRow, Store, UserRow } from './store';

/** Null for a guest. */
export type Viewer = UserRow | null;

export function canModerate(viewer: Viewer): boolean {
  return viewer?.role === 'moderator' && !viewer.suspension;
}

function canSeeHidden(viewer: Viewer, ownerId: string | null): boolean {
  return viewer?.id === ownerId || canModerate(viewer);
}

function hasBlocked(viewer: Viewer, ownerId: string | null): boolean {
  return viewer !== null && ownerId !== null && viewer.blockedIds.includes(ownerId);
}

export function isPlaceVisible(place: PlaceRow, viewer: Viewer): boolean {
  if (place.hiding && !canSeeHidden(viewer, place.authorId)) return false;
  return place.isVerified || !hasBlocked(viewer, place.authorId);
}

export function isPhotoVisible(photo: PhotoRow, viewer: Viewer): boolean {
  if (photo.hiding && !canSeeHidden(viewer, photo.uploaderId)) return false;
  return !hasBlocked(viewer, photo.uploaderId);
}

/** A moderator's own blocks do not apply to a read by id. */
export function requirePlace(store: Store, placeId: string, viewer: Viewer): PlaceRow {
  const place = requireRow(store.places.get(placeId));
  if (!canModerate(viewer) && !isPlaceVisible(place, viewer)) throw createError('not_found');
  return place;
}

export function requireUnhiddenPlace(store: Store, placeId: string, viewer: Viewer): PlaceRow {
  const place = requirePlace(store, placeId, viewer);
  if (place.hiding) throw createError('place_hidden');
  return place;
}

export function requirePhoto(store: Store, photoId: string, viewer: Viewer): PhotoRow {
  const photo = requireRow(store.photos.get(photoId));
  requirePlace(store, photo.placeId, viewer);
  if (!canModerate(viewer) && !isPhotoVisible(photo, viewer)) throw createError('not_found');
  return photo;
}
