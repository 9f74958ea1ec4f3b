/** Converts rows to response bodies. */
import type { Member, Photo, PlaceDetail, PlaceSummary, Profile } from '@/lib/api/types';

import { requireRow } from './errors';
import { type PhotoRow, type PlaceRow, selectRows, type Store, type UserRow } from './store';
import { isPhotoVisible, type Viewer } from './visibility';

export function toProfile({ password, suspension, blockedIds, ...fields }: UserRow): Profile {
  return { ...fields, hasPassword: password !== null, isSuspended: suspension !== null };
}

export function getMember(store: Store, userId: string): Member {
  const { id, displayName } = requireRow(store.users.get(userId));
  return { id, displayName: displayName ?? '' };
}

/** Returns null for a former member. */
export function findMember(store: Store, userId: string | null): Member | null {
  return userId !== null && store.users.has(userId) ? getMember(store, userId) : null;
}

export function toPhoto(store: Store, row: PhotoRow): Photo {
  const { uploaderId, content, hiding, ...fields } = row;
  return {
    ...fields,
    uploader: getMember(store, uploaderId),
    hidden: hiding !== null,
    hiddenReason: hiding?.reason ?? null,
  };
}

function listVisiblePhotos(store: Store, placeId: string, viewer: Viewer): PhotoRow[] {
  return selectRows(
    store.photos,
    (photo) => photo.placeId === placeId && isPhotoVisible(photo, viewer),
  );
}

export function toPlaceSummary(store: Store, row: PlaceRow, viewer: Viewer): PlaceSummary {
  const { isVerified, hiding, confirmerIds, starsByUserId, ...fields } = row;
  const thumbnail = listVisiblePhotos(store, row.id, viewer).find((photo) => !photo.hiding);
  const unhiddenStatus = isVerified ? 'verified' : 'unverified';
  return {
    ...fields,
    status: hiding ? 'hidden' : unhiddenStatus,
    hiddenReason: hiding?.reason ?? null,
    ratingAverage: row.ratingCount ? Math.round((row.ratingSum * 10) / row.ratingCount) / 10 : null,
    thumbnailMediaId: thumbnail?.mediaId ?? null,
  };
}

export function toPlaceDetail(store: Store, row: PlaceRow, viewer: Viewer): PlaceDetail {
  return {
    ...toPlaceSummary(store, row, viewer),
    author: findMember(store, row.authorId),
    photos: listVisiblePhotos(store, row.id, viewer).map((photo) => toPhoto(store, photo)),
    ownRating: (viewer && row.starsByUserId.get(viewer.id)) ?? null,
    hasConfirmed: viewer !== null && row.confirmerIds.has(viewer.id),
  };
}
