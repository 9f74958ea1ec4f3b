import type { Locator } from 'playwright-core';

import type { Device } from './device';

export function getPlaceSheet({ page }: Device): Locator {
  return page.getByTestId('place-sheet');
}

/** Playwright would scroll the page to a control of a sheet that is still sliding in. */
export async function waitForPlaceSheet(device: Device): Promise<void> {
  const sheet = getPlaceSheet(device);
  await sheet.getByRole('heading').waitFor();
  const element = await sheet.elementHandle();
  await device.page.waitForFunction(
    (node) => node !== null && node.getBoundingClientRect().top < window.innerHeight * 0.7,
    element,
  );
  await element?.waitForElementState('stable');
}

export async function expandPlaceSheet(device: Device): Promise<void> {
  const { page, t } = device;
  await waitForPlaceSheet(device);
  await page.getByRole('button', { name: t('place.expand') }).dispatchEvent('click');
  await page.getByRole('button', { name: t('place.collapse') }).waitFor();
}
