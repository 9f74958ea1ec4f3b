import { getMapZoom, isPositionInView } from '../../dev/harness/map';

import { setUpHarness } from './support/harness';

const harness = setUpHarness();

const LIEGE = { lat: 50.6337, lon: 5.5675 };

it('moves the map to a town that was searched by its Dutch name', async () => {
  const { page, t } = await harness.openDevice({ permission: 'denied' });
  await page.getByRole('button', { name: t('map.search') }).click();

  await page.keyboard.type('luik');
  const townTile = page.waitForResponse(/\/tiles\/12\/.*\.png/);
  await page.getByRole('button', { name: /^Luik \(Liège\)/ }).click();

  expect((await townTile).status()).toBe(200);
  expect([await getMapZoom(page), await isPositionInView(page, LIEGE)]).toEqual([12, true]);
});
