import { queryOptions } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { callApi } from '@/lib/api/client';
import { getLanguage } from '@/lib/i18n/language';
import type { Authorize } from '@/platform/identity';

import { completeSignIn } from './sign-in';

export const providersQuery = queryOptions({
  queryKey: ['signInProviders'],
  gcTime: Infinity,
  meta: { isPublic: true },
  queryFn: ({ signal }) => callApi((client) => client.GET('/auth/providers', { signal })),
});

interface ProviderSignIn {
  path: '/auth/apple' | '/auth/google';
  authorize: Authorize;
}

/** The provider sees only the nonce's hash, so its token is useless without this device's nonce. */
export async function signInWithProvider({ path, authorize }: ProviderSignIn): Promise<void> {
  const nonce = randomUUID();
  const credential = await authorize(await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce));
  if (!credential) return;
  const body = { ...credential, nonce, language: getLanguage() };
  await completeSignIn(await callApi((client) => client.POST(path, { body })));
}
