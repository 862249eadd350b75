import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { PILL_RADIUS } from '../libs/layout';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A 36-point pill inside a 44-point touch target. */
export default function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const colors = useColors();
  const labelColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.background, borderColor: colors.track },
        ]}
      >
        {icon && <Icon name={icon} size={17} color={labelColor} />}
        <AppText variant="chip" color={labelColor} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={14} color={labelColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 4, maxWidth: '100%' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
