/** What the place form asks, and its rules. */
import { z } from 'zod';

import { isZoneCategory } from '@/constants/categories';
import type { Category } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { createTextSchema, type TextRule } from '@/lib/text';

import { placeContentSchema } from './content';

export const TITLE_RULE: TextRule = { minLength: 3, maxLength: 60 };
export const DESCRIPTION_RULE: TextRule = { minLength: 0, maxLength: 500, isMultiline: true };
export const SEASON_NOTE_RULE: TextRule = { minLength: 0, maxLength: 200 };

/** The form's values at any moment, valid or not. Answers for another category are kept. */
export const placeDetailsSchema = placeContentSchema
  .omit({ category: true, point: true, polygon: true })
  .extend({ seasonNote: z.string(), photoIds: z.array(z.string()) });

export type PlaceDetails = z.infer<typeof placeDetailsSchema>;

export const EMPTY_DETAILS: PlaceDetails = {
  title: '',
  description: '',
  venueType: null,
  dogsInside: null,
  seasonal: null,
  seasonNote: '',
  leashPeriods: [],
  defaultLeashRule: null,
  isFenced: null,
  hasSwimmingWater: null,
  hasLighting: null,
  isClosedInWinter: null,
  photoIds: [],
};

/** Clears the answers to the questions that the form does not show for `category`. */
function clearInapplicableDetails(details: PlaceDetails, category: Category): PlaceDetails {
  const { title, description, photoIds, venueType, dogsInside, isClosedInWinter } = details;
  const { seasonal, isFenced, hasSwimmingWater, hasLighting } = details;
  const { seasonNote, leashPeriods, defaultLeashRule } = details;
  const isZone = isZoneCategory(category);
  return {
    ...EMPTY_DETAILS,
    ...{ title, description, photoIds },
    ...(category === 'hospitality' && { venueType, dogsInside }),
    ...(category === 'water_point' && { isClosedInWinter }),
    ...(isZone && { seasonal, isFenced, hasSwimmingWater, hasLighting }),
    ...(isZone && seasonal && { seasonNote, leashPeriods, defaultLeashRule }),
  };
}

function requireAnswer<Schema extends z.ZodType>(schema: Schema, isRequired: boolean): Schema {
  return schema.refine((answer) => answer !== null || !isRequired, {
    error: () => i18n.t('contribute.form.answerRequired'),
  });
}

export function createDetailsFormSchema(category: Category): z.ZodType<PlaceDetails, PlaceDetails> {
  const { venueType, dogsInside, seasonal } = placeDetailsSchema.shape;
  const rules = placeDetailsSchema.extend({
    title: createTextSchema(TITLE_RULE),
    description: createTextSchema(DESCRIPTION_RULE),
    seasonNote: createTextSchema(SEASON_NOTE_RULE),
    venueType: requireAnswer(venueType, category === 'hospitality'),
    dogsInside: requireAnswer(dogsInside, category === 'hospitality'),
    seasonal: requireAnswer(seasonal, isZoneCategory(category)),
  });
  return placeDetailsSchema
    .transform((details) => clearInapplicableDetails(details, category))
    .pipe(rules);
}
