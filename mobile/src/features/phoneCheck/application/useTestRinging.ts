import { useEffect } from 'react';

import { useDevice } from '@/core/device/deviceContext';
import { useBidding } from '@/features/bidding/application/biddingService';
import { usePreferences } from '@/features/settings/application/preferencesService';

/** Rings and notifies as a request would, while `isRinging` and for at most `timeoutMs`. */
export function useTestRinging(isRinging: boolean, timeoutMs: number): void {
  const { alertChannel, soundPlayer } = useDevice();
  const bidding = useBidding();
  const preferences = usePreferences();

  useEffect(() => {
    // A request shares the player and the notification, and must keep both.
    const hasRequestAlert = (): boolean => bidding.store.getState().alert !== null;
    if (!isRinging || hasRequestAlert()) return undefined;
    const { ringtone, volume } = preferences.getValues();
    soundPlayer.startRingtone({ ringtone, volume, timeoutMs });
    void alertChannel.showTest(timeoutMs);

    return () => {
      if (hasRequestAlert()) return;
      soundPlayer.stopRingtone();
      void alertChannel.dismiss();
    };
  }, [isRinging, timeoutMs, alertChannel, soundPlayer, bidding, preferences]);
}
