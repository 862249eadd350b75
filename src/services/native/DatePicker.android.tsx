import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toDateString, toLocalDate } from '../../libs/utils/date.utils';
import type { DatePickerProps } from '../device.service';

const MONDAY = 1;

/** The Android dialog. It takes no locale and uses the device's language. */
export default function DatePicker({
  date,
  onPick,
  onDismiss,
}: DatePickerProps): null {
  const handlePick = useEffectEvent((value: Date) =>
    onPick(toDateString(value)),
  );
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getInitialValue = useEffectEvent(() => toLocalDate(date));

  // The library's component would reset the selection whenever a callback prop changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialValue(),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, value) => handlePick(value),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(console.error);
    };
  }, []);

  return null;
}
