import type { TrackingMode } from '@/features/tracking/domain/pingSchedule';
import { getItinerary } from '@/features/trip/application/getItinerary';

import type { ConnectedServices } from './connectedServices';

function getTrackingMode({ account, availability, trip }: ConnectedServices): TrackingMode {
  const activeTrip = trip.getActiveTrip();
  if (activeTrip) return { kind: 'trip', tripId: activeTrip.id };
  if (availability.store.getState().status === 'online') return { kind: 'idle' };
  const status = account.store.getState().driver?.status;
  return { kind: status === 'approved' || status === 'blocked' ? 'off_duty' : 'stopped' };
}

/** Keeps tracking, navigation and alerts in step with the driver: off duty, idle or on a trip. */
export function followDuty(services: ConnectedServices): void {
  function applyDuty(): void {
    const activeTrip = services.trip.getActiveTrip();
    const trackingMode = getTrackingMode(services);
    services.tracking.setMode(trackingMode);
    services.navigation.setItinerary(activeTrip ? getItinerary(activeTrip) : null);
    services.bidding.setAcceptingRequests(trackingMode.kind === 'idle');
  }

  applyDuty();
  services.account.store.subscribe(applyDuty);
  services.availability.store.subscribe(applyDuty);
  services.trip.store.subscribe(applyDuty);
}
