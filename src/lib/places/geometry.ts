import type { PlaceSummary, Position } from '@/lib/api/types';
import { getBounds, intersectsBounds, type Bounds } from '@/lib/geometry/bounds';
import { measureDistanceM, toPosition } from '@/lib/geometry/position';
import { memoizeByIdentity } from '@/lib/memoize';

/** Memoised, since each pan and each response tests every cached place against its bounds. */
export const getPlaceBounds = memoizeByIdentity((place: PlaceSummary): Bounds =>
  getBounds(place.polygon?.map(toPosition) ?? [place.centroid]),
);

/** True for a zone as soon as one corner reaches into `bounds`. */
export function isPlaceInBounds(place: PlaceSummary, bounds: Bounds): boolean {
  return intersectsBounds(getPlaceBounds(place), bounds);
}

export function sortByDistance(places: PlaceSummary[], origin: Position): PlaceSummary[] {
  return places
    .map((place) => ({ place, distanceM: measureDistanceM(origin, place.centroid) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ place }) => place);
}
