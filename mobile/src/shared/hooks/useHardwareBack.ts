import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Consumes Android's Back while the caller is mounted and `isEnabled`. The caller that was enabled
 * last receives it.
 */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  // Subscribing again for each new `onBack` would move a covered sheet ahead of the alert.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
