import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState, ErrorState } from '@/components/ui/list-states';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { colors } from '@/constants/theme';
import { hasErrorCode } from '@/lib/api/errors';
import { isSignInLinkExpected, signInWithMailedProof } from '@/lib/auth/sign-in';
import { isRouteOpen } from '@/lib/auth/sign-in-prompt';
import type { RootScreenProps } from '@/lib/navigation';

function LinkSignIn({ linkToken, onRestart }: { linkToken: string; onRestart: () => void }) {
  const { t } = useTranslation();
  const { mutate: signIn, error } = useMutation({ mutationFn: signInWithMailedProof });
  useEffect(() => signIn({ token: linkToken }), [signIn, linkToken]);

  if (hasErrorCode(error, 'invalid_credentials')) {
    return (
      <EmptyState
        icon={Clock}
        title={t('account.link.expiredTitle')}
        message={t('account.link.expiredMessage')}
        action={{ label: t('account.link.requestNew'), onPress: onRestart }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => signIn({ token: linkToken })} />;
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('account.signIn.inProgress')}
      style={styles.spinner}
    />
  );
}

/** Where the mailed link opens. */
export function SignInLinkScreen({ navigation, route }: RootScreenProps<'SignInLink'>): ReactNode {
  const { t } = useTranslation();
  // Otherwise anyone could move a member to their own account by sending them a link.
  const [isAccepted, setIsAccepted] = useState(isSignInLinkExpected);

  function restartSignIn(): void {
    // The code screen can send a new mail to the same address.
    if (isRouteOpen('MailedCode')) navigation.goBack();
    else navigation.replace('SignIn', { reason: 'profile' });
  }

  return (
    <Screen>
      <ScreenHeader leading="close" title={t('account.signIn.action')} />
      <ScreenBody>
        {isAccepted ? (
          <LinkSignIn linkToken={route.params.linkToken} onRestart={restartSignIn} />
        ) : (
          <EmptyState
            icon={UserRound}
            title={t('account.link.signedInTitle')}
            message={t('account.link.signedInMessage')}
            action={{ label: t('account.link.useLink'), onPress: () => setIsAccepted(true) }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
