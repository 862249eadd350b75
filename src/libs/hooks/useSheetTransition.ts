import { useEffect, useEffectEvent, useState } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const OPEN_DURATION_MS = 260;
const CLOSE_DURATION_MS = 160;
/** iOS ignores a request to present a window while another is being dismissed. */
const DISMISSAL_DELAY_MS = 50;

type SheetPhase = 'closed' | 'mounted' | 'dismissing';

interface SheetTransition {
  isMounted: boolean;
  /** 0 when closed, 1 when open. */
  progress: SharedValue<number>;
}

/** Keeps a sheet mounted while it slides out, then calls `onClosed`. */
export function useSheetTransition(
  isVisible: boolean,
  onClosed?: () => void,
): SheetTransition {
  const [phase, setPhase] = useState<SheetPhase>('closed');
  const progress = useSharedValue(0);
  const finishDismissal = useEffectEvent(() => {
    setPhase('closed');
    onClosed?.();
  });

  if (isVisible && phase !== 'mounted') {
    setPhase('mounted');
  }

  useEffect(() => {
    if (phase === 'closed') {
      return;
    }
    if (phase === 'dismissing') {
      const timer = setTimeout(() => finishDismissal(), DISMISSAL_DELAY_MS);
      return () => clearTimeout(timer);
    }
    if (isVisible) {
      const easing = Easing.out(Easing.cubic);
      progress.set(withTiming(1, { duration: OPEN_DURATION_MS, easing }));
      return;
    }
    progress.set(withTiming(0, { duration: CLOSE_DURATION_MS }));
    const timer = setTimeout(() => setPhase('dismissing'), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, phase, progress]);

  return { isMounted: phase === 'mounted', progress };
}
