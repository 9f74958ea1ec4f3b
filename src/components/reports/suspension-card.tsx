import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/hooks/use-write';
import type { Schemas } from '@/lib/api/types';
import { formatElapsedTime, joinFacts } from '@/lib/i18n/format';
import { liftSuspension } from '@/lib/moderation/decisions';
import { describeMember } from '@/lib/moderation/describe-target';
import { confirmLifting } from '@/lib/moderation/dialogs';

import { MemberCard } from './member-card';

export function SuspensionCard({ suspension }: { suspension: Schemas['Suspension'] }): ReactNode {
  const { t } = useTranslation();
  const { member, suspendedBy, suspendedAt } = suspension;
  const lifting = useWrite(liftSuspension);

  async function handleLift(): Promise<void> {
    if (await confirmLifting(member)) lifting.mutate(member);
  }

  return (
    <MemberCard
      member={member}
      caption={joinFacts(
        t('moderation.suspension.suspendedBy', { name: describeMember(suspendedBy) }),
        formatElapsedTime(suspendedAt),
      )}
      action={{
        label: t('moderation.suspension.lift'),
        isLoading: lifting.isPending,
        onPress: handleLift,
      }}
    />
  );
}
