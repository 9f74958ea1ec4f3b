/** A zone's outline, judged as the server judges it. Both pass test/cases/polygons.json. */
import { area } from '@turf/area';
import { centerOfMass } from '@turf/center-of-mass';
import { polygon } from '@turf/helpers';
import { kinks } from '@turf/kinks';

import type { Position } from '@/lib/api/types';

import { toPosition, type LonLat } from './position';

const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 100;
export const MIN_AREA_M2 = 100;
export const MAX_AREA_M2 = 5_000_000;

const TURF_SPHERE_RADIUS_M = 6_371_008.8;
const WGS84_POLAR_RADIUS_M = 6_356_752.314245;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

export type PolygonFault =
  'too_few_vertices' | 'too_many_vertices' | 'self_intersection' | 'too_small' | 'too_large';

function toFeature(vertices: LonLat[]) {
  return polygon([[...vertices, ...vertices.slice(0, 1)]]);
}

/** Drops each vertex that equals its predecessor, and a closing vertex. */
export function removeRepeatedVertices(vertices: LonLat[]): LonLat[] {
  const distinct = vertices.filter((vertex, index) => `${vertex}` !== `${vertices[index - 1]}`);
  const isClosed = distinct.length > 1 && `${distinct[0]}` === `${distinct.at(-1)}`;
  return isClosed ? distinct.slice(0, -1) : distinct;
}

/** Needs at least three vertices. */
export function getCentroid(vertices: LonLat[]): Position {
  return toPosition(centerOfMass(toFeature(vertices)).geometry.coordinates);
}

/** Turf's spherical area, scaled to the curvature of the WGS 84 ellipsoid at the centroid. */
export function measureAreaM2(vertices: LonLat[]): number {
  if (vertices.length < MIN_VERTEX_COUNT) return 0;
  const latitudeSine = Math.sin((getCentroid(vertices).lat * Math.PI) / 180);
  const radiusM = WGS84_POLAR_RADIUS_M / (1 - WGS84_ECCENTRICITY_SQUARED * latitudeSine ** 2);
  return area(toFeature(vertices)) * (radiusM / TURF_SPHERE_RADIUS_M) ** 2;
}

/** Returns null for a valid outline. */
export function findPolygonFault(drawnVertices: LonLat[]): PolygonFault | null {
  const vertices = removeRepeatedVertices(drawnVertices);
  if (vertices.length < MIN_VERTEX_COUNT) return 'too_few_vertices';
  if (vertices.length > MAX_VERTEX_COUNT) return 'too_many_vertices';
  // Before the area, because the two halves of a symmetric bow tie cancel out.
  if (kinks(toFeature(vertices)).features.length > 0) return 'self_intersection';

  const areaM2 = measureAreaM2(vertices);
  if (areaM2 < MIN_AREA_M2) return 'too_small';
  return areaM2 > MAX_AREA_M2 ? 'too_large' : null;
}
