import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalNotice } from '@/components/auth/legal-notice';
import { ProviderButtons } from '@/components/auth/provider-buttons';
import { SignInHero } from '@/components/auth/sign-in-hero';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { RootScreenProps } from '@/lib/navigation';
import { dismissToast } from '@/lib/toast';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { reason } = route.params;
  const message = t(
    reason === 'expired' ? 'account.signIn.expiredMessage' : 'account.signIn.message',
  );

  // The upload queue's toast about an expired session would repeat this screen.
  useEffect(() => {
    if (reason === 'expired') dismissToast();
  }, [reason]);

  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.scroll}>
        <SignInHero />
        <View style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
          <Text role="heading" variant="title" isCentered>
            {t(`account.signIn.title.${reason}`)}
          </Text>
          <Text color={colors.textCaption} isCentered style={styles.paragraph}>
            {isOnline ? message : t('account.signIn.offlineMessage')}
          </Text>
          <Button
            icon={Mail}
            label={t('account.signIn.withEmail')}
            onPress={() => navigation.navigate('EmailSignIn')}
          />
          <ProviderButtons />
          <View style={styles.notice}>
            <LegalNotice />
          </View>
        </View>
      </ScrollView>
      <IconButton
        icon={X}
        iconSize={26}
        label={t('common.close')}
        onPress={navigation.goBack}
        style={[styles.close, { top: top + spacing.xs }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  paragraph: { marginBottom: spacing.sm },
  notice: { marginTop: spacing.xs, paddingHorizontal: spacing.sm },
  close: { position: 'absolute', left: 6 },
});
