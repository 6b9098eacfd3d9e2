import type { Clock } from '@/lib/services/clock';

/** Resolves with the value of `promise`, or with null after `timeoutMs` on `clock`. */
export function raceWithTimeout<Value>(
  clock: Clock,
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
