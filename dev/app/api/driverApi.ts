import type {
  Bid,
  CreateBidBody,
  Driver,
  Location,
  Route,
  Snapshot,
  Trip,
  TripCommand,
} from '@/core/http/generated/types.gen';

import { createJsonClient, type JsonClient } from './jsonClient';

/** Acts in a driver's session without going through the app. */
export class DriverApi {
  private readonly callApi: JsonClient;

  constructor(apiUrl: string, token: string) {
    this.callApi = createJsonClient(apiUrl, token);
  }

  getSnapshot(): Promise<Snapshot> {
    return this.callApi('GET', '/me');
  }

  getTrip(tripId: string): Promise<Trip> {
    return this.callApi('GET', `/trips/${tripId}`);
  }

  getRoute(from: Location, to: Location, headingDeg?: number): Promise<Route> {
    const heading = headingDeg === undefined ? '' : `&heading=${Math.floor(headingDeg)}`;
    return this.callApi(
      'GET',
      `/route?from=${from.lat},${from.lng}&to=${to.lat},${to.lng}${heading}`,
    );
  }

  goOnline({ lat, lng }: Location): Promise<Driver> {
    const integrity = { isEmulator: false, isRooted: false };
    return this.callApi('POST', '/online', { location: { lat, lng }, integrity });
  }

  createBid(body: CreateBidBody): Promise<Bid> {
    return this.callApi('POST', '/bids', body);
  }

  sendTripCommand({ tripId, action, ...body }: Omit<TripCommand, 'at'>): Promise<Trip> {
    return this.callApi('POST', `/trips/${tripId}/${action}`, {
      ...body,
      at: new Date().toISOString(),
    });
  }

  /** Revokes the session. */
  signOut(): Promise<void> {
    return this.callApi('POST', '/auth/sign-out');
  }
}
