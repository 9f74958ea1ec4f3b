import { SAME_SPOT_DISTANCE_M } from '@/constants/map';
import { queryClient } from '@/lib/api/query-client';
import type { PlaceSummary } from '@/lib/api/types';
import { askChoice, type DialogChoice } from '@/lib/dialog';
import { i18n } from '@/lib/i18n';
import { formatDistance } from '@/lib/i18n/format';

import { getCachedPlaces } from './place-cache';
import { createPlaceQuery } from './queries';

type DuplicateAnswer = 'same' | 'different' | 'view';

async function findPlace(placeId: string): Promise<PlaceSummary | null> {
  const cachedPlace = getCachedPlaces().find(({ id }) => id === placeId);
  // The question can be asked without the place's title.
  return cachedPlace ?? queryClient.fetchQuery(createPlaceQuery(placeId)).catch(() => null);
}

function describeDuplicate(place: PlaceSummary | null, distanceM: number): string {
  if (!place) return i18n.t('errors.duplicate_place');
  const { title } = place;
  return distanceM < SAME_SPOT_DISTANCE_M
    ? i18n.t('contribute.duplicate.messageHere', { title })
    : i18n.t('contribute.duplicate.message', { title, distance: formatDistance(distanceM) });
}

/** Asks about the place that the `details` of a `duplicate_place` error name. */
export async function askIfSamePlace(
  details: Record<string, unknown>,
  { photoCount, canView }: { photoCount: number; canView: boolean },
): Promise<DuplicateAnswer | null> {
  const place = await findPlace(String(details.placeId));
  const choices: DialogChoice<DuplicateAnswer>[] = [
    { value: 'same', label: i18n.t('contribute.duplicate.same') },
    { value: 'different', label: i18n.t('contribute.duplicate.different'), variant: 'secondary' },
  ];
  if (canView) {
    choices.push({
      value: 'view',
      label: i18n.t('contribute.duplicate.view'),
      variant: 'secondary',
    });
  }
  return askChoice({
    title: i18n.t('contribute.duplicate.title'),
    message: describeDuplicate(place, Number(details.distanceM)),
    notes:
      photoCount > 0 ? [i18n.t('contribute.duplicate.photos', { count: photoCount })] : undefined,
    choices,
  });
}
