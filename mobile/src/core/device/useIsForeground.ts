import { useSyncExternalStore } from 'react';

import { useDevice } from './deviceContext';

export function useIsForeground(): boolean {
  const { appLifecycle } = useDevice();
  return useSyncExternalStore(appLifecycle.onChange, appLifecycle.isForeground);
}
