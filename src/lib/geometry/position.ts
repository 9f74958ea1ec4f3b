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

/** About 100 m: a walking user causes few requests, and the server learns no exact position. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

export function measureDistanceM(from: Position, to: Position): number {
  return distance(toLonLat(from), toLonLat(to), { units: 'meters' });
}
