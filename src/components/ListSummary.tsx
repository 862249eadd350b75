import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { RADIUS } from '../libs/layout';
import { formatListSubtitle } from '../libs/utils/listSummary.utils';
import type { GiftList } from '../types/generated';
import AppText from './AppText';
import ProgressBar from './ProgressBar';
import ThemeHero from './ThemeHero';

interface ListSummaryProps {
  list: GiftList;
  variant: 'card' | 'header';
  progressLabel: string;
  /** Shown opposite `progressLabel`. */
  children?: ReactNode;
}

/** A list's themed title above its reservation progress. */
export default function ListSummary({
  list,
  variant,
  progressLabel,
  children,
}: ListSummaryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <ThemeHero
        variant={variant}
        theme={list.theme}
        title={list.title}
        subtitle={formatListSubtitle(list, t)}
      />
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText variant="detailStrong" style={styles.progressLabel}>
            {progressLabel}
          </AppText>
          {children}
        </View>
        <ProgressBar percent={list.progress.reservedPercent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  progress: { gap: 8, padding: 14, paddingTop: 12 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  progressLabel: { maxWidth: '100%' },
});
