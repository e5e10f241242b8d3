import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { system } from '@/core/device/expo/system';
import type { MapViewProps } from '@/core/device/mapView';
import { createServices } from '@/createServices';
import type { RunningServices } from '@/shell/startServices';

import { DevApi } from '../api/devApi';
import { createCuttableNetwork } from '../fakes/cuttableNetwork';
import { createFakeAlertChannel } from '../fakes/fakeAlertChannel';
import { createFakeDeviceSettings } from '../fakes/fakeDeviceSettings';
import { createFakeLocationProvider } from '../fakes/fakeLocationProvider';
import type { FakePhone } from '../fakes/fakePhone';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';
import { appendLog, watchCondition } from '../fakes/phoneState';
import type { LaunchOptions } from '../phoneController';
import { createFakeBackButton } from './fakeBackButton';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeSoundPlayer } from './fakeSoundPlayer';
import { BlankMapView } from './map/BlankMapView';
import { FakeMapView } from './map/FakeMapView';

function watchBrowserNetwork(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}

/** Starts the services on a fake of every device adapter. */
export function createBrowserServices(
  phone: FakePhone,
  { valhallaUrl, isMapBlank }: LaunchOptions,
): RunningServices {
  const devApi = new DevApi(phone.configuration.apiUrl);

  function MapView(props: MapViewProps): ReactNode {
    if (useStore(phone.conditions, (conditions) => conditions.isMapFailing)) {
      throw new Error('The fake map is set to fail.');
    }
    if (isMapBlank) return <BlankMapView {...props} />;
    return (
      <FakeMapView
        {...props}
        valhallaUrl={valhallaUrl}
        loadLandmarks={async () => (await devApi.listLandmarks()).data}
      />
    );
  }

  const services: RunningServices = createServices({
    configuration: phone.configuration,
    MapView,
    alertChannel: createFakeAlertChannel(phone, {
      onMessage: (listener) => phone.events.on('message', listener),
      onDismiss: (listener) => phone.events.on('dismiss', listener),
    }),
    appLifecycle: {
      isForeground: () => phone.conditions.getState().isForeground,
      onChange: (listener) => watchCondition(phone, 'isForeground', listener),
      onBackPress: createFakeBackButton(),
    },
    deviceSettings: createFakeDeviceSettings(phone),
    location: createFakeLocationProvider(phone, phone.vehicle, (fixes) =>
      services.handleBackgroundFixes(fixes),
    ),
    // Unlike performance.now, this counts the computer's sleep, and a test can stop it.
    monotonicClock: { now: () => Date.now(), originId: system.createUuid() },
    network: createCuttableNetwork(phone, {
      httpAdapter: getAdapter('xhr'),
      onChange: watchBrowserNetwork,
    }),
    photoPicker: createFakePhotoPicker(phone),
    secureStorage: createFakeSecureStorage(phone),
    soundPlayer: createFakeSoundPlayer(phone),
    speech: {
      hasVoice: async () => phone.conditions.getState().hasVoice,
      isAudible: () => true,
      speak: async (text) => appendLog(phone, 'speech', text),
      stop: () => {},
    },
    storage: AsyncStorage,
    system,
    checkIntegrity: phone.checkIntegrity,
    openUrl: async (url) => appendLog(phone, 'url', url),
    startNativeTimer: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
  });
  return services;
}
