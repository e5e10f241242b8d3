import { createNanoEvents, type Emitter } from 'nanoevents';
import type { Socket } from 'socket.io-client';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { Diagnostics } from '@/core/diagnostics/diagnostics';
import { createNetworkError } from '@/core/http/apiError';
import type {
  Acknowledgement,
  Error as ErrorBody,
  PingBatch,
  TripCommand,
} from '@/core/http/generated/types.gen';
import { zAcknowledgement } from '@/core/http/generated/zod.gen';
import { parseErrorResponse } from '@/core/http/parseErrorResponse';
import { useResyncTrigger } from '@/core/resync/resyncTrigger';
import { createServiceHook } from '@/core/services/servicesContext';

import { parseServerEvent, type ServerEvent } from './serverEvents';

/** TCP, TLS, the upgrade and the token take a round trip each, of up to 5 s on a slow link. */
const HANDSHAKE_TIMEOUT_MS = 30_000;
/** The server's heartbeat interval of 15 s, plus a slow round trip. */
const SILENCE_TIMEOUT_MS = 22_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
/** A session's first handshake counts as `reconnecting` after this time. */
const MAX_CONNECTING_DURATION_MS = 9_000;
const MIN_BACKOFF_MS = 1_000;
/** Less than the 5 s between two calls of `checkLiveness`, so that none is skipped. */
const MAX_BACKOFF_MS = 4_000;

/** `connecting` lasts until the first attempt of a session succeeds or fails. */
export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting';

export interface RealtimeClient {
  store: StoreApi<{ status: ConnectionStatus }>;
  connect: (token: string) => void;
  disconnect: () => void;
  /** Replaces the socket, which may be dead without knowing it yet. */
  restart: () => void;
  /**
   * Replaces a socket that has closed or whose next packet is overdue. Call it regularly: the
   * client sets no timers, because Android freezes them in the background.
   */
  checkLiveness: () => void;
  /** Sends an event and waits for its acknowledgement. Every failure to deliver is an ApiError. */
  send: (name: 'ping' | 'trip:state', payload: PingBatch | TripCommand) => Promise<Acknowledgement>;
  events: Emitter<{
    /** Anything that the server sent, heartbeats included. */
    packet: () => void;
    serverEvent: (event: ServerEvent) => void;
    invalidEvent: () => void;
    unauthorized: () => void;
  }>;
}

export const useRealtime = createServiceHook('realtime');

/** Reports whether the screen may be behind the server. */
export function useIsReconnecting(): boolean {
  const hasResyncFailed = useStore(useResyncTrigger().store, (state) => state.hasResyncFailed);
  const isSocketLost = useStore(useRealtime().store, (state) => state.status === 'reconnecting');
  return isSocketLost || hasResyncFailed;
}

interface Dependencies {
  device: DeviceAdapters;
  diagnostics: Diagnostics;
}

export function createRealtimeClient({ device, diagnostics }: Dependencies): RealtimeClient {
  const { monotonicClock } = device;
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));
  const events: RealtimeClient['events'] = createNanoEvents();
  let sessionToken: string | null = null;
  let socket: Socket | null = null;
  let openedAt = 0;
  /** The time from which `checkLiveness` replaces the socket. */
  let deadline = Infinity;
  let backoffMs = MIN_BACKOFF_MS;

  function setStatus(status: ConnectionStatus): void {
    if (status !== store.getState().status) store.setState({ status });
  }

  function handlePacket(): void {
    deadline = monotonicClock.now() + SILENCE_TIMEOUT_MS;
    events.emit('packet');
  }

  function handleEvent(name: string, payload: unknown): void {
    handlePacket();
    try {
      const event = parseServerEvent(name, payload);
      if (event) events.emit('serverEvent', event);
    } catch (error) {
      diagnostics.reportError(error);
      events.emit('invalidEvent');
    }
  }

  function handleConnect(): void {
    backoffMs = MIN_BACKOFF_MS;
    handlePacket();
    setStatus('connected');
  }

  /** The backoff counts from the opening, so a socket that lasted longer is replaced at once. */
  function handleClose(): void {
    deadline = openedAt + backoffMs;
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    setStatus('reconnecting');
    checkLiveness();
  }

  function handleDisconnect(reason: Socket.DisconnectReason): void {
    // The server does this to a revoked session, which the next handshake confirms.
    if (reason === 'io server disconnect') restart();
    else handleClose();
  }

  function handleConnectError(error: Error & { data?: ErrorBody }): void {
    if (error.data?.code === 'unauthorized') events.emit('unauthorized');
    if (socket) handleClose();
  }

  /** Disconnecting also rejects the acknowledgements that are awaited. */
  function closeSocket(): void {
    socket?.off('disconnect', handleDisconnect).disconnect();
    socket = null;
  }

  function openSocket(token: string): void {
    closeSocket();
    openedAt = monotonicClock.now();
    deadline = openedAt + HANDSHAKE_TIMEOUT_MS;
    socket = device.network.openSocket(device.configuration.apiUrl, token);
    socket.on('connect', handleConnect);
    socket.on('connect_error', handleConnectError);
    socket.on('disconnect', handleDisconnect);
    socket.onAny(handleEvent);
    socket.io.on('ping', handlePacket);
  }

  function connect(token: string): void {
    sessionToken = token;
    openSocket(token);
    setStatus('connecting');
  }

  function disconnect(): void {
    sessionToken = null;
    closeSocket();
    setStatus('connecting');
  }

  function restart(): void {
    if (sessionToken === null) return;
    openSocket(sessionToken);
    setStatus('reconnecting');
  }

  function checkLiveness(): void {
    if (!socket) return;
    const now = monotonicClock.now();
    if (now >= deadline) return restart();
    if (!socket.connected && now - openedAt >= MAX_CONNECTING_DURATION_MS)
      setStatus('reconnecting');
  }

  async function send(name: string, payload: PingBatch | TripCommand): Promise<Acknowledgement> {
    // A disconnected socket would buffer the event and replay it out of the queue's order.
    if (!socket?.connected) throw createNetworkError('The socket is disconnected.');
    deadline = Math.min(deadline, monotonicClock.now() + ACKNOWLEDGEMENT_TIMEOUT_MS);
    const acknowledgement: Acknowledgement = await socket
      .emitWithAck(name, payload)
      .catch((error: Error) => {
        throw createNetworkError(error.message);
      });
    handlePacket();
    const { status, error } = acknowledgement;
    if (error) throw parseErrorResponse(status, error);
    return zAcknowledgement.parse(acknowledgement);
  }

  return { store, events, connect, disconnect, restart, checkLiveness, send };
}
