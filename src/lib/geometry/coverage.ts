import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';

import type { Position } from '@/lib/api/types';

import { toLonLat } from './position';

// prettier-ignore
const COARSE_OUTLINE = polygon([[
  [2.3, 51.3], [2.5, 50.75], [3.1, 50.68], [3.25, 50.45], [4.05, 49.9], [4.8, 49.72], [5.45, 49.42],
  [6, 49.5], [6, 50.05], [6.5, 50.3], [6.15, 50.85], [6.35, 51.45], [6.25, 51.75], [6.9, 51.85],
  [7.15, 52.2], [7.35, 53.3], [6.5, 53.8], [4.6, 53.4], [4.2, 52.3], [2.3, 51.3],
]]);

/** True in NL and BE and a little beyond. Only the server knows the exact border. */
export function isNearCoverage(position: Position): boolean {
  return booleanPointInPolygon(toLonLat(position), COARSE_OUTLINE);
}
