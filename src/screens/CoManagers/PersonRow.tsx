import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS, TOUCH_TARGET } from '../../libs/layout';

export const PERSON_ROW_HEIGHT = 68;

interface PersonRowProps {
  badge: ReactElement;
  title: string;
  details: string[];
  /** Shows a spinner in place of `action`. */
  isLoading: boolean;
  action: ReactNode;
}

export default function PersonRow({
  badge,
  title,
  details,
  isLoading,
  action,
}: PersonRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {badge}
      <View accessible style={styles.text}>
        <AppText variant="detailStrong">{title}</AppText>
        {details.map(detail => (
          <AppText key={detail} variant="caption" color="mutedText">
            {detail}
          </AppText>
        ))}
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
  text: { flex: 1, marginLeft: 12, marginRight: 2 },
  spinner: { width: TOUCH_TARGET },
});
