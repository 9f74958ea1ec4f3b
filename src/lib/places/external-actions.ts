import { getApiUrl } from '@/lib/api/client';
import type { PlaceSummary } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { UserFacingError } from '@/lib/i18n/describe-error';
import { showErrorToast } from '@/lib/toast';
import { getPlatform } from '@/platform/current';

import { describePlaceKind } from './describe-place';

/** About 1 m. */
const COORDINATE_DIGIT_COUNT = 5;

export async function navigateToPlace({ centroid, title }: PlaceSummary): Promise<void> {
  try {
    await getPlatform().openMapApp({ position: centroid, title });
  } catch {
    const coordinates = [centroid.lat, centroid.lon]
      .map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT))
      .join(', ');
    showErrorToast(new UserFacingError(i18n.t('place.noMapApp', { coordinates })));
  }
}

export async function sharePlace(place: PlaceSummary): Promise<void> {
  const text = i18n.t('place.shareText', { title: place.title, kind: describePlaceKind(place) });
  await getPlatform()
    .shareLink({ text, url: getApiUrl(`/p/${place.id}`) })
    .catch(showErrorToast);
}
