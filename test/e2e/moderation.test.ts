import { locateMap } from '../../dev/harness/map';
import { createMember, getData, signInAs } from '../../dev/harness/members';
import { addPhoto, createPlace, getPlace } from '../../dev/harness/places';

import { setUpHarness } from './support/harness';

const harness = setUpHarness();

const pressButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

async function openPlaceAsNewMember(place) {
  const member = await createMember(harness);
  const path = `/p/${place.id}`;
  const { page } = await harness.openDevice({ member, path, position: place.centroid });
  await pressButton(page, 'Show all details');
  return page;
}

async function sendReport(page, reason) {
  await page.getByRole('radio', { name: reason }).click();
  await pressButton(page, 'Send report');
  await page.getByText('A moderator will take a look').waitFor();
}

async function openReportsTab() {
  const { page } = await harness.openDevice({ member: await signInAs(harness, 'moderator') });
  await page.getByRole('tab', { name: 'Reports' }).click();
  return page;
}

async function createReportedPlace(title, reasons) {
  const place = await createPlace(await createMember(harness), { title });
  for (const reason of reasons) {
    const { api } = await createMember(harness);
    const body = { targetType: 'place', targetId: place.id, reason };
    await getData(api.POST('/reports', { body }));
  }
  return place;
}

/** Hides `place` as a moderator, while a guest's map shows its marker. */
async function hidePlaceOnOpenMap(place) {
  const { page: guestPage } = await harness.openDevice({ position: place.centroid });
  const marker = locateMap(guestPage).getByLabel(place.title);
  await marker.waitFor();
  const moderatorPage = await openReportsTab();
  await pressButton(moderatorPage.getByRole('article', { name: place.title }), 'Hide');
  await pressButton(moderatorPage, 'Hide: Closed');
  return { marker, moderatorPage };
}

it('flags a place at its third report', async () => {
  const place = await createReportedPlace('Kraan zonder water', ['closed', 'wrong']);
  const memberPage = await openPlaceAsNewMember(place);
  await pressButton(memberPage, 'Report');

  await sendReport(memberPage, 'Closed');

  const card = (await openReportsTab()).getByRole('article', { name: place.title });
  await card.getByText('Flagged: 3 reports').waitFor();
});

it('removes a hidden place from an open map', async () => {
  const place = await createReportedPlace('Gesloten kraan', ['closed']);

  const { marker } = await hidePlaceOnOpenMap(place);

  await marker.waitFor({ state: 'detached' });
});

it('returns an unhidden place to an open map', async () => {
  const place = await createReportedPlace('Herstelde kraan', ['closed']);
  const { marker, moderatorPage } = await hidePlaceOnOpenMap(place);
  await marker.waitFor({ state: 'detached' });
  await moderatorPage.getByRole('tab', { name: 'Hidden' }).click();

  await pressButton(moderatorPage.getByRole('article', { name: place.title }), 'Unhide');

  await marker.waitFor();
});

it('hides a photo that was reported from the viewer', async () => {
  const author = await createMember(harness);
  const place = await createPlace(author, { title: 'Kraan met foto' });
  await addPhoto(await createMember(harness, { displayName: 'Amir' }), place);
  const page = await openPlaceAsNewMember(place);
  await pressButton(page, 'Photo 1 of 1, by Amir');
  await pressButton(page, 'Report photo');
  await sendReport(page, 'Inappropriate');
  const moderatorPage = await openReportsTab();

  await pressButton(moderatorPage.getByRole('article', { name: place.title }), 'Hide');
  await pressButton(moderatorPage, 'Hide: Inappropriate');

  await moderatorPage.getByText('Hidden from the map.').waitFor();
  expect((await getPlace(author.api, place.id)).photos).toEqual([]);
});

async function blockAuthorOfNewPlace() {
  const place = await createPlace(await createMember(harness, { displayName: 'Joris' }));
  const page = await openPlaceAsNewMember(place);
  await pressButton(page, 'Report');
  await pressButton(page, 'Block Joris');
  await pressButton(page, 'Block');
  return { page, marker: locateMap(page).getByLabel(place.title) };
}

it('removes a blocked member’s place from the map', async () => {
  const { marker } = await blockAuthorOfNewPlace();

  await marker.waitFor({ state: 'detached' });
});

it('returns an unblocked member’s place to the map', async () => {
  const { page, marker } = await blockAuthorOfNewPlace();
  await marker.waitFor({ state: 'detached' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Blocked members');

  await pressButton(page, 'Unblock');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Map' }).click();

  await marker.waitFor();
});

it('hands the token of the sign-in page to the app', async () => {
  const { page } = await harness.openDevice();

  await page.goto(`${harness.apiUrl}/sign-in#token=abc`);

  const link = page.getByRole('link', { name: 'Open in Kwispel' });
  expect(await link.getAttribute('href')).toBe('kwispel://sign-in#token=abc');
});
