import type { EventSound } from '../adapters';
import { appLifecycle } from './appLifecycle';

/** The length of each event sound's file. */
const SOUND_DURATION_MS = 900;
const FOREGROUND_PLAY_COUNT = 2;
const BACKGROUND_PLAY_COUNT = 8;

/** Returns how long to loop `sound`. Being back online needs no action, so it plays once. */
export function getEventSoundTimeoutMs(sound: EventSound): number {
  if (sound === 'online') return SOUND_DURATION_MS;
  const playCount = appLifecycle.isForeground() ? FOREGROUND_PLAY_COUNT : BACKGROUND_PLAY_COUNT;
  return playCount * SOUND_DURATION_MS;
}
