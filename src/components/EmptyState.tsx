import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { GUTTER, PILL_RADIUS } from '../libs/layout';
import AppText from './AppText';
import Illustration, { type IllustrationName } from './Illustration';

const SHORT_WINDOW_HEIGHT = 700;
const MAX_WIDTH = 380;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Centres itself in the free height of a scrolling parent. */
export default function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  // Keeps the gutter also in a parent that has none.
  const maxWidth = Math.min(MAX_WIDTH, width - 2 * GUTTER);
  const diameter = height < SHORT_WINDOW_HEIGHT ? 104 : 160;
  return (
    <View
      style={[styles.container, { maxWidth }, !isLargeText && styles.inset]}
    >
      <View
        style={[
          styles.circle,
          {
            width: diameter,
            height: diameter,
            backgroundColor: colors.accentTint,
          },
        ]}
      >
        <Illustration name={illustration} size={diameter * 0.6} />
      </View>
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText variant="detail" color="mutedText" isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingTop: 16,
    paddingBottom: 32,
  },
  inset: { paddingHorizontal: 20 },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 14,
    borderRadius: PILL_RADIUS,
  },
  actions: { gap: 10, marginTop: 16 },
});
