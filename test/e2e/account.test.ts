import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Device, DeviceOptions } from '../../dev/harness/device';
import { takeMail } from '../../dev/harness/inbox';
import { createApiClient, createMember, getData } from '../../dev/harness/members';
import { addConfirmations, createPlace, offsetPosition } from '../../dev/harness/places';
import {
  enterEmail,
  fillField,
  openProfile,
  pressButton,
  signInThroughPrompt,
} from '../../dev/harness/sign-in';

import { setUpHarness } from './support/harness';

const NEW_PASSWORD = 'battery staple';

const harness = setUpHarness();

const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Opens the prompt as a guest does: by pressing "+". */
async function openPrompt(options?: DeviceOptions) {
  const device = await harness.openDevice(options);
  await pressButton(device, 'map.addPlace');
  return device;
}

function waitForAddPlace({ page }: Device) {
  return page.getByText('What did you find?').waitFor();
}

async function enterMailedCode(device: Device, email: string) {
  const { code } = await takeMail(harness, email);
  await fillField(device, 'account.code.label', code);
}

async function chooseDisplayName(device: Device) {
  await fillField(device, 'account.fields.displayName', 'Noor');
  await device.page.keyboard.press('Enter');
}

async function getSignInStatus(email: string, password: string) {
  const { response } = await createApiClient(harness).POST('/auth/password', {
    body: { email, password },
  });
  return response.status;
}

it('signs in by password and lands in Add place', async () => {
  const device = await openPrompt();

  await signInThroughPrompt(device, await createMember(harness));

  await waitForAddPlace(device);
});

it('registers with the mailed code and lands in Add place', async () => {
  const email = createEmail();
  const device = await openPrompt();
  await enterEmail(device, email);
  await pressButton(device, 'account.registration.title');
  await fillField(device, 'account.fields.displayName', 'Noor');
  await fillField(device, 'account.fields.password', NEW_PASSWORD);
  await pressButton(device, 'account.continue');

  await enterMailedCode(device, email);

  await waitForAddPlace(device);
  expect(await getSignInStatus(email, NEW_PASSWORD)).toBe(200);
});

it('signs a new member in by code and lands in Add place', async () => {
  const email = createEmail();
  const device = await openPrompt();
  await enterEmail(device, email);
  await pressButton(device, 'account.email.sendLink');

  await enterMailedCode(device, email);
  await chooseDisplayName(device);

  await waitForAddPlace(device);
});

it('signs in by link from a cold start, after a scanner has fetched the link', async () => {
  const { email } = await createMember(harness);
  const device = await openPrompt();
  await enterEmail(device, email);
  await pressButton(device, 'account.email.sendLink');
  const link = new URL((await takeMail(harness, email)).linkUrl);
  await fetch(harness.apiUrl + link.pathname + link.search);

  await device.restart(link.pathname + link.search + link.hash);

  await device.page.getByText('Welcome, Robin!').waitFor();
});

it('replaces a forgotten password', async () => {
  const { email, password } = await createMember(harness);
  const device = await openPrompt();
  await enterEmail(device, email);
  await pressButton(device, 'account.email.forgotPassword');
  await enterMailedCode(device, email);

  await fillField(device, 'account.fields.newPassword', NEW_PASSWORD);
  await pressButton(device, 'account.password.save');

  await waitForAddPlace(device);
  expect(await getSignInStatus(email, NEW_PASSWORD)).toBe(200);
  expect(await getSignInStatus(email, password)).toBe(401);
});

it.each(['Apple', 'Google'])('signs a new member in with %s', async (provider) => {
  const device = await openPrompt({ providerEmail: createEmail() });

  await device.page.getByRole('button', { name: `Continue with ${provider}` }).click();
  await chooseDisplayName(device);

  await waitForAddPlace(device);
});

it("downloads the member's data", async () => {
  const member = await createMember(harness);
  const place = await createPlace(member);
  const device = await harness.openDevice({ member });
  await openProfile(device);

  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    pressButton(device, 'account.profile.download'),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toContain(place.id);
});

it('acceptance 12: deleting the account removes unverified places and keeps a verified one', async () => {
  const member = await createMember(harness);
  const verifiedPlace = await createPlace(member, { title: 'Blijvende kraan' });
  const position = verifiedPlace.centroid;
  await createPlace(member, { title: 'Kraan noord', point: offsetPosition(position, 250) });
  await createPlace(member, { title: 'Kraan oost', point: offsetPosition(position, 0, 250) });
  await addConfirmations(harness, verifiedPlace, 3);
  const otherDevice = await harness.openDevice({ position });
  const unverifiedMarkers = otherDevice.page
    .getByTestId('map')
    .getByRole('button', { name: /^Kraan (noord|oost),/ });
  await unverifiedMarkers.nth(1).waitFor();
  const device = await harness.openDevice({ member });
  await openProfile(device);

  await pressButton(device, 'account.deletion.action');
  await pressButton(device, 'account.deletion.confirm');

  await unverifiedMarkers.first().waitFor({ state: 'detached' });
  await otherDevice.page
    .getByTestId('map')
    .getByRole('button', { name: /^Blijvende kraan,/ })
    .click();
  await otherDevice.page.getByRole('button', { name: 'Show all details' }).click();
  await otherDevice.page.getByText(/a former member/).waitFor();
  await pressButton(device, 'account.signIn.action');
  await signInThroughPrompt(device, member);
  await device.page.getByText(device.t('account.email.wrongCredentials')).waitFor();
  await expect(getData(member.api.GET('/me'))).rejects.toThrow('401');
});
