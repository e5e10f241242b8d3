import type {
  CreateRequestBody,
  RequestDetail,
  RideRequest,
  Stop,
  Trip,
  VehicleType,
} from '@/core/http/generated/types.gen';

import { createJsonClient, type JsonClient } from './jsonClient';
import { OperatorApi } from './operatorApi';

export const PASSENGER_PHONE = '+94775550142';
export const DEFAULT_PICKUP: Stop = { label: 'Grand Mosque', lat: 7.369782, lng: 80.615203 };
export const DEFAULT_DROPOFF: Stop = { label: 'Deegala Temple', lat: 7.377853, lng: 80.63423 };

export interface RequestOptions {
  firstName?: string;
  pickup?: Stop;
  dropoff?: Stop;
  vehicleType?: VehicleType;
}

/** The passenger app's side of the API. */
export class PassengerApi {
  private readonly callApi: JsonClient;
  private readonly operator: OperatorApi;

  constructor(
    apiUrl: string,
    private readonly createId: () => string,
  ) {
    this.callApi = createJsonClient(`${apiUrl}/passenger`, 'dev-passenger-key');
    this.operator = new OperatorApi(apiUrl, createId);
  }

  /** Has the operator verify the passenger, then creates the request. */
  async sendRequest({
    firstName = 'Fathima',
    pickup = DEFAULT_PICKUP,
    dropoff = DEFAULT_DROPOFF,
    vehicleType = 'tuk',
  }: RequestOptions = {}): Promise<RideRequest> {
    const passenger = { firstName, phone: PASSENGER_PHONE };
    await this.operator.verifyPassenger(passenger.phone);
    const body: CreateRequestBody = {
      id: this.createId(),
      passenger,
      pickup,
      dropoff,
      vehicleType,
    };
    return this.callApi('POST', '/requests', body);
  }

  getRequest(requestId: string): Promise<RequestDetail> {
    return this.callApi('GET', `/requests/${requestId}`);
  }

  acceptBid(bidId: string): Promise<Trip> {
    return this.callApi('POST', `/bids/${bidId}/accept`);
  }

  /** Accepts the first open bid on the request. */
  async acceptOpenBid(requestId: string): Promise<Trip> {
    const { bids } = await this.getRequest(requestId);
    const bid = bids.find(({ status }) => status === 'open');
    if (!bid) throw new Error(`Request ${requestId} has no open bid.`);
    return this.acceptBid(bid.id);
  }

  /** Also cancels the request's trip, until that starts. */
  cancelRequest(requestId: string): Promise<void> {
    return this.callApi('POST', `/requests/${requestId}/cancel`);
  }
}
