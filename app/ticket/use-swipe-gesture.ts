import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playTapHaptic, playThresholdHaptic } from '@/components/ui/haptics';
import { SPRING_CONFIG } from '@/constants/theme';

/** The fraction of the travel past which a release completes the swipe. Velocity never counts. */
export const COMPLETION_THRESHOLD = 0.85;

const HORIZONTAL_SLOP = 6;
/** Applies only before activation, so vertical drift during a swipe does not lose it. */
const VERTICAL_SLOP = 24;
const HINT_PROGRESS = 0.07;
const HINT_DELAY_MS = 700;
const HINT_REPEAT_COUNT = 2;

export interface SwipeGesture {
  gesture: PanGesture;
  /** The thumb position, 0 to 1. A fraction stays correct when the bar's width changes. */
  progress: SharedValue<number>;
  /** The distance in points that the thumb can move. The bar sets it from its layout. */
  travel: SharedValue<number>;
  /** Completes the swipe without a drag, for assistive technology. */
  completeSwipe(): void;
}

/**
 * Tracks the drag on the UI thread. A completed swipe locks the gesture and calls `onComplete`.
 * If that resolves with false, the thumb returns to the start and the gesture unlocks.
 */
export function useSwipeGesture(testId: string, onComplete: () => Promise<boolean>): SwipeGesture {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const travel = useSharedValue(0);
  const isLocked = useSharedValue(false);
  const grabX = useSharedValue(0);
  // Android restarts the translation at activation, which would leave the thumb behind the finger.
  const activationDistance = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const hintAnimation = withSequence(
      withTiming(HINT_PROGRESS, { duration: 260 }),
      withTiming(0, { duration: 340 }),
    );
    progress.set(withDelay(HINT_DELAY_MS, withRepeat(hintAnimation, HINT_REPEAT_COUNT)));
  }, [isMotionReduced, progress]);

  async function runCompletion(): Promise<void> {
    if (await onComplete()) return;
    isLocked.set(false);
    progress.set(withSpring(0, SPRING_CONFIG));
  }

  function completeSwipe(): void {
    'worklet';
    if (isLocked.get()) return;
    isLocked.set(true);
    progress.set(withSpring(1, SPRING_CONFIG));
    scheduleOnRN(runCompletion);
  }

  function calculateProgress(translationX: number): number {
    'worklet';
    const distance = translationX + activationDistance.get();
    return travel.get() > 0 ? Math.min(1, Math.max(0, distance / travel.get())) : 0;
  }

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .maxPointers(1)
    .activeOffsetX(HORIZONTAL_SLOP)
    .failOffsetX(-HORIZONTAL_SLOP * 2)
    .failOffsetY([-VERTICAL_SLOP, VERTICAL_SLOP])
    .shouldCancelWhenOutside(false)
    .onBegin(({ absoluteX }) => {
      'worklet';
      if (isLocked.get()) return;
      grabX.set(absoluteX);
      cancelAnimation(progress);
      scheduleOnRN(playTapHaptic);
    })
    .onStart(({ absoluteX, translationX }) => {
      'worklet';
      activationDistance.set(Math.max(0, absoluteX - grabX.get() - translationX));
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      if (isLocked.get()) return;
      const nextProgress = calculateProgress(translationX);
      if (nextProgress >= COMPLETION_THRESHOLD && progress.get() < COMPLETION_THRESHOLD) {
        scheduleOnRN(playThresholdHaptic);
      }
      progress.set(nextProgress);
    })
    .onEnd(({ translationX }, isReleased) => {
      'worklet';
      if (isReleased && calculateProgress(translationX) >= COMPLETION_THRESHOLD) completeSwipe();
    })
    .onFinalize(() => {
      'worklet';
      if (!isLocked.get()) progress.set(withSpring(0, SPRING_CONFIG));
    });

  return { gesture, progress, travel, completeSwipe };
}
