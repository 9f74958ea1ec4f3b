/** Apple and Google sign-in through the development server's identity issuer. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { getLanguage } from '@/lib/i18n/language';
import type { Authorize, IdentityService } from '@/platform/identity';

import { deviceStore } from './device';

const APPLE_BUTTON_LABELS = {
  en: 'Continue with Apple',
  fr: 'Continuer avec Apple',
  nl: 'Ga door met Apple',
};

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.appleButton}>
      <Text variant="button" color={colors.onPrimary}>
        {APPLE_BUTTON_LABELS[getLanguage()]}
      </Text>
    </Touchable>
  );
}

function createAuthorizer(provider: 'apple' | 'google'): Authorize {
  return async (nonceHash) => {
    const { apiUrl, providerEmail } = deviceStore.getState();
    const response = await fetch(`${apiUrl}/dev/identity/authorize`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider, email: providerEmail, nonceHash }),
    });
    return response.json();
  };
}

export const identity: IdentityService = {
  AppleButton,
  getAuthorizers: ({ appleClientId, googleIosClientId }) => ({
    apple: appleClientId ? createAuthorizer('apple') : null,
    google: googleIosClientId ? createAuthorizer('google') : null,
  }),
};

const styles = StyleSheet.create({
  appleButton: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: 'black',
  },
});
