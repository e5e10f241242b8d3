import { act, render } from 'expo-router/testing-library';
import { AppRegistry, AppState } from 'react-native';

import { FakeServer } from '../FakeServer';
import { buildDriver } from '../records';
import { advanceTime } from '../userActions';
import { native } from './fakeNativeModules';

const mockServer = new FakeServer();

jest.mock('axios', () => ({
  __esModule: true,
  ...jest.requireActual('axios'),
  getAdapter: () => mockServer.network.httpAdapter,
}));
jest.mock('socket.io-client', () => ({ io: () => mockServer.network.openSocket() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Jest lacks Metro's require.context. This reads the same directory.
jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

// On a cold cache, the test itself transforms the whole app.
jest.setTimeout(300_000);

/** Runs index.tsx for an approved driver who is offline, and renders what it registers. */
export async function launchEntry() {
  const appStateListeners = new Set<(state: string) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  mockServer.driver = buildDriver({ online: false });

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const RootComponent = registerComponent.mock.lastCall[1]();
  render(<RootComponent />);
  await advanceTime(1000);

  async function setAppState(state: 'active' | 'background') {
    AppState.currentState = state;
    act(() => appStateListeners.forEach((listener) => listener(state)));
    await advanceTime(1000);
  }

  /** Delivers a fix through the watch in the foreground, and through a task in the background. */
  async function moveTo({ lat, lng }) {
    await advanceTime(5000);
    const coords = { latitude: lat, longitude: lng, accuracy: 5, speed: 0, heading: 0 };
    const location = { coords, timestamp: Date.now() };
    const [watchId] = native.ExpoLocation.watchPositionImplAsync.mock.lastCall;
    const executionInfo = { taskName: [...native.ExpoLocation.tasks.keys()].at(-1) };
    await act(async () => {
      if (AppState.currentState === 'active') {
        native.ExpoLocation.emit('Expo.locationChanged', { watchId, location });
      } else {
        native.ExpoTaskManager.emit('executeTask', {
          data: { locations: [location] },
          executionInfo,
        });
      }
    });
    await advanceTime(0);
  }

  async function sendEvent(name: string, payload: unknown) {
    await act(async () => mockServer.sendEvent(name, payload));
    await advanceTime(0);
  }

  return { server: mockServer, setAppState, moveTo, sendEvent };
}
