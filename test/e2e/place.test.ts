import { createMember, getData } from '../../dev/harness/members';
import { expandPlaceSheet, getPlaceSheet, waitForPlaceSheet } from '../../dev/harness/place-sheet';
import {
  addConfirmations,
  addPhoto,
  createPlace,
  createZone,
  getPlace,
  offsetPosition,
} from '../../dev/harness/places';
import { pressButton } from '../../dev/harness/sign-in';

import { setUpHarness } from './support/harness';

const harness = setUpHarness();

async function createPlaceByAnother(fields = {}) {
  return createPlace(await createMember(harness), fields);
}

async function openPlace(place, options = {}) {
  const device = await harness.openDevice({
    path: `/p/${place.id}`,
    position: place.centroid,
    ...options,
  });
  await waitForPlaceSheet(device);
  return device;
}

async function openExpandedPlace(place, options = {}) {
  const device = await openPlace(place, options);
  await expandPlaceSheet(device);
  return device;
}

const getBadge = (device, status) => getPlaceSheet(device).getByText(status, { exact: true });

it('acceptance 5: the third confirmation verifies a place and removes its badge', async () => {
  const place = await createPlaceByAnother();
  await addConfirmations(harness, place, 2);
  const member = await createMember(harness);
  const device = await openExpandedPlace(place, {
    member,
    position: offsetPosition(place.centroid, 300),
  });
  await getBadge(device, 'Unverified').waitFor();

  await pressButton(device, 'place.confirm.action');

  await getBadge(device, 'Unverified').waitFor({ state: 'detached' });
  expect((await getPlace(member.api, place.id)).status).toBe('verified');
});

it('acceptance 6: Confirm is disabled for the author, with an explanation', async () => {
  const member = await createMember(harness);

  const { page } = await openExpandedPlace(await createPlace(member), { member });

  await page.getByText('You added this place, so it’s up to others to confirm it.').waitFor();
  expect(await page.getByRole('button', { name: 'Confirm' }).isDisabled()).toBe(true);
});

it('acceptance 7: a member 5 km away is too far to confirm', async () => {
  const place = await createPlaceByAnother();
  const member = await createMember(harness);
  const device = await openExpandedPlace(place, {
    member,
    position: offsetPosition(place.centroid, 5000),
  });

  await pressButton(device, 'place.confirm.action');

  await device.page.getByText(/too far away: 5\skm/).waitFor();
  expect((await getPlace(member.api, place.id)).confirmCount).toBe(0);
});

it('acceptance 8: rating again changes the average and not the count', async () => {
  const place = await createPlaceByAnother();
  const member = await createMember(harness);
  const params = { path: { place_id: place.id } };
  await getData(member.api.PUT('/places/{place_id}/rating', { params, body: { stars: 4 } }));
  const { page } = await openExpandedPlace(place, { member });
  const answer = page.waitForResponse((response) => response.request().method() === 'PUT');

  await page.getByRole('radio', { name: '2 stars' }).click();

  await answer;
  await page.getByRole('img', { name: '2.0 stars, 1 rating' }).waitFor();
  expect(await getPlace(member.api, place.id)).toMatchObject({ ratingCount: 1, ratingAverage: 2 });
});

it('acceptance 9: Add photo opens the sign-in prompt for a guest', async () => {
  const device = await openPlace(await createPlaceByAnother());

  await pressButton(device, 'place.photo.add');

  await device.page.getByRole('heading', { name: 'Sign in to add a photo' }).waitFor();
});

it("acceptance 11: Navigate opens the map app with the place's coordinates", async () => {
  const place = await createPlaceByAnother();
  const device = await openPlace(place);

  await pressButton(device, 'place.navigate');

  expect(await device.waitForEvent('openMapApp')).toMatchObject({ position: place.centroid });
});

it('a shared link opens the place on another device', async () => {
  const place = await createPlaceByAnother({ title: 'Kraan bij de molen' });
  const sender = await openPlace(place);
  await pressButton(sender, 'place.share');
  const { url } = await sender.waitForEvent('shareLink');

  const { page } = await harness.openDevice({ path: new URL(url).pathname });

  await page.getByRole('heading', { name: 'Kraan bij de molen' }).waitFor();
});

it("a confirmation shows on another device's open sheet", async () => {
  const place = await createPlaceByAnother();
  await addConfirmations(harness, place, 2);
  const observer = await openPlace(place);
  const confirmer = await openExpandedPlace(place, { member: await createMember(harness) });

  await pressButton(confirmer, 'place.confirm.action');

  await getBadge(observer, 'Verified').waitFor();
});

it('a phone set to New York time judges leash rules by Amsterdam time', async () => {
  const zone = await createZone(await createMember(harness), {
    seasonal: true,
    leashPeriods: [
      {
        rule: 'off_leash',
        startDate: '01-01',
        endDate: '12-31',
        startTime: '19:00',
        endTime: '10:00',
      },
    ],
    defaultLeashRule: 'leashed',
  });

  const { page } = await openPlace(zone, {
    timeZone: 'America/New_York',
    time: new Date('2027-07-01T18:30-04:00'),
  });

  await page.getByText('Off-leash now, until 10:00', { exact: true }).waitFor();
});

it('a sheet that was dragged open stays open when a refusal appears', async () => {
  const place = await createPlaceByAnother();
  const member = await createMember(harness);
  const device = await openPlace(place, { member, position: offsetPosition(place.centroid, 5000) });
  const { page } = device;
  await page.getByText(/^Water point ·/).hover();
  await page.mouse.down();
  await page.mouse.move(150, 200, { steps: 20 });
  await page.mouse.up();

  await pressButton(device, 'place.confirm.action');

  await page.getByText(/too far away/).waitFor();
  await waitForPlaceSheet(device);
  await page.getByRole('button', { name: 'Show more of the map' }).waitFor();
});

it('a double tap zooms in on a photo', async () => {
  const place = await createPlaceByAnother();
  await addPhoto(await createMember(harness), place);
  const { page } = await openExpandedPlace(place);
  await page.getByRole('button', { name: /^Photo 1 of 1/ }).click();
  const photo = page.getByRole('img', { name: /^Photo 1 of 1/ });

  await photo.dblclick();

  await photo.locator('[style*="scale(2.5)"]').waitFor();
});
