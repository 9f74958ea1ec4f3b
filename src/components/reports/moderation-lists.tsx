import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/list-states';
import { QueryList } from '@/components/ui/query-list';
import { hiddenItemsQuery, reportGroupsQuery, suspensionsQuery } from '@/lib/moderation/queries';

import { HiddenItemCard } from './hidden-item-card';
import { ReportGroupCard } from './report-group-card';
import { SuspensionCard } from './suspension-card';

const EMPTY_ICONS = { queue: Check, hidden: EyeOff, suspension: UserX };

function EmptyList({ name }: { name: keyof typeof EMPTY_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={EMPTY_ICONS[name]}
      title={t(`moderation.${name}.emptyTitle`)}
      message={t(`moderation.${name}.emptyMessage`)}
    />
  );
}

export function ReportQueue(): ReactNode {
  return (
    <QueryList
      isInTab
      query={useQuery(reportGroupsQuery)}
      getKey={([report]) => report.targetId}
      renderItem={(group) => <ReportGroupCard group={group} />}
      emptyState={<EmptyList name="queue" />}
    />
  );
}

export function HiddenList(): ReactNode {
  return (
    <QueryList
      isInTab
      query={useQuery(hiddenItemsQuery)}
      getKey={({ target }) => target.id}
      renderItem={(item) => <HiddenItemCard item={item} />}
      emptyState={<EmptyList name="hidden" />}
    />
  );
}

export function SuspensionList(): ReactNode {
  return (
    <QueryList
      isInTab
      query={useQuery(suspensionsQuery)}
      getKey={({ member }) => member.id}
      renderItem={(suspension) => <SuspensionCard suspension={suspension} />}
      emptyState={<EmptyList name="suspension" />}
    />
  );
}
