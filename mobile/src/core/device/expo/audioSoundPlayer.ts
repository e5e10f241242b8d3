import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import type { EventSound, Ringtone, SoundPlayer } from '../adapters';
import { getEventSoundTimeoutMs } from './eventSounds';

const SOUND_ASSETS: Record<Ringtone | EventSound, number> = {
  horn: require('@assets/sounds/horn.wav'),
  bell: require('@assets/sounds/bell.wav'),
  siren: require('@assets/sounds/siren.wav'),
  win: require('@assets/sounds/win.wav'),
  cancellation: require('@assets/sounds/cancellation.wav'),
  offline: require('@assets/sounds/offline.wav'),
  online: require('@assets/sounds/online.wav'),
  requests: require('@assets/sounds/requests.wav'),
};

/** The period of the vibration, and the longest that a sound can overrun its timeout. */
const STATUS_INTERVAL_MS = 700;

interface LoopingPlayer {
  /** Loops `sound` with vibration. Throws if iOS denies the audio session, as during a call. */
  start: (sound: Ringtone | EventSound, volume: number, timeoutMs: number) => void;
  stop: () => void;
}

function createLoopingPlayer(): LoopingPlayer {
  let player: AudioPlayer | null = null;

  function stop(): void {
    player?.removeAllListeners('playbackStatusUpdate');
    player?.pause();
    player?.release();
    player = null;
  }

  function start(sound: Ringtone | EventSound, volume: number, timeoutMs: number): void {
    stop();
    const deadline = performance.now() + timeoutMs;
    player = createAudioPlayer(SOUND_ASSETS[sound], { updateInterval: STATUS_INTERVAL_MS });
    player.loop = true;
    player.volume = volume;
    // The native player emits these events for as long as it plays, so no timer is needed.
    player.addListener('playbackStatusUpdate', () => {
      if (performance.now() >= deadline) stop();
      else Vibration.vibrate();
    });
    player.play();
  }

  return { start, stop };
}

/** Plays on the media stream, which on iOS ignores the mute switch. */
export function createAudioSoundPlayer(): SoundPlayer {
  const ringtonePlayer = createLoopingPlayer();
  const eventPlayer = createLoopingPlayer();

  void setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // iOS activates an audio session from the background only if the session is mixable.
    interruptionMode: 'duckOthers',
  });

  return {
    startRingtone: ({ ringtone, volume, timeoutMs }) =>
      ringtonePlayer.start(ringtone, volume, timeoutMs),
    stopRingtone: ringtonePlayer.stop,
    playEventSound: (sound) => eventPlayer.start(sound, 1, getEventSoundTimeoutMs(sound)),
  };
}
