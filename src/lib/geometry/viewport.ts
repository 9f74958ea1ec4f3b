/** Web Mercator arithmetic, in points on a world of 256-point tiles. */
import type { Position } from '@/lib/api/types';

import type { Bounds } from './bounds';

export const TILE_SIZE = 256;

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Position;
  zoom: number;
}

export interface Viewport extends Camera {
  /** The whole map view, including what a sheet covers. */
  bounds: Bounds;
}

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(worldFraction: number): number {
  return (Math.atan(Math.sinh(worldFraction * 2 * Math.PI)) * 180) / Math.PI;
}

/** The latitude that a map draws halfway between `south` and `north`. */
export function getMiddleLatitude(south: number, north: number): number {
  return unprojectLatitude((projectLatitude(south) + projectLatitude(north)) / 2);
}

/** The position that lies `right` and `down` points from the camera's centre. */
export function offsetPosition({ center, zoom }: Camera, right: number, down: number): Position {
  const worldSize = getWorldSize(zoom);
  return {
    lat: unprojectLatitude(projectLatitude(center.lat) - down / worldSize),
    lon: center.lon + (right / worldSize) * 360,
  };
}

export function getViewport(camera: Camera, size: Size, bottomInset: number): Viewport {
  const centerY = (size.height - bottomInset) / 2;
  const northWest = offsetPosition(camera, -size.width / 2, -centerY);
  const southEast = offsetPosition(camera, size.width / 2, size.height - centerY);
  const bounds = {
    west: northWest.lon,
    south: southEast.lat,
    east: southEast.lon,
    north: northWest.lat,
  };
  return { ...camera, bounds };
}

/** The zoom at which `longitudeSpan` degrees fill `width` points. */
export function getZoomForSpan(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
}

export function getLongitudeSpan(zoom: number, width: number): number {
  return (360 * width) / getWorldSize(zoom);
}

/** The closest camera that shows all of `bounds` in an area of `size`. */
export function fitBounds(bounds: Bounds, size: Size, maxZoom: number): Camera {
  const top = projectLatitude(bounds.north);
  const bottom = projectLatitude(bounds.south);
  return {
    center: {
      lat: getMiddleLatitude(bounds.south, bounds.north),
      lon: (bounds.west + bounds.east) / 2,
    },
    zoom: Math.min(
      getZoomForSpan(bounds.east - bounds.west, size.width),
      getZoomForSpan((top - bottom) * 360, size.height),
      maxZoom,
    ),
  };
}
