import type { Device } from '../../harness/device';
import type { Scenes } from '../scene';

const GEOCODE_URL = /\/geocode\?/;

function openSearch({ page, t }: Device): Promise<void> {
  return page.getByRole('button', { name: t('map.search') }).click();
}

async function searchFor({ page }: Device, query: string, expectedText: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByText(expectedText).last().waitFor();
}

async function chooseResult(device: Device, query: string, name: RegExp): Promise<void> {
  await device.page.getByRole('searchbox').fill(query);
  await device.page.getByRole('button', { name }).last().click();
}

export const scenes: Scenes = {
  async online({ openDevice, capture }) {
    const device = await openDevice();
    await openSearch(device);
    await capture('start');
    await searchFor(device, 'sint pie', 'Sint Pieterskade');
    await capture('results');
    await searchFor(device, 'xqzzy', device.t('search.emptyTitle'));
    await capture('empty');
    await chooseResult(device, 'luik', /^Luik \(Liège\)/);
    await capture('town');
    await openSearch(device);
    await chooseResult(device, 'mergelweg', /^Mergelweg, Maastricht/);
    await capture('street');
    await openSearch(device);
    await capture('recent');
  },

  async failure({ openDevice, capture }) {
    const device = await openDevice();
    const { page, t } = device;
    await page.getByTestId('map').getByLabel('Hondenweide Sint Pieter').waitFor();
    await openSearch(device);
    await page.route(GEOCODE_URL, (route) => route.fulfill({ status: 503 }));
    await searchFor(device, 'pieter', t('common.errorTitle'));
    await capture('server-error');
    await device.setState({ isOnline: false });
    await searchFor(device, 'kraan', t('search.places'));
    await capture('offline');
    await searchFor(device, 'utrecht', t('search.offlineEmptyTitle'));
    await capture('offline-empty');
  },

  async loading({ openDevice }) {
    const device = await openDevice();
    await device.page.route(GEOCODE_URL, () => undefined);
    await openSearch(device);
    await device.page.getByRole('searchbox').fill('utrecht');
  },
};
