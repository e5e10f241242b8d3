import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { RingtoneOptions } from '@/core/device/adapters';
import { useDevice } from '@/core/device/deviceContext';
import { useBidding } from '@/features/bidding/application/biddingService';
import { usePreferences } from '@/features/settings/application/preferencesService';

const PREVIEW_DURATION_MS = 4_000;

interface RingtonePreview {
  isPlaying: boolean;
  /** Plays the saved ringtone at the saved volume, from its beginning. */
  start: () => void;
  stop: () => void;
}

/** A preview ends by itself, or when the caller's screen loses focus. */
export function useRingtonePreview(): RingtonePreview {
  const { soundPlayer } = useDevice();
  const bidding = useBidding();
  const preferences = usePreferences();
  const [playback, setPlayback] = useState<RingtoneOptions | null>(null);
  const stop = useCallback(() => setPlayback(null), []);

  useFocusEffect(useCallback(() => stop, [stop]));

  useEffect(() => {
    if (!playback) return undefined;
    // A request's alert shares the player, and a preview must neither replace nor stop its sound.
    const isPlayerFree = (): boolean => !bidding.store.getState().alert;
    if (isPlayerFree()) soundPlayer.startRingtone(playback);
    const timeoutId = setTimeout(stop, playback.timeoutMs);

    return () => {
      clearTimeout(timeoutId);
      if (isPlayerFree()) soundPlayer.stopRingtone();
    };
  }, [playback, soundPlayer, bidding, stop]);

  function start(): void {
    const { ringtone, volume } = preferences.getValues();
    setPlayback({ ringtone, volume, timeoutMs: PREVIEW_DURATION_MS });
  }

  return { isPlaying: playback !== null, start, stop };
}
