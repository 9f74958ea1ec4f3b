/** Drives the preview's map. With several maps on the stack, the topmost one. */
import type { Map as LeafletMap } from 'leaflet';
import type { Locator, Page } from 'playwright-core';

import type { Position } from '@/lib/api/types';

type MapElement = HTMLElement & { leafletMap: LeafletMap };

export function locateMap(page: Page): Locator {
  return page.getByTestId('map').last();
}

export async function moveMap(page: Page, center: Position, zoom: number): Promise<void> {
  await locateMap(page).evaluate(
    ({ leafletMap }: MapElement, view) =>
      void leafletMap.setView([view.center.lat, view.center.lon], view.zoom, { animate: false }),
    { center, zoom },
  );
}

export function getMapZoom(page: Page): Promise<number> {
  return locateMap(page).evaluate(({ leafletMap }: MapElement) => leafletMap.getZoom());
}

export function isPositionInView(page: Page, position: Position): Promise<boolean> {
  return locateMap(page).evaluate(
    ({ leafletMap }: MapElement, { lat, lon }) => leafletMap.getBounds().contains([lat, lon]),
    position,
  );
}
