import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toastAtom } from '../libs/hooks/useToast';

const DEFAULT_DURATION_MS = 4000;

/** Announces and expires each toast once, whichever `ToastOutlet` draws it. */
export default function ToastTimer(): null {
  const [toast, setToast] = useAtom(toastAtom);
  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.durationMs ?? DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);
  return null;
}
