import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '@/core/device/deviceContext';

/**
 * Consumes Android's Back while the caller is mounted and `isEnabled`. The caller that was enabled
 * last receives it.
 */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const { appLifecycle } = useDevice();
  // Subscribing again for each new `onBack` would move a covered sheet ahead of the alert.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return appLifecycle.onBackPress(() => handleBack());
  }, [appLifecycle, isEnabled]);
}
