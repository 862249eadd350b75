import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { SkeletonBadge, SkeletonLine } from '../../components/Skeleton';
import { useColors } from '../../libs/hooks/useColors';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { RADIUS, TOUCH_TARGET } from '../../libs/layout';

interface PersonRowProps {
  badge: ReactElement;
  title: string;
  subtitle?: string;
  status: string;
  /** Shows a spinner in place of `action`. */
  isLoading: boolean;
  action: ReactNode;
}

export default function PersonRow({
  badge,
  title,
  subtitle,
  status,
  isLoading,
  action,
}: PersonRowProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {!isLargeText && badge}
      <View accessible style={styles.text}>
        <AppText
          variant="detailStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {subtitle}
          </AppText>
        ) : null}
        <AppText variant="caption" color="mutedText">
          {status}
        </AppText>
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors.text} style={styles.spinner} />
      ) : (
        action
      )}
    </View>
  );
}

export function PersonRowSkeleton(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <SkeletonBadge />
      <View style={[styles.text, styles.skeletonLines]}>
        <SkeletonLine width="70%" />
        <SkeletonLine width="35%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
  text: { flex: 1 },
  skeletonLines: { gap: 8 },
  spinner: { width: TOUCH_TARGET },
});
