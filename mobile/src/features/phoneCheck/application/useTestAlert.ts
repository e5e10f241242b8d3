import { useEffect, useState } from 'react';

import { useTestRinging } from './useTestRinging';

const TEST_DURATION_MS = 8_000;

interface TestAlert {
  isPlaying: boolean;
  setIsPlaying: (isPlaying: boolean) => void;
}

/** The test that rings at once, so that the driver hears how loud a request is. */
export function useTestAlert(): TestAlert {
  const [isPlaying, setIsPlaying] = useState(false);
  useTestRinging(isPlaying, TEST_DURATION_MS);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timeoutId = setTimeout(() => setIsPlaying(false), TEST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isPlaying]);

  return { isPlaying, setIsPlaying };
}
