import type { PlaceSummary } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';

/** "Café" where the venue type is known, else the category: "Water point". */
export function describePlaceKind({
  category,
  venueType,
}: Pick<PlaceSummary, 'category' | 'venueType'>): string {
  return venueType && venueType !== 'other'
    ? i18n.t(`common.venueType.${venueType}`)
    : i18n.t(`common.category.${category}`);
}

export function describeDogsInside({ dogsInside }: PlaceSummary): string | null {
  if (dogsInside === null) return null;
  return i18n.t(dogsInside ? 'common.dogsInside' : 'common.dogsOutside');
}
