import { canBidWin } from '@/features/bidding/domain/biddingState';
import type { TrackingMode } from '@/features/tracking/domain/pingSchedule';
import { getItinerary } from '@/features/trip/application/getItinerary';

import type { Services } from './services';

function isAwaitingServer({ realtime, clock, bidding }: Services): boolean {
  const hasOpenBid = canBidWin(bidding.store.getState(), clock.now());
  return hasOpenBid || realtime.store.getState().status === 'reconnecting';
}

function getTrackingMode(services: Services): TrackingMode {
  const { account, availability, trip } = services;
  const activeTrip = trip.getActiveTrip();
  if (activeTrip) return { kind: 'trip', tripId: activeTrip.id };
  const { status: availabilityStatus, phase } = availability.store.getState();
  // The response to POST /online may find the app in the background, where no service can start.
  if (availabilityStatus !== 'offline' && phase !== 'locating') {
    return { kind: 'idle', isAwaitingServer: isAwaitingServer(services) };
  }
  const status = account.store.getState().driver?.status;
  return { kind: status === 'approved' || status === 'blocked' ? 'off_duty' : 'stopped' };
}

export function applyTrackingMode(services: Services): void {
  services.tracking.setMode(getTrackingMode(services));
}

/** Sets tracking, navigation and alerts to match the driver: off duty, idle or on a trip. */
export function applyDuty(services: Services): void {
  const activeTrip = services.trip.getActiveTrip();
  const trackingMode = getTrackingMode(services);
  services.tracking.setMode(trackingMode);
  services.navigation.setItinerary(activeTrip ? getItinerary(activeTrip) : null);
  services.bidding.setAcceptingRequests(trackingMode.kind === 'idle');
}
