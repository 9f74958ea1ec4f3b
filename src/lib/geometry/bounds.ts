import type { Position } from '@/lib/api/types';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getBounds(positions: Position[]): Bounds {
  const lons = positions.map(({ lon }) => lon);
  const lats = positions.map(({ lat }) => lat);
  return {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  };
}

export function containsPosition(bounds: Bounds, { lat, lon }: Position): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function intersectsBounds(a: Bounds, b: Bounds): boolean {
  return a.west <= b.east && a.east >= b.west && a.south <= b.north && a.north >= b.south;
}

export function expandBounds(bounds: Bounds, marginDegrees: number): Bounds {
  return {
    west: Math.max(bounds.west - marginDegrees, -180),
    south: Math.max(bounds.south - marginDegrees, -90),
    east: Math.min(bounds.east + marginDegrees, 180),
    north: Math.min(bounds.north + marginDegrees, 90),
  };
}

/** Grows `bounds` to the nearest multiples of `cellDegrees`. */
export function snapBounds(bounds: Bounds, cellDegrees: number): Bounds {
  const roundDown = (degrees: number) => Math.floor(degrees / cellDegrees) * cellDegrees;
  const roundUp = (degrees: number) => Math.ceil(degrees / cellDegrees) * cellDegrees;
  return {
    west: roundDown(bounds.west),
    south: roundDown(bounds.south),
    east: roundUp(bounds.east),
    north: roundUp(bounds.north),
  };
}
