/** The shapes of places, and distances to them. */
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';

import type { PlaceSummary, Position } from '@/lib/api/types';
import {
  findPolygonFault,
  getCentroid,
  measureAreaM2,
  removeRepeatedVertices,
} from '@/lib/geometry/polygon';
import { measureDistanceM, toLonLat, toPosition } from '@/lib/geometry/position';

import { createError } from './errors';

export type Geometry = Pick<
  PlaceSummary,
  'geometryType' | 'point' | 'polygon' | 'centroid' | 'areaM2'
>;

export function buildPointGeometry(point: Position): Geometry {
  return { geometryType: 'point', point, polygon: null, centroid: point, areaM2: null };
}

export function buildZoneGeometry(coordinates: number[][]): Geometry {
  const drawnVertices = coordinates.map(toPosition).map(toLonLat);
  const reason = findPolygonFault(drawnVertices);
  if (reason) throw createError('invalid_polygon', { reason });
  const vertices = removeRepeatedVertices(drawnVertices);
  return {
    geometryType: 'polygon',
    point: null,
    polygon: vertices,
    centroid: getCentroid(vertices),
    areaM2: Math.round(measureAreaM2(vertices) * 10) / 10,
  };
}

/** Returns the distance from `position` to the centroid, or 0 inside a zone. */
export function measureDistanceToShapeM(shape: Geometry, position: Position): number {
  const ring = shape.polygon && [...shape.polygon, ...shape.polygon.slice(0, 1)];
  const isInside = ring && booleanPointInPolygon(toLonLat(position), polygon([ring]));
  return isInside ? 0 : measureDistanceM(shape.centroid, position);
}

/**
 * Exact for two points, and 0 for zones where one holds a vertex or the centroid of the other.
 * Unlike the server, it does not measure between the edges of zones that lie apart.
 */
export function measureGapM(first: Geometry, second: Geometry): number {
  const measureToVertices = (shape: Geometry, other: Geometry) =>
    [other.centroid, ...(other.polygon ?? []).map(toPosition)].map((position) =>
      measureDistanceToShapeM(shape, position),
    );
  return Math.min(...measureToVertices(first, second), ...measureToVertices(second, first));
}
