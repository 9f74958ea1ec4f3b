import { toLonLat } from '@/lib/geometry/position';

import { moveMap } from '../../harness/map';
import { createMember } from '../../harness/members';
import {
  chooseOption,
  fillPointForm,
  pickPhotoFiles,
  startAdding,
  tapVertices,
} from '../../harness/place-editor';
import { expandPlaceSheet } from '../../harness/place-sheet';
import {
  addConfirmations,
  buildSquare,
  createPlace,
  createZone,
  offsetPosition,
  SAMPLE_PHOTO_PATH,
} from '../../harness/places';
import { fillField, pressButton } from '../../harness/sign-in';
import type { Scenes } from '../scene';

const MEADOW = { lat: 50.8312, lon: 5.6838 };
const STREET = { lat: 50.8385, lon: 5.6872 };
const COLOGNE = { lat: 50.94, lon: 6.96 };

export const scenes: Scenes = {
  async point({ server, openDevice, capture }) {
    const device = await openDevice({ member: await createMember(server), position: STREET });
    await pressButton(device, 'map.addPlace');
    await capture('category');
    await pressButton(device, 'common.category.hospitality');
    await capture('pin');
    await pressButton(device, 'contribute.pin.confirm');
    await pressButton(device, 'contribute.form.submit');
    await capture('invalid');
    await fillField(device, 'contribute.form.name', 'Café ’t Hoekje');
    await chooseOption(device, 'common.venueType.cafe');
    await chooseOption(device, 'common.yes');
    await pickPhotoFiles(device, [SAMPLE_PHOTO_PATH]);
    await capture('form');

    await device.page.route('**/places', (route) => route.fulfill({ status: 503 }), { times: 1 });
    await pressButton(device, 'contribute.form.submit');
    await capture('failed');
    await device.restart();
    await pressButton(device, 'map.addPlace');
    await capture('resumed');
    await device.page.route('**/photos', () => undefined);
    await pressButton(device, 'contribute.form.submit');
    await capture('saved');
  },

  async 'location-denied'({ server, openDevice, capture }) {
    const device = await openDevice({ member: await createMember(server), permission: 'denied' });
    await startAdding(device, 'water_point');
    await capture('start');
    await pressButton(device, 'contribute.pin.useMyPosition');
    await capture('settings');
    await pressButton(device, 'common.cancel');
    await moveMap(device.page, COLOGNE, 14);
    await capture('abroad');
  },

  async zone({ server, openDevice, capture }) {
    const device = await openDevice({ member: await createMember(server), position: MEADOW });
    const corners = buildSquare(MEADOW, 240);
    await startAdding(device, 'offleash_zone');
    await capture('empty');
    await tapVertices(device, [...corners.slice(0, 2), ...corners.slice(2).reverse()]);
    await capture('crossed');
    await pressButton(device, 'contribute.zone.undo');
    await pressButton(device, 'contribute.zone.undo');
    const otherCorners = [
      offsetPosition(MEADOW, 60, 135),
      offsetPosition(MEADOW, 170, 30),
      offsetPosition(MEADOW, 90, -150),
    ];
    await tapVertices(device, otherCorners.map(toLonLat));
    await capture('valid');
    await device.page.getByLabel(device.t('contribute.zone.corner', { number: 2 })).click();
    await capture('selected');
    await pressButton(device, 'common.done');
    await fillField(device, 'contribute.form.name', 'Hondenweide bij het fort');
    await chooseOption(device, 'contribute.form.someSeasons');
    await capture('form');
    await device.page.getByText(device.t('contribute.form.hasLighting')).scrollIntoViewIfNeeded();
    await capture('features');
    for (let step = 0; step < 2; step += 1) await pressButton(device, 'common.back');
    await pressButton(device, 'common.close');
    await capture('leave');
  },

  async 'zone-limits'({ server, openDevice, capture }) {
    const device = await openDevice({ member: await createMember(server), position: MEADOW });
    await startAdding(device, 'offleash_zone');
    await moveMap(device.page, MEADOW, 19);
    await tapVertices(device, buildSquare(MEADOW, 9));
    await capture('too-small');
    await pressButton(device, 'contribute.zone.clear');
    await moveMap(device.page, MEADOW, 12);
    await tapVertices(device, buildSquare(MEADOW, 3000));
    await capture('too-large');
  },

  async resizing({ server, openDevice }) {
    const device = await openDevice({ member: await createMember(server), position: STREET });
    await startAdding(device, 'shop');
    await pressButton(device, 'contribute.pin.confirm');
    await device.page.evaluate('void (window.createImageBitmap = () => new Promise(() => {}))');
    await pickPhotoFiles(device, [SAMPLE_PHOTO_PATH]);
  },

  async saving({ server, openDevice }) {
    const device = await openDevice({ member: await createMember(server), position: STREET });
    await fillPointForm(device, 'wash_area', 'Spoelplek');
    await device.page.route('**/places', () => undefined);
    await pressButton(device, 'contribute.form.submit');
  },

  async duplicate({ server, openDevice, capture }) {
    const place = await createPlace(await createMember(server));
    const device = await openDevice({
      member: await createMember(server),
      position: offsetPosition(place.centroid, 12),
      isCameraAllowed: false,
    });
    await fillPointForm(device, 'water_point', 'Kraan bij vijver');
    await pressButton(device, 'contribute.photos.add');
    await capture('photo-source');
    await pressButton(device, 'contribute.photos.camera');
    await capture('camera-denied');
    await pressButton(device, 'common.cancel');
    await pickPhotoFiles(device, Array(5).fill(SAMPLE_PHOTO_PATH));
    await pressButton(device, 'contribute.form.submit');
    await capture('question');
  },

  async edit({ server, openDevice, capture }) {
    const member = await createMember(server);
    const zone = await createZone(member, { isFenced: true });
    await addConfirmations(server, zone, 2);
    const device = await openDevice({ member, path: `/p/${zone.id}` });
    await expandPlaceSheet(device);
    await pressButton(device, 'common.edit');
    await capture('form');
    await device.page.getByText(device.t('contribute.form.change'), { exact: true }).last().click();
    await capture('category');
    await pressButton(device, 'common.category.dog_beach');
    await capture('outline');
    await pressButton(device, 'common.done');
    await pressButton(device, 'contribute.edit.submit');
    await capture('warning');
  },
};
