import type { PlaceSummary } from '@/lib/api/types';
import { getCentroid, measureAreaM2 } from '@/lib/geometry/polygon';

import type { PlaceUpload } from './upload';

/** A queued place as the server would list it, so that the map and the sheet can show it. */
export function toWaitingPlace({ id, ownerId, queuedAt, content }: PlaceUpload): PlaceSummary {
  const { point, polygon } = content;
  const queuedTime = new Date(queuedAt).toISOString();
  return {
    ...content,
    id,
    authorId: ownerId,
    geometryType: point ? 'point' : 'polygon',
    centroid: point ?? getCentroid(polygon ?? []),
    areaM2: polygon && measureAreaM2(polygon),
    // Only the server knows the border. No screen shows the country of a place.
    country: 'NL',
    status: 'unverified',
    hiddenReason: null,
    confirmCount: 0,
    ratingSum: 0,
    ratingCount: 0,
    ratingAverage: null,
    thumbnailMediaId: null,
    createdAt: queuedTime,
    updatedAt: queuedTime,
  };
}
