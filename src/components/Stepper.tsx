import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { CONTROL_HEIGHT, RADIUS } from '../libs/layout';
import AppText from './AppText';
import Field from './Field';
import IconButton from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  error,
  style,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Field label={label} error={error} style={style}>
      <View
        role="group"
        aria-label={label}
        style={[styles.box, { backgroundColor: colors.surface }]}
      >
        <IconButton
          icon="remove"
          size={20}
          label={t('common.decrease')}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="bodyStrong" aria-live="polite">
          {value}
        </AppText>
        <IconButton
          icon="add"
          size={20}
          label={t('common.increase')}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    borderRadius: RADIUS,
  },
});
