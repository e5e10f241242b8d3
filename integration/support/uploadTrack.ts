import { ruler, toLocation, toPoint } from '@/core/geo/geometry';
import type { Ping, Trip } from '@/core/http/generated/types.gen';

import type { DriverApi } from '../../dev/app/api/driverApi';

const PING_INTERVAL_MS = 5000;
const BATCH_SIZE = 400;

/** Circles the pickup at about 7 m/s, with bends that simplification cannot remove. */
function createPing(trip: Trip, index: number, time: number): Ping {
  const radiusM = 1500 + 60 * Math.sin(index / 2.9) + 300 * Math.sin(index / 97);
  const location = toLocation(ruler.destination(toPoint(trip.pickup), radiusM, 1.2 * index));
  return { ...location, tripId: trip.id, speed: 7, accuracyM: 8, at: new Date(time).toISOString() };
}

/** Uploads, without the app, a ping for every 5 s from the start of `trip` until `endTime`. */
export async function uploadTrack(api: DriverApi, trip: Trip, endTime: number): Promise<void> {
  const startTime = Date.parse(trip.timestamps.started ?? trip.timestamps.accepted);
  const pings = Array.from({ length: (endTime - startTime) / PING_INTERVAL_MS }, (_, index) =>
    createPing(trip, index, startTime + index * PING_INTERVAL_MS),
  );
  for (let index = 0; index < pings.length; index += BATCH_SIZE) {
    await api.recordPings({ body: { pings: pings.slice(index, index + BATCH_SIZE) } });
  }
}
