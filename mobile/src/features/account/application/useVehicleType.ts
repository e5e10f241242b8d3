import { useStore } from 'zustand';

import type { VehicleType } from '@/core/http/generated/types.gen';

import { useAccount } from './accountService';

/** The fallback covers the last render of a screen after sign-out. */
export function useVehicleType(): VehicleType {
  return useStore(useAccount().store, ({ driver }) => driver?.vehicleType ?? 'tuk');
}
