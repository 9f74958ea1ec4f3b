import { z } from 'zod';

import { CATEGORIES } from '@/constants/categories';
import type { Category, PlaceSummary } from '@/lib/api/types';
import { createPersistedStore } from '@/lib/storage';

const filtersSchema = z.object({
  /** Empty means every category. */
  categories: z.array(z.enum(CATEGORIES)),
  verified: z.boolean(),
  fenced: z.boolean(),
  swimmingWater: z.boolean(),
  dogsInside: z.boolean(),
});

export type PlaceFilters = z.infer<typeof filtersSchema>;
type FilterFlag = Exclude<keyof PlaceFilters, 'categories'>;

export const NO_FILTERS: PlaceFilters = {
  categories: [],
  verified: false,
  fenced: false,
  swimmingWater: false,
  dogsInside: false,
};

export const filtersStore = createPersistedStore({
  name: 'filters',
  version: 1,
  schema: filtersSchema,
  initialState: NO_FILTERS,
});

export function toggleCategory(toggledCategory: Category): void {
  filtersStore.setState(({ categories }) => ({
    categories: CATEGORIES.filter(
      (category) => categories.includes(category) !== (category === toggledCategory),
    ),
  }));
}

export function toggleFilterFlag(flag: FilterFlag): void {
  filtersStore.setState((filters) => ({ [flag]: !filters[flag] }));
}

export function clearFilters(): void {
  filtersStore.setState(NO_FILTERS);
}

export function hasActiveFilter({ categories, ...flags }: PlaceFilters): boolean {
  return categories.length > 0 || Object.values(flags).includes(true);
}

export function matchesFilters(place: PlaceSummary, filters: PlaceFilters): boolean {
  return (
    (filters.categories.length === 0 || filters.categories.includes(place.category)) &&
    (!filters.verified || place.status === 'verified') &&
    (!filters.fenced || place.isFenced === true) &&
    (!filters.swimmingWater || place.hasSwimmingWater === true) &&
    (!filters.dogsInside || place.dogsInside === true)
  );
}
