/** The file of a photo that is in a draft or in the queue. Its name follows from the photo's id. */
import { listDraftPhotoIds } from '@/lib/places/draft';
import { hasUnreadUserContent } from '@/lib/storage';
import { getPlatform } from '@/platform/current';

import { uploadStore } from './store';

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getPhotoUri(photoId: string): string {
  return getPlatform().photos.getFileUri(getPhotoFileName(photoId));
}

/** Leaves alone what the queue or a draft still uses. A file that stays is removed on a later start. */
async function removeFilesIfUnused(fileNames: string[]): Promise<void> {
  const { uploads, unreadableKeys } = uploadStore.getState();
  const queuedIds = [...uploads, ...unreadableKeys].map(({ id }) => id);
  const usedFileNames = new Set([...queuedIds, ...listDraftPhotoIds()].map(getPhotoFileName));
  const unusedFileNames = fileNames.filter((fileName) => !usedFileNames.has(fileName));
  await Promise.allSettled(unusedFileNames.map((name) => getPlatform().photos.removeFile(name)));
}

export function removePhotoFiles(photoIds: string[]): Promise<void> {
  return removeFilesIfUnused(photoIds.map(getPhotoFileName));
}

/** Call this only while no form is open, since an open form's photos may be listed nowhere. */
export async function removeUnusedPhotoFiles(): Promise<void> {
  // Any file may belong to a draft that could not be read.
  if (hasUnreadUserContent()) return;
  await removeFilesIfUnused(await getPlatform().photos.listFileNames());
}
