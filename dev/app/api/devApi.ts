import type { Driver, DriverStatus, Stop, VehicleType } from '@/core/http/generated/types.gen';

import { createJsonClient, type JsonClient } from './jsonClient';

interface Sms {
  phone: string;
  code: string;
  message: string;
}

interface TestLogin {
  phone: string;
  description: string;
}

export interface DriverOptions {
  vehicleType?: VehicleType;
  status?: DriverStatus;
  name?: string;
  plate?: string;
}

interface TripHistoryOptions {
  dayCount: number;
  tripsPerDay: number;
  fareLkr?: number;
}

/** The `/dev` endpoints, which only the dev server has. */
export class DevApi {
  private readonly callApi: JsonClient;

  constructor(apiUrl: string) {
    this.callApi = createJsonClient(`${apiUrl}/dev`);
  }

  /** Returns the last SMS to `phone`, or to any number if `phone` is empty. */
  async findLastSms(phone = ''): Promise<Sms | null> {
    return (await this.callApi<Sms | ''>('GET', `/sms?phone=${encodeURIComponent(phone)}`)) || null;
  }

  async getLastSms(phone: string): Promise<Sms> {
    const sms = await this.findLastSms(phone);
    if (!sms) throw new Error(`No SMS has been sent to phone=${phone}.`);
    return sms;
  }

  async listLandmarks(): Promise<Stop[]> {
    return (await this.callApi<{ landmarks: Stop[] }>('GET', '/landmarks')).landmarks;
  }

  async listTestLogins(): Promise<TestLogin[]> {
    return (await this.callApi<{ testLogins: TestLogin[] }>('GET', '/test-logins')).testLogins;
  }

  async isPassengerSimulatorEnabled(): Promise<boolean> {
    return (await this.callApi<{ isEnabled: boolean }>('GET', '/passenger-simulator')).isEnabled;
  }

  setPassengerSimulatorEnabled(isEnabled: boolean): Promise<void> {
    return this.callApi('PUT', '/passenger-simulator', { isEnabled });
  }

  createDriver(options: DriverOptions = {}): Promise<{ driver: Driver; token: string }> {
    return this.callApi('POST', '/drivers', options);
  }

  addCancellations(driverId: string, count: number): Promise<void> {
    return this.callApi('POST', `/drivers/${driverId}/cancellations`, { count });
  }

  addTripHistory(driverId: string, options: TripHistoryOptions): Promise<void> {
    return this.callApi('POST', `/drivers/${driverId}/trips`, options);
  }

  /** Moves the trip's timestamps `seconds` into the past. */
  backdateTrip(tripId: string, seconds: number): Promise<void> {
    return this.callApi('POST', `/trips/${tripId}/backdate`, { seconds });
  }

  /** Makes the request expire `seconds` from now. */
  setRequestExpiry(requestId: string, seconds: number): Promise<void> {
    return this.callApi('POST', `/requests/${requestId}/expiry`, { seconds });
  }

  /** Sets the driver offline as 60 s without a packet would. */
  expirePresence(driverId: string): Promise<void> {
    return this.callApi('POST', `/drivers/${driverId}/presence-timeout`);
  }
}
