import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLatestRef } from './useLatestRef';

/** Calls `onActivate` on every return to the app, but not on mount. */
export function useAppActivation(onActivate: () => void): void {
  const onActivateRef = useLatestRef(onActivate);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        onActivateRef.current();
      }
    });
    return () => subscription.remove();
  }, [onActivateRef]);
}
