import type { Device } from '../../harness/device';
import { createMember, getData, signInAs } from '../../harness/members';
import { addPhoto, createPlace } from '../../harness/places';
import type { SceneContext, Scenes } from '../scene';

const LONGEST_NAME = 'Wilhelmina van Oldenbarneveldt';
const LONGEST_TITLE = 'Dierenspeciaalzaak De Gouden Hondenbak aan de Oude Maasdijk!';
const LONG_NOTE = 'Sinds november dicht en het pand staat te huur. '.repeat(3).trim();

function pressButton({ page }: Device, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function pressInDialog({ page }: Device, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name }).first().click();
}

function pressTab({ page }: Device, name: string): Promise<void> {
  return page.getByRole('tab', { name }).first().click();
}

async function createLongPlace({ server }: SceneContext) {
  const author = await createMember(server, { displayName: LONGEST_NAME });
  const place = await createPlace(author, { category: 'shop', title: LONGEST_TITLE });
  return { author, place };
}

async function openAsModerator({ server, openDevice }: SceneContext): Promise<Device> {
  return openDevice({ member: await signInAs(server, 'moderator') });
}

export const scenes: Scenes = {
  async queue(context) {
    const device = await openAsModerator(context);
    const { page, t } = device;
    await pressTab(device, t('common.tabs.reports'));
    await context.capture('open');
    await page.getByRole('button', { name: t('moderation.photoOf', { title: '' }) }).click();
    await context.capture('photo');
    await pressButton(device, t('common.close'));
    await pressButton(device, t('moderation.queue.dismiss'));
    await context.capture('dismiss');
    await pressInDialog(device, t('common.cancel'));
    await pressButton(device, t('moderation.queue.hide'));
    await context.capture('hide');
    await pressInDialog(device, t('moderation.reasons.closed'));
    await context.capture('hide-done');
    await pressTab(device, t('moderation.hidden.tab'));
    await context.capture('hidden');
    await pressTab(device, t('moderation.suspension.tab'));
    await context.capture('suspended-empty');
  },

  async 'long-text'(context) {
    const { place } = await createLongPlace(context);
    for (const reason of ['closed', 'wrong', 'closed', 'inappropriate'] as const) {
      const { api } = await createMember(context.server, { displayName: LONGEST_NAME });
      const body = { targetType: 'place', targetId: place.id, reason, note: LONG_NOTE } as const;
      await getData(api.POST('/reports', { body }));
    }
    const device = await openAsModerator(context);
    const { page, t } = device;
    await pressTab(device, t('common.tabs.reports'));
    const card = page.getByRole('article', { name: place.title });
    await card.getByText(place.title).scrollIntoViewIfNeeded();
    await context.capture('open');
    await card.getByRole('button', { name: t('moderation.queue.hide') }).click();
    await pressInDialog(device, t('moderation.reasons.closed'));
    await pressTab(device, t('moderation.hidden.tab'));
    await card.getByRole('button', { name: t('moderation.suspension.suspend') }).click();
    await context.capture('suspend');
    await pressInDialog(device, t('moderation.suspension.confirm'));
    await context.capture('hidden');
    await pressTab(device, t('moderation.suspension.tab'));
    await context.capture('suspended');
  },

  async states(context) {
    const device = await openAsModerator(context);
    const { page, t } = device;
    await page.route('**/reports', () => undefined);
    await pressTab(device, t('common.tabs.reports'));
    await context.capture('loading');
    await page.route('**/reports', (route) => route.fulfill({ json: { reports: [] } }));
    await pressTab(device, t('common.tabs.map'));
    await pressTab(device, t('common.tabs.reports'));
    await context.capture('empty');
    await device.setState({ isOnline: false });
    await pressTab(device, t('moderation.hidden.tab'));
    await context.capture('offline');
  },

  async report(context) {
    const { place } = await createLongPlace(context);
    const member = await createMember(context.server);
    const device = await context.openDevice({ member, path: `/p/${place.id}` });
    const { page, t } = device;
    await pressButton(device, t('place.expand'));
    await pressButton(device, t('place.report'));
    await context.capture('empty');
    await page.getByRole('radio', { name: t('moderation.reasons.closed') }).click();
    await page.getByLabel(t('moderation.report.note')).fill(LONG_NOTE);
    await page.route('**/reports', (route) => route.abort());
    await pressButton(device, t('moderation.report.send'));
    await context.capture('failed');
    await pressButton(device, t('moderation.block.action', { name: LONGEST_NAME }));
    await context.capture('block');
  },

  async photo(context) {
    const { author, place } = await createLongPlace(context);
    await addPhoto(author, place);
    const member = await createMember(context.server);
    const device = await context.openDevice({ member, path: `/p/${place.id}` });
    const { t } = device;
    await pressButton(device, t('place.expand'));
    await pressButton(
      device,
      t('place.photo.label', { position: 1, total: 1, name: LONGEST_NAME }),
    );
    await pressButton(device, t('place.photo.report'));
  },

  async blocked({ server, openDevice, capture }) {
    const member = await createMember(server);
    for (const displayName of [LONGEST_NAME, 'Joris']) {
      const { id } = await createMember(server, { displayName });
      await getData(member.api.PUT('/me/blocks/{user_id}', { params: { path: { user_id: id } } }));
    }
    const device = await openDevice({ member });
    const { page, t } = device;
    await pressTab(device, t('common.tabs.profile'));
    await pressButton(device, t('moderation.block.listTitle'));
    await capture('list');
    for (const name of [LONGEST_NAME, 'Joris']) {
      await page.getByRole('article', { name }).getByRole('button').click();
    }
    await capture('empty');
  },
};
