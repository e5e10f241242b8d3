import NetInfo from '@react-native-community/netinfo';
import { io } from 'socket.io-client';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('axios', () => ({ getAdapter: (name) => () => `${name} response` }));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const API_URL = 'https://api.invalid';
const CELLULAR = { type: 'cellular', isConnected: true, isInternetReachable: true };
const DISCONNECTED = { type: 'none', isConnected: false, isInternetReachable: false };

it('sends HTTP requests through XMLHttpRequest', () => {
  expect(createNetwork(API_URL).httpAdapter({ headers: new Map() })).toBe('xhr response');
});

it('keeps no HTTP connection for a later call', () => {
  const headers = new Map();

  createNetwork(API_URL).httpAdapter({ headers });

  expect(headers.get('Connection')).toBe('close');
});

it("probes the app's own server for reachability", () => {
  createNetwork(API_URL);

  const expected = { reachabilityUrl: `${API_URL}/reachability`, reachabilityMethod: 'GET' };
  expect(NetInfo.configure).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('opens an authenticated WebSocket on a new Manager', () => {
  createNetwork(API_URL).openSocket(API_URL, 'session-token');

  expect(io).toHaveBeenCalledWith(API_URL, {
    auth: { token: 'session-token' },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: 60_000,
  });
});

it.each([
  [0, 'the initial state', [CELLULAR]],
  [0, 'new connection details', [CELLULAR, { ...CELLULAR, details: { cellularGeneration: '3g' } }]],
  [0, 'a probe in flight', [CELLULAR, { ...CELLULAR, isInternetReachable: null }, CELLULAR]],
  [1, 'a switch to Wi-Fi', [CELLULAR, { ...CELLULAR, type: 'wifi' }]],
  [1, 'regained reachability', [{ ...CELLULAR, isInternetReachable: false }, CELLULAR]],
  [2, 'a loss and a recovery', [CELLULAR, DISCONNECTED, CELLULAR]],
])('reports %i changes for %s', (expected, _description, states) => {
  const listener = jest.fn();
  createNetwork(API_URL).onChange(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  states.forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(expected);
});
