import { createMember, getData, type Member } from '../../dev/harness/members';
import {
  chooseOption,
  fillPointForm,
  openContributions,
  pickPhotoFiles,
  startAdding,
  tapVertices,
} from '../../dev/harness/place-editor';
import { expandPlaceSheet, getPlaceSheet } from '../../dev/harness/place-sheet';
import {
  addConfirmations,
  buildSquare,
  createUnusedPosition,
  createZone,
  getPlace,
  SAMPLE_PHOTO_PATH,
} from '../../dev/harness/places';
import { fillField, pressButton } from '../../dev/harness/sign-in';

import { setUpHarness } from './support/harness';

const TWO_HECTARE_SIDE_M = Math.sqrt(20_000);

const harness = setUpHarness();

async function openAsNewMember() {
  const member = await createMember(harness);
  const position = createUnusedPosition();
  return { member, position, device: await harness.openDevice({ member, position }) };
}

function getContributions({ api }: Member) {
  return getData(api.GET('/me/contributions'));
}

it('acceptance 2: a new water point appears at once, unverified, with 0 of 3', async () => {
  const { device } = await openAsNewMember();
  await fillPointForm(device, 'water_point', 'Kraan bij vijver');

  await pressButton(device, 'contribute.form.submit');

  await device.page.getByLabel('Kraan bij vijver, Water point, Unverified').waitFor();
  await getPlaceSheet(device).getByText('Unverified').waitFor();
  await getPlaceSheet(device).getByText('0 of 3 confirmations').waitFor();
});

it('acceptance 3: an outline that crosses itself says so and cannot be finished', async () => {
  const { device, position } = await openAsNewMember();
  const corners = buildSquare(position, 200);
  await startAdding(device, 'offleash_zone');

  await tapVertices(device, [...corners.slice(0, 2), ...corners.slice(2).reverse()]);

  await device.page.getByText('The outline crosses itself').waitFor();
  expect(await device.page.getByRole('button', { name: 'Done' }).isDisabled()).toBe(true);
});

it('acceptance 4: a zone of 2 ha is saved and shown as a tinted polygon', async () => {
  const { device, member, position } = await openAsNewMember();
  await startAdding(device, 'offleash_zone');
  await tapVertices(device, buildSquare(position, TWO_HECTARE_SIDE_M));
  await pressButton(device, 'common.done');
  await fillField(device, 'contribute.form.name', 'Hondenweide');
  await chooseOption(device, 'contribute.form.allYear');

  await pressButton(device, 'contribute.form.submit');

  await getPlaceSheet(device)
    .getByText(/\b2\sha/)
    .waitFor();
  await device.page.locator('.preview-zone[fill^="#2B7A34"]').waitFor();
  const [zone] = (await getContributions(member)).places;
  expect(zone?.areaM2).toBeCloseTo(20_000, -3);
});

it('acceptance 10: a shop added offline reaches a second device after reconnecting', async () => {
  const { device, position } = await openAsNewMember();
  const secondDevice = await harness.openDevice({ position });
  await device.setState({ isOnline: false });
  await fillPointForm(device, 'shop', 'De Kluif');
  await pressButton(device, 'contribute.form.submit');
  await device.page.getByLabel('De Kluif, Shop, Waiting to send').waitFor();

  await device.setState({ isOnline: true });

  await secondDevice.page.getByLabel('De Kluif, Shop, Unverified').waitFor();
});

it('uploads a photo that was queued before a restart', async () => {
  const { device, member } = await openAsNewMember();
  await device.setState({ isOnline: false });
  await fillPointForm(device, 'wash_area', 'Hondendouche');
  await pickPhotoFiles(device, [SAMPLE_PHOTO_PATH]);
  await pressButton(device, 'contribute.form.submit');
  await getPlaceSheet(device).waitFor();
  await device.restart();

  await device.setState({ isOnline: true });

  await openContributions(device);
  await device.page.getByRole('tab', { name: 'Photos' }).click();
  await device.page.getByRole('button', { name: /^Your photo of/ }).waitFor();
  expect((await getContributions(member)).photos).toHaveLength(1);
});

it('stores a place once when the response to it is lost', async () => {
  const { device, member } = await openAsNewMember();
  await fillPointForm(device, 'shop', 'De Kluif');
  await device.page.route('**/places', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await pressButton(device, 'contribute.form.submit');

  await getPlaceSheet(device).getByText('0 of 3 confirmations').waitFor();
  expect((await getContributions(member)).places).toHaveLength(1);
});

it('changes nothing but the name when a confirmed, seasonal zone is renamed', async () => {
  const member = await createMember(harness);
  const zone = await createZone(member, {
    seasonal: true,
    leashPeriods: [{ rule: 'leashed', startDate: '03-15', endDate: '07-15' }],
    defaultLeashRule: 'off_leash',
  });
  await addConfirmations(harness, zone, 1);
  const device = await harness.openDevice({ member, path: `/p/${zone.id}` });
  await expandPlaceSheet(device);
  await pressButton(device, 'common.edit');
  await fillField(device, 'contribute.form.name', 'De Grote Wei');

  await pressButton(device, 'contribute.edit.submit');

  await getPlaceSheet(device).getByText('De Grote Wei').waitFor();
  expect(await getPlace(member.api, zone.id)).toEqual({
    ...zone,
    title: 'De Grote Wei',
    confirmCount: 1,
    updatedAt: expect.any(String),
  });
});
