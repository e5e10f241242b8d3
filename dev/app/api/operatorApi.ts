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
}
