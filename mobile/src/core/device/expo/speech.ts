import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '../adapters';

export const speech: Speech = {
  async hasVoice(language) {
    // Android rejects when its speech engine lists no voices.
    const voices = await ExpoSpeech.getAvailableVoicesAsync().catch(() => []);
    return voices.some((voice) => voice.language.split('-')[0] === language);
  },

  async speak(text, language) {
    // Both calls run in order on the module's native queue.
    const stopped = ExpoSpeech.stop();
    const spoken = new Promise<void>((resolve, reject) => {
      // Android misparses a tag with a region, such as ta-LK, and then uses the default language.
      ExpoSpeech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject });
    });
    await Promise.all([stopped, spoken]);
  },

  stop: ExpoSpeech.stop,
};
