/** A place while it is being added or edited. A new one is kept on the device, per account. */
import uuid from 'react-native-uuid';
import { z } from 'zod';

import { CATEGORIES, isZoneCategory } from '@/constants/categories';
import type { Category } from '@/lib/api/types';
import { removeRepeatedVertices } from '@/lib/geometry/polygon';
import { createPersistedStore } from '@/lib/storage';

import type { PlaceContent } from './content';
import { EMPTY_DETAILS, placeDetailsSchema, type PlaceDetails } from './details-schema';
import { positionSchema, verticesSchema } from './stored-schemas';

export const DRAFT_STEPS = ['category', 'location', 'details'] as const;

const draftSchema = z.object({
  /** The id of the place. It stays the same across attempts to save. */
  id: z.string(),
  step: z.enum(DRAFT_STEPS),
  category: z.enum(CATEGORIES).nullable(),
  point: positionSchema.nullable(),
  vertices: verticesSchema,
  details: placeDetailsSchema,
});

export type PlaceDraft = z.infer<typeof draftSchema>;

/** What a completed draft saves. */
export interface PlaceSubmission {
  id: string;
  content: PlaceContent;
  photoIds: string[];
}

const draftStore = createPersistedStore<{ draftByOwnerId: Partial<Record<string, PlaceDraft>> }>({
  name: 'drafts',
  version: 1,
  // One account's invalid draft must not discard those of other accounts.
  schema: z.object({
    draftByOwnerId: z.record(z.string(), draftSchema.optional().catch(undefined)),
  }),
  initialState: { draftByOwnerId: {} },
  isUserContent: true,
});

export function getStoredDraft(ownerId: string): PlaceDraft | undefined {
  return draftStore.getState().draftByOwnerId[ownerId];
}

export function storeDraft(ownerId: string, draft: PlaceDraft): void {
  draftStore.setState(({ draftByOwnerId }) => ({
    draftByOwnerId: { ...draftByOwnerId, [ownerId]: draft },
  }));
}

export function removeStoredDraft(ownerId: string): void {
  const { [ownerId]: removedDraft, ...draftByOwnerId } = draftStore.getState().draftByOwnerId;
  if (removedDraft) draftStore.setState({ draftByOwnerId });
}

export function listDraftPhotoIds(): string[] {
  const drafts = Object.values(draftStore.getState().draftByOwnerId);
  return drafts.flatMap((draft) => draft?.details.photoIds ?? []);
}

export function createEmptyDraft(): PlaceDraft {
  const location = { point: null, vertices: [] };
  return { id: uuid.v4(), step: 'category', category: null, ...location, details: EMPTY_DETAILS };
}

/** False while only a category and a pin were chosen, which are quicker redone than asked about. */
export function hasDraftInput({ vertices, details }: PlaceDraft): boolean {
  const text = details.title + details.description + details.seasonNote;
  return vertices.length > 0 || details.photoIds.length > 0 || text.trim() !== '';
}

export function toDraft({ id, content, photoIds }: PlaceSubmission): PlaceDraft {
  const { category, point, polygon, seasonNote } = content;
  const details = placeDetailsSchema.parse({ ...content, seasonNote: seasonNote ?? '', photoIds });
  return { id, step: 'details', category, point, vertices: polygon ?? [], details };
}

export function toSubmission(
  { id, point, vertices }: PlaceDraft,
  category: Category,
  { photoIds, seasonNote, ...details }: PlaceDetails,
): PlaceSubmission {
  const geometry = isZoneCategory(category)
    ? { point: null, polygon: removeRepeatedVertices(vertices) }
    : { point, polygon: null };
  const content = { ...details, ...geometry, category, seasonNote: seasonNote || null };
  return { id, content, photoIds };
}
