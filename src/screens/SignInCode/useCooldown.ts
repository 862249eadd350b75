import { useEffect, useState } from 'react';

interface Cooldown {
  remainingSeconds: number;
  restartCooldown(): void;
}

/** Counts down from mount by the clock, since timers pause while the user is in the mail app. */
export function useCooldown(durationMs: number): Cooldown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const remainingMs = Math.max(startTime + durationMs - currentTime, 0);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingSeconds: Math.ceil(remainingMs / 1000),
    restartCooldown: () => {
      const now = Date.now();
      setStartTime(now);
      setCurrentTime(now);
    },
  };
}
