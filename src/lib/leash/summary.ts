import type { PlaceSummary } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';

import { describeNextChange } from './describe';
import { getLeashStatus, type LeashRule, type LeashSchedule } from './schedule';

export type LeashFacts = LeashSchedule & Pick<PlaceSummary, 'seasonal'>;

/** The answer to "can my dog run free here, right now?" */
export interface LeashSummary {
  /** 'unknown' for a seasonal zone without periods, about which nothing is claimed. */
  rule: LeashRule | 'unknown';
  headline: string;
  nextChange: string | null;
}

/** Returns null for a place that is not a zone. */
export function summarizeLeashRules(place: LeashFacts, nowMs: number): LeashSummary | null {
  if (place.seasonal === null) return null;
  if (!place.seasonal) {
    return { rule: 'off_leash', headline: i18n.t('leash.allYear'), nextChange: null };
  }

  const status = getLeashStatus(place, nowMs);
  if (!status) return { rule: 'unknown', headline: i18n.t('leash.seasonal'), nextChange: null };
  return {
    rule: status.rule,
    headline: i18n.t(`leash.now.${status.rule}`),
    nextChange: describeNextChange(status, nowMs),
  };
}
