import type { Context, Hono } from 'hono';
import { z } from 'zod';

import type { PlaceCluster, PlaceSummary, Schemas } from '@/lib/api/types';
import type { Bounds } from '@/lib/geometry/bounds';
import { isPlaceInBounds, sortByDistance } from '@/lib/places/geometry';
import { matchesQuery } from '@/lib/search/matching';

import { getViewer } from '../guards';
import {
  latitudeSchema,
  longitudeSchema,
  parseQuery,
  positionQuerySchema,
  searchQuerySchema,
} from '../inputs';
import { categorySchema } from '../place-content';
import { toPlaceSummary } from '../responses';
import { type PlaceRow, selectRows, type Store } from '../store';
import { isPlaceVisible } from '../visibility';

const MAX_VIEWPORT_PLACE_COUNT = 300;
const NEARBY_PLACE_COUNT = 50;
const SEARCH_RESULT_COUNT = 8;
const CLUSTER_COLUMN_COUNT = 8;

const flagSchema = z.stringbool().default(false);

const filtersSchema = z.object({
  categories: z
    .string()
    .default('')
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(categorySchema)),
  verified: flagSchema,
  fenced: flagSchema,
  swimmingWater: flagSchema,
  dogsInside: flagSchema,
});

const boundsSchema = z
  .string()
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ west, south, east, north }) => west <= east && south <= north);

function matchesFilters(place: PlaceRow, filters: z.infer<typeof filtersSchema>): boolean {
  return (
    (filters.categories.length === 0 || filters.categories.includes(place.category)) &&
    (!filters.verified || place.isVerified) &&
    (!filters.fenced || place.isFenced === true) &&
    (!filters.swimmingWater || place.hasSwimmingWater === true) &&
    (!filters.dogsInside || place.dogsInside === true)
  );
}

function buildClusters(places: PlaceSummary[], bounds: Bounds): PlaceCluster[] {
  const cellSize = (bounds.east - bounds.west) / CLUSTER_COLUMN_COUNT;
  const clusterByCell = new Map<string, PlaceCluster>();
  for (const { centroid } of places) {
    const cell = `${Math.floor(centroid.lon / cellSize)},${Math.floor(centroid.lat / cellSize)}`;
    const count = (clusterByCell.get(cell)?.count ?? 0) + 1;
    clusterByCell.set(cell, { ...centroid, count });
  }
  return [...clusterByCell.values()];
}

export function addBrowsingRoutes(app: Hono, store: Store): void {
  /** Newest first. */
  function listPlaces(context: Context, isMatch: (place: PlaceRow) => boolean): PlaceSummary[] {
    const viewer = getViewer(store, context);
    return selectRows(store.places, (place) => isPlaceVisible(place, viewer) && isMatch(place))
      .map((place) => toPlaceSummary(store, place, viewer))
      .reverse();
  }

  app.get('/places', (context) => {
    const { bbox, ...filters } = parseQuery(context, filtersSchema.extend({ bbox: boundsSchema }));
    const matches = listPlaces(context, (place) => matchesFilters(place, filters));
    const places = matches.filter((place) => isPlaceInBounds(place, bbox));
    const content: Schemas['ViewportContent'] =
      places.length > MAX_VIEWPORT_PLACE_COUNT
        ? { places: [], clusters: buildClusters(places, bbox) }
        : { places, clusters: [] };
    return context.json(content);
  });

  app.get('/places/nearby', (context) => {
    const origin = parseQuery(context, positionQuerySchema);
    const filters = parseQuery(context, filtersSchema);
    const places = listPlaces(context, (place) => matchesFilters(place, filters));
    return context.json({ places: sortByDistance(places, origin).slice(0, NEARBY_PLACE_COUNT) });
  });

  app.get('/places/search', (context) => {
    const { q, lat, lon } = parseQuery(context, searchQuerySchema);
    const matches = listPlaces(context, (place) => matchesQuery(place.title, q));
    const places = lat && lon ? sortByDistance(matches, { lat, lon }) : matches;
    return context.json({ places: places.slice(0, SEARCH_RESULT_COUNT) });
  });
}
