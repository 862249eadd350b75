import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Occasion } from '../types/generated';
import { zOccasion } from '../types/generated/zod.gen';
import Chip from './Chip';
import Field from './Field';

interface OccasionPickerProps {
  value: Occasion;
  onChange(occasion: Occasion): void;
}

export default function OccasionPicker({
  value,
  onChange,
}: OccasionPickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('listSettings.occasion');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {zOccasion.options.map(occasion => (
          <Chip
            key={occasion}
            role="radio"
            aria-checked={occasion === value}
            label={t(`occasion.${occasion}`)}
            isSelected={occasion === value}
            onPress={() => onChange(occasion)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -4,
  },
});
