import { createNanoEvents, type Emitter } from 'nanoevents';
import type { Socket } from 'socket.io-client';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import { REQUEST_TIMEOUT_MS } from '@/core/http/apiClient';
import { createNetworkError } from '@/core/http/apiError';
import type {
  Acknowledgement,
  Error as ErrorBody,
  PingBatch,
  TripCommand,
} from '@/core/http/generated/types.gen';
import { zAcknowledgement } from '@/core/http/generated/zod.gen';
import { parseErrorResponse } from '@/core/http/parseErrorResponse';
import { createServiceHook } from '@/core/services/servicesContext';
import { hasElapsed } from '@/core/time/hasElapsed';

import { parseServerEvent, type ServerEvent } from './serverEvents';

/** Leaves a handshake on a slow network time to finish before it is restarted. */
const MIN_RECONNECT_INTERVAL_MS = 9_000;

/** `connecting` lasts until the first attempt of a session succeeds or fails. */
export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting';

export interface RealtimeClient {
  store: StoreApi<{ status: ConnectionStatus }>;
  connect: (token: string) => void;
  disconnect: () => void;
  /** Replaces the connection, which may be dead without the socket knowing it yet. */
  restart: () => void;
  /** Restarts a lost connection without the backoff timer, which Android's background freezes. */
  reconnectIfLost: () => void;
  /** Sends an event and waits for its acknowledgement. Every failure to deliver is an ApiError. */
  send: (name: 'ping' | 'trip:state', payload: PingBatch | TripCommand) => Promise<Acknowledgement>;
  events: Emitter<{ serverEvent: (event: ServerEvent) => void; unauthorized: () => void }>;
}

export const useRealtime = createServiceHook('realtime');

export function useIsReconnecting(): boolean {
  return useStore(useRealtime().store, (state) => state.status === 'reconnecting');
}

interface Dependencies {
  device: DeviceAdapters;
  diagnostics: Diagnostics;
}

export function createRealtimeClient({ device, diagnostics }: Dependencies): RealtimeClient {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  const events: RealtimeClient['events'] = createNanoEvents();
  let socket: Socket | null = null;
  let attemptedAt = 0;

  function handleEvent(name: string, payload: unknown): void {
    try {
      const event = parseServerEvent(name, payload);
      if (event) events.emit('serverEvent', event);
    } catch (error) {
      diagnostics.reportError(error);
    }
  }

  function handleConnectError(error: Error & { data?: ErrorBody }): void {
    store.setState({ status: 'reconnecting' });
    if (error.data?.code === 'unauthorized') events.emit('unauthorized');
  }

  function handleDisconnect(reason: Socket.DisconnectReason): void {
    store.setState({ status: 'reconnecting' });
    // The library does not reconnect after this reason. The next handshake tells if the token is dead.
    if (reason === 'io server disconnect') socket?.connect();
  }

  function connect(token: string): void {
    disconnect();
    attemptedAt = Date.now();
    socket = device.network.openSocket(device.configuration.apiUrl, token);
    socket.on('connect', () => store.setState({ status: 'connected' }));
    socket.on('connect_error', handleConnectError);
    socket.on('disconnect', handleDisconnect);
    socket.onAny(handleEvent);
  }

  function disconnect(): void {
    socket?.disconnect();
    socket = null;
    store.setState({ status: 'connecting' });
  }

  function restart(): void {
    attemptedAt = Date.now();
    socket?.disconnect().connect();
  }

  function reconnectIfLost(): void {
    if (!socket || socket.connected || !hasElapsed(attemptedAt, MIN_RECONNECT_INTERVAL_MS)) return;
    // A handshake that is restarted before its own timeout reports no connect_error.
    store.setState({ status: 'reconnecting' });
    restart();
  }

  async function send(name: string, payload: PingBatch | TripCommand): Promise<Acknowledgement> {
    // A disconnected socket would buffer the event and replay it out of the queue's order.
    if (!socket?.connected) throw createNetworkError('The socket is disconnected.');
    const acknowledgement: Acknowledgement = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(name, payload)
      .catch((error: Error) => {
        if (socket?.connected) restart();
        throw createNetworkError(error.message);
      });
    const { status, error } = acknowledgement;
    if (error) throw parseErrorResponse(status, error);
    return zAcknowledgement.parse(acknowledgement);
  }

  return { store, events, connect, disconnect, restart, reconnectIfLost, send };
}
