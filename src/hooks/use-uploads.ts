import { useMemo } from 'react';
import { useStore } from 'zustand';

import { attemptStore, progressStore } from '@/lib/uploads/attempts';
import { uploadStore } from '@/lib/uploads/store';
import type { PhotoUpload, Upload } from '@/lib/uploads/upload';
import { getUploadState, type UploadState } from '@/lib/uploads/upload-state';

import { useIsOnline } from './use-is-online';
import { useProfile } from './use-profile';

/** The signed-in member's entries in the upload queue, oldest first. */
export function useOwnUploads(): Upload[] {
  const ownerId = useProfile()?.id;
  const uploads = useStore(uploadStore, (queue) => queue.uploads);
  return useMemo(() => uploads.filter((upload) => upload.ownerId === ownerId), [ownerId, uploads]);
}

export function useUnreadableUploadCount(): number {
  const ownerId = useProfile()?.id;
  const keys = useStore(uploadStore, (queue) => queue.unreadableKeys);
  return keys.filter((key) => key.ownerId === ownerId).length;
}

/** The number of entries that stay in the queue until the member acts. */
export function useRefusedUploadCount(): number {
  return useOwnUploads().filter(({ refusal }) => refusal).length + useUnreadableUploadCount();
}

export function useUploadState(upload: Upload): UploadState {
  const isOnline = useIsOnline();
  return useStore(attemptStore, (attempts) => getUploadState(upload, attempts, isOnline));
}

/** The fraction of the photo that has been sent, or null unless it is being sent. */
export function usePhotoProgress(upload: Upload): number | null {
  const isSending = useUploadState(upload) === 'sending' && upload.kind === 'photo';
  return useStore(progressStore, ({ fraction }) => (isSending ? fraction : null));
}

export function useWaitingPhotos(placeId: string): PhotoUpload[] {
  return useOwnUploads()
    .filter((upload) => upload.kind === 'photo')
    .filter((upload) => upload.placeId === placeId);
}
