import { AppState, BackHandler } from 'react-native';

import type { AppLifecycle } from '../adapters';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',

  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
