import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from './Chip';
import Field from './Field';

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among a few options. */
export default function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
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
