import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AppConfiguration } from '@/core/device/adapters';
import type { DeviceIntegrity, RideRequest } from '@/core/http/generated/types.gen';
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
  /** The events of the alert channel. */
  events: Emitter<{ message: (request: RideRequest) => void; dismiss: () => void }>;
  checkIntegrity: () => Promise<DeviceIntegrity>;
}

export function createFakePhone(options: LaunchOptions): FakePhone {
  const initialConditions: PhoneConditions = {
    ...DEFAULT_CONDITIONS,
    secureItems: { [SESSION_TOKEN_KEY]: options.token },
    ...options.conditions,
  };
  // Storage answers in order, so this loads before the services have loaded their own state.
  const conditions = createStore<PhoneConditions>()(
    persist(() => initialConditions, {
      name: 'devPhoneConditions',
      storage: createJSONStorage(() => AsyncStorage),
      version: 1,
    }),
  );
  const state = { conditions, output: createStore(() => INITIAL_OUTPUT) };

  return {
    ...state,
    configuration: { apiUrl: options.apiUrl, appVersion: version },
    vehicle: new FakeVehicle(state),
    events: createNanoEvents(),
    checkIntegrity: async () => ({ isEmulator: conditions.getState().isEmulator, isRooted: false }),
  };
}
