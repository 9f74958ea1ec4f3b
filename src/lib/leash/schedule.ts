import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { LEASH_RULES } from '@/constants/enums';
import type { PlaceSummary, Schemas } from '@/lib/api/types';

import { getUtcOffset, toWallClock, type WallClock } from './amsterdam-time';
import { toMinuteOfDay, toMonthDay, toTime } from './notation';

export type LeashRule = Schemas['LeashRule'];
export type LeashPeriod = Schemas['LeashPeriod'];
export type LeashSchedule = Pick<PlaceSummary, 'leashPeriods' | 'defaultLeashRule'>;

export interface LeashChange {
  rule: LeashRule;
  timeMs: number;
}

export interface LeashStatus {
  rule: LeashRule;
  /** Null when `rule` holds for the whole coming year. */
  nextChange: LeashChange | null;
}

const MINUTES_PER_DAY = 24 * 60;
// A date is shown without its year, so a later change would be misread.
export const LOOKAHEAD_MS = 365 * DAY_MS;

function includesDay({ startDate, endDate }: LeashPeriod, dayNumber: number): boolean {
  const date = toMonthDay(dayNumber);
  return startDate <= endDate
    ? startDate <= date && date <= endDate
    : startDate <= date || date <= endDate;
}

function isPeriodActive(period: LeashPeriod, { dayNumber, minuteOfDay }: WallClock): boolean {
  const { startTime, endTime } = period;
  if (!startTime || !endTime) return includesDay(period, dayNumber);

  const time = toTime(minuteOfDay);
  if (startTime < endTime) {
    return startTime <= time && time < endTime && includesDay(period, dayNumber);
  }
  // A night belongs to the date on which it starts.
  if (time < endTime) return includesDay(period, dayNumber - 1);
  return startTime <= time && includesDay(period, dayNumber);
}

/** The strictest rule among the active periods, or undefined outside every period. */
function findPeriodRule(periods: LeashPeriod[], timeMs: number): LeashRule | undefined {
  const wallClock = toWallClock(timeMs);
  const rules = periods
    .filter((period) => isPeriodActive(period, wallClock))
    .map(({ rule }) => rule);
  return LEASH_RULES.findLast((rule) => rules.includes(rule));
}

/** The next time at which the rule can change: one of `boundaryMinutes`, midnight or a clock change. */
function getNextBoundaryMs(boundaryMinutes: number[], timeMs: number): number {
  const { minuteOfDay } = toWallClock(timeMs);
  const nextMinute = boundaryMinutes.find((minute) => minute > minuteOfDay) ?? MINUTES_PER_DAY;
  const minuteStartMs = timeMs - (timeMs % MINUTE_MS);
  const boundaryMs = minuteStartMs + (nextMinute - minuteOfDay) * MINUTE_MS;
  return Math.min(boundaryMs, getUtcOffset(timeMs).endMs);
}

/** The rule at `nowMs` and its next change. Null for a schedule without periods. */
export function getLeashStatus(
  { leashPeriods, defaultLeashRule }: LeashSchedule,
  nowMs: number,
): LeashStatus | null {
  if (leashPeriods.length === 0 || defaultLeashRule === null) return null;

  const getRule = (timeMs: number) => findPeriodRule(leashPeriods, timeMs) ?? defaultLeashRule;
  const boundaryMinutes = leashPeriods
    .flatMap(({ startTime, endTime }) => (startTime && endTime ? [startTime, endTime] : []))
    .sort()
    .map(toMinuteOfDay);

  const rule = getRule(nowMs);
  let timeMs = getNextBoundaryMs(boundaryMinutes, nowMs);
  while (timeMs <= nowMs + LOOKAHEAD_MS) {
    const nextRule = getRule(timeMs);
    if (nextRule !== rule) return { rule, nextChange: { rule: nextRule, timeMs } };
    timeMs = getNextBoundaryMs(boundaryMinutes, timeMs);
  }
  return { rule, nextChange: null };
}
