import type { PlaceDetail } from '@/lib/api/types';

/** `place` as the server will return it once the member's rating is `stars`. */
export function applyOwnRating(place: PlaceDetail, stars: number): PlaceDetail {
  const ratingSum = place.ratingSum - (place.ownRating ?? 0) + stars;
  const ratingCount = place.ratingCount + (place.ownRating === null ? 1 : 0);
  const ratingAverage = Math.round((ratingSum * 10) / ratingCount) / 10;
  return { ...place, ownRating: stars, ratingSum, ratingCount, ratingAverage };
}
