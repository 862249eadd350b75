import { useCallback, useRef, useState } from 'react';
import { toAppError, type AppError } from '../../services/error.service';
import { useLatestRef } from './useLatestRef';

export type ActionResult<T> =
  { ok: true; value: T } | { ok: false; error: AppError };

export interface Action<Args extends unknown[], T> {
  /** Never rejects. A call during a run, such as a double tap, gets that run's result. */
  run(...args: Args): Promise<ActionResult<T>>;
  isRunning: boolean;
  error: AppError | null;
  /** Clears `error`. */
  reset(): void;
}

async function captureResult<T>(
  perform: () => Promise<T>,
): Promise<ActionResult<T>> {
  try {
    return { ok: true, value: await perform() };
  } catch (error) {
    return { ok: false, error: toAppError(error) };
  }
}

export function useAction<Args extends unknown[], T>(
  perform: (...args: Args) => Promise<T>,
): Action<Args, T> {
  const performRef = useLatestRef(perform);
  const currentRun = useRef<Promise<ActionResult<T>> | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  const run = useCallback(
    (...args: Args) => {
      async function startRun(): Promise<ActionResult<T>> {
        setIsRunning(true);
        setError(null);
        const result = await captureResult(() => performRef.current(...args));
        currentRun.current = null;
        setIsRunning(false);
        setError(result.ok ? null : result.error);
        return result;
      }
      currentRun.current ??= startRun();
      return currentRun.current;
    },
    [performRef],
  );
  const reset = useCallback(() => setError(null), []);

  return { run, isRunning, error, reset };
}
