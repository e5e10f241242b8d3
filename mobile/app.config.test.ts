import { execFileSync } from 'node:child_process';

import { RINGTONES } from '@/core/device/adapters';

const PRODUCTION_ENV = {
  APP_ENV: 'production',
  API_URL: 'https://api.invalid',
  ANDROID_GOOGLE_MAPS_API_KEY: 'map-key',
};

function runExpoTool(args: string[]) {
  const env = { ...process.env, ...PRODUCTION_ENV, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' };
  return JSON.parse(execFileSync('npx', [...args, '--json'], { cwd: __dirname, env }).toString());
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

  it.each(['ta', 'si'])('translates each iOS permission text to %s', (language) => {
    const englishTexts = jest.requireActual(config.locales.en).ios;
    const translatedTexts = jest.requireActual(config.locales[language]).ios;

    expect(Object.keys(translatedTexts)).toEqual(Object.keys(englishTexts));
  });

  it('ships every ringtone as a native resource', () => {
    const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');

    expect(sounds).toEqual(RINGTONES.map((ringtone) => `./assets/sounds/${ringtone}.wav`));
  });
});

it('autolinks the alarm module on Android', () => {
  const { modules } = runExpoTool(['expo-modules-autolinking', 'resolve', '--platform', 'android']);

  expect(JSON.stringify(modules)).toContain('lk.akuhire.alarm.AlarmModule');
});
