import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../libs/hooks/useColors';
import { useFocusedInputScroll } from '../libs/hooks/useFocusedInputScroll';
import { useSheetTransition } from '../libs/hooks/useSheetTransition';
import { GUTTER, SHEET_RADIUS } from '../libs/layout';
import AppText from './AppText';
import IconButton from './IconButton';
import ToastOutlet from './ToastOutlet';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose(): void;
  /** Called once the sheet is gone, which is when iOS can present another sheet or a picker. */
  onClosed?(): void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export default function BottomSheet({
  isVisible,
  title,
  onClose,
  onClosed,
  footer,
  children,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = useSheetTransition(isVisible, onClosed);
  const { scrollViewRef, contentRef, onScrollViewLayout } =
    useFocusedInputScroll();
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }],
  }));

  // An incoming link can open another screen, which a sheet left open would cover.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', onClose) : undefined),
    [isVisible, navigation, onClose],
  );

  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop },
          fade,
        ]}
      >
        <Pressable tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + GUTTER }]}
      >
        <ToastOutlet />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isVisible && styles.closing,
            {
              backgroundColor: colors.background,
              paddingBottom: insets.bottom + GUTTER,
            },
            slide,
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="section"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={onScrollViewLayout}
          >
            <View ref={contentRef} style={styles.content}>
              {children}
            </View>
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  closing: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingTop: 12,
    paddingBottom: 6,
  },
  title: { flex: 1, minWidth: 0, marginVertical: 9 },
  content: { gap: GUTTER, paddingHorizontal: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 20 },
});
