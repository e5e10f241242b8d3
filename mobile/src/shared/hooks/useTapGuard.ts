import { useEffect, useState } from 'react';

export const TAP_GUARD_MS = 700;

/**
 * Returns true for `TAP_GUARD_MS` after mounting and after each change of `key`. Pass it to a
 * button's `isGuarded`, so that a repeated tap cannot land on the action that replaced another.
 */
export function useTapGuard(key: string): boolean {
  const [releasedKey, setReleasedKey] = useState<string | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setReleasedKey(key), TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, [key]);

  return releasedKey !== key;
}
