import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { identity } from './identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'app.ios' }, android: { package: 'app.android' } },
}));

const PROVIDERS = {
  appleClientId: 'apple-client',
  googleIosClientId: 'ios-client',
  googleAndroidClientId: 'android-client',
};
const { apple, google } = identity.getAuthorizers(PROVIDERS);

/** Makes the browser return to the app with `parameters`, and with the request's state by default. */
function redirectWith(parameters: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

function getAuthorizationQuery() {
  return Object.fromEntries(
    new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0]).searchParams,
  );
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => Response.json({ id_token: 'google-token' }));
});

it('offers Apple on iOS only', () => {
  expect(apple !== null).toBe(Platform.OS === 'ios');
});

it('offers no provider without its client id', () => {
  const providers = { appleClientId: null, googleIosClientId: null, googleAndroidClientId: null };

  expect(identity.getAuthorizers(providers)).toEqual({ apple: null, google: null });
});

describe('Google', () => {
  it("asks for a code with PKCE, the nonce and this platform's client", async () => {
    redirectWith({ code: 'code' });

    await google('nonce-hash');

    expect(getAuthorizationQuery()).toMatchObject({
      client_id: `${Platform.OS}-client`,
      redirect_uri: `app.${Platform.OS}:/oauthredirect`,
      response_type: 'code',
      code_challenge_method: 'S256',
      nonce: 'nonce-hash',
    });
  });

  it('exchanges the code and its verifier for the identity token', async () => {
    redirectWith({ code: 'code' });

    expect(await google('nonce-hash')).toEqual({ identityToken: 'google-token' });

    const form = new URLSearchParams(jest.mocked(fetch).mock.lastCall[1].body);
    expect([form.get('code'), form.get('code_verifier')]).toEqual([
      'code',
      expect.stringMatching(/^.{43,}$/),
    ]);
  });

  it('resolves with null when the browser is closed', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });

    expect(await google('nonce-hash')).toBeNull();
  });

  it('resolves with null when the user refuses consent', async () => {
    redirectWith({ error: 'access_denied' });

    expect(await google('nonce-hash')).toBeNull();
  });

  it('rejects a redirect with another state', async () => {
    redirectWith({ code: 'code', state: 'another' });

    await expect(google('nonce-hash')).rejects.toMatchObject({ code: 'state_mismatch' });
  });
});

if (Platform.OS === 'ios') {
  describe('Apple', () => {
    it('passes the nonce, and returns the token with its authorization code', async () => {
      const credential = { identityToken: 'apple-token', authorizationCode: 'code' };
      jest.mocked(Apple.signInAsync).mockResolvedValue({ ...credential, user: 'subject' });

      expect(await apple('nonce-hash')).toEqual(credential);
      expect(Apple.signInAsync).toHaveBeenCalledWith(
        expect.objectContaining({ nonce: 'nonce-hash' }),
      );
    });

    it('resolves with null when the user cancels', async () => {
      const error = Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' });
      jest.mocked(Apple.signInAsync).mockRejectedValue(error);

      expect(await apple('nonce-hash')).toBeNull();
    });

    it("reports a press of Apple's own button", () => {
      const onPress = jest.fn();
      render(<identity.AppleButton onPress={onPress} />);

      fireEvent(screen.root, 'buttonPress');

      expect(onPress).toHaveBeenCalled();
    });
  });
}
