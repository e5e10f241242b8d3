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
  private readonly callApi: JsonClient;

  constructor(
    apiUrl: string,
    private readonly createId: () => string,
  ) {
    this.callApi = createJsonClient(`${apiUrl}/operator`, 'dev-operator-key');
  }

  getDriver(driverId: string): Promise<Driver> {
    return this.callApi('GET', `/drivers/${driverId}`);
  }

  approveDriver(driverId: string): Promise<Driver> {
    return this.callApi('POST', `/drivers/${driverId}/approve`);
  }

  rejectDriver(
    driverId: string,
    reason = 'The plate is not visible in the photo.',
  ): Promise<Driver> {
    return this.callApi('POST', `/drivers/${driverId}/reject`, { reason });
  }

  blockDriver(driverId: string, reason = 'A complaint is under review.'): Promise<Driver> {
    return this.callApi('POST', `/drivers/${driverId}/block`, { reason });
  }

  unblockDriver(driverId: string): Promise<Driver> {
    return this.callApi('POST', `/drivers/${driverId}/unblock`);
  }

  recordPayment(driverId: string, amountLkr: number): Promise<Payment> {
    const body: RecordPaymentBody = { id: this.createId(), amountLkr };
    return this.callApi('POST', `/drivers/${driverId}/payments`, body);
  }

  verifyPassenger(phone: string): Promise<void> {
    return this.callApi('PUT', '/passenger-verification', { phone, isVerified: true });
  }

  getSettings(): Promise<Settings> {
    return this.callApi('GET', '/settings');
  }

  updateSettings(patch: SettingsPatch): Promise<Settings> {
    return this.callApi('PATCH', '/settings', patch);
  }

  async listActiveTrips(): Promise<Trip[]> {
    return (await this.callApi<TripPage>('GET', '/trips?state=active')).trips;
  }

  async listTripPings(tripId: string): Promise<Ping[]> {
    return (await this.callApi<Track>('GET', `/trips/${tripId}/pings`)).pings;
  }

  cancelTrip(tripId: string): Promise<Trip> {
    return this.callApi('POST', `/trips/${tripId}/cancel`);
  }

  createRoadClosure(options: RoadClosureOptions): Promise<RoadClosure> {
    const expiresAt = new Date(Date.now() + CLOSURE_DURATION_MS).toISOString();
    const body: CreateRoadClosureBody = {
      radiusM: 60,
      label: 'Flooded road',
      expiresAt,
      ...options,
    };
    return this.callApi('POST', '/road-closures', body);
  }

  async deleteRoadClosures(): Promise<void> {
    const { roadClosures } = await this.callApi<RoadClosureList>('GET', '/road-closures');
    for (const { id } of roadClosures) await this.callApi('DELETE', `/road-closures/${id}`);
  }
}
