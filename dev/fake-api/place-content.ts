/** Which fields a place of each category has, and the fields that follow from them. */
import { z } from 'zod';

import type { Category, PlaceSummary, Schemas } from '@/lib/api/types';
import { createTextSchema } from '@/lib/text';

import { createFieldError } from './errors';
import { buildPointGeometry, buildZoneGeometry, type Geometry } from './geometry';
import { createMultilineSchema, latitudeSchema, longitudeSchema, positionSchema } from './inputs';

const ZONE_FIELDS = [
  'seasonal',
  'seasonNote',
  'leashPeriods',
  'defaultLeashRule',
  'isFenced',
  'hasSwimmingWater',
  'hasLighting',
] as const;

type CategoryField = (typeof ZONE_FIELDS)[number] | 'venueType' | 'dogsInside' | 'isClosedInWinter';
type ShapeField = 'point' | 'polygon';

export type PlaceContent = Geometry &
  Pick<PlaceSummary, CategoryField | 'category' | 'title' | 'description' | 'country'>;

const FIELDS_BY_CATEGORY: Record<Category, (CategoryField | ShapeField)[]> = {
  offleash_zone: ['polygon', ...ZONE_FIELDS],
  dog_beach: ['polygon', ...ZONE_FIELDS],
  hospitality: ['point', 'venueType', 'dogsInside'],
  water_point: ['point', 'isClosedInWinter'],
  wash_area: ['point'],
  shop: ['point'],
};
const SCHEDULE_FIELDS = ['leashPeriods', 'defaultLeashRule'];
// Required wherever they apply.
const REQUIRED_FIELDS = [
  'point',
  'polygon',
  'venueType',
  'dogsInside',
  'seasonal',
  'defaultLeashRule',
];

export const categorySchema = z.enum(Object.keys(FIELDS_BY_CATEGORY) as Category[]);

const leashRuleSchema = z.enum(['leashed', 'prohibited', 'off_leash']);
// 2000 is a leap year, so 02-29 is valid.
const monthDaySchema = z.string().refine((text) => z.iso.date().safeParse(`2000-${text}`).success);
const clockTimeSchema = z.iso.time({ precision: -1 }).nullable().default(null);
const flagSchema = z.boolean().nullish();

const leashPeriodSchema = z
  .object({
    rule: leashRuleSchema,
    startDate: monthDaySchema,
    endDate: monthDaySchema,
    startTime: clockTimeSchema,
    endTime: clockTimeSchema,
  })
  .refine(({ startTime, endTime }) => (startTime ? endTime && endTime !== startTime : !endTime));

const placeFieldsSchema = z.object({
  category: categorySchema,
  title: createTextSchema({ minLength: 3, maxLength: 60 }),
  point: positionSchema.nullish(),
  polygon: z.array(z.tuple([longitudeSchema, latitudeSchema])).nullish(),
  description: createMultilineSchema(500).nullish(),
  venueType: z.enum(['cafe', 'restaurant', 'hotel', 'other']).nullish(),
  dogsInside: flagSchema,
  seasonal: flagSchema,
  seasonNote: createMultilineSchema(200).nullish(),
  leashPeriods: z.array(leashPeriodSchema).max(6).nullish(),
  defaultLeashRule: leashRuleSchema.nullish(),
  isFenced: flagSchema,
  hasSwimmingWater: flagSchema,
  hasLighting: flagSchema,
  isClosedInWinter: flagSchema,
});

export const newPlaceSchema = placeFieldsSchema.extend({
  id: z.guid(),
  allowDuplicate: z.boolean().default(false),
}) satisfies z.ZodType<Schemas['NewPlace']>;

export const placeChangesSchema = placeFieldsSchema.partial() satisfies z.ZodType<
  Schemas['PlaceChanges']
>;

type PlaceFields = Omit<Schemas['NewPlace'], 'id' | 'allowDuplicate'>;

function pickApplicableFields(fields: PlaceFields): Partial<PlaceFields> {
  const hasSchedule = fields.seasonal && fields.leashPeriods?.length;
  const names = FIELDS_BY_CATEGORY[fields.category].filter(
    (name) => hasSchedule || !SCHEDULE_FIELDS.includes(name),
  );
  const missingNames = names.filter(
    (name) => REQUIRED_FIELDS.includes(name) && (fields[name] ?? null) === null,
  );
  if (missingNames.length > 0) throw createFieldError(missingNames);
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** Validates a place's complete `fields`, and drops those that its category does not have. */
export function buildContent(fields: PlaceFields): Omit<PlaceContent, 'country'> {
  const { point, polygon, ...applicable } = pickApplicableFields(fields);
  const geometry = point ? buildPointGeometry(point) : buildZoneGeometry(polygon ?? []);
  return {
    ...geometry,
    category: fields.category,
    title: fields.title,
    description: fields.description ?? '',
    venueType: applicable.venueType ?? null,
    dogsInside: applicable.dogsInside ?? null,
    seasonal: applicable.seasonal ?? null,
    seasonNote: applicable.seasonNote || null,
    leashPeriods: applicable.leashPeriods ?? [],
    defaultLeashRule: applicable.defaultLeashRule ?? null,
    isFenced: applicable.isFenced ?? null,
    hasSwimmingWater: applicable.hasSwimmingWater ?? null,
    hasLighting: applicable.hasLighting ?? null,
    isClosedInWinter: applicable.isClosedInWinter ?? null,
  };
}
