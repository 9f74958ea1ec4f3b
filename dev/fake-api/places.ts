/** Writes to places and photos that routes and factories share. */
import { randomUUID } from 'node:crypto';

import { imageSize } from 'image-size';

import { REQUIRED_CONFIRMATION_COUNT } from '@/constants/limits';

import { createError, requireRow } from './errors';
import type { PlaceContent } from './place-content';
import { deleteRows, getCurrentTime, type PhotoRow, type PlaceRow, type Store } from './store';

export function publishChange(store: Store, { id, centroid, hiding }: PlaceRow): void {
  if (hiding) return;
  for (const listener of store.placeChangeListeners) listener({ id, ...centroid });
}

export function publishPhotoChange(store: Store, photo: PhotoRow): void {
  publishChange(store, requireRow(store.places.get(photo.placeId)));
}

export function insertPlace(
  store: Store,
  fields: PlaceContent & Pick<PlaceRow, 'id' | 'authorId'> & Partial<PlaceRow>,
): PlaceRow {
  const place: PlaceRow = {
    isVerified: false,
    hiding: null,
    confirmCount: 0,
    confirmerIds: new Set(),
    ratingSum: 0,
    ratingCount: 0,
    starsByUserId: new Map(),
    createdAt: getCurrentTime(),
    updatedAt: getCurrentTime(),
    ...fields,
  };
  store.places.set(place.id, place);
  return place;
}

export function deletePlace(store: Store, place: PlaceRow): void {
  for (const photo of store.photos.values()) {
    if (photo.placeId === place.id) deletePhoto(store, photo);
  }
  deleteRows(store.reports, ({ targetId }) => targetId === place.id);
  store.places.delete(place.id);
  publishChange(store, place);
}

export function addConfirmation(place: PlaceRow, userId: string): void {
  place.confirmerIds.add(userId);
  place.confirmCount += 1;
  place.isVerified ||= place.confirmCount >= REQUIRED_CONFIRMATION_COUNT;
}

export function removeConfirmation(place: PlaceRow, userId: string): void {
  if (place.confirmerIds.delete(userId)) place.confirmCount -= 1;
}

export function removeRating(place: PlaceRow, userId: string): void {
  place.ratingSum -= place.starsByUserId.get(userId) ?? 0;
  if (place.starsByUserId.delete(userId)) place.ratingCount -= 1;
}

export function setRating(place: PlaceRow, userId: string, stars: number): void {
  removeRating(place, userId);
  place.starsByUserId.set(userId, stars);
  place.ratingSum += stars;
  place.ratingCount += 1;
}

function readImageSize(content: Uint8Array): { width: number; height: number } {
  try {
    const { width, height, type } = imageSize(content);
    if (type === 'jpg' || type === 'png') return { width, height };
  } catch {
    // Unreadable content gets the same refusal as another format.
  }
  throw createError('unsupported_image', { reason: 'unknown_format' });
}

export function buildPhoto(
  fields: Pick<PhotoRow, 'placeId' | 'uploaderId' | 'content'> & Partial<PhotoRow>,
): PhotoRow {
  return {
    id: randomUUID(),
    mediaId: randomUUID(),
    hiding: null,
    createdAt: getCurrentTime(),
    ...readImageSize(fields.content),
    ...fields,
  };
}

export function deletePhoto(store: Store, photo: PhotoRow): void {
  deleteRows(store.reports, ({ targetId }) => targetId === photo.id);
  store.photos.delete(photo.id);
}
