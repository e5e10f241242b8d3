import { EventEmitter } from 'node:events';

import type { FakeServer } from './FakeServer';

const HEARTBEAT_INTERVAL_MS = 15_000;

/** The part of socket.io-client's Socket that the app uses. */
export class FakeSocket extends EventEmitter {
  connected = false;
  readonly io = new EventEmitter();
  private heartbeatIntervalId;

  constructor(private readonly server: FakeServer) {
    super();
    this.connect();
  }

  connect() {
    void Promise.resolve().then(() => this.finishHandshake());
    return this;
  }

  disconnect(reason = 'io client disconnect') {
    if (this.connected) {
      this.connected = false;
      this.stopHeartbeats();
      this.emit('disconnect', reason);
    }
    return this;
  }

  stopHeartbeats() {
    clearInterval(this.heartbeatIntervalId);
  }

  onAny(listener) {
    this.on('server_event', listener);
  }

  /** Answers through the server's handler of the equivalent HTTP call. */
  async emitWithAck(name, { tripId, action, ...body }) {
    const route = name === 'ping' ? 'POST /pings' : `POST /trips/${tripId}/${action}`;
    const { status, data } = await this.server.handleCall({ route, body, transport: 'socket' });
    return status >= 400 ? { status, error: data } : { status, trip: data || undefined };
  }

  private finishHandshake() {
    this.connected = this.server.isReachable && this.server.isTokenValid;
    if (this.connected) {
      this.heartbeatIntervalId = setInterval(() => this.io.emit('ping'), HEARTBEAT_INTERVAL_MS);
      return this.emit('connect');
    }
    const data = this.server.isReachable ? { code: 'unauthorized' } : undefined;
    return this.emit('connect_error', Object.assign(new Error('The handshake failed.'), { data }));
  }
}
