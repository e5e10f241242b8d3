import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { getAlarmModule } from '../../../../modules/alarm/alarmModule';
import type { Speech } from '../adapters';

const MIN_MEDIA_VOLUME = 0.3;

export const speech: Speech = {
  async hasVoice(language) {
    // Android rejects when its speech engine lists no voices.
    const voices = await ExpoSpeech.getAvailableVoicesAsync().catch(() => []);
    return voices.some((voice) => voice.language.split('-')[0] === language);
  },

  // On iOS the ringtone follows the same volume.
  isAudible: () =>
    Platform.OS !== 'android' || getAlarmModule().getMediaVolume() >= MIN_MEDIA_VOLUME,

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
