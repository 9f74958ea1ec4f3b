import { COVERAGE_BOUNDS } from '@/constants/map';

import { containsPosition, expandBounds } from './bounds';
import { fitBounds, getViewport } from './viewport';

const SIZE = { width: 390, height: 760 };
const CAMERA = { center: { lat: 52, lon: 5 }, zoom: 8 };

it('spans 360 degrees per 256 points at zoom 0', () => {
  const { bounds } = getViewport(CAMERA, { width: 256, height: 256 }, 0);

  expect(bounds.east - bounds.west).toBeCloseTo(360 / 2 ** 8);
});

it('includes the area under the bottom inset', () => {
  const { bounds } = getViewport(CAMERA, SIZE, 400);

  expect(CAMERA.center.lat - bounds.south).toBeGreaterThan(3 * (bounds.north - CAMERA.center.lat));
});

it.each([SIZE, { width: 760, height: 390 }])('fits bounds in %j', (size) => {
  const { west, south, east, north } = COVERAGE_BOUNDS;

  const { bounds } = getViewport(fitBounds(COVERAGE_BOUNDS, size, 19), size, 0);

  const tolerantBounds = expandBounds(bounds, 1e-9);
  expect(containsPosition(tolerantBounds, { lat: south, lon: west })).toBe(true);
  expect(containsPosition(tolerantBounds, { lat: north, lon: east })).toBe(true);
});

it('fits a single position at maxZoom', () => {
  expect(fitBounds({ west: 5, south: 52, east: 5, north: 52 }, SIZE, 16).zoom).toBe(16);
});
