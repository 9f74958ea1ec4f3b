import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/durations';
import { getProfile } from '@/lib/auth/session';
import { navigationRef } from '@/lib/navigation';
import { updateUploads, uploadStore } from '@/lib/uploads/store';
import { createPlaceUpload } from '@/lib/uploads/upload';

import { DEFAULT_PASSWORD, DEFAULT_POSITION } from '../../dev/fake-api';
import { fakeApi, renderApp, restartApp, returnToForeground } from '../support/render-app';
import { fillField, pressButton, signInThroughPrompt } from '../support/sign-in';

const NEW_PASSWORD = 'battery staple';

async function renderProfile(options = {}) {
  const platform = await renderApp(options);
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Profile' }));
  return platform;
}

async function renderMemberProfile(fields = {}, options = {}) {
  const user = fakeApi.createUser({ displayName: 'Sanne', ...fields });
  const platform = await renderProfile({ user, ...options });
  return { user, platform, getStoredUser: () => fakeApi.store.users.get(user.id) };
}

async function queuePlace(user) {
  fakeApi.addFault('POST /places', { drop: true });
  const content = { category: 'shop', title: 'Dierenwinkel', point: DEFAULT_POSITION };
  const upload = createPlaceUpload(user.id, { id: crypto.randomUUID(), content }, false);
  await act(() => updateUploads(() => [upload]));
}

async function selectLanguage(name) {
  await pressButton(/^Language/);
  fireEvent.press(await screen.findByRole('radio', { name }));
}

const findGuestCard = () => screen.findByText('Join the pack');
const findPasswordSaved = () => screen.findByText('Your password is saved.');

describe('the overview', () => {
  it('offers a guest sign-in, and no account rows', async () => {
    await renderProfile();

    await findGuestCard();
    expect(screen.queryByRole('button', { name: /Password|Sign out|Delete/ })).toBeNull();
  });

  it('counts what the member has contributed', async () => {
    const user = fakeApi.createUser();
    fakeApi.createPlace({ author: user });
    fakeApi.createPlace({ author: user });

    await renderProfile({ user });

    expect(await screen.findByText('2')).toBeOnTheScreen();
  });

  it('learns of a suspension when the app returns to the foreground', async () => {
    const { getStoredUser } = await renderMemberProfile();
    await waitFor(() => expect(fakeApi.listRequests('GET /me')).toHaveLength(1));
    getStoredUser().suspension = { suspendedAt: new Date().toISOString(), moderatorId: null };

    await returnToForeground();

    expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  });

  it('leaves a suspended member only what the server allows', async () => {
    await renderMemberProfile({ isSuspended: true });

    await screen.findByRole('button', { name: 'Delete my account and data' });
    expect(screen.queryByRole('button', { name: /Password|Change your name/ })).toBeNull();
  });

  it('shows a guest when the session was revoked', async () => {
    await renderMemberProfile();
    fakeApi.revokeSessions();

    await returnToForeground();

    expect(await findGuestCard()).toBeOnTheScreen();
  });
});

describe('the display name', () => {
  async function submitName(displayName) {
    await pressButton('Change your name');
    await fillField('Display name', displayName);
    await pressButton('Save');
  }

  it('shows on the profile after saving', async () => {
    await renderMemberProfile();

    await submitName('Sanne & Bo');

    expect(await screen.findByText('Sanne & Bo')).toBeOnTheScreen();
  });

  it('counts one emoji as one character', async () => {
    await renderMemberProfile();

    await submitName('🐕');

    expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
  });

  it('is kept for a retry when saving fails', async () => {
    fakeApi.addFault('PATCH /me', { status: 503, count: 1 });
    const { getStoredUser } = await renderMemberProfile();
    await submitName('Sanne & Bo');

    await pressButton('Try again');

    await waitFor(() => expect(getStoredUser().displayName).toBe('Sanne & Bo'));
  });

  it('is kept while the member signs in again after a 401', async () => {
    fakeApi.addFault('PATCH /me', { code: 'unauthorized', count: 1 });
    const { user } = await renderMemberProfile();
    await submitName('Sanne & Bo');

    await signInThroughPrompt(user);

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Sanne & Bo');
  });
});

describe('the language', () => {
  it("survives a guest's restart", async () => {
    await renderProfile();
    await selectLanguage('Français');
    await screen.findByText('Langue');

    await restartApp();

    expect(await screen.findByText('Carte')).toBeOnTheScreen();
  });

  it("becomes the language of a member's mail", async () => {
    const { getStoredUser } = await renderMemberProfile();

    await selectLanguage('Nederlands');

    await waitFor(() => expect(getStoredUser().language).toBe('nl'));
  });

  it('changes offline, and says that the mail has not', async () => {
    await renderMemberProfile({}, { isOnline: false });

    await selectLanguage('Nederlands');

    expect(await screen.findByText(/De taal van je mails kon niet/)).toBeOnTheScreen();
  });
});

