import { io, type ManagerOptions, type Socket } from 'socket.io-client';

export const SOCKET_OPTIONS: Partial<ManagerOptions> = {
  transports: ['websocket'],
  forceNew: true,
  // The realtime client reconnects, and ends a handshake, without the library's timers.
  reconnection: false,
  timeout: 60_000,
};

export function openSocket(url: string, token: string): Socket {
  return io(url, { ...SOCKET_OPTIONS, auth: { token } });
}
