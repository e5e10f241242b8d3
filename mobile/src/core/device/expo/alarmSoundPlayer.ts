import { getAlarmModule } from '../../../../modules/alarm/alarmModule';
import type { SoundPlayer } from '../adapters';
import { createAudioSoundPlayer } from './audioSoundPlayer';

/** Rings on Android's alarm stream, which neither silent mode nor the media volume mutes. */
export function createAlarmSoundPlayer(): SoundPlayer {
  const alarmModule = getAlarmModule();
  return {
    // app.config.ts copies each ringtone to res/raw under its own name.
    startRingtone: ({ ringtone, volume, timeoutMs }) =>
      void alarmModule.startRingtone(ringtone, volume, timeoutMs),
    stopRingtone: () => void alarmModule.stopRingtone(),
    playEventSound: createAudioSoundPlayer().playEventSound,
  };
}
