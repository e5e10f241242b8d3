import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import type { EventSound, Ringtone, RingtoneOptions, SoundPlayer } from '../adapters';

const SOUND_ASSETS: Record<Ringtone | EventSound, number> = {
  horn: require('@assets/sounds/horn.wav'),
  bell: require('@assets/sounds/bell.wav'),
  siren: require('@assets/sounds/siren.wav'),
  win: require('@assets/sounds/win.wav'),
  cancellation: require('@assets/sounds/cancellation.wav'),
  offline: require('@assets/sounds/offline.wav'),
};

/** The period of the vibration, and the longest that a ringtone can overrun its timeout. */
const STATUS_INTERVAL_MS = 700;

function releasePlayer(player: AudioPlayer): void {
  player.removeAllListeners('playbackStatusUpdate');
  player.pause();
  player.release();
}

function playEventSound(sound: EventSound): void {
  const player = createAudioPlayer(SOUND_ASSETS[sound]);
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish) releasePlayer(player);
  });
  player.play();
}

/** Plays on the media stream, which on iOS ignores the mute switch. */
export function createAudioSoundPlayer(): SoundPlayer {
  let ringtonePlayer: AudioPlayer | null = null;

  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // iOS activates an audio session from the background only if the session is mixable.
    interruptionMode: 'duckOthers',
  });

  function stopRingtone(): void {
    if (ringtonePlayer) releasePlayer(ringtonePlayer);
    ringtonePlayer = null;
  }

  function startRingtone({ ringtone, volume, timeoutMs }: RingtoneOptions): void {
    stopRingtone();
    const deadline = performance.now() + timeoutMs;
    ringtonePlayer = createAudioPlayer(SOUND_ASSETS[ringtone], {
      updateInterval: STATUS_INTERVAL_MS,
    });
    ringtonePlayer.loop = true;
    ringtonePlayer.volume = volume;
    // The native player emits these events for as long as it plays, so no timer is needed.
    ringtonePlayer.addListener('playbackStatusUpdate', () => {
      if (performance.now() >= deadline) stopRingtone();
      else Vibration.vibrate();
    });
    ringtonePlayer.play();
  }

  return { startRingtone, stopRingtone, playEventSound };
}
