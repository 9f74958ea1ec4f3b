import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupCard } from '@/components/ui/group-card';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';

import { ContactRow } from './contact-row';

export function SuspensionNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupCard title={t('account.profile.suspendedTitle')}>
      <Text color={colors.error}>{t('account.profile.suspendedMessage')}</Text>
      <ContactRow />
    </GroupCard>
  );
}
