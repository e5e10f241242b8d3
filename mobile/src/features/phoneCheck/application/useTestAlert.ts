import { useEffect, useState } from 'react';

import { useDevice } from '@/core/device/deviceContext';
import { useBidding } from '@/features/bidding/application/biddingService';
import { usePreferences } from '@/features/settings/application/preferencesService';

const TEST_DURATION_MS = 8_000;

interface TestAlert {
  isPlaying: boolean;
  togglePlayback: () => void;
}

/** Rings and notifies as a request would, until it times out or the caller unmounts. */
export function useTestAlert(): TestAlert {
  const { alertChannel, soundPlayer } = useDevice();
  const bidding = useBidding();
  const preferences = usePreferences();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const { ringtone, volume } = preferences.getValues();
    soundPlayer.startRingtone({ ringtone, volume, timeoutMs: TEST_DURATION_MS });
    void alertChannel.showTest(TEST_DURATION_MS);
    const timeoutId = setTimeout(() => setIsPlaying(false), TEST_DURATION_MS);

    return () => {
      clearTimeout(timeoutId);
      // A request that arrived during the test has replaced its ringtone, and must keep ringing.
      if (bidding.store.getState().alert) return;
      soundPlayer.stopRingtone();
      void alertChannel.dismiss();
    };
  }, [isPlaying, alertChannel, soundPlayer, bidding, preferences]);

  return { isPlaying, togglePlayback: () => setIsPlaying(!isPlaying) };
}
