import type { Driver, DriverStatus, Stop, VehicleType } from '@/core/http/generated/types.gen';

import { createJsonClient, type JsonClient } from './jsonClient';

export interface Sms {
  phone: string;
  code: string;
  message: string;
}

export interface TestLogin {
  phone: string;
  description: string;
}

export interface DriverOptions {
  vehicleType?: VehicleType;
  status?: DriverStatus;
  name?: string;
  plate?: string;
}

export interface TripHistoryOptions {
  dayCount: number;
  tripsPerDay: number;
  fareLkr?: number;
}

/** The `/dev` endpoints, which only the dev server has. */
export class DevApi {
  private readonly call: JsonClient;

  constructor(apiUrl: string) {
    this.call = createJsonClient(`${apiUrl}/dev`);
  }

  /** Returns the last SMS to `phone`, or to any number if `phone` is empty. */
  getLastSms(phone = ''): Promise<Sms> {
    return this.call('GET', `/sms?phone=${encodeURIComponent(phone)}`);
  }

  async listLandmarks(): Promise<Stop[]> {
    return (await this.call<{ landmarks: Stop[] }>('GET', '/landmarks')).landmarks;
  }

  async listTestLogins(): Promise<TestLogin[]> {
    return (await this.call<{ testLogins: TestLogin[] }>('GET', '/test-logins')).testLogins;
  }

  async isPassengerSimulatorEnabled(): Promise<boolean> {
    return (await this.call<{ isEnabled: boolean }>('GET', '/passenger-simulator')).isEnabled;
  }

  setPassengerSimulatorEnabled(isEnabled: boolean): Promise<void> {
    return this.call('PUT', '/passenger-simulator', { isEnabled });
  }

  createDriver(options: DriverOptions = {}): Promise<{ driver: Driver; token: string }> {
    return this.call('POST', '/drivers', options);
  }

  addCancellations(driverId: string, count: number): Promise<void> {
    return this.call('POST', `/drivers/${driverId}/cancellations`, { count });
  }

  addTripHistory(driverId: string, options: TripHistoryOptions): Promise<void> {
    return this.call('POST', `/drivers/${driverId}/trips`, options);
  }

  /** Moves the trip's timestamps `seconds` into the past. */
  backdateTrip(tripId: string, seconds: number): Promise<void> {
    return this.call('POST', `/trips/${tripId}/backdate`, { seconds });
  }

  /** Makes the request expire `seconds` from now. */
  setRequestExpiry(requestId: string, seconds: number): Promise<void> {
    return this.call('POST', `/requests/${requestId}/expiry`, { seconds });
  }

  /** Sets the driver offline as 60 s without a packet would. */
  expirePresence(driverId: string): Promise<void> {
    return this.call('POST', `/drivers/${driverId}/presence-timeout`);
  }
}
