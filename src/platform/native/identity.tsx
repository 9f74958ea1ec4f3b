import * as Apple from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform as NativePlatform } from 'react-native';

import { radii, sizes } from '@/constants/theme';

import type { IdentityService, ProviderCredential } from '../identity';

import { hasNativeErrorCode } from './errors';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.control}
      onPress={onPress}
      style={{ height: sizes.control }}
    />
  );
}

/** The name is not requested: members choose their own public name. */
async function authorizeWithApple(nonceHash: string): Promise<ProviderCredential | null> {
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      nonce: nonceHash,
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple returned no identityToken.');
    return { identityToken, authorizationCode };
  } catch (error) {
    if (hasNativeErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

/** The authorization code flow with PKCE, in the system's browser. */
async function authorizeWithGoogle(
  clientId: string,
  nonceHash: string,
): Promise<ProviderCredential | null> {
  const { ios, android } = Constants.expoConfig ?? {};
  const applicationId = NativePlatform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: nonceHash },
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.error?.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const code = result.params.code ?? '';
  const { idToken } = await exchangeCodeAsync({ ...client, code, extraParams }, GOOGLE_ENDPOINTS);
  if (!idToken) throw new Error('Google returned no idToken.');
  return { identityToken: idToken };
}

export const identity: IdentityService = {
  AppleButton,
  getAuthorizers({ appleClientId, googleIosClientId, googleAndroidClientId }) {
    const isIos = NativePlatform.OS === 'ios';
    const googleClientId = isIos ? googleIosClientId : googleAndroidClientId;
    return {
      apple: isIos && appleClientId ? authorizeWithApple : null,
      google: googleClientId ? (nonceHash) => authorizeWithGoogle(googleClientId, nonceHash) : null,
    };
  },
};
