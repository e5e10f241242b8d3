import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDeviceAdapters } from '@/core/device/expo/createDeviceAdapters';
import { createServices } from '@/createServices';
import { registerPhoneHandlers } from '@/registerPhoneHandlers';

import { createPhoneController } from '../createPhoneController';
import { createCuttableNetwork } from '../fakes/cuttableNetwork';
import { createFakePhone } from '../fakes/fakePhone';
import { getDefaultLaunchOptions } from '../launchOptions';
import { PanelDrawer } from '../panel/PanelDrawer';
import { createSwitchableLocation, selectFixes } from './switchableLocation';

/** Starts the app in a development build, on the real adapters. Returns the root element. */
export function startOnPhone(): ReactNode {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const options = getDefaultLaunchOptions(metroUrl.hostname);
  const phone = createFakePhone(options);
  const adapters = createDeviceAdapters(phone.configuration);

  const services = createServices({
    ...adapters,
    alertChannel: {
      ...adapters.alertChannel,
      onMessage: (listener) => phone.events.on('message', listener),
    },
    checkIntegrity: phone.checkIntegrity,
    location: createSwitchableLocation(phone, adapters.location),
    network: createCuttableNetwork(phone, adapters.network),
  });

  registerPhoneHandlers({
    ...services,
    handleBackgroundFixes: (fixes) => services.handleBackgroundFixes(selectFixes(phone, fixes)),
  });

  return (
    <>
      <App services={services} />
      <PanelDrawer phone={createPhoneController(phone, services)} apiUrl={options.apiUrl} />
    </>
  );
}
