import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useColors } from '../libs/hooks/useColors';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { toastAtom } from '../libs/hooks/useToast';
import { CONTROL_HEIGHT, GUTTER, RADIUS, TOUCH_TARGET } from '../libs/layout';
import AppText from './AppText';
import Touchable from './Touchable';

const outletIdsAtom = atom<string[]>([]);

/**
 * Draws the current toast. A sheet is a native window above its screen, so both
 * have an outlet, and only the one that was mounted last draws.
 */
export default function ToastOutlet(): ReactElement | null {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const [toast, setToast] = useAtom(toastAtom);
  const outletId = useId();
  const outletIds = useAtomValue(outletIdsAtom);
  const setOutletIds = useSetAtom(outletIdsAtom);
  useEffect(() => {
    setOutletIds(ids => [...ids, outletId]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, [outletId, setOutletIds]);

  if (!toast || outletIds.at(-1) !== outletId) {
    return null;
  }
  const { message, action } = toast;
  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(150)}
      style={[
        styles.toast,
        !isLargeText && styles.row,
        { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant="detail"
        color="onPrimary"
        numberOfLines={4}
        style={[styles.message, !isLargeText && styles.rowMessage]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
          style={[styles.action, !isLargeText && styles.rowAction]}
        >
          <AppText variant="detailStrong" color="onPrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: GUTTER,
    marginBottom: 10,
    borderRadius: RADIUS,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { marginHorizontal: GUTTER, marginVertical: 10 },
  action: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowMessage: { flex: 1, minWidth: 0 },
  rowAction: { paddingLeft: 4 },
});
