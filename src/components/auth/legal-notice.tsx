import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { openLegalPage } from '@/lib/about';

function LegalLink({ path, children }: { path: '/terms' | '/privacy'; children?: ReactNode }) {
  return (
    <Text role="link" variant="caption" onPress={() => openLegalPage(path)} style={styles.link}>
      {children}
    </Text>
  );
}

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" isCentered>
      <Trans
        t={t}
        i18nKey="account.signIn.legalNotice"
        components={{ rules: <LegalLink path="/terms" />, privacy: <LegalLink path="/privacy" /> }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
