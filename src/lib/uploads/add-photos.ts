import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import uuid from 'react-native-uuid';

import { MAX_PHOTOS_PER_ADDITION } from '@/constants/limits';
import { getProfile } from '@/lib/auth/session';
import { askChoice } from '@/lib/dialog';
import { playSuccessHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { UserFacingError } from '@/lib/i18n/describe-error';
import { offerSettings } from '@/lib/permissions';
import { showErrorToast } from '@/lib/toast';
import { getPlatform } from '@/platform/current';
import type { PhotoSource } from '@/platform/photos';

import { queuePhotos } from './actions';
import { getPhotoFileName } from './photo-files';

function askPhotoSource(): Promise<PhotoSource | null> {
  return askChoice({
    title: i18n.t('contribute.photos.add'),
    choices: [
      { value: 'camera', label: i18n.t('contribute.photos.camera'), icon: Camera },
      {
        value: 'library',
        label: i18n.t('contribute.photos.library'),
        icon: Images,
        variant: 'secondary',
      },
    ],
  });
}

function showPhotoFailure(cause: unknown): void {
  showErrorToast(new UserFacingError(i18n.t('contribute.photos.failed'), { cause }));
}

async function pickSourceUris(maxCount: number): Promise<string[]> {
  const source = await askPhotoSource();
  if (!source) return [];
  const result = await getPlatform().photos.pick(source, maxCount);
  // Some Android pickers ignore the limit.
  if (result !== 'denied') return result.slice(0, maxCount);
  await offerSettings(
    i18n.t('contribute.photos.deniedTitle'),
    i18n.t('contribute.photos.deniedMessage'),
  );
  return [];
}

/** Asks for photos and saves their files. Returns their ids, after showing any failure. */
export async function pickPhotos(maxCount: number): Promise<string[]> {
  const sourceUris = await pickSourceUris(maxCount).catch(showPhotoFailure);
  const photoIds: string[] = [];
  // One at a time: a decoded camera image takes about 50 MB.
  for (const sourceUri of sourceUris ?? []) {
    const photoId = uuid.v4();
    try {
      await getPlatform().photos.saveFile(sourceUri, getPhotoFileName(photoId));
      photoIds.push(photoId);
    } catch (error) {
      showPhotoFailure(error);
    }
  }
  return photoIds;
}

async function queueOrOfferRetry(ownerId: string, placeId: string, photoIds: string[]) {
  await queuePhotos(ownerId, placeId, photoIds).then(playSuccessHaptic, (error: unknown) =>
    showErrorToast(error, () => void queueOrOfferRetry(ownerId, placeId, photoIds)),
  );
}

export async function addPhotosToPlace(placeId: string, remainingCount: number): Promise<void> {
  const ownerId = getProfile()?.id;
  if (!ownerId) return;
  const photoIds = await pickPhotos(Math.min(remainingCount, MAX_PHOTOS_PER_ADDITION));
  if (photoIds.length > 0) await queueOrOfferRetry(ownerId, placeId, photoIds);
}
