import { AppState, NativeModules, Platform } from 'react-native';

const expoCore = jest.requireMock('expo-modules-core');
const { NativeModule } = expoCore;

const GRANTED = {
  status: 'granted',
  granted: true,
  android: { accuracy: 'fine' },
  ios: { accuracy: 'full' },
};

function createModule<Members>(members: Members) {
  return Object.assign(new NativeModule(), { __expo_module_name__: 'Fake' }, members);
}

function createAsyncFunctions(...names: string[]) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));
}

/** Throws in the background, as when iOS denies the audio session. */
class FakeAudioPlayer extends NativeModule {
  play() {
    if (AppState.currentState !== 'active') throw new Error('Session activation failed.');
  }
  pause() {}
  release() {}
}

function createLocationModule() {
  const tasks = new Map<string, object>();
  return createModule({
    tasks,
    ...createAsyncFunctions('watchPositionImplAsync', 'removeWatchAsync'),
    getForegroundPermissionsAsync: async () => GRANTED,
    getBackgroundPermissionsAsync: async () => GRANTED,
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async (taskName) => tasks.has(taskName),
    stopLocationUpdatesAsync: async (taskName) => void tasks.delete(taskName),
    async startLocationUpdatesAsync(taskName, options) {
      const isRestricted = Platform.OS === 'android' && AppState.currentState !== 'active';
      if (isRestricted && options.foregroundService) throw new Error('The service may not start.');
      tasks.set(taskName, options);
    },
  });
}

function createSpeechModule() {
  const speechModule = createModule({
    getVoices: async () => [{ language: 'en-US' }],
    stop: async () => {},
    speak: jest.fn(async (id) => speechModule.emit('Exponent.speakingDone', { id })),
  });
  return speechModule;
}

function createAlarmModule(locationTasks: Map<string, object>) {
  return {
    ...createAsyncFunctions('startRingtone', 'stopRingtone', 'playEventSound'),
    ...createAsyncFunctions('enableLockScreenDisplay', 'disableLockScreenDisplay'),
    startTimer: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    getAlarmVolume: () => 1,
    getMediaVolume: () => 1,
    hasForegroundService: () => locationTasks.size > 0,
    stopForegroundServices: () => {},
    canUseFullScreenIntent: () => true,
    getElapsedRealtime: () => performance.now(),
    getBootCount: () => 1,
    hasGoogleMapsKey: () => true,
  };
}

function createNotifeeModule() {
  return {
    ANDROID_API_LEVEL: 34,
    addListener: () => {},
    removeListeners: () => {},
    ...createAsyncFunctions('createChannels', 'displayNotification', 'getInitialNotification'),
    ...createAsyncFunctions('cancelAllNotificationsWithIds', 'cancelDisplayedNotification'),
    ...createAsyncFunctions('cancelDisplayedNotificationsWithIds'),
    isChannelBlocked: async () => false,
    isBatteryOptimizationEnabled: async () => false,
  };
}

/**
 * Replaces the native side of each library whose behaviour a trip depends on, for a signed-in
 * driver who has granted everything. jest-expo stubs the rest.
 */
function installNativeModules() {
  const location = createLocationModule();
  const expoModules = {
    // Only Android has this module.
    Alarm: Platform.OS === 'android' ? createAlarmModule(location.tasks) : undefined,
    ExpoAudio: {
      AudioPlayer: FakeAudioPlayer,
      AudioRecorder: class {},
      ...createAsyncFunctions('setAudioModeAsync'),
    },
    ExpoDevice: { isDevice: true, isRootedExperimentalAsync: async () => false },
    ExpoIntentLauncher: {},
    ExpoLocation: location,
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {},
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => GRANTED },
    ExpoSecureStore: { getValueWithKeyAsync: async () => 'token' },
    ExpoSpeech: createSpeechModule(),
    ExpoTaskManager: createModule({
      EVENT_NAME: 'executeTask',
      ...createAsyncFunctions('notifyTaskFinishedAsync'),
    }),
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: { scheme: 'akuhire', version: '1.1.0', extra: { apiUrl: 'https://api.invalid' } },
    },
  };

  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireStub = expoCore[functionName];
    // jest-expo would otherwise report that the app runs in Expo Go.
    expoCore[functionName] = (name) =>
      name === 'ExpoGo' ? null : (expoModules[name] ?? requireStub(name));
  }
  const notifee = createNotifeeModule();
  Object.assign(NativeModules, { NotifeeApiModule: notifee, RNMapsAirModule: {} });
  return { ...expoModules, notifee };
}

/** Import this first, because a library looks its native module up as it loads. */
export const native = installNativeModules();
