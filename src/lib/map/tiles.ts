import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { callApi } from '@/lib/api/client';
import type { TileMetadata } from '@/lib/api/types';
import { containsPosition } from '@/lib/geometry/bounds';
import type { Camera } from '@/lib/geometry/viewport';

export const tileMetadataSchema: z.ZodType<TileMetadata> = z.object({
  version: z.string(),
  overviewMaxZoom: z.number(),
  maxZoom: z.number(),
  detailBounds: z.array(
    z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  ),
  attribution: z.string(),
});

export const tileMetadataQuery = queryOptions({
  queryKey: ['tileMetadata'],
  gcTime: Infinity,
  meta: { isPublic: true },
  queryFn: ({ signal }) => callApi((client) => client.GET('/tiles/metadata', { signal })),
});

/** True when the camera is closer than the overview data allows, with no street data there. */
export function lacksStreetDetail(metadata: TileMetadata, { center, zoom }: Camera): boolean {
  return (
    Math.round(zoom) > metadata.overviewMaxZoom &&
    !metadata.detailBounds.some((bounds) => containsPosition(bounds, center))
  );
}
