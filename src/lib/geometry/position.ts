import { distance } from '@turf/distance';

import type { Position } from '@/lib/api/types';

/** The order of the API's polygons and of GeoJSON. */
export type LonLat = [lon: number, lat: number];

export function toLonLat({ lat, lon }: Position): LonLat {
  return [lon, lat];
}

export function toPosition(coordinates: readonly number[]): Position {
  const [lon, lat] = coordinates as LonLat;
  return { lat, lon };
}

export function measureDistanceM(from: Position, to: Position): number {
  return distance(toLonLat(from), toLonLat(to), { units: 'meters' });
}
