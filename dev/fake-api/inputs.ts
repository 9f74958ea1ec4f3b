/** Request validation, and the field types that several routes share. */
import type { Context } from 'hono';
import { z } from 'zod';

import { LANGUAGES } from '@/lib/i18n';
import { createTextSchema } from '@/lib/text';

import { createError, createFieldError } from './errors';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export const languageSchema = z.enum(LANGUAGES);
export const displayNameSchema = createTextSchema({ minLength: 2, maxLength: 30 });

export const positionQuerySchema = z.object({
  lat: z.coerce.number().pipe(latitudeSchema),
  lon: z.coerce.number().pipe(longitudeSchema),
});

export const searchQuerySchema = positionQuerySchema
  .partial()
  .extend({ q: createTextSchema({ minLength: 1, maxLength: 100 }) });

export function createMultilineSchema(maxLength: number): z.ZodType<string, string> {
  return createTextSchema({ minLength: 0, maxLength, isMultiline: true });
}

export function parseInput<Output>(input: unknown, schema: z.ZodType<Output>): Output {
  const result = schema.safeParse(input);
  if (!result.success)
    throw createFieldError(result.error.issues.map(({ path }) => path.join('.')));
  return result.data;
}

export function parseQuery<Output>(context: Context, schema: z.ZodType<Output>): Output {
  return parseInput(context.req.query(), schema);
}

export async function parseBody<Output>(
  context: Context,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const body: unknown = await context.req.json().catch(() => {
    throw createError('bad_request');
  });
  return parseInput(body, schema);
}
