import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import { getAlarmModule } from '../../../../modules/alarm/alarmModule';
import type { AppConfiguration, DeviceAdapters } from '../adapters';
import { createAlarmSoundPlayer } from './alarmSoundPlayer';
import { alertChannel } from './alertChannel';
import { androidDeviceSettings } from './androidDeviceSettings';
import { appLifecycle } from './appLifecycle';
import { createAudioSoundPlayer } from './audioSoundPlayer';
import { readConfiguration } from './configuration';
import { deviceSettings } from './deviceSettings';
import { checkIntegrity } from './integrity';
import { locationProvider } from './locationProvider';
import { NativeMapView } from './map/NativeMapView';
import { SchematicMapView } from './map/SchematicMapView';
import { createMonotonicClock } from './monotonicClock';
import { startNativeTimer } from './nativeTimer';
import { createNetwork } from './network';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { speech } from './speech';
import { system } from './system';

export function createDeviceAdapters(
  configuration: AppConfiguration = readConfiguration(),
): DeviceAdapters {
  const isAndroid = Platform.OS === 'android';
  // Google Maps crashes the app when it mounts without a key. Apple Maps needs none.
  const hasBaseMap = !isAndroid || getAlarmModule().hasGoogleMapsKey();
  return {
    configuration,
    MapView: hasBaseMap ? NativeMapView : SchematicMapView,
    alertChannel,
    appLifecycle,
    deviceSettings: isAndroid ? androidDeviceSettings : deviceSettings,
    location: locationProvider,
    monotonicClock: createMonotonicClock(appLifecycle),
    network: createNetwork(configuration.apiUrl),
    photoPicker,
    secureStorage,
    soundPlayer: isAndroid ? createAlarmSoundPlayer() : createAudioSoundPlayer(),
    speech,
    storage: AsyncStorage,
    system,
    checkIntegrity,
    openUrl: (url) => Linking.openURL(url),
    startNativeTimer,
  };
}
