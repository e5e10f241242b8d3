import { io, type Socket } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 5000;

export function openSocket(url: string, token: string): Socket {
  return io(url, {
    auth: { token },
    transports: ['websocket'],
    // A cached Manager would keep the previous session's backoff state.
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}
