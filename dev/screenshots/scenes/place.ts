import type { Device } from '../../harness/device';
import { createMember, getData, signInAs, type Schemas } from '../../harness/members';
import { pickPhotoFiles } from '../../harness/place-editor';
import { expandPlaceSheet, getPlaceSheet, waitForPlaceSheet } from '../../harness/place-sheet';
import {
  addPhoto,
  createPlace,
  createZone,
  findDemoPlaceId,
  getPlace,
  offsetPosition,
  SAMPLE_PHOTO_PATH,
} from '../../harness/places';
import type { ServerUrls } from '../../harness/server';
import { pressButton } from '../../harness/sign-in';
import type { Scenes } from '../scene';

const PLACE_URL = /\/places\/[0-9a-f-]{36}$/;
const PHOTO_UPLOAD_URL = /\/photos$/;
const FULL_PHOTO_URL = /\/media\/[0-9a-f-]+$/;
const UNKNOWN_PLACE_ID = '00000000-0000-4000-8000-000000000000';
const LONGEST_TITLE = 'Hondenlosloopgebied Recreatieschap Zuidwestelijke Maasvallei';
const LONGEST_DESCRIPTION = 'Ruim veld met een dubbele poort en veel schaduw. '.repeat(10);

function getDemoPath(title: string): string {
  return `/p/${findDemoPlaceId(title)}`;
}

function scrollToButton({ page }: Device, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).scrollIntoViewIfNeeded();
}

async function hidePhoto(server: ServerUrls, photo: Schemas['Photo']): Promise<void> {
  const { api } = await signInAs(server, 'moderator');
  const body = { targetType: 'photo', targetId: photo.id, reason: 'wrong' } as const;
  const report = await getData(api.POST('/reports', { body }));
  const params = { path: { report_id: report.id } };
  await getData(api.POST('/reports/{report_id}/hide', { params }));
}

export const scenes: Scenes = {
  async zone({ server, openDevice, capture }) {
    const member = await createMember(server);
    const device = await openDevice({ member, path: getDemoPath('Hondenweide Sint Pieter') });
    const { page, t } = device;
    await capture('peek');
    await expandPlaceSheet(device);
    await capture('expanded');
    await pressButton(device, 'place.confirm.action');
    await page.getByText(t('place.confirm.thanks')).waitFor();
    await capture('verified');
    await page.getByRole('radio', { name: t('place.rating.stars', { count: 4 }) }).click();
    await scrollToButton(device, t('place.report'));
    await capture('rated');
  },

  async refusals({ server, openDevice, capture }) {
    const place = await createPlace(await createMember(server), { title: 'Kraan bij vijver' });
    const member = await createMember(server);
    const position = offsetPosition(place.centroid, 5000, 0);
    const device = await openDevice({ member, position, path: `/p/${place.id}` });
    const confirm = () => pressButton(device, 'place.confirm.action');
    await expandPlaceSheet(device);
    await confirm();
    await capture('too-far');
    await device.setState({ position: { ...position, accuracyM: 2000 } });
    await confirm();
    await capture('imprecise');
    await device.setState({ permission: 'denied' });
    await confirm();
    await capture('location-denied');
    await pressButton(device, 'common.cancel');
    await device.setState({ isOnline: false });
    await capture('offline');
  },

  async author({ server, openDevice, capture }) {
    const member = await signInAs(server, 'member');
    const device = await openDevice({ member, path: getDemoPath('Losloopveld bij het fort') });
    await expandPlaceSheet(device);
    await capture('own');
    await pressButton(device, 'common.delete');
    await capture('delete');
    await device.restart(getDemoPath('Buitenkraan Mergelweg'));
    await expandPlaceSheet(device);
    await capture('hidden');
  },

  async venue({ openDevice }) {
    await expandPlaceSheet(await openDevice({ path: getDemoPath('Café Sjiek de Poot') }));
  },

  async longestText({ server, openDevice, capture }) {
    const author = await createMember(server, { displayName: 'Wilhelmina van Oranje-Maasdonk' });
    const place = await createZone(author, {
      title: LONGEST_TITLE,
      description: LONGEST_DESCRIPTION,
      seasonal: true,
      seasonNote: LONGEST_DESCRIPTION.slice(0, 200),
      isFenced: false,
      hasSwimmingWater: false,
      hasLighting: false,
    });
    const device = await openDevice({ path: `/p/${place.id}` });
    await capture('peek');
    await expandPlaceSheet(device);
    await scrollToButton(device, device.t('place.report'));
    await capture('end');
  },

  async unavailable({ openDevice, capture }) {
    const device = await openDevice({ path: `/p/${UNKNOWN_PLACE_ID}` });
    await capture('gone');
    await device.page.route(PLACE_URL, (route) => route.fulfill({ status: 500 }));
    await device.restart(`/p/${UNKNOWN_PLACE_ID}`);
    await getPlaceSheet(device).getByText(device.t('common.errorTitle')).waitFor();
    await capture('error');
    await device.restart(getDemoPath('Hondenweide Sint Pieter'));
    await device.page.getByText(device.t('place.notice.outdated')).waitFor();
    await capture('outdated');
    await device.page.route(PLACE_URL, () => undefined);
    await device.restart(`/p/${UNKNOWN_PLACE_ID}`);
    await capture('loading');
  },

  async viewer({ server, openDevice, capture }) {
    const member = await createMember(server, { displayName: 'Lotte' });
    const place = await getPlace(member.api, findDemoPlaceId('Losloopveld bij het fort'));
    await addPhoto(member, place);
    const device = await openDevice({ member, path: `/p/${place.id}` });
    const { page, t } = device;
    await expandPlaceSheet(device);
    await page.getByRole('button', { name: /Lotte/ }).click();
    await capture('own');
    await pressButton(device, 'place.photo.delete');
    await capture('delete');
    await pressButton(device, 'common.delete');
    await page.getByRole('button', { name: t('place.photo.report') }).waitFor();
    await pressButton(device, 'place.photo.previous');
    await capture('other');
    await page.getByTestId('photo-pager').dblclick();
    await capture('zoomed');
  },

  async photos({ server, openDevice, capture }) {
    const member = await createMember(server, { displayName: 'Lotte' });
    const place = await createPlace(member);
    await hidePhoto(server, await addPhoto(member, place));
    const device = await openDevice({ member, path: `/p/${place.id}` });
    await expandPlaceSheet(device);
    await device.page.route(PHOTO_UPLOAD_URL, () => undefined);
    await pickPhotoFiles(device, [SAMPLE_PHOTO_PATH]);
    await capture('sending');
    await device.page.route(FULL_PHOTO_URL, (route) => route.abort());
    await device.page.getByRole('button', { name: /Lotte/ }).click();
    await capture('hidden-and-failed');
  },

  async saved({ openDevice, capture }) {
    const device = await openDevice();
    const { page, t } = device;
    const openSavedTab = () => page.getByRole('tab', { name: t('common.tabs.saved') }).click();
    await openSavedTab();
    await capture('empty');
    for (const title of ['Café Sjiek de Poot', 'Jekerpark', 'Hondenweide Sint Pieter']) {
      await device.restart(getDemoPath(title));
      await waitForPlaceSheet(device);
      await pressButton(device, 'place.saved.save');
    }
    await capture('bookmark');
    await pressButton(device, 'common.close');
    await openSavedTab();
    await capture('list');
    await device.setState({ isOnline: false });
    await capture('offline');
  },
};
