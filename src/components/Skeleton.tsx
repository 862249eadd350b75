import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../libs/hooks/useColors';
import { PILL_RADIUS, RADIUS } from '../libs/layout';

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  /** `SkeletonBlock`s in the shape of the content that is loading. */
  children: ReactNode;
}

export default function Skeleton({
  style,
  children,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.block, { backgroundColor: colors.border }, style]} />
  );
}

/** In place of a line of text. */
export function SkeletonLine({
  width,
}: {
  width: DimensionValue;
}): ReactElement {
  return <SkeletonBlock style={[styles.line, { width }]} />;
}

/** In place of an `Avatar` or an `IconBadge`. */
export function SkeletonBadge(): ReactElement {
  return <SkeletonBlock style={styles.badge} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS },
  line: { height: 14 },
  badge: { width: 44, height: 44, borderRadius: PILL_RADIUS },
});
