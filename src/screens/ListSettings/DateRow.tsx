import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import ClearButton from '../../components/ClearButton';
import SettingsRow from '../../components/SettingsRow';
import { useDevice } from '../../libs/hooks/useDevice';
import { useLocale } from '../../libs/hooks/useLocale';
import { formatDate } from '../../libs/utils/date.utils';

interface DateRowProps {
  date: string | null;
  onChange(date: string | null): void;
}

export default function DateRow({
  date,
  onChange,
}: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { locale } = useLocale();
  const [isPicking, setIsPicking] = useState(false);

  function pickDate(pickedDate: string): void {
    onChange(pickedDate);
    // iOS's inline calendar also reports each turn of its month wheel, so it stays open.
    if (Platform.OS === 'android') {
      setIsPicking(false);
    }
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.dateButton}>
          <SettingsRow
            icon="calendar-outline"
            label={t('listSettings.date')}
            value={date ? formatDate(date, t) : t('listSettings.noDate')}
            hasChevron={!date}
            onPress={() => {
              Keyboard.dismiss();
              setIsPicking(!isPicking);
            }}
          />
        </View>
        {date ? (
          <ClearButton
            label={t('listSettings.clearDate')}
            onPress={() => {
              setIsPicking(false);
              onChange(null);
            }}
            style={styles.clearButton}
          />
        ) : null}
      </View>
      {isPicking && (
        <DatePicker
          date={date}
          locale={locale}
          onPick={pickDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dateButton: { flex: 1 },
  // Aligns the date with the values of the rows that have a chevron.
  clearButton: { marginLeft: -16 },
});
