import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { io, WebSocket as WebSocketTransport, type Socket } from 'socket.io-client';

import type { Network } from '@/core/device/adapters';
import { SOCKET_OPTIONS } from '@/core/device/expo/openSocket';

import { watchCondition, type PhoneState } from './phoneState';

/** Passes traffic to the real network, except while `isNetworkCut` is set. */
export function createCuttableNetwork(
  phone: PhoneState,
  network: Omit<Network, 'openSocket'>,
): Network {
  const isCut = (): boolean => phone.conditions.getState().isNetworkCut;

  function throwIfCut(config: InternalAxiosRequestConfig): void {
    if (isCut()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    throwIfCut(config);
    // A cut during the call loses the response, although the server has acted on the request.
    return network.httpAdapter(config).finally(() => throwIfCut(config));
  };

  /** Fails below Socket.IO, so that the socket reports what it reports without signal. */
  class CuttableTransport extends WebSocketTransport {
    private stopWatching?: () => void;

    override doOpen(): this {
      const reportCut = (): void => void this.onError('The network is cut.', null);
      if (isCut()) {
        // Socket.IO attaches its error listener after this method returns.
        queueMicrotask(reportCut);
        return this;
      }
      // A transport that opens as a cut ends is still notified of that change.
      this.stopWatching = watchCondition(phone, 'isNetworkCut', () => isCut() && reportCut());
      return super.doOpen();
    }

    override close(): this {
      this.stopWatching?.();
      return super.close();
    }
  }

  function openSocket(url: string, token: string): Socket {
    const socket = io(url, { ...SOCKET_OPTIONS, auth: { token }, transports: [CuttableTransport] });
    const reportState = (): void => phone.output.setState({ isSocketConnected: socket.connected });
    return socket.on('connect', reportState).on('disconnect', reportState);
  }

  function onChange(listener: () => void): () => void {
    const unsubscribeReal = network.onChange(listener);
    const unsubscribeFake = watchCondition(phone, 'isNetworkCut', listener);
    return () => {
      unsubscribeReal();
      unsubscribeFake();
    };
  }

  return { httpAdapter, openSocket, onChange };
}
