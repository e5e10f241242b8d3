import * as ExpoSpeech from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const engine = jest.mocked(ExpoSpeech);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ta-IN', 'ta', true],
  ['si', 'si', true],
  ['sid-ET', 'si', false],
])('decides whether a %s voice speaks %s', async (voiceLanguage, language, expected) => {
  engine.getAvailableVoicesAsync.mockResolvedValue([{ language: voiceLanguage }]);

  expect(await speech.hasVoice(language)).toBe(expected);
});

it('has no voice when the engine cannot list any', async () => {
  engine.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices.'));

  expect(await speech.hasVoice('en')).toBe(false);
});

it('passes the language without a region', () => {
  speech.speak('இடது', 'ta');

  expect(engine.speak).toHaveBeenCalledWith('இடது', expect.objectContaining({ language: 'ta' }));
});

it.each(['onDone', 'onStopped'])('resolves when the engine calls %s', async (callbackName) => {
  const spoken = speech.speak('Turn left', 'en');

  engine.speak.mock.lastCall[1][callbackName]();

  await expect(spoken).resolves.toBeUndefined();
});

it('stops the previous utterance before it speaks', () => {
  speech.speak('Turn left', 'en');

  expect(engine.stop.mock.invocationCallOrder[0]).toBeLessThan(
    engine.speak.mock.invocationCallOrder[0],
  );
});
