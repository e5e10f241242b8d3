import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { RideRequest, Snapshot, Trip, TripAction } from '@/core/http/generated/types.gen';
import type { AvailabilityState } from '@/features/availability/domain/availabilityState';
import { findById, type BiddingState } from '@/features/bidding/domain/biddingState';
import type { TripsState } from '@/features/trip/application/tripService';

import { DevApi } from '../../dev/app/api/devApi';
import { OperatorApi } from '../../dev/app/api/operatorApi';
import { DEFAULT_PICKUP, PassengerApi } from '../../dev/app/api/passengerApi';
import { TestDriver } from '../../e2e/support/TestDriver';
import { FakePhone, type AppState } from './FakePhone';
import type { FaultyLink } from './FaultyLink';
import { waitUntil, type Condition } from './waitUntil';

export const FARE_LKR = 400;
const MAX_ADVANCE_SECONDS = 60;
/** Longer than a request stays open and than a silent driver stays online. */
const CLEANUP_SECONDS = 120;

export async function createDriver(apiUrl: string): Promise<TestDriver> {
  const { data } = await new DevApi(apiUrl).createDriver({ body: {} });
  return new TestDriver(apiUrl, data.driver, data.token);
}

/** One driver's phone at the pickup, with the passenger, the operator and the passing of time. */
export class Scenario {
  readonly phone: FakePhone;
  readonly link: FaultyLink;
  readonly passenger: PassengerApi;
  readonly operator: OperatorApi;
  readonly dev: DevApi;

  constructor(
    readonly apiUrl: string,
    readonly driver: TestDriver,
    readonly appState: AppState,
  ) {
    this.phone = new FakePhone(apiUrl, driver.token, DEFAULT_PICKUP);
    this.link = this.phone.link;
    this.passenger = new PassengerApi(apiUrl, randomUUID);
    this.operator = new OperatorApi(apiUrl);
    this.dev = new DevApi(apiUrl);
  }

  get availability(): AvailabilityState {
    return this.phone.services.availability.store.getState();
  }

  get bidding(): BiddingState {
    return this.phone.services.bidding.store.getState();
  }

  get trips(): TripsState {
    return this.phone.services.trip.store.getState();
  }

  async setUp(): Promise<void> {
    await this.driver.goOnline(DEFAULT_PICKUP);
    await this.phone.startPhone(this.appState);
  }

  async tearDown(): Promise<void> {
    this.phone.stopPhone();
    await this.dev.advanceClock({ body: { seconds: CLEANUP_SECONDS } });
  }

  /** The call counts as a packet from the driver. */
  async getSnapshot(): Promise<Snapshot> {
    return (await this.driver.api.getMe()).data;
  }

  async isOnlineOnServer(): Promise<boolean> {
    return (await this.operator.getDriver({ path: { id: this.driver.id } })).data.online;
  }

  /** Skips `seconds` on the server and on the phone. */
  async advanceTime(seconds: number): Promise<void> {
    await this.dev.advanceClock({ body: { seconds } });
    await this.phone.advanceClock(seconds);
  }

  async waitUntilIdle(): Promise<void> {
    // A call that has just been made reaches the network after a few promise callbacks.
    await yieldToEventLoop();
    await waitUntil(() => this.phone.app.network.isIdle());
  }

  /** Skips time only while no call is in flight, so that a slow machine causes no timeout. */
  async advanceUntil(condition: Condition): Promise<void> {
    for (let second = 0; second <= MAX_ADVANCE_SECONDS; second++) {
      await this.waitUntilIdle();
      if (await condition()) return;
      await this.advanceTime(1);
    }
    throw new Error(`Condition not met within ${MAX_ADVANCE_SECONDS} s: ${condition}`);
  }

  async loseSignal(): Promise<void> {
    this.link.startOutage();
    await waitUntil(() => !this.phone.isConnected() && this.phone.app.network.isIdle());
  }

  /** Resolves once the app has reconnected, resynced and emptied its queue. */
  async restoreSignal(): Promise<void> {
    await this.waitUntilIdle();
    this.link.endOutage();
    await this.advanceUntil(() => {
      const { resyncTrigger, syncQueue } = this.phone.services;
      const isQueueEmpty = syncQueue.store.getState().entries.length === 0;
      return (
        this.phone.isConnected() && !resyncTrigger.store.getState().hasResyncFailed && isQueueEmpty
      );
    });
  }

  async restartApp(): Promise<void> {
    await this.phone.launchApp();
    this.phone.setAppState(this.appState);
  }

  /** The location service can start only on screen, so the driver opens the app for this. */
  async goOnline(): Promise<void> {
    this.phone.setAppState('foreground');
    void this.phone.services.availability.goOnline();
    await waitUntil(() => this.availability.phase !== 'locating');
    this.phone.setAppState(this.appState);
  }

  async receiveRequest(firstName?: string): Promise<RideRequest> {
    const request = await this.passenger.sendRequest({ firstName });
    await waitUntil(() => findById(this.bidding.openRequests, request.id));
    return request;
  }

  /** Returns the request on which the app has bid. */
  async submitBid(firstName?: string): Promise<RideRequest> {
    const request = await this.receiveRequest(firstName);
    await this.phone.services.bidding.submitBid(request.id, FARE_LKR);
    return request;
  }

  async cancelRequest(requestId: string): Promise<void> {
    await this.passenger.cancelRequest({ path: { id: requestId } });
  }

  async winTrip(): Promise<Trip> {
    const trip = await this.passenger.acceptOpenBid((await this.submitBid()).id);
    await waitUntil(() => this.trips.currentTrip?.id === trip.id);
    return trip;
  }

  /** Gives each command 2 s after the previous step. */
  async sendCommands(...actions: TripAction[]): Promise<void> {
    for (const action of actions) {
      await this.advanceTime(2);
      this.phone.services.trip.sendCommand(action);
      await waitUntil(() => !this.trips.pendingCommand);
    }
  }
}
