import Constants from 'expo-constants';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContactRow } from '@/components/profile/contact-row';
import { DataCredits } from '@/components/profile/data-credits';
import { GroupCard, GroupRow } from '@/components/ui/group-card';
import { Logo } from '@/components/ui/logo';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { openLegalPage } from '@/lib/about';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasCards>
      <ScreenHeader leading="back" title={t('account.about.title')} />
      <ScreenBody>
        <View style={styles.introduction}>
          <Logo size={72} />
          <Text color={colors.textSecondary} isCentered>
            {t('account.about.summary')}
          </Text>
        </View>
        <GroupCard>
          <GroupRow
            icon={HeartHandshake}
            label={t('account.about.rules')}
            onPress={() => openLegalPage('/terms')}
          />
          <GroupRow
            icon={ShieldCheck}
            label={t('account.about.privacy')}
            onPress={() => openLegalPage('/privacy')}
          />
          <ContactRow />
        </GroupCard>
        <DataCredits />
        <Text variant="caption" isCentered>
          {t('account.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
