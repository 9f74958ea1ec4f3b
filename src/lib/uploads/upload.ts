/** An entry of the upload queue, as it is stored. docs/offline.md describes the rules. */
import { z } from 'zod';

import { ApiError } from '@/lib/api/errors';
import type { ErrorCode } from '@/lib/api/types';
import { placeContentSchema } from '@/lib/places/content';
import type { PlaceSubmission } from '@/lib/places/draft';

const commonFields = {
  /** Raise it when the shape changes, and keep reading the earlier shapes. */
  version: z.literal(1),
  /** Also the id on the server, which therefore recognises a repeat. */
  id: z.string(),
  ownerId: z.string(),
  /** For a place, its own id. */
  placeId: z.string(),
  queuedAt: z.number(),
  /** The time until which the server's rate limit lasts, or 0. */
  rateLimitedUntil: z.number(),
  /** Set while the entry waits for its owner to decide. */
  refusal: z
    .object({ status: z.number(), code: z.string(), details: z.record(z.string(), z.unknown()) })
    .nullable(),
};

export const uploadSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonFields,
    kind: z.literal('place'),
    content: placeContentSchema,
    allowDuplicate: z.boolean(),
  }),
  z.object({ ...commonFields, kind: z.literal('photo') }),
]);

export type Upload = z.infer<typeof uploadSchema>;
export type PlaceUpload = Extract<Upload, { kind: 'place' }>;
export type PhotoUpload = Extract<Upload, { kind: 'photo' }>;

const NEW_ENTRY = { version: 1, rateLimitedUntil: 0, refusal: null } as const;

export function createPlaceUpload(
  ownerId: string,
  { id, content }: PlaceSubmission,
  allowDuplicate: boolean,
): PlaceUpload {
  const identity = { id, ownerId, placeId: id, queuedAt: Date.now() };
  return { ...NEW_ENTRY, ...identity, kind: 'place', content, allowDuplicate };
}

export function createPhotoUploads(
  ownerId: string,
  placeId: string,
  photoIds: string[],
): PhotoUpload[] {
  // Distinct times keep the order after a restart; the first photo becomes the thumbnail.
  return photoIds.map((id, index) => {
    const identity = { id, ownerId, placeId, queuedAt: Date.now() + index };
    return { ...NEW_ENTRY, ...identity, kind: 'photo' };
  });
}

export function getRefusalError({ refusal }: Upload): ApiError | null {
  return refusal && new ApiError(refusal.status, refusal.code as ErrorCode, refusal.details);
}

export function listPhotoIds(uploads: Upload[], placeId: string): string[] {
  return uploads
    .filter((upload) => upload.kind === 'photo' && upload.placeId === placeId)
    .map(({ id }) => id);
}
