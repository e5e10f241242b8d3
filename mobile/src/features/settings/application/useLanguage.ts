import { useStore } from 'zustand';

import type { Language } from '@/core/http/generated/types.gen';

import { usePreferences } from './preferencesService';

export function useLanguage(): Language {
  const { phoneStore, getLanguage } = usePreferences();
  return useStore(phoneStore, getLanguage);
}
