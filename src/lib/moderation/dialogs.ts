import type { Member } from '@/lib/api/types';
import { askChoice, askConfirmation } from '@/lib/dialog';
import { i18n } from '@/lib/i18n';

import { describeTarget } from './describe-target';
import { pickReportPerReason, type QueuedReport, type ReportGroup } from './report-groups';

/** Resolves with the report whose reason the author will see, or with null when cancelled. */
export function askHideReason(group: ReportGroup): Promise<QueuedReport | null> {
  return askChoice({
    title: i18n.t(`moderation.queue.hideTitle.${group[0].targetType}`),
    message: i18n.t('moderation.queue.hideMessage'),
    choices: pickReportPerReason(group).map((report, index) => ({
      value: report,
      label: i18n.t('moderation.queue.hideAs', {
        reason: i18n.t(`moderation.reasons.${report.reason}`),
      }),
      variant: index === 0 ? 'danger' : 'secondary',
    })),
  });
}

export function confirmDismissal(group: ReportGroup): Promise<boolean> {
  return askConfirmation({
    title: i18n.t('moderation.queue.dismissTitle', { count: group.length }),
    message: i18n.t('moderation.queue.dismissMessage', { title: describeTarget(group[0].target) }),
    confirmLabel: i18n.t('moderation.queue.dismiss'),
  });
}

export function confirmSanction(
  sanction: 'block' | 'suspension',
  { displayName }: Member,
): Promise<boolean> {
  return askConfirmation({
    title: i18n.t(`moderation.${sanction}.title`, { name: displayName }),
    message: i18n.t(`moderation.${sanction}.effect`),
    notes: [i18n.t(`moderation.${sanction}.note`), i18n.t(`moderation.${sanction}.undo`)],
    confirmLabel: i18n.t(`moderation.${sanction}.confirm`),
    isDestructive: true,
  });
}

export function confirmLifting({ displayName }: Member): Promise<boolean> {
  return askConfirmation({
    title: i18n.t('moderation.suspension.liftTitle', { name: displayName }),
    confirmLabel: i18n.t('moderation.suspension.lift'),
  });
}
