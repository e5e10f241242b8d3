import { useEffect, useState } from 'react';

import type { Trip } from '@/core/http/generated/types.gen';
import { useServerClock } from '@/core/time/serverClock';

export const WIN_DURATION_MS = 3_000;

/** An older trip is being resumed, not won. */
const MAX_WIN_AGE_MS = 30_000;

/** Returns true for the first `WIN_DURATION_MS` after the screen opens on a newly won trip. */
export function useIsWinShown({ state, timestamps }: Trip): boolean {
  const clock = useServerClock();
  const [isNew, setIsNew] = useState(
    () => clock.now() - Date.parse(timestamps.accepted) < MAX_WIN_AGE_MS,
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsNew(false), WIN_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isNew && state === 'to_pickup';
}
