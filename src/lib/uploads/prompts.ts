/** The questions that a queued entry puts to its owner. */
import { getProfile } from '@/lib/auth/session';
import { askChoice, askConfirmation, type DialogChoice } from '@/lib/dialog';
import { i18n } from '@/lib/i18n';
import { closePlace, navigationRef, openPlace } from '@/lib/navigation';
import { askIfSamePlace } from '@/lib/places/duplicate-prompt';
import { showErrorToast } from '@/lib/toast';

import { discardUpload, mergeIntoExistingPlace, retryUpload } from './actions';
import { getOwnUploads, removeUnreadableUploads } from './store';
import { getRefusalError, listPhotoIds, type Upload } from './upload';
import { describeUploadReason } from './upload-state';

type Action = () => Promise<void> | void;

export async function promptForDiscard(upload: Upload): Promise<void> {
  const count = listPhotoIds(getOwnUploads(), upload.id).length;
  const isConfirmed = await askConfirmation({
    title: i18n.t('contribute.queue.discardTitle'),
    message: i18n.t('contribute.queue.discardMessage'),
    notes: count > 0 ? [i18n.t('contribute.queue.discardPhotos', { count })] : undefined,
    confirmLabel: i18n.t('contribute.discard'),
    isDestructive: true,
  });
  if (isConfirmed) await discardUpload(upload).then(() => closePlace(upload.id), showErrorToast);
}

async function resolveDuplicate(upload: Upload, details: Record<string, unknown>): Promise<void> {
  const existingPlaceId = String(details.placeId);
  const photoIds = listPhotoIds(getOwnUploads(), upload.id);
  const answer = await askIfSamePlace(details, { photoCount: photoIds.length, canView: true });
  if (answer === 'different') await retryUpload(upload.id, { allowDuplicate: true });
  if (answer === 'same') {
    await mergeIntoExistingPlace(upload.ownerId, { id: upload.id, photoIds }, existingPlaceId);
  }
  if (answer === 'same' || answer === 'view') openPlace(existingPlaceId);
}

function listChoices(upload: Upload): DialogChoice<Action>[] {
  const editEntry = () => navigationRef.navigate('EditUpload', { uploadId: upload.id });
  const retryEntry = () => retryUpload(upload.id);
  const discardEntry = () => promptForDiscard(upload);
  const choices: DialogChoice<Action>[] = [];
  if (upload.refusal && upload.kind === 'place') {
    choices.push({ value: editEntry, label: i18n.t('common.edit') });
  }
  // A retry cannot change the response for these two codes.
  if (upload.refusal && !['unsupported_image', 'not_found'].includes(upload.refusal.code)) {
    choices.push({ value: retryEntry, label: i18n.t('common.retry'), variant: 'secondary' });
  }
  choices.push({ value: discardEntry, label: i18n.t('contribute.discard'), variant: 'secondary' });
  return choices;
}

async function askForAction(upload: Upload): Promise<void> {
  const action = await askChoice({
    title: upload.kind === 'place' ? upload.content.title : i18n.t('contribute.queue.yourPhoto'),
    message: describeUploadReason(upload) ?? i18n.t('contribute.queue.waitingMessage'),
    choices: listChoices(upload),
    cancelLabel: i18n.t('common.close'),
  });
  await action?.();
}

/** Says why the entry is in the queue, and carries out what its owner then chooses. */
export async function promptForUpload(upload: Upload): Promise<void> {
  const error = getRefusalError(upload);
  const prompt =
    error?.code === 'duplicate_place'
      ? resolveDuplicate(upload, error.details)
      : askForAction(upload);
  await prompt.catch(showErrorToast);
}

export async function promptForUnreadableUploads(count: number): Promise<void> {
  const ownerId = getProfile()?.id;
  const isDiscarded = await askConfirmation({
    title: i18n.t('contribute.queue.unreadable', { count }),
    message: i18n.t('contribute.queue.unreadableMessage'),
    confirmLabel: i18n.t('contribute.discard'),
    isDestructive: true,
  });
  if (isDiscarded && ownerId) await removeUnreadableUploads(ownerId).catch(showErrorToast);
}
