import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';

import { i18n } from './index';

const SQUARE_METERS_PER_HECTARE = 10_000;
const SQUARE_METERS_PER_KM2 = 1_000_000;

/** English follows the European order of day and month, and the 24-hour clock. */
function getLocale(): string {
  return i18n.language === 'en' ? 'en-GB' : i18n.language;
}

// i18next caches each Intl formatter that it builds, which matters in long lists.
function formatWithIntl(value: number | Date, format: string, options: object): string {
  return i18n.format(value, format, getLocale(), options);
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return formatWithIntl(value, 'number', { maximumFractionDigits });
}

export function formatRating(average: number): string {
  return formatWithIntl(average, 'number', { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

export function formatDistance(distanceM: number): string {
  const roundedM = distanceM < 50 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM}\u00a0m`;
  return `${formatNumber(distanceM / 1000, distanceM < 10_000 ? 1 : 0)}\u00a0km`;
}

export function formatArea(areaM2: number): string {
  if (areaM2 < SQUARE_METERS_PER_HECTARE) return `${formatNumber(areaM2)}\u00a0m²`;
  if (areaM2 < SQUARE_METERS_PER_KM2) {
    return `${formatNumber(areaM2 / SQUARE_METERS_PER_HECTARE, 1)}\u00a0ha`;
  }
  return `${formatNumber(areaM2 / SQUARE_METERS_PER_KM2, 1)}\u00a0km²`;
}

export function formatDateTime(date: Date, options: Intl.DateTimeFormatOptions): string {
  return formatWithIntl(date, 'datetime', options);
}

/** "3 January", with the year unless it is the current one. */
export function formatDate(isoTime: string): string {
  const date = new Date(isoTime);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return formatDateTime(date, { day: 'numeric', month: 'long', year });
}

/** "2 hours ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatElapsedTime(isoTime: string): string {
  const elapsedMs = Date.now() - Date.parse(isoTime);
  if (elapsedMs < MINUTE_MS) return i18n.t('common.justNow');
  if (elapsedMs < HOUR_MS) {
    return i18n.t('common.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
  }
  if (elapsedMs < DAY_MS) {
    return i18n.t('common.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
  }
  if (elapsedMs < 7 * DAY_MS) {
    return i18n.t('common.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
  }
  return formatDate(isoTime);
}

/** A waiting time, rounded up to minutes or hours. */
export function formatDelay(delayMs: number): string {
  return delayMs <= HOUR_MS
    ? i18n.t('common.minutes', { count: Math.max(1, Math.ceil(delayMs / MINUTE_MS)) })
    : i18n.t('common.hours', { count: Math.ceil(delayMs / HOUR_MS) });
}

/** Joins the facts that are present: "Café · 1.2 km". */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
