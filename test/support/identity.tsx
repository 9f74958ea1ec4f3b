import { Pressable } from 'react-native';

import { createIdentityToken } from '../../dev/fake-api';

export const PROVIDER_EMAIL = 'noor@example.com';

/** Apple and Google for tests. `authorize` stands for the consent screen of both. */
export function createTestIdentity() {
  const authorize = jest.fn(async (nonceHash) => ({
    identityToken: createIdentityToken({ email: PROVIDER_EMAIL, nonceHash }),
  }));
  return {
    authorize,
    AppleButton: (props) => <Pressable role="button" aria-label="Continue with Apple" {...props} />,
    getAuthorizers: ({ appleClientId, googleIosClientId }) => ({
      apple: appleClientId && authorize,
      google: googleIosClientId && authorize,
    }),
  };
}
