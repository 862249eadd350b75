import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while the user is in another app, such as Settings or the browser. */
export function useAppForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    // iOS is `inactive` behind its own prompts, which is no departure from the app.
    const subscription = AppState.addEventListener('change', state =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}
