import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { System } from '../adapters';

export const system: System = {
  platform: `${Platform.OS} ${Platform.Version}`,
  listLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  createUuid: randomUUID,
};
