/** Chooses the camera that shows something between the toolbar and a sheet. */
import { COVERAGE_BOUNDS, STREET_ZOOM } from '@/constants/map';
import type { PlaceSummary } from '@/lib/api/types';
import type { Bounds } from '@/lib/geometry/bounds';
import { fitBounds, offsetPosition, type Camera, type Size } from '@/lib/geometry/viewport';
import { getPlaceBounds } from '@/lib/places/geometry';

const MARGIN = 24;

export interface MapFrame {
  size: Size;
  topInset: number;
  bottomInset: number;
}

/** A camera's centre allows for the bottom inset only, so shift it for the top inset. */
export function centerInFrame(camera: Camera, { topInset }: MapFrame): Camera {
  return { center: offsetPosition(camera, 0, -topInset / 2), zoom: camera.zoom };
}

function frameBounds(bounds: Bounds, frame: MapFrame, maxZoom: number): Camera {
  const { size, topInset, bottomInset } = frame;
  const freeSize = {
    width: size.width - 2 * MARGIN,
    height: Math.max(size.height - topInset - bottomInset - MARGIN, 2 * MARGIN),
  };
  return centerInFrame(fitBounds(bounds, freeSize, maxZoom), frame);
}

export function frameCoverage(frame: MapFrame): Camera {
  return frameBounds(COVERAGE_BOUNDS, frame, STREET_ZOOM);
}

export function framePlace(place: PlaceSummary, frame: MapFrame, currentZoom: number): Camera {
  return frameBounds(getPlaceBounds(place), frame, Math.max(currentZoom, STREET_ZOOM));
}
