import type { TFunction } from 'i18next';
import type { GiftList } from '../../types/generated';
import { formatDate, getDaysUntil } from './date.utils';

const NO_BREAK_SPACE = '\u00A0';

/** "Wedding · 17 July 2027". The occasion "other" is left out. */
export function formatListSubtitle(
  { occasion, eventDate }: Pick<GiftList, 'occasion' | 'eventDate'>,
  t: TFunction,
): string | undefined {
  const parts = [
    occasion !== 'other' && t(`occasion.${occasion}`),
    eventDate && formatDate(eventDate, t).replaceAll(' ', NO_BREAK_SPACE),
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}

export function formatCountdown(eventDate: string, t: TFunction): string {
  const dayCount = getDaysUntil(eventDate);
  switch (dayCount) {
    case 0:
      return t('date.today');
    case 1:
      return t('date.tomorrow');
    case -1:
      return t('date.yesterday');
    default:
      return dayCount > 0
        ? t('date.inDays', { count: dayCount })
        : t('date.daysAgo', { count: -dayCount });
  }
}

/** Upcoming lists, soonest first; then lists without a date; then past lists, latest first. */
export function sortByEventDate<List extends Pick<GiftList, 'eventDate'>>(
  lists: List[],
): List[] {
  const dated = lists.flatMap(list =>
    list.eventDate ? [{ list, dayCount: getDaysUntil(list.eventDate) }] : [],
  );
  dated.sort((a, b) => Math.abs(a.dayCount) - Math.abs(b.dayCount));
  return [
    ...dated.filter(entry => entry.dayCount >= 0).map(entry => entry.list),
    ...lists.filter(list => !list.eventDate),
    ...dated.filter(entry => entry.dayCount < 0).map(entry => entry.list),
  ];
}
