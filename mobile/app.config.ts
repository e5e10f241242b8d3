import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import packageJson from './package.json';

const BRAND_COLOR = '#1A2C85';
const NOTIFICATION_ICON = './assets/icons/notification.png';
const SOUNDS = ['horn', 'bell', 'siren', 'win', 'cancellation', 'offline', 'online', 'requests'];

const VARIANTS = {
  development: { name: 'AkuHire Dev', id: 'lk.akuhire.driver.dev', allowsHttp: true },
  preview: { name: 'AkuHire Preview', id: 'lk.akuhire.driver.preview', allowsHttp: true },
  production: { name: 'AkuHire', id: 'lk.akuhire.driver', allowsHttp: false },
};

type AppEnv = keyof typeof VARIANTS;

function readAppEnv(): AppEnv {
  const appEnv = process.env.APP_ENV || 'development';
  if (!Object.hasOwn(VARIANTS, appEnv)) {
    throw new Error(`APP_ENV="${appEnv}" must be one of: ${Object.keys(VARIANTS).join(', ')}.`);
  }
  return appEnv as AppEnv;
}

function readApiUrl(appEnv: AppEnv): string | undefined {
  const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '');
  if (!apiUrl) {
    // A development build loads the dev entry, which supplies its own address.
    if (appEnv === 'development') return undefined;
    throw new Error(`API_URL must be set to the server's address when APP_ENV=${appEnv}.`);
  }
  const prefixes = VARIANTS[appEnv].allowsHttp ? ['https://', 'http://'] : ['https://'];
  if (!URL.canParse(apiUrl) || !prefixes.some((prefix) => apiUrl.startsWith(prefix))) {
    throw new Error(
      `API_URL="${apiUrl}" must be a URL that starts with ${prefixes.join(' or ')} when APP_ENV=${appEnv}.`,
    );
  }
  return apiUrl;
}

const appEnv = readAppEnv();
const variant = VARIANTS[appEnv];
const mapKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY?.trim();

const config: ExpoConfig = {
  name: variant.name,
  slug: 'akuhire',
  scheme: variant.id,
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: {
    en: './assets/locales/en.json',
    si: './assets/locales/si.json',
    ta: './assets/locales/ta.json',
  },
  extra: {
    apiUrl: readApiUrl(appEnv),
    eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
  },
  android: {
    package: variant.id,
    adaptiveIcon: {
      backgroundImage: './assets/icons/adaptive-background.png',
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/monochrome.png',
    },
    // A restored queue would replay on another phone. Device-to-device transfer ignores this
    // flag and follows expo-secure-store's rules, which omit the token and every database.
    allowBackup: false,
    permissions: [
      'POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, which throw without this permission.
      'RECEIVE_BOOT_COMPLETED',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'USE_FULL_SCREEN_INTENT',
    ],
    // Notifee and Expo's manifest template request these, and the app uses neither.
    blockedPermissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: variant.id,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      ...englishTexts.ios,
      CFBundleAllowMixedLocalizations: true,
      // Set here because expo-audio's option would also add an unused Android service.
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: variant.allowsHttp },
    },
  },
  plugins: [
    'expo-router',
    'expo-localization',
    '@react-native-vector-icons/ionicons',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: variant.allowsHttp,
          // Notifee's core library is in no public repository. The path starts at android/app.
          extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
        },
        // An app built with Xcode 27 crashes at launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: appEnv === 'development' }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationAlwaysPermission: false,
        // App Store Connect requires the text because the library links Core Motion.
        motionUsagePermission: englishTexts.ios.NSMotionUsageDescription,
      },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON,
        color: BRAND_COLOR,
        // Copied to res/raw for the alarm module, and to the iOS bundle for notifications.
        sounds: SOUNDS.map((sound) => `./assets/sounds/${sound}.wav`),
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
    ['./plugins/withRequiredMapKey', { appEnv, mapKey }],
  ],
};

export default config;
