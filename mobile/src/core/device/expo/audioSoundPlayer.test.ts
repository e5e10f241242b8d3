import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { createAudioSoundPlayer } from './audioSoundPlayer';

jest.mock('expo-audio', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  return {
    setAudioModeAsync: jest.fn(),
    createAudioPlayer: jest.fn(() =>
      Object.assign(new EventEmitter(), { play: jest.fn(), pause: jest.fn(), release: jest.fn() }),
    ),
  };
});

const OPTIONS = { ringtone: 'horn', volume: 0.6, timeoutMs: 30_000 } as const;
const vibrate = jest.spyOn(Vibration, 'vibrate');

function getLastPlayer() {
  return jest.mocked(createAudioPlayer).mock.results.at(-1).value;
}

function startRingtone() {
  const soundPlayer = createAudioSoundPlayer();
  soundPlayer.startRingtone(OPTIONS);
  return { soundPlayer, player: getLastPlayer() };
}

beforeEach(() => jest.clearAllMocks());

it('plays in silent mode and in the background', () => {
  createAudioSoundPlayer();

  const expected = { playsInSilentMode: true, shouldPlayInBackground: true };
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('loops the ringtone at the chosen volume', () => {
  const { player } = startRingtone();

  expect(player).toMatchObject({ loop: true, volume: 0.6 });
  expect(player.play).toHaveBeenCalled();
});

it('vibrates on each status event before the deadline', () => {
  const { player } = startRingtone();

  player.emit('playbackStatusUpdate', {});
  jest.advanceTimersByTime(29_999);
  player.emit('playbackStatusUpdate', {});

  expect(vibrate).toHaveBeenCalledTimes(2);
});

it('stops at the deadline without a JavaScript timer', () => {
  const { player } = startRingtone();
  expect(jest.getTimerCount()).toBe(0);

  jest.advanceTimersByTime(30_000);
  player.emit('playbackStatusUpdate', {});

  expect(player.release).toHaveBeenCalled();
});

it('does not vibrate after it was stopped', () => {
  const { soundPlayer, player } = startRingtone();

  soundPlayer.stopRingtone();
  player.emit('playbackStatusUpdate', {});

  expect(vibrate).not.toHaveBeenCalled();
});

it('replaces the ringtone that is playing', () => {
  const { soundPlayer, player } = startRingtone();

  soundPlayer.startRingtone(OPTIONS);

  expect(player.release).toHaveBeenCalledTimes(1);
});

it('keeps playing a win when the ringtone stops', () => {
  const { soundPlayer } = startRingtone();
  soundPlayer.playEventSound('win');

  soundPlayer.stopRingtone();

  expect(getLastPlayer().release).not.toHaveBeenCalled();
});
