export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Starts a one-shot timer that also fires while the screen is off. Returns its cancellation. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}
