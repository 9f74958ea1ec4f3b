import type { Route } from 'playwright-core';

import type { Device } from '../../harness/device';
import { createMember, getData, signInAs } from '../../harness/members';
import { fillPointForm, openContributions, pickPhotoFiles } from '../../harness/place-editor';
import {
  addPhoto,
  createPlace,
  createUnusedPosition,
  offsetPosition,
  SAMPLE_PHOTO_PATH,
} from '../../harness/places';
import { pressButton } from '../../harness/sign-in';
import type { Scenes } from '../scene';

const LONGEST_TITLE = 'Dierenspeciaalzaak De Kwispelende Staart aan de Glacisweg 12';

function openPhotosTab({ page, t }: Device): Promise<void> {
  return page.getByRole('tab', { name: t('contribute.mine.photos') }).click();
}

async function saveAndCloseSheet(device: Device): Promise<void> {
  await pressButton(device, 'contribute.form.submit');
  await device.page.getByTestId('place-sheet').getByLabel(device.t('common.close')).click();
}

function refuseRequest(route: Route, status: number, code: string, details = {}): Promise<void> {
  return route.fulfill({ status, json: { code, details } });
}

export const scenes: Scenes = {
  async 'hidden-photo'({ server, openDevice, capture }) {
    const member = await createMember(server);
    const moderator = await signInAs(server, 'moderator');
    const photo = await addPhoto(member, await createPlace(member));
    const body = { targetType: 'photo', targetId: photo.id, reason: 'wrong' } as const;
    const report = await getData(moderator.api.POST('/reports', { body }));
    const params = { path: { report_id: report.id } };
    await getData(moderator.api.POST('/reports/{report_id}/hide', { params }));
    const device = await openDevice({ member });
    await openContributions(device);
    await openPhotosTab(device);
    await capture('grid');
    await device.restart(`/p/${photo.placeId}`);
    await capture('sheet');
  },

  async list({ server, openDevice, capture }) {
    const device = await openDevice({ member: await signInAs(server, 'member') });
    await openContributions(device);
    await capture('places');
    await openPhotosTab(device);
    await capture('photos');
    await device.page.getByRole('tab', { name: device.t('common.tabs.map') }).click();
    await device.setState({ isOnline: false });
    await fillPointForm(device, 'shop', LONGEST_TITLE);
    await pickPhotoFiles(device, [SAMPLE_PHOTO_PATH, SAMPLE_PHOTO_PATH]);
    await capture('offline-form');
    await pressButton(device, 'contribute.form.submit');
    await capture('waiting-sheet');
    await device.restart();
    await openContributions(device);
    await capture('offline');
    await openPhotosTab(device);
    await capture('offline-photos');
  },

  async empty({ server, openDevice, capture }) {
    const device = await openDevice({ member: await createMember(server) });
    await device.page.route('**/me/contributions', () => undefined, { times: 1 });
    await openContributions(device);
    await capture('loading');
    await device.setState({ isOnline: false });
    await device.restart();
    await openContributions(device);
    await capture('error');
    await device.setState({ isOnline: true });
    await capture('places');
    await openPhotosTab(device);
    await capture('photos');
  },

  async refused({ server, openDevice, capture }) {
    const place = await createPlace(await createMember(server));
    const member = await createMember(server);
    const device = await openDevice({ member, position: offsetPosition(place.centroid, 12) });
    const { page, t } = device;
    await device.setState({ isOnline: false });
    await fillPointForm(device, 'water_point', 'Kraan Luikerweg');
    await saveAndCloseSheet(device);
    await fillPointForm(device, 'shop', 'Hundeladen Aachen');
    await saveAndCloseSheet(device);
    await page.route('**/places', (route) =>
      route.request().postDataJSON().category === 'shop'
        ? refuseRequest(route, 422, 'outside_coverage')
        : route.continue(),
    );
    await page.evaluate((key) => localStorage.setItem(key, '{'), `kwispel.upload.${member.id}.1`);
    await device.setState({ isOnline: true });
    await device.restart();
    await openContributions(device);
    await capture('list');
    await page.getByText(t('contribute.queue.state.duplicate')).click();
    await capture('duplicate');
    await pressButton(device, 'common.cancel');
    await page.getByText(t('contribute.queue.state.refused')).click();
    await capture('actions');
    await pressButton(device, 'common.edit');
    await capture('edit');
  },

  async delayed({ server, openDevice, capture }) {
    const member = await createMember(server);
    const device = await openDevice({ member, position: createUnusedPosition() });
    const { page } = device;
    await page.route('**/photos', (route) => refuseRequest(route, 409, 'photo_limit_reached'));
    await fillPointForm(device, 'wash_area', 'Hondendouche');
    await pickPhotoFiles(device, [SAMPLE_PHOTO_PATH]);
    await saveAndCloseSheet(device);
    await page.route('**/places', (route) => route.abort());
    await fillPointForm(device, 'shop', 'De Kluif');
    await saveAndCloseSheet(device);
    await openContributions(device);
    await capture('retrying');
    await page.route('**/places', (route) =>
      refuseRequest(route, 429, 'rate_limited', { retryAfterSeconds: 18_000 }),
    );
    await device.restart();
    await openContributions(device);
    await capture('rate-limited');
    await getData(member.api.DELETE('/auth/session'));
    await device.setState({ isOnline: false });
    await device.setState({ isOnline: true });
    await capture('session-expired');
  },
};
