import { AppState } from 'react-native';

import type { AppLifecycle } from '../adapters';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',

  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
