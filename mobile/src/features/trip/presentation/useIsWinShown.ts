import { useEffect, useState } from 'react';

import type { Trip } from '@/core/http/generated/types.gen';
import { hasElapsed } from '@/core/time/hasElapsed';
import { useServerClock } from '@/core/time/serverClock';

export const WIN_DURATION_MS = 3_000;
const CHECK_INTERVAL_MS = 500;

/** An older trip is being resumed, not won. */
const MAX_WIN_AGE_MS = 30_000;

/** Returns true for the first `WIN_DURATION_MS` after the screen opens on a newly won trip. */
export function useIsWinShown({ state, timestamps }: Trip): boolean {
  const clock = useServerClock();
  const [isNew, setIsNew] = useState(
    () => clock.now() - Date.parse(timestamps.accepted) < MAX_WIN_AGE_MS,
  );

  useEffect(() => {
    if (!isNew) return undefined;
    const shownAt = Date.now();
    const intervalId = setInterval(() => {
      if (hasElapsed(shownAt, WIN_DURATION_MS)) setIsNew(false);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isNew]);

  return isNew && state === 'to_pickup';
}
