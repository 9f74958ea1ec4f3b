import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberCard } from '@/components/reports/member-card';
import { EmptyState } from '@/components/ui/list-states';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useWrite } from '@/hooks/use-write';
import type { Member } from '@/lib/api/types';
import { blockedMembersQuery, unblockMember } from '@/lib/moderation/blocks';

function BlockedMemberCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useWrite(unblockMember);
  const label = t('moderation.block.unblock');
  return (
    <MemberCard
      member={member}
      action={{ label, isLoading: isPending, onPress: () => mutate(member) }}
    />
  );
}

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasCards>
      <ScreenHeader title={t('moderation.block.listTitle')} leading="back" />
      <OfflineBanner />
      <QueryList
        query={useQuery(blockedMembersQuery)}
        getKey={(member) => member.id}
        renderItem={(member) => <BlockedMemberCard member={member} />}
        header={<Text variant="caption">{t('moderation.block.listHint')}</Text>}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('moderation.block.emptyTitle')}
            message={t('moderation.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
