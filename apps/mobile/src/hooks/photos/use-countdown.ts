import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useOnScreenHidden } from './use-on-screen-hidden';

const MILLISECONDS_PER_SECOND = 1000;

interface Countdown {
  /** 0 while no countdown runs. */
  remainingSeconds: number;
  startCountdown: (seconds: number) => void;
  cancelCountdown: () => void;
}

/** Calls `onElapsed` when the countdown reaches 0, and at once for a countdown of 0 seconds. */
export function useCountdown(onElapsed: () => void): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const handleElapsed = useEffectEvent(onElapsed);
  const cancelCountdown = useCallback(() => setRemainingSeconds(0), []);
  // Timers pause in the background, so the countdown would otherwise elapse on return.
  useOnScreenHidden(cancelCountdown);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => {
      setRemainingSeconds(remainingSeconds - 1);
      if (remainingSeconds === 1) handleElapsed();
    }, MILLISECONDS_PER_SECOND);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    startCountdown: (seconds) => (seconds === 0 ? onElapsed() : setRemainingSeconds(seconds)),
    cancelCountdown,
  };
}
