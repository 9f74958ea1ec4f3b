import type { Hono } from 'hono';

import { MAX_ZOOM } from '@/constants/map';
import type { TileMetadata } from '@/lib/api/types';
import { matchesQuery } from '@/lib/search/matching';

import { parseQuery, searchQuerySchema } from '../inputs';
import type { Store } from '../store';

const GEOCODE_RESULT_COUNT = 8;

const TILE_METADATA: TileMetadata = {
  version: 'fake',
  overviewMaxZoom: 11,
  maxZoom: MAX_ZOOM,
  detailBounds: [],
  attribution: '© OpenStreetMap contributors',
};

// A transparent PNG of 1 x 1 pixels.
const BLANK_TILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=',
  'base64',
);

export function addGeodataRoutes(app: Hono, store: Store): void {
  app.get('/geocode', (context) => {
    const { q } = parseQuery(context, searchQuerySchema);
    const results = store.geocodeResults.flatMap((result) => {
      if (matchesQuery(result.name, q)) return { ...result, matchedName: null };
      return matchesQuery(result.matchedName ?? '', q) ? result : [];
    });
    return context.json({ results: results.slice(0, GEOCODE_RESULT_COUNT) });
  });

  app.get('/tiles/metadata', (context) => context.json(TILE_METADATA));

  app.get('/tiles/:z/:x/:y', (context) =>
    context.body(new Uint8Array(BLANK_TILE), 200, { 'Content-Type': 'image/png' }),
  );
}
