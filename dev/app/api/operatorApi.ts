import type { CreateRoadClosureBody, RoadClosure } from '@/core/http/generated/types.gen';

import { createDirectClient } from './createDirectClient';
import { OperatorSdk } from './generated/production/sdk.gen';

const CLOSURE_DURATION_MS = 3_600_000;

type RoadClosureOptions = Partial<CreateRoadClosureBody> & Pick<CreateRoadClosureBody, 'location'>;

/** The generated `/operator` operations, and shortcuts over them. */
export class OperatorApi extends OperatorSdk {
  constructor(apiUrl: string) {
    super({ client: createDirectClient(apiUrl, 'dev-operator-key') });
  }

  /** By default, closes 60 m around `location` for an hour. */
  async closeRoad(options: RoadClosureOptions): Promise<RoadClosure> {
    const expiresAt = new Date(Date.now() + CLOSURE_DURATION_MS).toISOString();
    const body = { radiusM: 60, label: 'Flooded road', expiresAt, ...options };
    return (await this.createRoadClosure({ body })).data;
  }

  async reopenRoads(): Promise<void> {
    const { data } = await this.listRoadClosures();
    for (const { id } of data.roadClosures) await this.deleteRoadClosure({ path: { id } });
  }

  async acknowledgeLatestSosAlert(driverId: string): Promise<void> {
    const { data } = await this.listSosAlerts();
    const alert = data.sosAlerts.find((candidate) => candidate.driverId === driverId);
    if (!alert) throw new Error('The driver has no SOS alert.');
    await this.acknowledgeSosAlert({ path: { id: alert.id } });
  }

  async voidLatestPayment(driverId: string): Promise<void> {
    const { data } = await this.getDriverCommissionBalance({ path: { id: driverId } });
    const payment = data.payments.find(({ voidedAt }) => !voidedAt);
    if (!payment) throw new Error('The driver has no payment to void.');
    await this.voidPayment({
      path: { id: payment.id },
      body: { reason: 'The amount was mistyped.' },
    });
  }

  async completeLatestTrip(driverId: string): Promise<void> {
    const [trip] = (await this.listTrips({ query: { driverId, limit: 1 } })).data.trips;
    if (!trip) throw new Error('The driver has no trip.');
    await this.completeTripForOperator({ path: { id: trip.id } });
  }
}
