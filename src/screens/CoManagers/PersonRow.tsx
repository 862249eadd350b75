import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS, TOUCH_TARGET } from '../../libs/layout';

export const PERSON_ROW_HEIGHT = 68;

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
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {badge}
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

const styles = StyleSheet.create({
  row: {
    minHeight: PERSON_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
  text: { flex: 1, marginLeft: 12, marginRight: 8 },
  spinner: { width: TOUCH_TARGET },
});
