import type { Device } from '../../harness/device';
import { createMember } from '../../harness/members';
import { expandPlaceSheet } from '../../harness/place-sheet';
import { createZone, findDemoPlaceId } from '../../harness/places';
import { pressButton } from '../../harness/sign-in';
import type { Scenes } from '../scene';

const SUMMER_NOON = new Date('2027-07-01T12:00+02:00');
const DEMO_TITLE_BY_STATE = {
  prohibited: 'Maasstrandje',
  'leashed-by-hour': 'Jekerpark',
  'leashed-by-season': 'Plateau Sint-Pietersberg',
  'off-leash': 'Puppyveldje Jekerschans',
  'note-only': 'Schapenwei Recollectenweg',
};

function scrollToTop({ page }: Device, text: string): Promise<void> {
  return page
    .getByText(text)
    .first()
    .evaluate((node) => node.scrollIntoView());
}

export const scenes: Scenes = {
  async rules({ openDevice, capture }) {
    const device = await openDevice({ time: SUMMER_NOON });
    await capture('map');
    await device.page.locator('[aria-expanded]').first().click();
    await capture('list');
    for (const [stateName, title] of Object.entries(DEMO_TITLE_BY_STATE)) {
      await device.restart(`/p/${findDemoPlaceId(title)}`);
      await expandPlaceSheet(device);
      await device.page.getByTestId('leash-card').scrollIntoViewIfNeeded();
      await capture(stateName);
    }
  },

  async editor({ server, openDevice, capture }) {
    const member = await createMember(server);
    const zone = await createZone(member, { seasonal: true });
    const device = await openDevice({ member, path: `/p/${zone.id}` });
    const { page, t } = device;
    await expandPlaceSheet(device);
    await pressButton(device, 'common.edit');
    await page.getByRole('radio', { name: t('leash.editor.presets.beach') }).click();
    await scrollToTop(device, t('leash.editor.label'));
    await capture('preset');
    await pressButton(device, 'leash.editor.addPeriod');
    await page.getByRole('radio', { name: t('leash.editor.partOfDay') }).click();
    await scrollToTop(device, t('leash.editor.label'));
    await capture('custom');
    await page.getByRole('button', { name: t('leash.editor.startDate') }).click();
    await capture('date');
    await pressButton(device, 'common.done');
    await page.getByRole('button', { name: `${t('leash.editor.startTime')}, 10:00` }).click();
    await page.getByRole('radio', { name: '19', exact: true }).click();
    await capture('time');
  },
};
