/** Steps through Add place. */
import type { ParseKeys } from 'i18next';
import type { Map as LeafletMap } from 'leaflet';

import type { Category } from '@/lib/api/types';

import type { Device } from './device';
import { locateMap } from './map';
import { fillField, pressButton } from './sign-in';

type MapElement = HTMLElement & { leafletMap: LeafletMap };

export async function startAdding(device: Device, category: Category): Promise<void> {
  await pressButton(device, 'map.addPlace');
  await pressButton(device, `common.category.${category}`);
}

/** From the map to the form with its name filled in, for a place at the device's position. */
export async function fillPointForm(
  device: Device,
  category: Category,
  title: string,
): Promise<void> {
  await startAdding(device, category);
  await pressButton(device, 'contribute.pin.confirm');
  await fillField(device, 'contribute.form.name', title);
}

export async function tapVertices({ page }: Device, vertices: [number, number][]): Promise<void> {
  for (const [lng, lat] of vertices) {
    const position = await locateMap(page).evaluate(
      ({ leafletMap }: MapElement, vertex) => leafletMap.latLngToContainerPoint(vertex),
      { lat, lng },
    );
    await locateMap(page).click({ position });
  }
}

export function chooseOption({ page, t }: Device, label: ParseKeys): Promise<void> {
  return page
    .getByRole('radio', { name: t(label), exact: true })
    .first()
    .click();
}

/** Presses "Add photo", and picks `filePaths` from the library. */
export async function pickPhotoFiles(device: Device, filePaths: string[]): Promise<void> {
  const fileChooser = device.page.waitForEvent('filechooser');
  await pressButton(device, 'contribute.photos.add');
  await pressButton(device, 'contribute.photos.library');
  await (await fileChooser).setFiles(filePaths);
}

export function openContributions({ page, t }: Device): Promise<void> {
  return page.getByRole('tab', { name: t('common.tabs.contributions') }).click();
}
