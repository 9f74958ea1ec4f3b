import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupCard } from '@/components/ui/group-card';
import { EmptyState } from '@/components/ui/list-states';
import { promptSignIn } from '@/lib/auth/sign-in-prompt';

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <GroupCard>
      <EmptyState
        isCompact
        icon={UserRound}
        title={t('account.profile.guestTitle')}
        message={t('account.profile.guestMessage')}
        action={{ label: t('account.signIn.action'), onPress: () => promptSignIn('profile') }}
      />
    </GroupCard>
  );
}
