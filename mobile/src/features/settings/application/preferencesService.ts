import type { z } from 'zod';
import { useStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Language } from '@/core/http/generated/types.gen';
import { i18n, selectLanguage } from '@/core/i18n/i18n';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';

import { FORM_DRAFTS_RECORD, type FormDrafts } from '../data/formDraftsRecord';
import { DRIVER_PREFERENCES_RECORD, PHONE_PREFERENCES_RECORD } from '../data/preferencesRecords';

type PhonePreferences = z.output<typeof PHONE_PREFERENCES_RECORD.schema>;
type DriverPreferences = z.output<typeof DRIVER_PREFERENCES_RECORD.schema>;

export type Preferences = PhonePreferences & DriverPreferences;
export type EmergencyContact = NonNullable<Preferences['emergencyContact']>;

/** The settings that the server never gets. */
export interface PreferencesService {
  phoneStore: StoreApi<PhonePreferences>;
  driverStore: StoreApi<DriverPreferences>;
  draftStore: StoreApi<FormDrafts>;
  getValues: () => Preferences;
  /** Returns the chosen language, or else the phone's. */
  getLanguage: () => Language;
  update: (changes: Partial<Preferences>) => void;
}

export const usePreferences = createServiceHook('preferences');

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  const { phoneStore, driverStore, getValues } = usePreferences();
  const selectValue = (): Preferences[Key] => getValues()[key];
  // Either store may hold `key`.
  useStore(phoneStore, selectValue);
  return useStore(driverStore, selectValue);
}

interface Dependencies {
  device: DeviceAdapters;
  records: RecordStorage;
}

export function createPreferencesService({ device, records }: Dependencies): PreferencesService {
  const phoneStore = records.phone.addRecord(PHONE_PREFERENCES_RECORD);
  const driverStore = records.driver.addRecord(DRIVER_PREFERENCES_RECORD);
  const draftStore = records.session.addRecord(FORM_DRAFTS_RECORD);

  function getValues(): Preferences {
    return { ...phoneStore.getState(), ...driverStore.getState() };
  }

  function update(changes: Partial<Preferences>): void {
    const values = { ...getValues(), ...changes };
    // Each schema keeps only its own fields.
    phoneStore.setState(PHONE_PREFERENCES_RECORD.schema.parse(values));
    driverStore.setState(DRIVER_PREFERENCES_RECORD.schema.parse(values));
  }

  function getLanguage(): Language {
    return phoneStore.getState().language ?? selectLanguage(device.system.listLanguageCodes());
  }

  function applyLanguage(): void {
    if (getLanguage() !== i18n.language) void i18n.changeLanguage(getLanguage());
  }

  applyLanguage();
  phoneStore.subscribe(applyLanguage);

  return { phoneStore, driverStore, draftStore, getValues, getLanguage, update };
}
