import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { FeatureCollection, MultiPolygon } from 'geojson';

import type { Position, Schemas } from '@/lib/api/types';
import { toLonLat } from '@/lib/geometry/position';

import { SERVER_DIRECTORY } from '../runtime/project';

import { createError } from './errors';

type Coverage = FeatureCollection<MultiPolygon, { country: Schemas['Country'] }>;

const COVERAGE_PATH = join(SERVER_DIRECTORY, 'kwispel/geodata/data/coverage.geojson.gz');

// Read on first use, since most screen tests never need it.
let coverage: Coverage | undefined;

/** Adds the country of `shape`, or answers 422 outside NL and BE. */
export function addCountry<Shape extends { centroid: Position }>(
  shape: Shape,
): Shape & { country: Schemas['Country'] } {
  coverage ??= JSON.parse(gunzipSync(readFileSync(COVERAGE_PATH)).toString()) as Coverage;
  const area = coverage.features.find((feature) =>
    booleanPointInPolygon(toLonLat(shape.centroid), feature),
  );
  if (!area) throw createError('outside_coverage');
  return { ...shape, country: area.properties.country };
}
