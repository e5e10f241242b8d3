import { getAlarmModule } from '../../../../modules/alarm/alarmModule';
import type { SoundPlayer } from '../adapters';
import { getEventSoundTimeoutMs } from './eventSounds';

/** Plays on Android's alarm stream, which neither silent mode nor the media volume mutes. */
export function createAlarmSoundPlayer(): SoundPlayer {
  const alarmModule = getAlarmModule();
  // app.config.ts copies each sound to res/raw under its own name.
  return {
    startRingtone: ({ ringtone, volume, timeoutMs }) =>
      alarmModule.startRingtone(ringtone, volume, timeoutMs),
    stopRingtone: () => alarmModule.stopRingtone(),
    playEventSound: (sound) => alarmModule.playEventSound(sound, getEventSoundTimeoutMs(sound)),
  };
}
