import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** A touch never ends if its target unmounts, which must not leave an outdated value on screen. */
const MAX_FREEZE_MS = 10_000;

/** Returns `value` as it was when a finger touched the scroll view that has the returned props. */
export function useFrozenWhileTouched<Value extends object>(
  value: Value,
): [Value, ScrollViewProps] {
  const [frozenValue, setFrozenValue] = useState<Value | null>(null);
  const freezeValue = (): void => setFrozenValue((current) => current ?? value);
  const unfreezeValue = (): void => setFrozenValue(null);

  useEffect(() => {
    if (!frozenValue) return undefined;
    const timeoutId = setTimeout(() => setFrozenValue(null), MAX_FREEZE_MS);
    return () => clearTimeout(timeoutId);
  }, [frozenValue]);

  const touchProps = {
    onTouchStart: freezeValue,
    onTouchEnd: unfreezeValue,
    // Android cancels the touch when it becomes a drag.
    onTouchCancel: unfreezeValue,
    onScrollBeginDrag: freezeValue,
    onScrollEndDrag: unfreezeValue,
  };
  return [frozenValue ?? value, touchProps];
}
