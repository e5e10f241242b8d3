import type { z } from 'zod';

import {
  zBid,
  zClosedRequest,
  zDriver,
  zPayment,
  zOpenRequestList,
  zRideRequest,
  zRoadClosureList,
  zSettings,
  zSosAlert,
  zTrip,
} from '@/core/http/generated/zod.gen';

export const SERVER_EVENT_SCHEMAS = {
  'request:new': zRideRequest,
  'request:closed': zClosedRequest,
  'open-requests:update': zOpenRequestList,
  'bid:update': zBid,
  'trip:update': zTrip,
  'driver:update': zDriver,
  'settings:update': zSettings,
  'road-closures:update': zRoadClosureList,
  'payment:update': zPayment,
  'sos:update': zSosAlert,
};

type ServerEventName = keyof typeof SERVER_EVENT_SCHEMAS;

export type ServerEvent = {
  [Name in ServerEventName]: { name: Name; payload: z.infer<(typeof SERVER_EVENT_SCHEMAS)[Name]> };
}[ServerEventName];

function isServerEventName(name: string): name is ServerEventName {
  return name in SERVER_EVENT_SCHEMAS;
}

/** Returns null for an event that this release does not know, and throws for an invalid payload. */
export function parseServerEvent(name: string, payload: unknown): ServerEvent | null {
  if (!isServerEventName(name)) return null;
  return { name, payload: SERVER_EVENT_SCHEMAS[name].parse(payload) } as ServerEvent;
}
