import type { Language } from '@/core/http/generated/types.gen';
import { getDeviceLanguage } from '@/core/i18n/i18n';

import { usePreference } from './preferencesService';

export function useLanguage(): Language {
  return usePreference('language') ?? getDeviceLanguage();
}
