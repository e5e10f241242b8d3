import { useEffect, useState } from 'react';

import { useDevice } from '@/core/device/deviceContext';
import { useIsForeground } from '@/core/device/useIsForeground';

import { useTestRinging } from './useTestRinging';

export const RING_DELAY_MS = 10_000;
const RING_DURATION_MS = 20_000;

/** Rings once the app has been off screen for `RING_DELAY_MS`. Returns whether that time is over. */
export function useLockTest(): boolean {
  const { monotonicClock, startNativeTimer } = useDevice();
  const isForeground = useIsForeground();
  const [phase, setPhase] = useState<'waiting' | 'ringing' | 'missed'>('waiting');
  useTestRinging(phase === 'ringing', RING_DURATION_MS);

  useEffect(() => {
    if (isForeground || phase !== 'waiting') return undefined;
    const ringTime = monotonicClock.now() + RING_DELAY_MS;
    let isPending = true;
    void startNativeTimer(RING_DELAY_MS).then(() => {
      if (isPending) setPhase('ringing');
      isPending = false;
    });

    return () => {
      // A phone that suspends the app delivers the timer only after the driver has come back.
      if (isPending && monotonicClock.now() >= ringTime) setPhase('missed');
      isPending = false;
    };
  }, [isForeground, phase, monotonicClock, startNativeTimer]);

  return phase !== 'waiting';
}
