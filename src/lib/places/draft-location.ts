/** Where a draft is, and where the map opens to choose that. */
import { Dimensions } from 'react-native';

import { isZoneCategory } from '@/constants/categories';
import { COVERAGE_BOUNDS, STREET_ZOOM } from '@/constants/map';
import type { Category } from '@/lib/api/types';
import { containsPosition, getBounds } from '@/lib/geometry/bounds';
import { isNearCoverage } from '@/lib/geometry/coverage';
import { findPolygonFault, getCentroid, type PolygonFault } from '@/lib/geometry/polygon';
import { toPosition, type LonLat } from '@/lib/geometry/position';
import { fitBounds, getViewport, type Camera } from '@/lib/geometry/viewport';
import { locationStore } from '@/lib/location';
import { getLastCamera } from '@/lib/map/last-camera';

import type { PlaceDraft } from './draft';

export const PIN_ZOOM = STREET_ZOOM + 1;
const OUTLINE_WIDTH_FRACTION = 0.75;

export type ZoneFault = PolygonFault | 'outside_coverage';

/** Returns null for an outline that can be saved. */
export function findZoneFault(vertices: LonLat[]): ZoneFault | null {
  const fault = findPolygonFault(vertices);
  const [firstVertex] = vertices;
  if (!firstVertex) return fault;
  // The first corner stands in for the centroid, so that nobody draws a whole zone in vain.
  const position = fault ? toPosition(firstVertex) : getCentroid(vertices);
  return isNearCoverage(position) ? fault : 'outside_coverage';
}

export function hasValidLocation({ category, point, vertices }: PlaceDraft): boolean {
  if (!category) return false;
  return isZoneCategory(category) ? findZoneFault(vertices) === null : point !== null;
}

/** The user's position, unless they had moved the main map away from it. */
function getCameraForNewPlace(zoom: number): Camera {
  const { position } = locationStore.getState();
  const windowSize = Dimensions.get('window');
  const lastCamera = getLastCamera() ?? fitBounds(COVERAGE_BOUNDS, windowSize, zoom);
  const { bounds } = getViewport(lastCamera, windowSize, 0);
  return position && isNearCoverage(position) && containsPosition(bounds, position)
    ? { center: position, zoom }
    : lastCamera;
}

export function getStartCamera({ point, vertices }: PlaceDraft, category: Category): Camera {
  const isZone = isZoneCategory(category);
  if (vertices.length > 0 && (isZone || !point)) {
    const side = Dimensions.get('window').width * OUTLINE_WIDTH_FRACTION;
    return fitBounds(getBounds(vertices.map(toPosition)), { width: side, height: side }, PIN_ZOOM);
  }
  const zoom = isZone ? STREET_ZOOM : PIN_ZOOM;
  return point ? { center: point, zoom } : getCameraForNewPlace(zoom);
}
