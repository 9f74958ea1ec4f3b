import { act, screen, waitFor } from '@testing-library/react-native';

import { getProfile } from '@/lib/auth/session';
import { requireMember } from '@/lib/auth/sign-in-prompt';
import { navigationRef } from '@/lib/navigation';

import { DEFAULT_PASSWORD } from '../../dev/fake-api';
import { PROVIDER_EMAIL } from '../support/identity';
import { fakeApi, openUrl, renderApp, restartApp, setOnline } from '../support/render-app';
import { fillField, pressButton, signInThroughPrompt } from '../support/sign-in';

const EMAIL = 'sanne@example.nl';

const getRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name);
const getLinkUrl = () => `kwispel://sign-in#token=${fakeApi.getLastMail().linkToken}`;
const findWelcome = () => screen.findByText('Welcome, Sanne!');
const createSanne = () => fakeApi.createUser({ email: EMAIL, displayName: 'Sanne' });

/** Starts an action that needs a member. */
async function startAction(options = {}) {
  const platform = await renderApp(options);
  const action = jest.fn();
  await act(async () => requireMember('rate', action));
  return { platform, action };
}

async function enterEmail(email = EMAIL) {
  await pressButton('Continue with email');
  await fillField('Email address', email);
}

async function requestLink(buttonName = 'Email me a sign-in link') {
  await enterEmail();
  await pressButton(buttonName);
  await screen.findByText('Check your email');
}

async function enterMailedCode() {
  await screen.findByText('Check your email');
  await fillField('6-digit code', fakeApi.getLastMail().code);
}

async function submitRegistration(password = DEFAULT_PASSWORD) {
  await enterEmail();
  await pressButton('Create an account');
  await fillField('Display name', 'Sanne');
  await fillField('Password', password);
  await pressButton('Continue');
}

describe('the prompt', () => {
  it('names the action that the guest started', async () => {
    await startAction();

    expect(await screen.findByText('Sign in to rate this place')).toBeOnTheScreen();
  });

  it('drops the action when it is closed', async () => {
    createSanne();
    const { action } = await startAction();
    await requestLink();
    await act(async () => navigationRef.navigate('Tabs', undefined, { pop: true }));

    await openUrl(getLinkUrl());

    await findWelcome();
    expect(action).not.toHaveBeenCalled();
  });

  it('opens the community rules in the language of the app', async () => {
    const { platform } = await startAction({ language: 'nl' });

    await act(async () =>
      (await screen.findByRole('link', { name: 'huisregels' })).props.onPress(),
    );

    expect(platform.openLink).toHaveBeenCalledWith(`${platform.apiUrl}/terms?lang=nl`);
  });

  it('says that signing in needs a connection', async () => {
    await startAction({ isOnline: false });

    expect(await screen.findByText(/Signing in needs a connection/)).toBeOnTheScreen();
  });
});

