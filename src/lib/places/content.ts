import type { z } from 'zod';

import { callApi } from '@/lib/api/client';
import type { PlaceDetail } from '@/lib/api/types';

import { placeSummarySchema } from './stored-schemas';

/** The fields of a place that its author decides. */
export const placeContentSchema = placeSummarySchema.pick({
  category: true,
  point: true,
  polygon: true,
  title: true,
  description: true,
  venueType: true,
  dogsInside: true,
  seasonal: true,
  seasonNote: true,
  leashPeriods: true,
  defaultLeashRule: true,
  isFenced: true,
  hasSwimmingWater: true,
  hasLighting: true,
  isClosedInWinter: true,
});

export type PlaceContent = z.infer<typeof placeContentSchema>;

export function updatePlaceContent(placeId: string, content: PlaceContent): Promise<PlaceDetail> {
  return callApi((client) =>
    client.PATCH('/places/{place_id}', { params: { path: { place_id: placeId } }, body: content }),
  );
}

/** The server resets a place's verification for exactly these changes. */
export function changesCategoryOrGeometry(before: PlaceContent, after: PlaceContent): boolean {
  const serializeVerifiedFields = ({ category, point, polygon }: PlaceContent) =>
    JSON.stringify([category, point?.lat, point?.lon, polygon]);
  return serializeVerifiedFields(before) !== serializeVerifiedFields(after);
}
