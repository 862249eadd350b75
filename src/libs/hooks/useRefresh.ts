import { useCallback, useState } from 'react';
import { useAccountServices } from './useAccountServices';

interface Refresh {
  /** Refreshes without an indicator. */
  refresh(): void;
  /** Sets `isRefreshing` until the refresh has ended. */
  pullToRefresh(): void;
  isRefreshing: boolean;
}

export function useRefresh(): Refresh {
  const { sync } = useAccountServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    sync.refresh();
  }, [sync]);

  const pullToRefresh = useCallback(() => {
    setIsRefreshing(true);
    sync.refresh().then(() => setIsRefreshing(false));
  }, [sync]);

  return { refresh, pullToRefresh, isRefreshing };
}
