import type { Photo } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';

/** What a screen reader says for one of `photos`. */
export function describePhoto(photo: Photo, photos: Photo[]): string {
  const label = i18n.t('place.photo.label', {
    position: photos.indexOf(photo) + 1,
    total: photos.length,
    name: photo.uploader.displayName,
  });
  return photo.hidden ? `${label}, ${i18n.t('common.status.hidden')}` : label;
}
