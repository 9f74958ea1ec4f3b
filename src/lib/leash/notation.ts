/** The API's "MM-DD" dates and "HH:MM" times. Both sort as text. */
import { DAY_MS } from '@/constants/durations';

/** A year in which every "MM-DD" exists. */
export const LEAP_YEAR = 2024;

export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function splitNumbers(dateOrTime: string): [number, number] {
  return [Number(dateOrTime.slice(0, 2)), Number(dateOrTime.slice(3))];
}

export function buildMonthDay(month: number, day: number): string {
  return `${padNumber(month)}-${padNumber(day)}`;
}

export function buildTime(hour: number, minute: number): string {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

export function toMonthDay(dayNumber: number): string {
  const date = new Date(dayNumber * DAY_MS);
  return buildMonthDay(date.getUTCMonth() + 1, date.getUTCDate());
}

export function toTime(minuteOfDay: number): string {
  return buildTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

export function toMinuteOfDay(time: string): number {
  const [hour, minute] = splitNumbers(time);
  return hour * 60 + minute;
}

export function countDaysInMonth(month: number): number {
  return new Date(Date.UTC(LEAP_YEAR, month, 0)).getUTCDate();
}
