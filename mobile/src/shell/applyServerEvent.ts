import type { ServerEvent } from '@/core/realtime/serverEvents';

import type { ConnectedServices } from './services';

export function applyServerEvent(services: ConnectedServices, event: ServerEvent): void {
  const { account, bidding, trip } = services;
  switch (event.name) {
    case 'request:new':
      return bidding.applyRequest(event.payload);
    case 'request:closed':
      return bidding.applyClosedRequest(event.payload);
    case 'open-requests:update':
      return bidding.applyOpenRequests(event.payload.openRequests);
    case 'bid:update':
      if (event.payload.trip) trip.applyTrip(event.payload.trip);
      return bidding.applyBid(event.payload);
    case 'trip:update':
      return trip.applyTrip(event.payload);
    case 'driver:update':
      return account.applyDriver(event.payload);
    case 'payment:update':
      return services.earnings.applyPayment(event.payload);
    case 'sos:update':
      return services.sos.applyAlert(event.payload);
    case 'settings:update':
      return account.applySettings(event.payload);
    case 'road-closures:update':
      return account.applyRoadClosures(event.payload.roadClosures);
  }
}
