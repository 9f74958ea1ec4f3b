import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { hasErrorCode } from '@/lib/api/errors';
import { providersQuery, signInWithProvider } from '@/lib/auth/providers';
import { UserFacingError } from '@/lib/i18n/describe-error';
import { showErrorToast } from '@/lib/toast';
import { getPlatform } from '@/platform/current';

import { GoogleLogo } from './google-logo';

/** The buttons of the providers that both the server and this device support. */
export function ProviderButtons(): ReactNode {
  const { t } = useTranslation();
  const providers = useQuery(providersQuery);
  const signIn = useMutation({
    mutationFn: signInWithProvider,
    onError: (error) => {
      const isRefused = hasErrorCode(error, 'invalid_credentials', 'not_found');
      showErrorToast(isRefused ? new UserFacingError(t('account.signIn.providerFailed')) : error);
    },
  });
  if (!providers.data) return null;

  const { AppleButton, getAuthorizers } = getPlatform().identity;
  const { apple, google } = getAuthorizers(providers.data);
  const pendingPath = signIn.isPending ? signIn.variables.path : null;
  const signInWithApple = apple && (() => signIn.mutate({ path: '/auth/apple', authorize: apple }));

  return (
    <>
      {signInWithApple &&
        (pendingPath === '/auth/apple' ? (
          <Button
            isLoading
            variant="secondary"
            label={t('account.signIn.inProgress')}
            onPress={signInWithApple}
          />
        ) : (
          <AppleButton onPress={signInWithApple} />
        ))}
      {google && (
        <Button
          variant="secondary"
          icon={GoogleLogo}
          label={t('account.signIn.withGoogle')}
          isLoading={pendingPath === '/auth/google'}
          onPress={() => signIn.mutate({ path: '/auth/google', authorize: google })}
        />
      )}
    </>
  );
}
