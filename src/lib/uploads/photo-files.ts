/** The file of a photo that is in a draft or in the queue. Its name follows from the photo's id. */
import { listDraftPhotoIds } from '@/lib/places/draft';
import { getPlatform } from '@/platform/current';

import { uploadStore } from './store';

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getPhotoUri(photoId: string): string {
  return getPlatform().photos.getFileUri(getPhotoFileName(photoId));
}

export async function removePhotoFiles(photoIds: string[]): Promise<void> {
  const { photos } = getPlatform();
  // A file that stays behind is removed on the next start.
  await Promise.allSettled(photoIds.map((id) => photos.removeFile(getPhotoFileName(id))));
}

/** Call this only while no form is open, since an open form's photos may be listed nowhere. */
export async function removeUnusedPhotoFiles(): Promise<void> {
  const { photos } = getPlatform();
  const fileNames = await photos.listFileNames();
  const { uploads, unreadableKeys } = uploadStore.getState();
  const queuedIds = [...uploads, ...unreadableKeys].map(({ id }) => id);
  const usedFileNames = new Set([...queuedIds, ...listDraftPhotoIds()].map(getPhotoFileName));
  const unusedFileNames = fileNames.filter((fileName) => !usedFileNames.has(fileName));
  await Promise.allSettled(unusedFileNames.map((fileName) => photos.removeFile(fileName)));
}
