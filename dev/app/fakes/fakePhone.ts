import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { AppConfiguration } from '@/core/device/adapters';
import type { DeviceIntegrity, RideRequest } from '@/core/http/generated/types.gen';
import { createEmitter, type Emitter } from '@/core/services/createEmitter';
import { createPersistedStore } from '@/core/storage/createPersistedStore';
import { SESSION_TOKEN_KEY } from '@/features/auth/application/authService';

import { version } from '../../../mobile/package.json';
import type { LaunchOptions } from '../phoneController';
import { FakeVehicle } from './FakeVehicle';
import {
  DEFAULT_CONDITIONS,
  INITIAL_OUTPUT,
  type PhoneConditions,
  type PhoneState,
} from './phoneState';

/** The fakes that both a browser and a real phone use. */
export interface FakePhone extends PhoneState {
  configuration: AppConfiguration;
  vehicle: FakeVehicle;
  pushedRequests: Emitter<RideRequest>;
  notificationDismissals: Emitter<void>;
  checkIntegrity: () => Promise<DeviceIntegrity>;
}

export function createFakePhone(options: LaunchOptions): FakePhone {
  const conditions = createPersistedStore<PhoneConditions>(AsyncStorage, 'devPhoneConditions', {
    ...DEFAULT_CONDITIONS,
    secureItems: { [SESSION_TOKEN_KEY]: options.token },
    ...options.conditions,
  });
  // Storage answers in order, so this ends before the services have loaded their own state.
  void conditions.load();
  const state = { conditions, output: createStore(() => INITIAL_OUTPUT) };

  return {
    ...state,
    configuration: { apiUrl: options.apiUrl, appVersion: version },
    vehicle: new FakeVehicle(state),
    pushedRequests: createEmitter(),
    notificationDismissals: createEmitter(),
    checkIntegrity: async () => ({ isEmulator: conditions.getState().isEmulator, isRooted: false }),
  };
}
