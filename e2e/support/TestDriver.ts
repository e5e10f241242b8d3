import { randomUUID } from 'node:crypto';

import { TOWN_CENTER } from '@/core/geo/geometry';
import type { Bid, CancelReason, Driver, Location, Trip } from '@/core/http/generated/types.gen';

import { DriverApi } from '../../dev/app/api/driverApi';
import { PassengerApi, type RequestOptions } from '../../dev/app/api/passengerApi';

const DEFAULT_FARE_LKR = 380;

/** The operations that take a new trip to each state. */
const TRIP_OPERATIONS = {
  to_pickup: [],
  arrived: ['arriveAtPickup'],
  in_progress: ['arriveAtPickup', 'startTrip'],
  completed: ['arriveAtPickup', 'startTrip', 'completeTrip'],
} as const;

type BidOptions = RequestOptions & { fareLkr?: number };

/** A driver on the server. The shortcuts bypass the app, so call those that write before `app.open`. */
export class TestDriver {
  readonly id: string;
  readonly api: DriverApi;
  /** Where the last shortcut left the driver. `app.open` puts the phone here. */
  location: Location = TOWN_CENTER;
  private readonly passenger: PassengerApi;

  constructor(
    apiUrl: string,
    /** The record as it was at creation. */
    readonly profile: Driver,
    readonly token: string,
  ) {
    this.id = profile.id;
    this.api = new DriverApi(apiUrl, token);
    this.passenger = new PassengerApi(apiUrl, randomUUID);
  }

  async goOnline(location = this.location): Promise<void> {
    this.location = location;
    const integrity = { isEmulator: false, isRooted: false };
    await this.api.goOnline({
      body: { location: { lat: location.lat, lng: location.lng }, integrity },
    });
  }

  /** Bids on a request that the server has already sent to this driver. */
  async createBid(requestId: string, fareLkr = DEFAULT_FARE_LKR): Promise<Bid> {
    return (await this.api.createBid({ body: { id: randomUUID(), requestId, fareLkr } })).data;
  }

  /** Goes online, receives a new request and bids on it. */
  async createOpenBid({ fareLkr, ...options }: BidOptions = {}): Promise<Bid> {
    await this.goOnline();
    const { vehicleType } = this.profile;
    const request = await this.passenger.sendRequest({ vehicleType, ...options });
    return this.createBid(request.id, fareLkr);
  }

  /** Wins a new request and takes its trip to `state`. From `arrived` on, the driver is at the pickup. */
  async createTrip(
    state: keyof typeof TRIP_OPERATIONS = 'to_pickup',
    options?: BidOptions,
  ): Promise<Trip> {
    const bid = await this.createOpenBid(options);
    let { data: trip } = await this.passenger.acceptBid({ path: { id: bid.id } });
    for (const operation of TRIP_OPERATIONS[state]) {
      this.location = { lat: trip.pickup.lat, lng: trip.pickup.lng };
      const body = { at: new Date().toISOString(), location: this.location };
      trip = (await this.api[operation]({ path: { id: trip.id }, body })).data;
    }
    return trip;
  }

  async cancelTrip(tripId: string, reason: CancelReason): Promise<void> {
    await this.api.cancelTrip({
      path: { id: tripId },
      body: { at: new Date().toISOString(), reason },
    });
  }

  async getTrip(tripId: string): Promise<Trip> {
    return (await this.api.getTrip({ path: { id: tripId } })).data;
  }

  async listOpenBids(): Promise<Bid[]> {
    return (await this.api.getMe()).data.openBids;
  }
}
