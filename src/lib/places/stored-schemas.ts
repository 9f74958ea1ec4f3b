/** Validates API data that is read back from device storage. */
import { z } from 'zod';

import { CATEGORIES } from '@/constants/categories';
import { COUNTRIES, LEASH_RULES, REPORT_REASONS, VENUE_TYPES } from '@/constants/enums';
import type { Photo, PlaceDetail, PlaceSummary, Schemas } from '@/lib/api/types';

export const positionSchema = z.object({ lat: z.number(), lon: z.number() });
export const verticesSchema = z.array(z.tuple([z.number(), z.number()]));
const leashRuleSchema = z.enum(LEASH_RULES);
const hiddenReasonSchema = z.enum(REPORT_REASONS);
const memberSchema = z.object({ id: z.string(), displayName: z.string() });

export const placeSummarySchema = z.object({
  id: z.string(),
  authorId: z.string().nullable(),
  category: z.enum(CATEGORIES),
  geometryType: z.enum(['point', 'polygon']),
  point: positionSchema.nullable(),
  polygon: verticesSchema.nullable(),
  centroid: positionSchema,
  areaM2: z.number().nullable(),
  title: z.string(),
  description: z.string(),
  venueType: z.enum(VENUE_TYPES).nullable(),
  dogsInside: z.boolean().nullable(),
  seasonal: z.boolean().nullable(),
  seasonNote: z.string().nullable(),
  leashPeriods: z.array(
    z.object({
      rule: leashRuleSchema,
      startDate: z.string(),
      endDate: z.string(),
      startTime: z.string().nullish(),
      endTime: z.string().nullish(),
    }),
  ),
  defaultLeashRule: leashRuleSchema.nullable(),
  isFenced: z.boolean().nullable(),
  hasSwimmingWater: z.boolean().nullable(),
  hasLighting: z.boolean().nullable(),
  isClosedInWinter: z.boolean().nullable(),
  country: z.enum(COUNTRIES),
  status: z.enum(['unverified', 'verified', 'hidden']),
  hiddenReason: hiddenReasonSchema.nullable(),
  confirmCount: z.number(),
  ratingSum: z.number(),
  ratingCount: z.number(),
  ratingAverage: z.number().nullable(),
  thumbnailMediaId: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
}) satisfies z.ZodType<PlaceSummary>;

export const photoSchema: z.ZodType<Photo> = z.object({
  id: z.string(),
  placeId: z.string(),
  mediaId: z.string(),
  width: z.number(),
  height: z.number(),
  createdAt: z.string(),
  uploader: memberSchema,
  hidden: z.boolean(),
  hiddenReason: hiddenReasonSchema.nullable(),
});

export const placeDetailSchema: z.ZodType<PlaceDetail> = placeSummarySchema.extend({
  author: memberSchema.nullable(),
  photos: z.array(photoSchema),
  ownRating: z.number().nullable(),
  hasConfirmed: z.boolean(),
});

export const contributionsSchema: z.ZodType<Schemas['Contributions']> = z.object({
  places: z.array(placeSummarySchema),
  photos: z.array(photoSchema),
  confirmationCount: z.number(),
});
