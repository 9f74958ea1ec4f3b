/** Sends the signed-in member's entries in the background: one place and one photo at a time. */
import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import { watchAccountChange } from '@/lib/auth/session';
import type { Unsubscribe } from '@/platform/types';

import { attemptStore, increaseBackoff, markAsSending, resetBackoffs } from './attempts';
import { deliverUpload } from './delivery';
import { changeUpload, getOwnUploads, uploadStore } from './store';
import type { Upload } from './upload';

/** Any other error leaves the stored entry as it is, to be tried again. */
async function storeRefusal({ id }: Upload, error: unknown): Promise<void> {
  if (!(error instanceof ApiError) || error.status === 401 || error.status >= 500) return;
  const { status, code, details } = error;
  if (status === 429) {
    const delayMs = (Number(details.retryAfterSeconds) || 0) * 1000;
    await changeUpload(id, { rateLimitedUntil: Date.now() + delayMs });
  } else {
    await changeUpload(id, { refusal: { status, code, details } });
  }
}

async function attemptUpload(upload: Upload): Promise<void> {
  try {
    await deliverUpload(upload);
  } catch (error) {
    increaseBackoff(upload.id);
    // If the refusal cannot be stored, the next attempt receives it again.
    await storeRefusal(upload, error).catch(() => undefined);
  }
}

function getDueTime({ id, rateLimitedUntil }: Upload): number {
  return Math.max(rateLimitedUntil, attemptStore.getState().backoffById[id]?.retryAt ?? 0);
}

/** The entries that wait for nothing but their due time. None while one of `kind` is in flight. */
function listSendableUploads(kind: Upload['kind']): Upload[] {
  const { sendingIds, editedId } = attemptStore.getState();
  const ownUploads = getOwnUploads();
  const uploads = ownUploads.filter((upload) => upload.kind === kind);
  if (!onlineManager.isOnline() || uploads.some(({ id }) => sendingIds.includes(id))) return [];

  const queuedIds = new Set(ownUploads.map(({ id }) => id));
  const waitsForPlace = ({ placeId }: Upload) => kind === 'photo' && queuedIds.has(placeId);
  return uploads.filter(
    (upload) => !upload.refusal && upload.id !== editedId && !waitsForPlace(upload),
  );
}

/** Untried entries go first, then the one that is due longest, so a failing entry blocks no other. */
function findNextUpload(kind: Upload['kind']): Upload | undefined {
  return listSendableUploads(kind).sort((a, b) => getDueTime(a) - getDueTime(b))[0];
}

function startSending(kind: Upload['kind']): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendNextUpload(): void {
    clearTimeout(timer);
    const upload = findNextUpload(kind);
    if (!upload) return;
    const delayMs = getDueTime(upload) - Date.now();
    if (delayMs > 0) timer = setTimeout(sendNextUpload, delayMs);
    else void markAsSending(upload.id, () => attemptUpload(upload));
  }

  const unsubscribeFromUploads = uploadStore.subscribe(sendNextUpload);
  const unsubscribeFromAttempts = attemptStore.subscribe(sendNextUpload);
  sendNextUpload();
  return () => {
    unsubscribeFromUploads();
    unsubscribeFromAttempts();
    clearTimeout(timer);
  };
}

export function startUploadScheduler(): Unsubscribe {
  const stopFunctions = [
    startSending('place'),
    startSending('photo'),
    // Each of these is a reason to try again now.
    onlineManager.subscribe(resetBackoffs),
    focusManager.subscribe(resetBackoffs),
    watchAccountChange(resetBackoffs),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
