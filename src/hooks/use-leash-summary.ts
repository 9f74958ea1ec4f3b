import { useMemo, useSyncExternalStore } from 'react';

import { getMinuteStartMs, watchMinute } from '@/lib/leash/minute-clock';
import { getLeashStatus } from '@/lib/leash/schedule';
import { summarizeLeashRules, type LeashFacts, type LeashSummary } from '@/lib/leash/summary';

/** Follows the clock. A place without periods is not rendered again as time passes. */
export function useLeashSummary(place: LeashFacts): LeashSummary | null {
  const hasPeriods = place.leashPeriods.length > 0;
  const nowMs = useSyncExternalStore(watchMinute, () => (hasPeriods ? getMinuteStartMs() : 0));
  const status = useMemo(() => getLeashStatus(place, nowMs), [place, nowMs]);
  return summarizeLeashRules(place.seasonal, status, nowMs);
}
