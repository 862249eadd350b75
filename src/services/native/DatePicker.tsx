import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { toDateString, toLocalDate } from '../../libs/utils/date.utils';
import type { Locale } from '../../types/generated';
import type { DatePickerProps } from '../device.service';

// The week starts on Monday in all three regions, as it does in Iceland.
const CALENDAR_LOCALES: Record<Locale, string> = {
  is: 'is-IS',
  en: 'en-GB',
  pl: 'pl-PL',
};

/** The inline iOS calendar. Android uses DatePicker.android.tsx. */
export default function DatePicker({
  date,
  locale,
  onPick,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={CALENDAR_LOCALES[locale]}
      value={toLocalDate(date)}
      onValueChange={(_event, value) => onPick(toDateString(value))}
    />
  );
}
