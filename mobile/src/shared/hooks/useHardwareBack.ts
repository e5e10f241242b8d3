import { createContext, use, useEffect, useEffectEvent } from 'react';

import { useDevice } from '@/core/device/deviceContext';

/** The stacking order of a subtree, for Back. The navigator and its sheets have 0. */
export const LayerIndexContext = createContext(0);

/** In the order of mounting. */
const handlers = new Set<{ layerIndex: number; handleBack: () => void }>();

function callTopHandler(): void {
  const topIndex = Math.max(...[...handlers].map(({ layerIndex }) => layerIndex));
  [...handlers].findLast(({ layerIndex }) => layerIndex === topIndex)?.handleBack();
}

/**
 * Consumes Android's Back while the caller is mounted. Of the callers in the top layer, the one
 * that mounted last receives it.
 */
export function useHardwareBack(onBack: () => void): void {
  const { appLifecycle } = useDevice();
  const layerIndex = use(LayerIndexContext);
  // Subscribing again for each new `onBack` would move a screen ahead of its sheet.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const handler = { layerIndex, handleBack: () => handleBack() };
    handlers.add(handler);
    const unsubscribe = appLifecycle.onBackPress(() => callTopHandler());
    return () => {
      handlers.delete(handler);
      unsubscribe();
    };
  }, [appLifecycle, layerIndex]);
}
