/** Shows what the upload queue has sent at once, so that it is not absent until the next refetch. */
import { queryClient } from '@/lib/api/query-client';
import type { Photo, PlaceDetail, Schemas } from '@/lib/api/types';
import { getProfile } from '@/lib/auth/session';

import { applyPhotosChange, applyPlaceChange } from './changes';
import { contributionsQuery } from './queries';

type Contributions = Schemas['Contributions'];

function omitItem<Item extends { id: string }>(items: Item[], omittedId: string): Item[] {
  return items.filter(({ id }) => id !== omittedId);
}

function updateContributions(
  ownerId: string | null,
  getChanges: (contributions: Contributions) => Partial<Contributions>,
): void {
  if (ownerId !== getProfile()?.id) return;
  queryClient.setQueryData(
    contributionsQuery.queryKey,
    (contributions) => contributions && { ...contributions, ...getChanges(contributions) },
  );
}

export function applyNewPlace(place: PlaceDetail): void {
  updateContributions(place.authorId, ({ places }) => ({
    places: [place, ...omitItem(places, place.id)],
  }));
  applyPlaceChange(place);
}

export function applyNewPhoto(photo: Photo): void {
  updateContributions(photo.uploader.id, ({ photos }) => ({
    photos: [photo, ...omitItem(photos, photo.id)],
  }));
  applyPhotosChange(photo.placeId, (photos) => [...omitItem(photos, photo.id), photo]);
}