describe('by password', () => {
  it('closes the sign-in screens and runs the action', async () => {
    const { action } = await startAction();

    await signInThroughPrompt(createSanne());

    expect(action).toHaveBeenCalledTimes(1);
    expect(getRouteNames()).toEqual(['Tabs']);
  });

  it('stores the token in the secure storage', async () => {
    const { platform } = await startAction();

    await signInThroughPrompt(createSanne());

    expect(fakeApi.store.sessions.has(platform.device.token)).toBe(true);
  });

  it('shows a wrong password beside its field and keeps the form', async () => {
    createSanne();
    await startAction();
    await enterEmail();
    await fillField('Password', 'wrong password');

    await pressButton('Sign in');

    await screen.findByText('That address and password don’t match.');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('says how long a throttle lasts', async () => {
    fakeApi.addFault('POST /auth/password', { code: 'rate_limited', retryAfterSeconds: 840 });
    await startAction();
    await enterEmail();
    await fillField('Password', DEFAULT_PASSWORD);

    await pressButton('Sign in');

    expect(await screen.findByText(/Try again in 14 minutes/)).toBeOnTheScreen();
  });

  it('shows the password on request', async () => {
    await startAction();
    await enterEmail();

    await pressButton('Show password');

    await waitFor(() =>
      expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false),
    );
  });
});

describe('by mail', () => {
  it('signs in as soon as the sixth digit is entered', async () => {
    createSanne();
    const { action } = await startAction();
    await requestLink();

    await enterMailedCode();

    await waitFor(() => expect(action).toHaveBeenCalled());
  });

  it('asks a new member for a display name before the action', async () => {
    const { action } = await startAction();
    await requestLink();
    await enterMailedCode();
    await fillField('Display name', ' Sanne ');
    expect(action).not.toHaveBeenCalled();

    await pressButton('Continue');

    await waitFor(() => expect(action).toHaveBeenCalled());
    expect(getProfile().displayName).toBe('Sanne');
  });

  it('asks again for a display name that was skipped', async () => {
    await startAction({ user: fakeApi.createUser({ displayName: null }) });

    expect(await screen.findByText('What shall we call you?')).toBeOnTheScreen();
  });

  it('sends nothing to a mistyped address', async () => {
    await startAction();
    await enterEmail('sanne@example');

    await pressButton('Email me a sign-in link');

    await screen.findByText(/Enter an address like/);
    expect(fakeApi.listRequests('POST /auth/email')).toEqual([]);
  });

  it('offers to try again when the mail server is down', async () => {
    fakeApi.addFault('POST /auth/email', { code: 'mail_unavailable', count: 1 });
    await startAction();
    await enterEmail();
    await pressButton('Email me a sign-in link');
    await screen.findByText(/We couldn’t send the email/);

    await pressButton('Try again');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('clears a wrong code', async () => {
    await startAction();
    await requestLink();

    await fillField('6-digit code', fakeApi.getLastMail().code === '000000' ? '000001' : '000000');

    await screen.findByText(/That’s not the code/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('keeps a code that could not be sent', async () => {
    createSanne();
    await startAction();
    await requestLink();
    await setOnline(false);
    await enterMailedCode();
    await screen.findByText(/No connection/);
    await setOnline(true);

    await pressButton('Continue');

    expect(await findWelcome()).toBeOnTheScreen();
  });

  it('takes the code of a new mail', async () => {
    createSanne();
    await startAction();
    await requestLink();
    await pressButton('Send a new email');
    await screen.findByText('A new email is on its way.');

    await enterMailedCode();

    expect(await findWelcome()).toBeOnTheScreen();
  });
});

describe('the mailed link', () => {
  it('continues the action in the running app', async () => {
    createSanne();
    const { action } = await startAction();
    await requestLink();

    await openUrl(getLinkUrl());

    await waitFor(() => expect(action).toHaveBeenCalled());
    expect(getRouteNames()).toEqual(['Tabs']);
  });

  it('signs in from a cold start', async () => {
    createSanne();
    const { platform } = await startAction();
    await requestLink();
    const { linkToken } = fakeApi.getLastMail();

    await restartApp({ initialUrl: `${platform.apiUrl}/sign-in?lang=en#token=${linkToken}` });

    expect(await findWelcome()).toBeOnTheScreen();
  });

  it('is ignored when the system delivers it again', async () => {
    createSanne();
    await startAction();
    await requestLink();
    await openUrl(getLinkUrl());
    await findWelcome();

    await openUrl(getLinkUrl());

    expect(getRouteNames()).toEqual(['Tabs']);
  });

  it('leads to a new link when it has expired', async () => {
    await renderApp({ initialUrl: 'kwispel://sign-in#token=expired' });

    await pressButton('Get a new link');

    expect(await screen.findByText('Sign in to Kwispel')).toBeOnTheScreen();
  });

  it('asks a member whose own password mail has expired', async () => {
    await renderApp({ user: createSanne() });
    await act(async () => navigationRef.navigate('ChangePassword'));
    await pressButton('Forgot password?');
    await pressButton('Email me a code');
    await screen.findByText('Check your email');
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10 * 60_000);

    await openUrl('kwispel://sign-in#token=another');

    now.mockRestore();
    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
  });

  it('does not replace a session without asking', async () => {
    await renderApp({ user: createSanne(), initialUrl: 'kwispel://sign-in#token=another' });

    await screen.findByText('You’re already signed in');

    expect(fakeApi.listRequests('POST /auth/verify')).toEqual([]);
  });
});

describe('forgot password', () => {
  it('leads through the code and a new password to the action', async () => {
    const user = createSanne();
    const { action } = await startAction();
    await requestLink('Forgot password?');
    await enterMailedCode();
    await fillField('New password', 'battery staple');

    await pressButton('Save password');

    await waitFor(() => expect(action).toHaveBeenCalled());
    expect(fakeApi.store.users.get(user.id).password).toBe('battery staple');
  });

  it('asks for the new password after a cold start too', async () => {
    createSanne();
    await startAction();
    await requestLink('Forgot password?');

    await restartApp({ initialUrl: getLinkUrl() });

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  });
});

describe('registration', () => {
  it('creates the account with the address that was already typed', async () => {
    const { action } = await startAction();
    await submitRegistration();

    await enterMailedCode();

    await waitFor(() => expect(action).toHaveBeenCalled());
    expect(getProfile()).toMatchObject({ email: EMAIL, displayName: 'Sanne', hasPassword: true });
  });

  it('refuses a short password before sending', async () => {
    await startAction();

    await submitRegistration('🐕🐕🐕🐕');

    await screen.findByText('Use at least 8 characters.');
    expect(fakeApi.listRequests('POST /auth/register')).toEqual([]);
  });
});

describe.each(['Apple', 'Google'])('with %s', (provider) => {
  const buttonName = `Continue with ${provider}`;

  it('signs in and runs the action', async () => {
    fakeApi.createUser({ email: PROVIDER_EMAIL });
    const { action } = await startAction();

    await pressButton(buttonName);

    await waitFor(() => expect(action).toHaveBeenCalled());
  });

  it('stays on the prompt when the user cancels', async () => {
    const { platform } = await startAction();
    platform.identity.authorize.mockResolvedValue(null);

    await pressButton(buttonName);

    await waitFor(() => expect(platform.identity.authorize).toHaveBeenCalled());
    expect(await screen.findByRole('button', { name: buttonName, busy: false })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('suggests email when the token is refused', async () => {
    const { platform } = await startAction();
    platform.identity.authorize.mockResolvedValue({ identityToken: 'invalid' });

    await pressButton(buttonName);

    expect(await screen.findByText(/Try again, or continue with email/)).toBeOnTheScreen();
  });
});

it('shows no button for a provider that is not configured', async () => {
  fakeApi.store.providers.appleClientId = null;

  await startAction();

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});
