import type { PlaceSummary } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';

import { describeNextChange } from './describe';
import type { LeashRule, LeashSchedule, LeashStatus } from './schedule';

export type LeashFacts = LeashSchedule & Pick<PlaceSummary, 'seasonal'>;

/** The answer to "can my dog run free here, right now?" */
export interface LeashSummary {
  /** 'unknown' for a seasonal zone without periods, about which nothing is claimed. */
  rule: LeashRule | 'unknown';
  headline: string;
  nextChange: string | null;
}

/** Returns null for a place that is not a zone, whose `seasonal` is null. */
export function summarizeLeashRules(
  seasonal: boolean | null,
  status: LeashStatus | null,
  nowMs: number,
): LeashSummary | null {
  if (seasonal === null) return null;
  if (!seasonal) return { rule: 'off_leash', headline: i18n.t('leash.allYear'), nextChange: null };
  if (!status) return { rule: 'unknown', headline: i18n.t('leash.seasonal'), nextChange: null };
  return {
    rule: status.rule,
    headline: i18n.t(`leash.now.${status.rule}`),
    nextChange: describeNextChange(status, nowMs),
  };
}
