import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { FeatureCollection, MultiPolygon } from 'geojson';

import type { Position, Schemas } from '@/lib/api/types';

import { SERVER_DIRECTORY } from '../runtime/project';

type Coverage = FeatureCollection<MultiPolygon, { country: Schemas['Country'] }>;

const COVERAGE_PATH = join(SERVER_DIRECTORY, 'kwispel/geodata/data/coverage.geojson.gz');

// Read on first use, since most screen tests never need it.
let coverage: Coverage | undefined;

export function findCountry({ lat, lon }: Position): Schemas['Country'] | undefined {
  coverage ??= JSON.parse(gunzipSync(readFileSync(COVERAGE_PATH)).toString()) as Coverage;
  const area = coverage.features.find((feature) => booleanPointInPolygon([lon, lat], feature));
  return area?.properties.country;
}
