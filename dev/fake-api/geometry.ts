/** Shapes and distances. */
import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centerOfMass } from '@turf/center-of-mass';
import { distance } from '@turf/distance';
import { polygon } from '@turf/helpers';
import { kinks } from '@turf/kinks';

import type { PlaceSummary, Position } from '@/lib/api/types';

import { createError } from './errors';

export type Geometry = Pick<
  PlaceSummary,
  'geometryType' | 'point' | 'polygon' | 'centroid' | 'areaM2'
>;
type Vertex = [number, number];

const METERS_PER_DEGREE = 111_250;

function toFeature(vertices: Vertex[]) {
  return polygon([[...vertices, ...vertices.slice(0, 1)]]);
}

export function offsetPosition({ lat, lon }: Position, northM: number, eastM = 0): Position {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lon: lon + eastM / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

export function buildSquare(center: Position, sideM: number): Vertex[] {
  const { lat: south, lon: west } = offsetPosition(center, -sideM / 2, -sideM / 2);
  const { lat: north, lon: east } = offsetPosition(center, sideM / 2, sideM / 2);
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

export function buildPointGeometry(point: Position): Geometry {
  return { geometryType: 'point', point, polygon: null, centroid: point, areaM2: null };
}

export function buildZoneGeometry(drawnVertices: Vertex[]): Geometry {
  const vertices = drawnVertices.filter(
    (vertex, index) => `${vertex}` !== `${drawnVertices[index - 1]}`,
  );
  if (`${vertices[0]}` === `${vertices.at(-1)}`) vertices.pop();
  const refuse = (reason: string) => createError('invalid_polygon', { reason });
  if (vertices.length < 3) throw refuse('too_few_vertices');
  if (vertices.length > 100) throw refuse('too_many_vertices');
  const feature = toFeature(vertices);
  if (kinks(feature).features.length > 0) throw refuse('self_intersection');
  const [lon = 0, lat = 0] = centerOfMass(feature).geometry.coordinates;
  const scale =
    6356752.314245 / (6371008.8 * (1 - 0.00669437999014 * Math.sin((lat * Math.PI) / 180) ** 2));
  const areaM2 = Math.round(area(feature) * scale ** 2 * 10) / 10;
  if (areaM2 < 100) throw refuse('too_small');
  if (areaM2 > 5_000_000) throw refuse('too_large');
  return {
    geometryType: 'polygon',
    point: null,
    polygon: vertices,
    centroid: { lat, lon },
    areaM2,
  };
}

export function measureDistanceM(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** The distance from `position` to the centroid, or 0 inside a zone. */
export function measureReachM(shape: Geometry, position: Position): number {
  const isInside =
    shape.polygon && booleanPointInPolygon([position.lon, position.lat], toFeature(shape.polygon));
  return isInside ? 0 : measureDistanceM(shape.centroid, position);
}

export function listCorners({ polygon, centroid }: Geometry): Position[] {
  return polygon?.map(([lon, lat]) => ({ lat, lon })) ?? [centroid];
}

/** Exact for two points. For zones it is 0 when one holds a corner or the centre of the other. */
export function measureGapM(first: Geometry, second: Geometry): number {
  const measureFrom = (shape: Geometry, other: Geometry) =>
    [other.centroid, ...listCorners(other)].map((position) => measureReachM(shape, position));
  return Math.min(...measureFrom(first, second), ...measureFrom(second, first));
}
