import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';
import type { Member, Schemas } from '@/lib/api/types';
import { formatElapsedTime, joinFacts } from '@/lib/i18n/format';
import { suspendMember, unhideTarget } from '@/lib/moderation/decisions';
import { describeMember } from '@/lib/moderation/describe-target';
import { confirmSanction } from '@/lib/moderation/dialogs';

import { TargetCard } from './target-card';

export function HiddenItemCard({ item }: { item: Schemas['HiddenItem'] }): ReactNode {
  const { t } = useTranslation();
  const { target, reason, hiddenBy, hiddenAt } = item;
  const { author, isAuthorSuspended } = target;
  const isOwnItem = useProfile()?.id === author?.id;
  const unhiding = useWrite(unhideTarget);
  const suspension = useWrite(suspendMember);

  const unhideAction: ButtonProps = {
    label: t('moderation.hidden.unhide'),
    variant: 'secondary',
    icon: Eye,
    isLoading: unhiding.isPending,
    onPress: () => unhiding.mutate(target),
  };

  function createSuspendAction(member: Member): ButtonProps {
    return {
      label: t('moderation.suspension.suspend'),
      variant: 'secondary',
      isLoading: suspension.isPending,
      onPress: async () => {
        if (await confirmSanction('suspension', member)) suspension.mutate(member);
      },
    };
  }

  const canSuspend = author !== null && !isAuthorSuspended && !isOwnItem;
  return (
    <TargetCard
      target={target}
      badges={<Badge tone="error" icon={EyeOff} label={t(`moderation.reasons.${reason}`)} />}
      actions={canSuspend ? [unhideAction, createSuspendAction(author)] : [unhideAction]}
    >
      <Text variant="caption">
        {joinFacts(
          t('moderation.hidden.hiddenBy', { name: describeMember(hiddenBy) }),
          formatElapsedTime(hiddenAt),
        )}
      </Text>
    </TargetCard>
  );
}
