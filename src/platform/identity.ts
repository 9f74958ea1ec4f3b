import type { ComponentType } from 'react';

import type { Schemas } from '@/lib/api/types';

export interface ProviderCredential {
  identityToken: string;
  authorizationCode?: string | null;
}

/** Shows the provider's consent screen. Resolves with null when the user cancels. */
export type Authorize = (nonceHash: string) => Promise<ProviderCredential | null>;

export interface IdentityService {
  /** Apple requires its own button. */
  AppleButton: ComponentType<{ onPress: () => void }>;
  /** Each is null unless the server has configured that provider and this device supports it. */
  getAuthorizers(providers: Schemas['SignInProviders']): {
    apple: Authorize | null;
    google: Authorize | null;
  };
}
