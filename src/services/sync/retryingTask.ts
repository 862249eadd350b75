import { coalesceCalls } from '../../libs/utils/async.utils';
import { toAppError } from '../error.service';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface RetryingTask {
  /** Runs the task without waiting for a scheduled retry. Resolves after the attempt, even a failed one. */
  run(): Promise<void>;
  /** Schedules a run as after a failure, unless one is scheduled. */
  scheduleRetry(): void;
  stop(): void;
}

/** Repeats `task` after a failure, with exponential backoff or after the server's `Retry-After`. */
export function createRetryingTask(task: () => Promise<void>): RetryingTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function cancelRetry(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleRetry(): void {
    if (timer === undefined) {
      setRetryTimer(backoffMs);
    }
  }

  function setRetryTimer(delayMs: number): void {
    cancelRetry();
    if (!isStopped) {
      timer = setTimeout(run, delayMs);
    }
  }

  const run = coalesceCalls(async () => {
    cancelRetry();
    if (isStopped) {
      return;
    }
    try {
      await task();
      backoffMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      setRetryTimer(toAppError(error).retryAfterMs ?? backoffMs);
      backoffMs = Math.min(2 * backoffMs, MAX_RETRY_DELAY_MS);
    }
  });

  return {
    run,
    scheduleRetry,
    stop() {
      isStopped = true;
      cancelRetry();
    },
  };
}
