/* eslint-disable @typescript-eslint/no-require-imports -- react-native-maps throws when a browser loads it, and MapLibre needs a browser. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

const rootElement: ReactNode =
  Platform.OS === 'web'
    ? require('./browser/startInBrowser').startInBrowser()
    : require('./native/startOnPhone').startOnPhone();

registerRootComponent(() => rootElement);
