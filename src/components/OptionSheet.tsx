import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { CONTROL_HEIGHT, RADIUS } from '../libs/layout';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: Option<Value>[];
  /** Makes the options a radio group. Without it they are a menu of actions. */
  selectedValue?: Value;
  /** Called after `onClose`, once the sheet is gone, so it may open a sheet or a picker. */
  onSelect(value: Value): void;
  onClose(): void;
  /** Shown above the options. */
  children?: ReactNode;
}

export default function OptionSheet<Value>({
  isVisible,
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  const colors = useColors();
  const pressedOption = useRef<Option<Value> | null>(null);
  const isRadioGroup = selectedValue !== undefined;

  function reportSelection(): void {
    const option = pressedOption.current;
    pressedOption.current = null;
    if (option) {
      onSelect(option.value);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onClosed={reportSelection}
    >
      {children}
      <View
        role={isRadioGroup ? 'radiogroup' : undefined}
        style={styles.options}
      >
        {options.map(option => {
          const isSelected = isRadioGroup && option.value === selectedValue;
          const color = option.isDestructive ? 'danger' : 'text';
          return (
            <Touchable
              key={option.label}
              role={isRadioGroup ? 'radio' : 'button'}
              aria-label={option.label}
              aria-checked={isRadioGroup ? isSelected : undefined}
              onPress={() => {
                pressedOption.current = option;
                onClose();
              }}
              style={[styles.option, { backgroundColor: colors.surface }]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={color}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {isSelected && <Icon name="checkmark" color="accentText" />}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  label: { flex: 1 },
});
