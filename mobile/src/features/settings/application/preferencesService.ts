import { useStore } from 'zustand';

import type { KeyValueStorage, Ringtone } from '@/core/device/adapters';
import type { Language } from '@/core/http/generated/types.gen';
import { getDeviceLanguage, i18n } from '@/core/i18n/i18n';
import { createServiceContext } from '@/core/services/createServiceContext';
import { createPersistedStore, type PersistedStore } from '@/core/storage/createPersistedStore';
import type { Appearance } from '@/core/theme/ThemeProvider';

import type { FuelCost } from '../domain/fuelCost';

export interface EmergencyContact {
  name: string;
  phone: string;
}

/** The settings that stay on the phone. */
export interface Preferences {
  ringtone: Ringtone;
  /** From 0 to 1. */
  volume: number;
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: Appearance;
  isVoiceMuted: boolean;
  fuelCost: FuelCost | null;
  emergencyContact: EmergencyContact | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  ringtone: 'horn',
  volume: 1,
  language: null,
  appearance: 'system',
  isVoiceMuted: false,
  fuelCost: null,
  emergencyContact: null,
};

export interface PreferencesService {
  store: PersistedStore<Preferences>;
  update: (changes: Partial<Preferences>) => void;
}

export const [PreferencesProvider, usePreferences] =
  createServiceContext<PreferencesService>('preferences');

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(usePreferences().store, (preferences) => preferences[key]);
}

export function createPreferencesService(storage: KeyValueStorage): PreferencesService {
  const store = createPersistedStore(storage, 'preferences', DEFAULT_PREFERENCES);

  store.subscribe((preferences) => {
    const language = preferences.language ?? getDeviceLanguage();
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  return { store, update: (changes) => void store.setState(changes) };
}
