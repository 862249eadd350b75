import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { useColors } from '../../libs/hooks/useColors';
import { RADIUS } from '../../libs/layout';

const CARD_COUNT = 2;

export default function ListCardsSkeleton(): ReactElement {
  const colors = useColors();
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.card, { backgroundColor: colors.surface }]}
        >
          <SkeletonBlock style={styles.hero} />
          <SkeletonBlock style={styles.label} />
          <SkeletonBlock style={styles.progressBar} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 14 },
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  hero: { height: 116, borderRadius: 0 },
  label: { width: 120, height: 14, margin: 14 },
  progressBar: { height: 6, marginHorizontal: 14, marginBottom: 14 },
});