describe('the password', () => {
  async function submitPassword(currentPassword?: string) {
    if (currentPassword) await fillField('Current password', currentPassword);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save password');
  }

  async function proveAddress() {
    await pressButton('Email me a code');
    await screen.findByText('Check your email');
    await fillField('6-digit code', fakeApi.getLastMail().code);
    await screen.findByText(/It’s you!/);
  }

  it('changes with the current one', async () => {
    const { getStoredUser } = await renderMemberProfile();
    await pressButton('Password');

    await submitPassword(DEFAULT_PASSWORD);

    await findPasswordSaved();
    expect(getStoredUser().password).toBe(NEW_PASSWORD);
  });

  it('keeps the session when the current one is wrong', async () => {
    await renderMemberProfile();
    await pressButton('Password');

    await submitPassword('wrong password');

    await screen.findByText('That’s not your current password.');
    expect(getProfile()).not.toBeNull();
  });

  it('changes with a mailed code when the current one is forgotten', async () => {
    await renderMemberProfile();
    fakeApi.ageSessions(HOUR_MS);
    await pressButton('Password');
    await pressButton('Forgot password?');
    await proveAddress();

    await submitPassword();

    expect(await findPasswordSaved()).toBeOnTheScreen();
  });

  it('keeps a first password while an old session proves its address', async () => {
    const { getStoredUser } = await renderMemberProfile({ hasPassword: false });
    fakeApi.ageSessions(HOUR_MS);
    await pressButton(/^Password/);
    await submitPassword();
    await proveAddress();

    await pressButton('Save password');

    await findPasswordSaved();
    expect(getStoredUser().password).toBe(NEW_PASSWORD);
  });

  it('is not offered to an account without an address', async () => {
    await renderMemberProfile({ email: null, hasPassword: false });

    await screen.findByText('Sanne');
    expect(screen.queryByRole('button', { name: /^Password/ })).toBeNull();
  });
});

describe('signing out', () => {
  it('ends the session on the device and on the server', async () => {
    const { platform } = await renderMemberProfile();

    await pressButton('Sign out');

    await waitFor(() => expect(fakeApi.store.sessions.size).toBe(0));
    expect(platform.device.token).toBeNull();
  });

  it('works offline', async () => {
    await renderMemberProfile({}, { isOnline: false });

    await pressButton('Sign out');

    expect(await findGuestCard()).toBeOnTheScreen();
  });

  it('warns about queued uploads first', async () => {
    const { user } = await renderMemberProfile();
    await queuePlace(user);

    await pressButton('Sign out');

    await screen.findByText('1 item hasn’t been sent yet');
    expect(getProfile()).not.toBeNull();
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await pressButton('Delete my account and data');
    await pressButton('Delete for good');
  }

  it('says what goes and what stays before it deletes', async () => {
    await renderMemberProfile();

    await pressButton('Delete my account and data');

    await screen.findByText(/^What goes/);
    expect(screen.getByText(/^What stays/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('DELETE /me')).toEqual([]);
  });

  it('leaves a guest and no account', async () => {
    const { getStoredUser } = await renderMemberProfile();

    await confirmDeletion();

    await findGuestCard();
    expect(getStoredUser()).toBeUndefined();
  });

  it('discards the queued uploads', async () => {
    const { user } = await renderMemberProfile();
    await queuePlace(user);

    await confirmDeletion();

    await findGuestCard();
    expect(uploadStore.getState().uploads).toEqual([]);
  });

  it('leaves a guest when the queued uploads cannot be removed', async () => {
    const { user } = await renderMemberProfile();
    await queuePlace(user);
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('The disk is busy.'));

    await confirmDeletion();

    expect(await findGuestCard()).toBeOnTheScreen();
  });

  it('keeps the session when it fails', async () => {
    fakeApi.addFault('DELETE /me', { status: 503 });
    await renderMemberProfile();

    await confirmDeletion();

    await screen.findByRole('button', { name: 'Try again' });
    expect(getProfile()).not.toBeNull();
  });
});

it("saves the member's data as a file", async () => {
  const { user, platform } = await renderMemberProfile();

  await pressButton('Download my data');

  await screen.findByText('Your data is saved.');
  const content = expect.stringContaining(user.email);
  expect(platform.saveJsonFile).toHaveBeenCalledWith('kwispel-data.json', content);
});

describe('About', () => {
  it('credits the map data while offline', async () => {
    await renderProfile({ isOnline: false });

    await pressButton('About, rules and privacy');

    expect(await screen.findByText('GeoNames')).toBeOnTheScreen();
  });

  it("writes to the server's contact address", async () => {
    const platform = await renderProfile();
    await pressButton('About, rules and privacy');

    await pressButton(/^Contact/);

    await waitFor(() =>
      expect(platform.openLink).toHaveBeenCalledWith(expect.stringMatching(/^mailto:.+@/)),
    );
  });
});
