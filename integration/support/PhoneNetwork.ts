import { Agent } from 'node:http';

import type { NodeClock } from '@sinonjs/fake-timers';
import { getAdapter, type AxiosAdapter } from 'axios';
import type { Socket } from 'socket.io-client';

import type { Network, Unsubscribe } from '@/core/device/adapters';
import { withoutKeepAlive } from '@/core/device/expo/withoutKeepAlive';

const sendHttpRequest = withoutKeepAlive(getAdapter('http'));

/** One process's real HTTP and Socket.IO. It never reports a change, as when the mast is at fault. */
export class PhoneNetwork implements Network {
  isClosed = false;
  socketCount = 0;
  timeoutCount = 0;
  private readonly httpAgent = new Agent({ keepAlive: true });
  private pendingRequestCount = 0;
  private connectingSocket: Socket | null = null;

  constructor(
    private readonly phoneClock: NodeClock,
    private readonly openAppSocket: Network['openSocket'],
  ) {}

  /** The timeout covers the whole call and runs while timers are frozen, as Android's does. */
  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (this.isClosed) throw new Error('The process has ended.');
    const controller = new AbortController();
    const timeoutId = this.phoneClock.setTimeout(() => controller.abort(), config.timeout ?? 0);
    this.pendingRequestCount += 1;
    try {
      const { httpAgent } = this;
      const { signal } = controller;
      return await sendHttpRequest({ ...config, httpAgent, signal, timeout: 0, proxy: false });
    } finally {
      this.pendingRequestCount -= 1;
      if (controller.signal.aborted) this.timeoutCount += 1;
      this.phoneClock.clearTimeout(timeoutId);
    }
  };

  openSocket(url: string, token: string): Socket {
    const socket = this.openAppSocket(url, token);
    if (this.isClosed) return socket.disconnect();
    const endHandshake = (): void => {
      if (this.connectingSocket === socket) this.connectingSocket = null;
    };
    this.socketCount += 1;
    this.connectingSocket = socket;
    socket.io.on('close', endHandshake);
    return socket.on('connect', endHandshake).on('connect_error', endHandshake);
  }

  onChange(): Unsubscribe {
    return () => {};
  }

  isIdle(): boolean {
    return this.pendingRequestCount === 0 && !this.connectingSocket;
  }

  /** Fails whatever the ended process still tries to send. */
  closeNetwork(): void {
    this.isClosed = true;
    this.connectingSocket?.disconnect();
    this.httpAgent.destroy();
  }
}
