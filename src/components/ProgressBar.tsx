import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { PILL_RADIUS } from '../libs/layout';

/** Hidden from screen readers: the text beside it states the same figure. */
export default function ProgressBar({
  percent,
}: {
  percent: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: PILL_RADIUS, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: PILL_RADIUS },
});
