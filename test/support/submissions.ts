import { randomUUID } from 'node:crypto';

import type { PlaceContent } from '@/lib/places/content';
import { EMPTY_DETAILS } from '@/lib/places/details-schema';
import { createEmptyDraft, toSubmission, type PlaceSubmission } from '@/lib/places/draft';
import { getPhotoFileName } from '@/lib/uploads/photo-files';
import { getPlatform } from '@/platform/current';

import { DEFAULT_POSITION, offsetPosition } from '../../dev/fake-api';

const SPACING_M = 40;
let submissionCount = 0;

beforeEach(() => {
  submissionCount = 0;
});

/** Stores a photo's file as picking it does, and returns the photo's id. */
export function createPhotoFile(): string {
  const photoId = randomUUID();
  void getPlatform().photos.saveFile('file:///cache/picked.heic', getPhotoFileName(photoId));
  return photoId;
}

/** A completed form for a shop, out of the duplicate check's reach of the other ones. */
export function buildSubmission({
  photoCount = 0,
  ...content
}: Partial<PlaceContent> & { photoCount?: number } = {}): PlaceSubmission {
  submissionCount += 1;
  const point = offsetPosition(DEFAULT_POSITION, -submissionCount * SPACING_M);
  const photoIds = Array.from({ length: photoCount }, createPhotoFile);
  const details = { ...EMPTY_DETAILS, title: `Shop ${submissionCount}`, photoIds };
  const submission = toSubmission({ ...createEmptyDraft(), point }, 'shop', details);
  return { ...submission, content: { ...submission.content, ...content } };
}
