import { randomUUID } from 'node:crypto';

import { TOWN_CENTER } from '@/core/geo/geometry';
import type { Bid, Driver, Location, Trip, TripAction } from '@/core/http/generated/types.gen';

import { DriverApi } from '../../dev/app/api/driverApi';
import { PassengerApi, type RequestOptions } from '../../dev/app/api/passengerApi';

const DEFAULT_FARE_LKR = 380;

/** The commands that take a new trip to each state. */
const TRIP_ACTIONS = {
  to_pickup: [],
  arrived: ['arrive'],
  in_progress: ['arrive', 'start'],
  completed: ['arrive', 'start', 'complete'],
} satisfies Record<string, TripAction[]>;

type BidOptions = RequestOptions & { fareLkr?: number };

/** A driver on the server. The shortcuts bypass the app, so call them before `app.open`. */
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
    await this.api.goOnline(location);
  }

  /** Bids on a request that the server has already sent to this driver. */
  createBid(requestId: string, fareLkr = DEFAULT_FARE_LKR): Promise<Bid> {
    return this.api.createBid({ id: randomUUID(), requestId, fareLkr });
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
    state: keyof typeof TRIP_ACTIONS = 'to_pickup',
    options?: BidOptions,
  ): Promise<Trip> {
    const bid = await this.createOpenBid(options);
    let trip = await this.passenger.acceptBid(bid.id);
    for (const action of TRIP_ACTIONS[state]) {
      this.location = { lat: trip.pickup.lat, lng: trip.pickup.lng };
      trip = await this.api.sendTripCommand({ tripId: trip.id, action, location: this.location });
    }
    return trip;
  }
}
