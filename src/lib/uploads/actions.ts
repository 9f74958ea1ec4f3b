/** What a member can do with the upload queue. A failed write to storage rejects. */
import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import {
  getStoredDraft,
  removeStoredDraft,
  storeDraft,
  type PlaceSubmission,
} from '@/lib/places/draft';

import { increaseBackoff, markAsSending, resetBackoffs } from './attempts';
import { deliverUpload, requireOwnerToken } from './delivery';
import { removePhotoFiles, removeUnusedPhotoFiles } from './photo-files';
import {
  changeUpload,
  getOwnUploads,
  removeUnreadableUploads,
  removeUploads,
  updateUploads,
} from './store';
import { createPhotoUploads, createPlaceUpload, listPhotoIds, type Upload } from './upload';

type SubmitOutcome = 'sent' | 'waiting';

/** Replaces a place's entry and those of its photos. */
function replaceUploads(placeId: string, replacements: Upload[]): Promise<void> {
  return updateUploads((uploads) => [
    ...uploads.filter((upload) => upload.placeId !== placeId),
    ...replacements,
  ]);
}

/**
 * Queues a place with its photos and sends it at once. An error response undoes that and rejects,
 * so the form keeps the place. Without any response, the queue keeps it.
 */
export async function submitPlace(
  ownerId: string,
  submission: PlaceSubmission,
  { allowDuplicate = false } = {},
): Promise<SubmitOutcome> {
  const { id, photoIds } = submission;
  const upload = createPlaceUpload(ownerId, submission, allowDuplicate);
  requireOwnerToken(upload);
  // Not empty when a queued place is being edited.
  const previousUploads = getOwnUploads().filter(({ placeId }) => placeId === id);
  const storedDraft = getStoredDraft(ownerId);
  const draft = storedDraft?.id === id ? storedDraft : undefined;

  return markAsSending(id, async () => {
    await replaceUploads(id, [upload, ...createPhotoUploads(ownerId, id, photoIds)]);
    // If the app is killed from here on, the queue has the place and no draft repeats it.
    if (draft) removeStoredDraft(ownerId);
    if (!onlineManager.isOnline()) return 'waiting';
    try {
      await deliverUpload(upload);
      return 'sent';
    } catch (error) {
      increaseBackoff(id);
      if (!(error instanceof ApiError)) return 'waiting';
      if (draft) storeDraft(ownerId, draft);
      await replaceUploads(id, previousUploads);
      throw error;
    }
  });
}

export function queuePhotos(ownerId: string, placeId: string, photoIds: string[]): Promise<void> {
  return updateUploads((uploads) => [
    ...uploads,
    ...createPhotoUploads(ownerId, placeId, photoIds),
  ]);
}

/** Drops a place that turned out to exist already, and queues its photos for the existing one. */
export function mergeIntoExistingPlace(
  ownerId: string,
  { id, photoIds }: Pick<PlaceSubmission, 'id' | 'photoIds'>,
  existingPlaceId: string,
): Promise<void> {
  return replaceUploads(id, createPhotoUploads(ownerId, existingPlaceId, photoIds));
}

export async function retryUpload(
  id: string,
  changes: { allowDuplicate?: true } = {},
): Promise<void> {
  await changeUpload(id, { ...changes, refusal: null });
  resetBackoffs();
}

/** A place takes its photos with it. */
export async function discardUpload(upload: Upload): Promise<void> {
  const photoIds = upload.kind === 'photo' ? [upload.id] : listPhotoIds(getOwnUploads(), upload.id);
  await removeUploads(({ id, placeId }) => id === upload.id || placeId === upload.id);
  await removePhotoFiles(photoIds);
}

/** Removes all that a deleted account left on this device: entries, draft and files. */
export async function discardUploadsOf(ownerId: string): Promise<void> {
  removeStoredDraft(ownerId);
  await removeUploads((upload) => upload.ownerId === ownerId);
  await removeUnreadableUploads(ownerId);
  await removeUnusedPhotoFiles();
}
