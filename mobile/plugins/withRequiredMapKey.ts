import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

interface PluginOptions {
  appEnv: string;
  mapKey?: string;
}

/** A manifest mod runs only for an Android build, so an iOS build and an export need no key. */
const withRequiredMapKey: ConfigPlugin<PluginOptions> = (config, { appEnv, mapKey }) =>
  withAndroidManifest(config, (manifestConfig) => {
    if (appEnv === 'production' && !mapKey) {
      throw new Error(
        'ANDROID_GOOGLE_MAPS_API_KEY must be set when APP_ENV=production. Without it, Android draws no streets.',
      );
    }
    return manifestConfig;
  });

export default withRequiredMapKey;
