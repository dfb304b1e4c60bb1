import { useEffect, useEffectEvent, useState } from 'react';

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
    cancelCountdown: () => setRemainingSeconds(0),
  };
}
