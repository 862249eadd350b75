import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { CONTROL_HEIGHT, GUTTER, PILL_RADIUS, RADIUS } from '../libs/layout';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is one switch, for touch and for screen readers. */
export default function SwitchRow({
  label,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      {icon && !isLargeText && <Icon name={icon} size={20} color="accent" />}
      <AppText style={styles.label}>{label}</AppText>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.accent : colors.track },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.switchThumb },
            thumbPosition,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  label: { flex: 1 },
  track: { width: 50, padding: 2, borderRadius: PILL_RADIUS },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: PILL_RADIUS,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
});
