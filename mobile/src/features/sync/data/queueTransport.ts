import { z } from 'zod';

import type { AppLifecycle } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import { createNetworkError } from '@/core/http/apiError';
import type { Trip } from '@/core/http/generated/types.gen';
import { zTrip } from '@/core/http/generated/zod.gen';
import type { RealtimeClient } from '@/core/realtime/realtimeClient';

import type { QueueItem } from '../domain/queueEntry';

/** Resolves on the server's acknowledgement, with the trip if the item is a command. */
export type SendQueueItem = (item: QueueItem) => Promise<Trip | undefined>;

// A carrier's top-up page also answers with a success status, but with a body.
const emptyBodySchema = z.literal('');

export function createQueueTransport(
  api: ApiClient,
  realtime: RealtimeClient,
  appLifecycle: AppLifecycle,
): SendQueueItem {
  async function sendOverSocket(item: QueueItem): Promise<Trip | undefined> {
    const acknowledgement =
      item.kind === 'pings'
        ? await realtime.send('ping', { pings: item.pings })
        : await realtime.send('trip:state', item.command);
    return acknowledgement.trip;
  }

  async function sendOverHttp(item: QueueItem): Promise<Trip | undefined> {
    if (item.kind === 'command') {
      const { tripId, action, ...data } = item.command;
      return api.request(zTrip, { method: 'POST', url: `/trips/${tripId}/${action}`, data });
    }
    const data = { pings: item.pings };
    await api.request(emptyBodySchema, { method: 'POST', url: '/pings', data });
    return undefined;
  }

  // In the background only HTTP can time out: its timer is native, and the socket's is frozen.
  return async (item) => {
    if (!api.hasToken()) throw createNetworkError('The session token is not loaded.');
    const isConnected = realtime.store.getState().status === 'connected';
    return isConnected && appLifecycle.isForeground() ? sendOverSocket(item) : sendOverHttp(item);
  };
}
