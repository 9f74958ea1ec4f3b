/**
 * Europe/Amsterdam, which Belgium shares, by the EU's summer time rule. Arithmetic gives the same
 * result on every device, whereas Hermes delegates Intl time zones to the operating system, slowly.
 */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

export interface WallClock {
  /** Days since 1 January 1970. */
  dayNumber: number;
  minuteOfDay: number;
}

/** 01:00 UTC on the last Sunday of a month of 31 days. */
function getTransitionMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex, 31, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/** The UTC offset at `timeMs`, and the time at which it next changes. */
export function getUtcOffset(timeMs: number): { offsetMs: number; endMs: number } {
  const year = new Date(timeMs).getUTCFullYear();
  const summerStartMs = getTransitionMs(year, MARCH_INDEX);
  if (timeMs < summerStartMs) return { offsetMs: HOUR_MS, endMs: summerStartMs };
  const summerEndMs = getTransitionMs(year, OCTOBER_INDEX);
  if (timeMs < summerEndMs) return { offsetMs: 2 * HOUR_MS, endMs: summerEndMs };
  return { offsetMs: HOUR_MS, endMs: getTransitionMs(year + 1, MARCH_INDEX) };
}

export function toWallClock(timeMs: number): WallClock {
  const localMs = timeMs + getUtcOffset(timeMs).offsetMs;
  return {
    dayNumber: Math.floor(localMs / DAY_MS),
    minuteOfDay: Math.floor((localMs % DAY_MS) / MINUTE_MS),
  };
}
