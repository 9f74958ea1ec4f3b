import { point } from '@turf/helpers';
import Supercluster from 'supercluster';

import { MAX_ZOOM } from '@/constants/map';
import type { PlaceCluster, PlaceSummary, Position } from '@/lib/api/types';
import type { Bounds } from '@/lib/geometry/bounds';
import { toLonLat, toPosition } from '@/lib/geometry/position';
import { offsetPosition, TILE_SIZE } from '@/lib/geometry/viewport';

export const MAX_MARKER_COUNT = 150;

const PIN_RADIUS = 40;
const OVERVIEW_RADIUS = 46;
const MAX_OVERVIEW_ZOOM = 9;
/** From this zoom on, places that still overlap are spread out, so that each can be pressed. */
const SPREAD_ZOOM = MAX_ZOOM - 1;
// A native map that is sent to zoom 15 can come to rest at 14.9.
const ZOOM_TOLERANCE = 0.2;
const MAX_SPREAD_COUNT = 12;
const SERVER_CLUSTER_ZOOM_STEP = 2;

interface PinItem {
  place: PlaceSummary;
  position: Position;
}

export interface ClusterItem extends PlaceCluster {
  /** The zoom at which the cluster comes apart. */
  expansionZoom: number;
}

interface MapItems {
  pins: PinItem[];
  clusters: ClusterItem[];
}

type Properties = { count: number; place?: PlaceSummary };
type ClusterIndex = Supercluster<Properties, Properties>;

/** Markers closer than this many points merge. An overview keeps more of the map free. */
export function getClusterRadius(zoom: number): number {
  return zoom < MAX_OVERVIEW_ZOOM ? OVERVIEW_RADIUS : PIN_RADIUS;
}

export function buildClusterIndex(
  places: PlaceSummary[],
  clusters: PlaceCluster[],
  radius: number,
): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
    map: ({ count }) => ({ count }),
    reduce: (total, { count }) => {
      total.count += count;
    },
  });
  return index.load([
    ...places.map((place) => point(toLonLat(place.centroid), { count: 1, place })),
    ...clusters.map((cluster) => point(toLonLat(cluster), { count: cluster.count })),
  ]);
}

function spreadOnCircle(places: PlaceSummary[], center: Position, zoom: number): PinItem[] {
  const radius = Math.max(PIN_RADIUS * 0.6, (places.length * PIN_RADIUS) / (2 * Math.PI));
  return places.map((place, index) => {
    const angle = (2 * Math.PI * index) / places.length;
    const [right, down] = [radius * Math.cos(angle), radius * Math.sin(angle)];
    return { place, position: offsetPosition({ center, zoom }, right, down) };
  });
}

function collectItems(index: ClusterIndex, bounds: Bounds, zoom: number): MapItems {
  const items: MapItems = { pins: [], clusters: [] };
  const features = index.getClusters([bounds.west, bounds.south, bounds.east, bounds.north], zoom);
  for (const { geometry, properties } of features) {
    const { count, place } = properties;
    const position = toPosition(geometry.coordinates);
    if (place) {
      items.pins.push({ place, position: place.centroid });
    } else if (!('cluster_id' in properties)) {
      items.clusters.push({ ...position, count, expansionZoom: zoom + SERVER_CLUSTER_ZOOM_STEP });
    } else if (zoom >= SPREAD_ZOOM && count <= MAX_SPREAD_COUNT) {
      const leaves = index.getLeaves(properties.cluster_id, MAX_SPREAD_COUNT);
      const places = leaves.flatMap((leaf) => leaf.properties.place ?? []);
      items.pins.push(...spreadOnCircle(places, position, zoom));
    } else {
      const splitZoom = index.getClusterExpansionZoom(properties.cluster_id);
      const expansionZoom = Math.min(Math.max(splitZoom, zoom + 2), MAX_ZOOM);
      items.clusters.push({ ...position, count, expansionZoom });
    }
  }
  return items;
}

/** The markers for `bounds`. They are clustered more coarsely while there are too many to mount. */
export function getMapItems(index: ClusterIndex, bounds: Bounds, zoom: number): MapItems {
  const items = collectItems(index, bounds, Math.floor(zoom + ZOOM_TOLERANCE));
  const markerCount = items.pins.length + items.clusters.length;
  return markerCount < MAX_MARKER_COUNT ? items : getMapItems(index, bounds, zoom - 1);
}
