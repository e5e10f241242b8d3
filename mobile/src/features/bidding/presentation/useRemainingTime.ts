import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useServerTime } from '@/core/time/useServerTime';

interface RemainingTime {
  remainingMs: number;
  /** Falls from 1 to 0 on the UI thread. */
  remainingFraction: SharedValue<number>;
}

/** Renders the caller every second. */
export function useRemainingTime(startedAt: number, endsAt: number): RemainingTime {
  const durationMs = Math.max(endsAt - startedAt, 1);
  const remainingMs = Math.min(Math.max(endsAt - useServerTime(), 0), durationMs);
  const remainingFraction = useSharedValue(remainingMs / durationMs);
  const isMotionReduced = useReducedMotion();

  // Each tick restarts from the deadline, which corrects an animation that the background paused.
  useEffect(() => {
    remainingFraction.set(remainingMs / durationMs);
    if (isMotionReduced) return;
    remainingFraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
  }, [remainingFraction, remainingMs, durationMs, isMotionReduced]);

  return { remainingMs, remainingFraction };
}
