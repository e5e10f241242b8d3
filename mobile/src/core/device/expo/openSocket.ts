import { io, type ManagerOptions, type Socket } from 'socket.io-client';

export const SOCKET_OPTIONS: Partial<ManagerOptions> = {
  transports: ['websocket'],
  // A cached Manager would keep the previous session's backoff state.
  forceNew: true,
  reconnectionDelayMax: 5000,
};

export function openSocket(url: string, token: string): Socket {
  return io(url, { ...SOCKET_OPTIONS, auth: { token } });
}
