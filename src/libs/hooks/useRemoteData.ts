import { useStore } from 'jotai';
import { useCallback, useEffect, useState } from 'react';
import { toAppError, type AppError } from '../../services/error.service';
import { isOfflineAtom } from '../../state/network.atoms';

export interface RemoteData<T> {
  data: T | undefined;
  isLoading: boolean;
  error: AppError | null;
  /** Keeps `data` until the new result arrives. */
  reload(): void;
}

interface Result<T> {
  load: () => Promise<T>;
  attempt: number;
  data: T | undefined;
  error: AppError | null;
}

/**
 * Calls `load`, which must be memoized, on mount and when it changes, and
 * again after a failure when the connection returns.
 */
export function useRemoteData<T>(load: () => Promise<T>): RemoteData<T> {
  const store = useStore();
  const [attempt, setAttempt] = useState(0);
  const [lastResult, setLastResult] = useState<Result<T> | null>(null);
  const reload = useCallback(() => setAttempt(count => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      data => isCurrent && setLastResult({ load, attempt, data, error: null }),
      cause =>
        isCurrent &&
        setLastResult(previous => ({
          load,
          attempt,
          data: previous?.load === load ? previous.data : undefined,
          error: toAppError(cause),
        })),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt]);

  const result = lastResult?.load === load ? lastResult : null;
  const isLoading = result?.attempt !== attempt;
  const error = isLoading ? null : result.error;

  useEffect(() => {
    if (error?.isOffline) {
      return store.sub(isOfflineAtom, () => {
        if (!store.get(isOfflineAtom)) {
          reload();
        }
      });
    }
  }, [error, store, reload]);

  return { data: result?.data, isLoading, error, reload };
}
