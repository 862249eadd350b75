import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../libs/hooks/useColors';
import { GUTTER } from '../libs/layout';
import Header, { type HeaderProps } from './Header';
import OfflineBanner from './OfflineBanner';
import ToastOutlet from './ToastOutlet';

/** Keeps a field's error text, too, above the footer while the keyboard is open. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScreenProps extends HeaderProps {
  /** False when the content scrolls by itself, as a FlatList does; it then gets no padding. */
  isScrollable?: boolean;
  hasOfflineBanner?: boolean;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Screen({
  isScrollable = true,
  hasOfflineBanner = false,
  footer,
  refreshControl,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomHeight = footer ? footerHeight : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <Header {...headerProps} />
      {hasOfflineBanner && <OfflineBanner />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={bottomHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: GUTTER + (footer ? 0 : insets.bottom) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.screen, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.background,
                paddingBottom: insets.bottom + 12,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      <ScreenToast bottom={bottomHeight} />
    </View>
  );
}

/** Shows the current toast `bottom` points above the focused screen's lower edge. */
export function ScreenToast({
  bottom,
}: {
  bottom: number;
}): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (!isFocused) {
    return null;
  }
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.toast, { bottom }]}
    >
      <ToastOutlet />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 12 },
  toast: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
