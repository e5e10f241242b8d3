import { useRef, useState } from 'react';

interface ReservedHeight {
  minHeight: number | undefined;
  recordContentHeight: (height: number) => void;
}

/**
 * Under a navigator that hides a covered screen, FlashList measures every row as 0 high, which resets
 * its scroll offset. Reserving the last real height of the same `itemCount` items keeps the offset.
 */
export function useReservedHeight(itemCount: number): ReservedHeight {
  const lastHeight = useRef(0);
  const [reserved, setReserved] = useState<{ itemCount: number; height: number }>();

  function recordContentHeight(height: number): void {
    if (height === 0) setReserved({ itemCount, height: lastHeight.current });
    else lastHeight.current = height;
  }

  const minHeight = reserved?.itemCount === itemCount ? reserved.height : undefined;
  return { minHeight, recordContentHeight };
}
