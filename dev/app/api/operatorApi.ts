import type {
  CreateRoadClosureBody,
  Driver,
  Payment,
  Ping,
  RecordPaymentBody,
  RoadClosure,
  RoadClosureList,
  Settings,
  SettingsPatch,
  Track,
  Trip,
  TripPage,
} from '@/core/http/generated/types.gen';

import { createJsonClient, type JsonClient } from './jsonClient';

const CLOSURE_DURATION_MS = 3_600_000;

type RoadClosureOptions = Partial<CreateRoadClosureBody> & Pick<CreateRoadClosureBody, 'location'>;

/** The back office's side of the API. */
export class OperatorApi {
  private readonly call: JsonClient;

  constructor(
    apiUrl: string,
    private readonly createId: () => string,
  ) {
    this.call = createJsonClient(`${apiUrl}/operator`, 'dev-operator-key');
  }

  getDriver(driverId: string): Promise<Driver> {
    return this.call('GET', `/drivers/${driverId}`);
  }

  approveDriver(driverId: string): Promise<Driver> {
    return this.call('POST', `/drivers/${driverId}/approve`);
  }

  rejectDriver(
    driverId: string,
    reason = 'The plate is not visible in the photo.',
  ): Promise<Driver> {
    return this.call('POST', `/drivers/${driverId}/reject`, { reason });
  }

  blockDriver(driverId: string, reason = 'A complaint is under review.'): Promise<Driver> {
    return this.call('POST', `/drivers/${driverId}/block`, { reason });
  }

  unblockDriver(driverId: string): Promise<Driver> {
    return this.call('POST', `/drivers/${driverId}/unblock`);
  }

  recordPayment(driverId: string, amountLkr: number): Promise<Payment> {
    const body: RecordPaymentBody = { id: this.createId(), amountLkr };
    return this.call('POST', `/drivers/${driverId}/payments`, body);
  }

  verifyPassenger(phone: string): Promise<void> {
    return this.call('PUT', '/passenger-verification', { phone, isVerified: true });
  }

  getSettings(): Promise<Settings> {
    return this.call('GET', '/settings');
  }

  updateSettings(patch: SettingsPatch): Promise<Settings> {
    return this.call('PATCH', '/settings', patch);
  }

  async listActiveTrips(): Promise<Trip[]> {
    return (await this.call<TripPage>('GET', '/trips?state=active')).trips;
  }

  async listTripPings(tripId: string): Promise<Ping[]> {
    return (await this.call<Track>('GET', `/trips/${tripId}/pings`)).pings;
  }

  cancelTrip(tripId: string): Promise<Trip> {
    return this.call('POST', `/trips/${tripId}/cancel`);
  }

  createRoadClosure(options: RoadClosureOptions): Promise<RoadClosure> {
    const expiresAt = new Date(Date.now() + CLOSURE_DURATION_MS).toISOString();
    const body: CreateRoadClosureBody = {
      radiusM: 60,
      label: 'Flooded road',
      expiresAt,
      ...options,
    };
    return this.call('POST', '/road-closures', body);
  }

  async deleteRoadClosures(): Promise<void> {
    const { roadClosures } = await this.call<RoadClosureList>('GET', '/road-closures');
    for (const { id } of roadClosures) await this.call('DELETE', `/road-closures/${id}`);
  }
}
