import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useWrite } from '@/hooks/use-write';
import { dismissReports, hideReportedTarget } from '@/lib/moderation/decisions';
import { askHideReason, confirmDismissal } from '@/lib/moderation/dialogs';
import { pickReportPerReason, type ReportGroup } from '@/lib/moderation/report-groups';

import { ReportNotes } from './report-notes';
import { TargetCard } from './target-card';

function ReportBadges({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation();
  const count = group.length;
  return (
    <>
      {group[0].flagged ? (
        <Badge tone="error" icon={Flag} label={t('moderation.queue.flagged', { count })} />
      ) : (
        count > 1 && <Badge label={t('moderation.queue.reportCount', { count })} />
      )}
      {pickReportPerReason(group).map(({ reason }) => (
        <Badge key={reason} label={t(`moderation.reasons.${reason}`)} />
      ))}
    </>
  );
}

export function ReportGroupCard({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation();
  const dismissal = useWrite(dismissReports);
  const hiding = useWrite(hideReportedTarget);

  async function handleDismiss(): Promise<void> {
    if (await confirmDismissal(group)) dismissal.mutate(group[0]);
  }

  async function handleHide(): Promise<void> {
    const report = await askHideReason(group);
    if (report) hiding.mutate(report);
  }

  return (
    <TargetCard
      target={group[0].target}
      badges={<ReportBadges group={group} />}
      actions={[
        {
          label: t('moderation.queue.dismiss'),
          variant: 'secondary',
          isLoading: dismissal.isPending,
          onPress: handleDismiss,
        },
        {
          label: t('moderation.queue.hide'),
          variant: 'danger',
          icon: EyeOff,
          isLoading: hiding.isPending,
          onPress: handleHide,
        },
      ]}
    >
      <ReportNotes group={group} />
    </TargetCard>
  );
}
