/** Why an entry is still in the queue. */
import { SAME_SPOT_DISTANCE_M } from '@/constants/map';
import { i18n } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';
import { formatDelay, formatDistance } from '@/lib/i18n/format';

import type { Attempts } from './attempts';
import { getRefusalError, type Upload } from './upload';

export type UploadState =
  'duplicate' | 'refused' | 'sending' | 'rateLimited' | 'offline' | 'retrying' | 'queued';

export function getUploadState(upload: Upload, attempts: Attempts, isOnline: boolean): UploadState {
  if (upload.refusal) return upload.refusal.code === 'duplicate_place' ? 'duplicate' : 'refused';
  if (attempts.sendingIds.includes(upload.id)) return 'sending';
  if (upload.rateLimitedUntil > Date.now()) return 'rateLimited';
  if (!isOnline) return 'offline';
  return attempts.backoffById[upload.id] ? 'retrying' : 'queued';
}

/** The server's reason for not taking the entry, or null if it gave none. */
export function describeUploadReason(upload: Upload): string | null {
  const error = getRefusalError(upload);
  const distanceM = Number(error?.details.distanceM);
  const isNearbyDuplicate = error?.code === 'duplicate_place' && distanceM >= SAME_SPOT_DISTANCE_M;
  if (isNearbyDuplicate && upload.kind === 'place') {
    const distance = formatDistance(distanceM);
    return i18n.t(`contribute.duplicate.nearby.${upload.content.category}`, { distance });
  }
  if (error) return describeError(error);

  const delayMs = upload.rateLimitedUntil - Date.now();
  return delayMs > 0
    ? i18n.t('contribute.queue.rateLimited', { delay: formatDelay(delayMs) })
    : null;
}
