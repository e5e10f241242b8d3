import type { Location, Route } from '@/core/http/generated/types.gen';

import { createDirectClient } from './createDirectClient';
import { DriverSdk } from './generated/production/sdk.gen';

/** The generated driver operations, called without the app, and shortcuts over them. */
export class DriverApi extends DriverSdk {
  constructor(apiUrl: string, token?: string) {
    super({ client: createDirectClient(apiUrl, token) });
  }

  async findRoute(from: Location, to: Location, headingDeg?: number): Promise<Route> {
    const { data } = await this.getRoute({
      query: { from: `${from.lat},${from.lng}`, to: `${to.lat},${to.lng}`, heading: headingDeg },
    });
    return data;
  }
}
