import type { ApiClient } from '@/core/http/apiClient';
import { createNetworkError } from '@/core/http/apiError';
import type { Trip, TripCommand } from '@/core/http/generated/types.gen';
import type { RealtimeClient } from '@/core/realtime/realtimeClient';

import type { QueueItem } from '../domain/queueEntry';

/** Resolves on the server's acknowledgement, with the trip if the item is a command. */
export type SendQueueItem = (item: QueueItem) => Promise<Trip | undefined>;

interface Dependencies {
  api: ApiClient;
  realtime: RealtimeClient;
}

export function createQueueTransport({ api, realtime }: Dependencies): SendQueueItem {
  async function sendOverSocket(item: QueueItem): Promise<Trip | undefined> {
    const acknowledgement =
      item.kind === 'pings'
        ? await realtime.send('ping', { pings: item.pings })
        : await realtime.send('trip:state', item.command);
    return acknowledgement.trip;
  }

  function postCommand({
    tripId,
    action,
    reason = 'other',
    ...body
  }: TripCommand): Promise<{ data: Trip }> {
    const path = { id: tripId };
    switch (action) {
      case 'arrive':
        return api.arriveAtPickup({ path, body });
      case 'start':
        return api.startTrip({ path, body });
      case 'complete':
        return api.completeTrip({ path, body });
      case 'cancel':
        return api.cancelTrip({ path, body: { ...body, reason } });
    }
  }

  async function sendOverHttp(item: QueueItem): Promise<Trip | undefined> {
    if (item.kind === 'command') return (await postCommand(item.command)).data;
    await api.recordPings({ body: { pings: item.pings } });
    return undefined;
  }

  // The socket costs less mobile data, and its acknowledgements prove that it is alive.
  return async (item) => {
    if (!api.hasToken()) throw createNetworkError('The session token is not loaded.');
    const isConnected = realtime.store.getState().status === 'connected';
    return isConnected ? sendOverSocket(item) : sendOverHttp(item);
  };
}
