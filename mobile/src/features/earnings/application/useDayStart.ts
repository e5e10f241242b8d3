import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '@/core/device/deviceContext';
import { useServerClock } from '@/core/time/serverClock';

import { getDayStart } from '../domain/period';

/** Polled, because one timeout for midnight would miss a correction of the clock. */
const POLL_INTERVAL_MS = 10_000;

/** Returns the start of today in Colombo, and renders the caller only when the day changes. */
export function useDayStart(): number {
  const clock = useServerClock();
  const { appLifecycle } = useDevice();

  const subscribe = useCallback(
    (listener: () => void) => {
      const intervalId = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.onChange(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appLifecycle],
  );

  return useSyncExternalStore(subscribe, () => getDayStart(clock.now()));
}
