import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import Chip from '../../components/Chip';
import OptionSheet, { type Option } from '../../components/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the option that turns the filter off. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** Shows a filter's value, and opens a sheet with its options. */
export default function FilterChip<Value>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label =
    options.find(option => option.value === value)?.label ?? anyLabel;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <OptionSheet<Value | null>
        isVisible={isSheetVisible}
        title={title}
        options={[{ value: null, label: anyLabel }, ...options]}
        selectedValue={value ?? null}
        onSelect={selectedValue => onChange(selectedValue ?? undefined)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
