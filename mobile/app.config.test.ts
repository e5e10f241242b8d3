import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const PRODUCTION_ENV = {
  APP_ENV: 'production',
  API_URL: 'https://api.invalid',
  ANDROID_GOOGLE_MAPS_API_KEY: 'map-key',
};

function runExpoTool(args: string[], overrides = {}) {
  const env = { ...process.env, ...PRODUCTION_ENV, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' };
  const options = { cwd: __dirname, env: { ...env, ...overrides }, stdio: 'pipe' };
  return JSON.parse(execFileSync('npx', [...args, '--json'], options).toString());
}

function evaluateConfig(env = {}) {
  jest.replaceProperty(process, 'env', { ...process.env, ...PRODUCTION_ENV, ...env });
  jest.resetModules();
  return jest.requireActual('./app.config').default;
}

afterEach(() => jest.restoreAllMocks());

describe('the build environment', () => {
  it.each([
    [{ API_URL: '' }, 'API_URL must be set'],
    [{ APP_ENV: 'preview', API_URL: '' }, 'API_URL must be set'],
    [{ API_URL: 'http://api.invalid' }, 'starts with https:// when APP_ENV=production'],
    [{ API_URL: 'api.invalid' }, 'must be a URL'],
    [{ APP_ENV: 'prod' }, 'must be one of: development, preview, production'],
  ])('is refused with %j', (env, expected) => {
    expect(() => evaluateConfig(env)).toThrow(expected);
  });

  it('needs a map key to generate the production manifest', () => {
    const introspectConfig = () =>
      runExpoTool(['expo', 'config', '--type', 'introspect'], { ANDROID_GOOGLE_MAPS_API_KEY: ' ' });

    expect(introspectConfig).toThrow('ANDROID_GOOGLE_MAPS_API_KEY must be set');
  });

  it('needs no map key outside an Android build', () => {
    expect(() => evaluateConfig({ ANDROID_GOOGLE_MAPS_API_KEY: '' })).not.toThrow();
  });

  it('may have an address with a trailing slash', () => {
    const actual = evaluateConfig({ API_URL: 'https://api.invalid/ ' }).extra.apiUrl;

    expect(actual).toBe('https://api.invalid');
  });

  it('gives each variant its own application ID', () => {
    const variants = ['development', 'preview', 'production'];

    const actual = variants.map((APP_ENV) => evaluateConfig({ APP_ENV }).android.package);

    expect(new Set(actual).size).toBe(3);
  });
});

describe('the introspected production configuration', () => {
  let config;
  let manifest;
  let infoPlist;

  beforeAll(() => {
    config = runExpoTool(['expo', 'config', '--type', 'introspect']);
    manifest = config._internal.modResults.android.manifest.manifest;
    infoPlist = config._internal.modResults.ios.infoPlist;
  });

  function findPermission(name: string) {
    const permissions = manifest['uses-permission'].map((element) => element.$);
    return permissions.find((entry) => entry['android:name'] === `android.permission.${name}`);
  }

  it.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
  ])('requests %s on Android', (name) => {
    expect(findPermission(name)).toEqual({ 'android:name': `android.permission.${name}` });
  });

  it("removes the microphone permission, also from the libraries' manifests", () => {
    expect(findPermission('RECORD_AUDIO')['tools:node']).toBe('remove');
  });

  it('does not ask for the microphone on iOS', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  });

  it('allows only HTTPS', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it('keeps the queue and the token out of Android backups and transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('puts the map key in the manifest', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'map-key' },
    });
  });

  it('declares the iOS background modes for tracking and ringing', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  });

  it('adopts the scene lifecycle on iOS', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  it('has the motion usage text that App Store Connect requires', () => {
    expect(infoPlist.NSMotionUsageDescription).toContain('AkuHire');
  });

  it("leaves Android's Back to React Native", () => {
    expect(manifest.application[0].$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it.each(['ta', 'si'])('translates each iOS permission text to %s', (language) => {
    const englishTexts = jest.requireActual(config.locales.en).ios;
    const translatedTexts = jest.requireActual(config.locales[language]).ios;

    expect(Object.keys(translatedTexts)).toEqual(Object.keys(englishTexts));
  });

  it('ships every sound as a native resource', () => {
    const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');

    const fileNames = readdirSync(`${__dirname}/assets/sounds`);
    expect(sounds.sort()).toEqual(fileNames.map((fileName) => `./assets/sounds/${fileName}`));
  });
});

describe('autolinking on Android', () => {
  let resolution;

  beforeAll(() => {
    resolution = runExpoTool(['expo-modules-autolinking', 'resolve', '--platform', 'android']);
  });

  it('links the alarm module', () => {
    expect(JSON.stringify(resolution.modules)).toContain('lk.akuhire.alarm.AlarmModule');
  });

  it('builds each patched Expo module from source', () => {
    const patchedNames = readdirSync(`${__dirname}/../patches`).map((name) => name.split('+')[0]);

    const expected = patchedNames.filter((name) => name.startsWith('expo-'));
    expect(resolution.configuration.buildFromSource).toEqual(expect.arrayContaining(expected));
  });
});

describe('the native source that a build compiles', () => {
  function readSource(packageName: string, filePath: string) {
    return readFileSync(`${__dirname}/../node_modules/${packageName}/${filePath}`, 'utf8');
  }

  it('keeps the speech engine when the activity is destroyed', () => {
    const filePath = 'android/src/main/java/expo/modules/speech/SpeechModule.kt';

    expect(readSource('expo-speech', filePath)).not.toContain('OnActivityDestroys');
  });

  it('keeps timers running for as long as a location event is pending', () => {
    const filePath = 'android/src/main/java/expo/modules/taskManager/TaskService.java';

    expect(readSource('expo-task-manager', filePath)).toContain('HEADLESS_TASK_TIMEOUT_MS = 0;');
  });

  it('lets a marker animation replace a running one on iOS', () => {
    const source = readSource('react-native-maps', 'ios/AirMaps/AIRMapMarker.m');

    expect(source).not.toContain('if (_isAnimating)');
  });

  it('stops the ringtone when JavaScript is destroyed', () => {
    const filePath = 'modules/alarm/android/src/main/java/lk/akuhire/alarm/AlarmModule.kt';

    expect(readSource('@akuhire/mobile', filePath)).toMatch(/OnDestroy {[^}]*ringtonePlayer.stop/);
  });
});
