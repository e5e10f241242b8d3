import type { RideRequest } from '@/core/http/generated/types.gen';

import { DEFAULT_PICKUP } from '../../dev/app/api/passengerApi';
import { createDriver, FARE_LKR, type Scenario } from './Scenario';

const NEXT_ACTIONS = { to_pickup: 'arrive', arrived: 'start', in_progress: 'complete' } as const;
const WAIT_SECONDS = [5, 20, 70];

function selectElement<Value>(values: Value[], index: number): Value | undefined {
  return values[index % values.length];
}

/**
 * The steps of the property test. Each takes an index that selects its request or bid, and does
 * nothing if there is none. The server may reject a step, and no step waits for the app's calls.
 */
export class Interleaving {
  /** Each has a different passenger's name, which identifies it in the app's messages. */
  readonly requests: RideRequest[] = [];
  /** The server may record another party's cancellation of these trips. */
  readonly driverCancelledTripIds: string[] = [];
  hasChosenOnline = true;

  constructor(private readonly scenario: Scenario) {}

  async sendRequest(): Promise<void> {
    const firstName = `Passenger${String.fromCharCode(65 + this.requests.length)}`;
    this.requests.unshift(await this.scenario.passenger.sendRequest({ firstName }));
  }

  async acceptBid(): Promise<void> {
    const { passenger } = this.scenario;
    await Promise.allSettled(this.requests.map(({ id }) => passenger.acceptOpenBid(id)));
  }

  async acceptRivalBid(index: number): Promise<void> {
    const request = selectElement(this.requests, index);
    if (!request) return;
    const { apiUrl, passenger } = this.scenario;
    const rival = await createDriver(apiUrl);
    await rival.goOnline(DEFAULT_PICKUP);
    const bid = await rival.createBid(request.id).catch(() => null);
    if (bid) await passenger.acceptBid({ path: { id: bid.id } });
  }

  async cancelRequest(index: number): Promise<void> {
    const request = selectElement(this.requests, index);
    if (request) await this.scenario.cancelRequest(request.id).catch(() => null);
  }

  async cancelTripAsOperator(): Promise<void> {
    const { operator, driver } = this.scenario;
    const [trip] = (await operator.listTrips({ query: { driverId: driver.id, limit: 1 } })).data
      .trips;
    if (trip) await operator.closeTrip({ path: { id: trip.id } }).catch(() => null);
  }

  async changeSettings(index: number): Promise<void> {
    await this.scenario.operator.updateSettings({ body: { baseFareLkr: 100 + 10 * index } });
  }

  /** Changes the price if the request already has the driver's bid. */
  submitBid(index: number): void {
    const { isAcceptingRequests, openRequests } = this.scenario.bidding;
    const request = selectElement(openRequests.toReversed(), index);
    if (!isAcceptingRequests || !request) return;
    this.scenario.phone.services.bidding.submitBid(request.id, FARE_LKR + index).catch(() => null);
  }

  withdrawBid(index: number): void {
    const bid = selectElement(this.scenario.bidding.activeBids, index)?.openBid;
    if (bid) this.scenario.phone.services.bidding.withdrawBid(bid.id).catch(() => null);
  }

  async sendTripCommand(): Promise<void> {
    const state = this.scenario.trips.currentTrip?.state;
    if (!state || state === 'completed' || state === 'cancelled') return;
    await this.scenario.sendCommands(NEXT_ACTIONS[state]);
  }

  cancelTripAsDriver(): void {
    const { trip } = this.scenario.phone.services;
    const activeTrip = trip.getActiveTrip();
    if (!activeTrip) return;
    this.driverCancelledTripIds.push(activeTrip.id);
    trip.sendCommand('cancel', 'vehicle_problem');
  }

  async goOnline(): Promise<void> {
    if (this.scenario.phone.services.trip.getActiveTrip()) return;
    this.hasChosenOnline = true;
    if (this.scenario.availability.status === 'offline') await this.scenario.goOnline();
  }

  goOffline(): void {
    const { availability, trip } = this.scenario.phone.services;
    if (trip.getActiveTrip()) return;
    this.hasChosenOnline = false;
    availability.goOffline();
  }

  /** A POST /offline that timed out earlier reaches the server. */
  async deliverLateOffline(): Promise<void> {
    await this.scenario.driver.api.goOffline().catch(() => null);
  }

  async blockAndUnblock(): Promise<void> {
    const { operator, driver } = this.scenario;
    const path = { id: driver.id };
    await operator.blockDriver({ path, body: { reason: 'A complaint' } });
    await operator.unblockDriver({ path });
  }

  requestResync(): void {
    this.scenario.phone.services.connection.requestResync();
  }

  resetConnections(): void {
    this.scenario.link.resetConnections();
  }

  restartApp(): Promise<void> {
    return this.scenario.restartApp();
  }

  startOutage(): void {
    this.scenario.link.startOutage();
  }

  endOutage(): void {
    this.scenario.link.endOutage();
  }

  loseResponse(): void {
    this.scenario.link.loseResponse(/^(POST|DELETE) /);
  }

  dropSocket(index: number): void {
    // An unanswered handshake would make the test wait for its timeout.
    if (!this.scenario.phone.isConnected()) return;
    this.scenario.link.dropWebSockets(index === 0 ? ['downlink'] : ['uplink', 'downlink']);
  }

  advanceTime(index: number): Promise<void> {
    return this.scenario.advanceTime(selectElement(WAIT_SECONDS, index) ?? 0);
  }
}
