import type { Clock } from '@/lib/services/clock';

export const javaScriptClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
