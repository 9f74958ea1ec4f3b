import type { Device } from '../../harness/device';
import { moveMap } from '../../harness/map';
import type { Scenes } from '../scene';

const PLACES_URL = /\/places(\/nearby)?\?/;

function toggleList({ page }: Device): Promise<void> {
  return page.locator('[aria-expanded]').first().click();
}

async function pullListHalfway({ page }: Device): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  const header = await page.locator('[aria-expanded]').first().boundingBox();
  await page.mouse.move(width / 2, (header?.y ?? 0) - 10);
  await page.mouse.down();
  await page.mouse.move(width / 2, height * 0.58, { steps: 30 });
  await page.mouse.move(width / 2 + 1, height * 0.58, { steps: 30 });
  await page.mouse.up();
}

export const scenes: Scenes = {
  async country({ openDevice, capture }) {
    const { page, t } = await openDevice({ permission: 'denied' });
    await capture('location-denied');
    await page.getByRole('button', { name: t('common.location.locateMe') }).click();
    await capture('location-dialog');
  },

  async street({ openDevice, capture }) {
    const device = await openDevice();
    await capture('start');
    await pullListHalfway(device);
    await capture('list-half');
    await toggleList(device);
    await capture('list-closed');
    await toggleList(device);
    await capture('list-full');
  },

  async region({ openDevice }) {
    const { page } = await openDevice({ permission: 'denied' });
    await moveMap(page, { lat: 52.25, lon: 4.65 }, 9.3);
  },

  async filters({ openDevice, capture }) {
    const device = await openDevice();
    const { page, t } = device;
    await page.getByRole('checkbox', { name: t('map.chip.offleash_zone') }).click();
    await page.getByRole('checkbox', { name: t('common.status.verified') }).click();
    await capture('active');
    await page.getByRole('checkbox', { name: t('map.feature.dogsInside') }).click();
    await toggleList(device);
    await capture('empty');
  },

  async offline({ openDevice }) {
    const device = await openDevice();
    await device.page.getByTestId('map').getByLabel('Hondenweide Sint Pieter').waitFor();
    await device.setState({ isOnline: false });
  },

  async failure({ openDevice, capture }) {
    const device = await openDevice({ permission: 'denied', isOnline: false });
    await capture('first-start-offline');
    await device.page.route(PLACES_URL, (route) => route.fulfill({ status: 503 }));
    await device.setState({ isOnline: true });
    await toggleList(device);
    await device.page.getByText(device.t('common.errorTitle')).waitFor();
    await capture('server-error');
  },
};
