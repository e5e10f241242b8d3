import { Asset } from 'expo-asset';

import type { EventSound, Ringtone, RingtoneOptions, SoundPlayer } from '@/core/device/adapters';

import { appendLog, type PhoneState } from '../fakes/phoneState';

const requireSound = require.context('../../../mobile/assets/sounds', false, /\.wav$/);

/** Plays the app's own sound files, and reports them in the phone's output. */
export function createFakeSoundPlayer(phone: PhoneState): SoundPlayer {
  let ringtoneAudio: HTMLAudioElement | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function playSound(sound: Ringtone | EventSound): HTMLAudioElement {
    const audio = new Audio(Asset.fromModule(requireSound(`./${sound}.wav`)).uri);
    // A browser rejects play() before the first click, and if paused while loading.
    audio.play().catch(() => {});
    appendLog(phone, 'sound', sound);
    return audio;
  }

  function stopRingtone(): void {
    clearTimeout(timer);
    ringtoneAudio?.pause();
    phone.output.setState({ ringtone: null });
  }

  function startRingtone(options: RingtoneOptions): void {
    stopRingtone();
    ringtoneAudio = playSound(options.ringtone);
    ringtoneAudio.loop = true;
    ringtoneAudio.volume = options.volume;
    timer = setTimeout(stopRingtone, options.timeoutMs);
    phone.output.setState({ ringtone: options });
  }

  return { startRingtone, stopRingtone, playEventSound: playSound };
}
