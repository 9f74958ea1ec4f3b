import fc from 'fast-check';

import { COVERAGE_BOUNDS, MAX_ZOOM } from '@/constants/map';
import { expandBounds } from '@/lib/geometry/bounds';
import { measureDistanceM } from '@/lib/geometry/position';

import { buildClusterIndex, getClusterRadius, getMapItems, MAX_MARKER_COUNT } from './clustering';

const BOUNDS = expandBounds(COVERAGE_BOUNDS, 1);
const UTRECHT = { lat: 52.0907, lon: 5.1214 };

const positionsArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: 50, max: 53, noNaN: true }),
    lon: fc.double({ min: 3, max: 7, noNaN: true }),
  }),
  { maxLength: 400, size: 'max' },
);
const zoomArbitrary = fc.integer({ min: 5, max: MAX_ZOOM });

function clusterPositions(positions, zoom, serverClusters = []) {
  const places = positions.map((centroid, index) => ({ id: String(index), centroid }));
  const index = buildClusterIndex(places, serverClusters, getClusterRadius(zoom));
  return getMapItems(index, BOUNDS, zoom);
}

it('accounts for every place exactly once', () => {
  const property = fc.property(positionsArbitrary, zoomArbitrary, (positions, zoom) => {
    const { pins, clusters } = clusterPositions(positions, zoom);

    expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(positions.length);
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});

it('stays within the marker limit', () => {
  const positions = Array.from({ length: 400 }, (_, index) => ({
    lat: 50 + Math.floor(index / 20) * 0.1,
    lon: 4 + (index % 20) * 0.1,
  }));

  const { pins, clusters } = clusterPositions(positions, 14);

  expect(pins.length + clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});

it('adds up server clusters that would overlap', () => {
  const serverClusters = [
    { ...UTRECHT, count: 120 },
    { ...UTRECHT, lon: 5.2, count: 30 },
  ];

  expect(clusterPositions([], 7, serverClusters).clusters).toMatchObject([{ count: 150 }]);
});

it('spreads out places with the same coordinates at the maximum zoom', () => {
  const [first, second] = clusterPositions([UTRECHT, UTRECHT], MAX_ZOOM).pins;

  expect(measureDistanceM(first.position, second.position)).toBeGreaterThan(5);
});

it('zooms a cluster of places with the same coordinates to the maximum', () => {
  const [cluster] = clusterPositions([UTRECHT, UTRECHT], 12).clusters;

  expect(cluster.expansionZoom).toBe(MAX_ZOOM);
});
