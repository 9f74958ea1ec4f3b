import type { Device } from '../../harness/device';
import { takeMail } from '../../harness/inbox';
import { createMember, getData, signInAs } from '../../harness/members';
import { fillPointForm } from '../../harness/place-editor';
import { waitForPlaceSheet } from '../../harness/place-sheet';
import { createUnusedPosition } from '../../harness/places';
import { enterEmail, fillField, openProfile, pressButton } from '../../harness/sign-in';
import type { Scenes } from '../scene';

const LONGEST_NAME = 'Wilhelmina Vandenbroucke-Maesz';
const LONG_EMAIL = 'wilhelmina.vandenbroucke@dierenkliniek.example.com';

function pressRow({ page }: Device, label: string): Promise<void> {
  return page.getByRole('button', { name: label }).click();
}

export const scenes: Scenes = {
  async signIn({ server, openDevice, capture }) {
    const device = await openDevice();
    await pressButton(device, 'map.addPlace');
    await capture('prompt');
    await enterEmail(device, '');
    await capture('email');
    await fillField(device, 'account.fields.email', LONG_EMAIL);
    await fillField(device, 'account.fields.password', 'wrong password');
    await pressButton(device, 'account.signIn.action');
    await capture('wrong-password');

    await pressButton(device, 'account.email.sendLink');
    const { code = '' } = await takeMail(server, LONG_EMAIL);
    await fillField(device, 'account.code.label', '482');
    await capture('code');
    await fillField(device, 'account.code.label', '000000');
    await capture('wrong-code');
    await fillField(device, 'account.code.label', code);
    await capture('choose-name');
  },

  async registration({ openDevice, capture }) {
    const device = await openDevice();
    await pressButton(device, 'map.addPlace');
    await enterEmail(device, 'noor@example');
    await pressButton(device, 'account.registration.title');
    await capture('form');
    await pressButton(device, 'account.continue');
    await capture('invalid');

    await fillField(device, 'account.fields.displayName', LONGEST_NAME);
    await fillField(device, 'account.fields.email', 'noor@example.com');
    await fillField(device, 'account.fields.password', 'correct horse');
    const json = { code: 'mail_unavailable', message: '', details: {} };
    await device.page.route('**/auth/register', (route) => route.fulfill({ status: 503, json }));
    await pressButton(device, 'account.continue');
    await capture('mail-down');
  },

  async link({ server, openDevice, capture }) {
    const member = await createMember(server);
    const device = await openDevice({ member, path: '/sign-in#token=expired', isOnline: false });
    await capture('signed-in');
    await pressButton(device, 'account.link.useLink');
    await capture('offline');
    await device.setState({ isOnline: true });
    await pressButton(device, 'common.retry');
    await capture('expired');
  },

  async guest({ openDevice, capture }) {
    const device = await openDevice();
    await openProfile(device);
    await capture('profile');
    await pressButton(device, 'account.profile.about');
    await capture('about');
    await pressButton(device, 'common.back');
    await device.setState({ isOnline: false });
    await pressButton(device, 'account.signIn.action');
    await capture('prompt-offline');
  },

  async member({ server, openDevice, capture }) {
    const device = await openDevice({ member: await signInAs(server, 'member') });
    await openProfile(device);
    await capture('profile');
    await pressButton(device, 'account.name.editTitle');
    await capture('name');
    await pressButton(device, 'common.back');
    await pressRow(device, device.t('account.language.title'));
    await capture('language');
    await pressButton(device, 'common.back');

    await pressButton(device, 'account.fields.password');
    await fillField(device, 'account.fields.currentPassword', 'wrong password');
    await fillField(device, 'account.fields.newPassword', 'battery staple');
    await pressButton(device, 'account.password.save');
    await capture('password');
    await pressButton(device, 'account.email.forgotPassword');
    await capture('password-proof');
    await pressButton(device, 'account.password.sendCode');
    const { code = '' } = await takeMail(server, 'sanne@example.com');
    await fillField(device, 'account.code.label', code);
    await capture('password-proven');
    await pressButton(device, 'common.back');

    await pressButton(device, 'account.deletion.action');
    await capture('delete');
  },

  async expiredSession({ server, openDevice, capture }) {
    const member = await createMember(server);
    const device = await openDevice({ member });
    await openProfile(device);
    await pressButton(device, 'account.name.editTitle');
    await getData(member.api.DELETE('/auth/session'));
    await pressButton(device, 'common.save');
    await capture('prompt');

    await enterEmail(device, member.email);
    await pressButton(device, 'account.email.forgotPassword');
    const { code = '' } = await takeMail(server, member.email);
    await capture('reset-code');
    await fillField(device, 'account.code.label', code);
    await capture('reset-password');
  },

  async signOutWithUploads({ server, openDevice }) {
    const member = await createMember(server);
    const device = await openDevice({ member, position: createUnusedPosition(), isOnline: false });
    await fillPointForm(device, 'shop', 'Dierenwinkel Glacis');
    await pressButton(device, 'contribute.form.submit');
    await waitForPlaceSheet(device);
    await pressButton(device, 'common.close');
    await openProfile(device);
    await pressButton(device, 'account.signOut.action');
  },

  async moderatorOffline({ server, openDevice }) {
    await openProfile(
      await openDevice({ member: await signInAs(server, 'moderator'), isOnline: false }),
    );
  },

  async suspended({ server, openDevice }) {
    const member = await createMember(server, { displayName: LONGEST_NAME });
    const { api } = await signInAs(server, 'moderator');
    await getData(
      api.PUT('/users/{user_id}/suspension', { params: { path: { user_id: member.id } } }),
    );
    await openProfile(await openDevice({ member }));
  },
};
