import type { CreateRequestBody, RideRequest, Stop, Trip } from '@/core/http/generated/types.gen';

import { createDirectClient } from './createDirectClient';
import { PassengerSdk } from './generated/production/sdk.gen';
import { OperatorApi } from './operatorApi';

export const PASSENGER_PHONE = '+94775550142';
export const DEFAULT_PICKUP: Stop = { label: 'Grand Mosque', lat: 7.369782, lng: 80.615203 };
export const DEFAULT_DROPOFF: Stop = { label: 'Deegala Temple', lat: 7.377853, lng: 80.63423 };

export interface RequestOptions extends Partial<Omit<CreateRequestBody, 'passenger'>> {
  firstName?: string;
}

/** The generated `/passenger` operations, and shortcuts over them. */
export class PassengerApi extends PassengerSdk {
  private readonly operator: OperatorApi;

  constructor(
    apiUrl: string,
    private readonly createId: () => string,
  ) {
    super({ client: createDirectClient(apiUrl, 'dev-passenger-key') });
    this.operator = new OperatorApi(apiUrl);
  }

  /** Has the operator verify the passenger, then creates the request. */
  async sendRequest({
    firstName = 'Fathima',
    pickup = DEFAULT_PICKUP,
    dropoff = DEFAULT_DROPOFF,
    vehicleType = 'tuk',
    ...otherFields
  }: RequestOptions = {}): Promise<RideRequest> {
    await this.operator.setPassengerVerification({
      body: { phone: PASSENGER_PHONE, isVerified: true },
    });
    const passenger = { firstName, phone: PASSENGER_PHONE };
    const body = { id: this.createId(), passenger, pickup, dropoff, vehicleType, ...otherFields };
    return (await this.createRequest({ body })).data;
  }

  /** Accepts the first open bid on the request. */
  async acceptOpenBid(requestId: string): Promise<Trip> {
    const { data } = await this.getRequest({ path: { id: requestId } });
    const bid = data.bids.find(({ status }) => status === 'open');
    if (!bid) throw new Error(`Request ${requestId} has no open bid.`);
    return (await this.acceptBid({ path: { id: bid.id } })).data;
  }
}
