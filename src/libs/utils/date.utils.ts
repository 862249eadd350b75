import type { TFunction } from 'i18next';

const MILLISECONDS_PER_DAY = 86_400_000;

type Month = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;

export interface CalendarDate {
  year: number;
  month: Month;
  day: number;
}

function splitDate(date: string): CalendarDate {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month: month as Month, day };
}

function toUtcTime(date: string): number {
  const { year, month, day } = splitDate(date);
  return Date.UTC(year, month - 1, day);
}

/** Parses `YYYY-MM-DD`. Returns null unless that day exists. */
export function parseDate(date: string): CalendarDate | null {
  const isValid =
    /^\d{4}-\d{2}-\d{2}$/.test(date) &&
    new Date(toUtcTime(date)).toISOString().startsWith(date);
  return isValid ? splitDate(date) : null;
}

/** Returns the day of `localDate` in the device's time zone as `YYYY-MM-DD`. */
export function toDateString(localDate: Date): string {
  return [
    localDate.getFullYear(),
    localDate.getMonth() + 1,
    localDate.getDate(),
  ]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

/**
 * Returns local noon of `date`, or of today when it is null. `new Date(date)` is
 * UTC midnight, which is the day before at a negative UTC offset.
 */
export function toLocalDate(date: string | null): Date {
  const { year, month, day } = splitDate(date ?? toDateString(new Date()));
  return new Date(year, month - 1, day, 12);
}

/** Counts calendar days: 0 on the day itself, negative after it. */
export function getDaysUntil(date: string, now = new Date()): number {
  return (
    (toUtcTime(date) - toUtcTime(toDateString(now))) / MILLISECONDS_PER_DAY
  );
}

export function formatDate(date: string, t: TFunction): string {
  const { year, month, day } = splitDate(date);
  return t('date.format', { day, month: t(`date.months.${month}`), year });
}
