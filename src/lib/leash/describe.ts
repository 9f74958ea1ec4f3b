import { i18n } from '@/lib/i18n';
import { formatDateTime } from '@/lib/i18n/format';

import { toWallClock, type WallClock } from './amsterdam-time';
import { LEAP_YEAR, splitNumbers, toMonthDay, toTime } from './notation';
import type { LeashPeriod, LeashRule, LeashSchedule, LeashStatus } from './schedule';

function toLocalNoon(month: number, day: number): Date {
  return new Date(LEAP_YEAR, month - 1, day, 12);
}

export function formatMonth(month: number): string {
  return formatDateTime(toLocalNoon(month, 1), { month: 'short' });
}

/** "05-15" gives "15 May", which never breaks across lines. */
export function formatMonthDay(monthDay: string, monthStyle: 'long' | 'short' = 'long'): string {
  const [month, day] = splitNumbers(monthDay);
  const monthName = formatDateTime(toLocalNoon(month, day), { month: monthStyle });
  return `${day === 1 ? i18n.t('leash.firstOfMonth') : day}\u00a0${monthName}`;
}

function classifyChange(change: WallClock, now: WallClock) {
  const dayCount = change.dayNumber - now.dayNumber;
  if (dayCount === 0) return 'today';
  if (dayCount > 1) return 'later';
  return change.minuteOfDay === 0 ? 'midnight' : 'tomorrow';
}

/** "until 15 May" while dogs run free, else "off-leash from 21:00". Null without a change. */
export function describeNextChange(
  { rule, nextChange }: LeashStatus,
  nowMs: number,
): string | null {
  if (!nextChange) return null;
  const wallClock = toWallClock(nextChange.timeMs);
  const timeCategory = classifyChange(wallClock, toWallClock(nowMs));
  return i18n.t(`leash.${rule === 'off_leash' ? 'until' : 'from'}.${timeCategory}`, {
    rule: i18n.t(`leash.ruleInSentence.${nextChange.rule}`),
    time: toTime(wallClock.minuteOfDay),
    date: formatMonthDay(toMonthDay(wallClock.dayNumber)),
  });
}

function describeDates({ startDate, endDate }: LeashPeriod): string {
  if (startDate === '01-01' && endDate === '12-31') return i18n.t('leash.everyDay');
  if (startDate === endDate) return formatMonthDay(startDate);
  return `${formatMonthDay(startDate, 'short')} – ${formatMonthDay(endDate, 'short')}`;
}

/** "15 May – 30 Sept, 07:00–21:00" */
export function describePeriodTimes(period: LeashPeriod): string {
  const hours = period.startTime ? `, ${period.startTime}–${period.endTime}` : '';
  return describeDates(period) + hours;
}

export function describePeriod(period: LeashPeriod): string {
  return i18n.t('leash.period', {
    when: describePeriodTimes(period),
    rule: i18n.t(`leash.ruleInSentence.${period.rule}`),
  });
}

function describeDefaultRule(rule: LeashRule): string {
  return i18n.t('leash.otherwise', { rule: i18n.t(`leash.ruleInSentence.${rule}`) });
}

/** One line for each period, and one for all other times. */
export function describeSchedule({ leashPeriods, defaultLeashRule }: LeashSchedule): string[] {
  if (leashPeriods.length === 0 || defaultLeashRule === null) return [];
  return [...leashPeriods.map(describePeriod), describeDefaultRule(defaultLeashRule)];
}
