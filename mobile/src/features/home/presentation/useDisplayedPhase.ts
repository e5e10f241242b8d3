import { useStore } from 'zustand';

import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { useAvailability } from '@/features/availability/application/availabilityService';
import type { AvailabilityPhase } from '@/features/availability/domain/availabilityState';

/** Returns `online` only while a request can reach the phone. */
export function useDisplayedPhase(): AvailabilityPhase | 'reconnecting' {
  const phase = useStore(useAvailability().store, (state) => state.phase);
  const isReconnecting = useIsReconnecting();
  return isReconnecting && (phase === 'online' || phase === 'resuming') ? 'reconnecting' : phase;
}
