import { useEffect, useState } from 'react';

import { useServerClock } from './serverClock';

/**
 * Returns the server's time and renders the caller every `intervalMs`. Call it in the smallest
 * component that shows the time.
 */
export function useServerTime(intervalMs = 1000): number {
  const clock = useServerClock();
  const [serverTime, setServerTime] = useState(clock.now);

  useEffect(() => {
    const intervalId = setInterval(() => setServerTime(clock.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);

  return serverTime;
}
