// The system pickers work in the device's time zone. Noon keeps the day
// the same across daylight saving transitions, some of which skip midnight.
const NOON_HOUR = 12;

/** Converts `YYYY-MM-DD` to that day in local time; null gives today. */
export function parseCalendarDate(date: string | null): Date {
  const [year, month, day] = (date ?? formatCalendarDate(new Date()))
    .split('-')
    .map(Number);
  return new Date(year, month - 1, day, NOON_HOUR);
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function formatCalendarDate(date: Date): string {
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}
