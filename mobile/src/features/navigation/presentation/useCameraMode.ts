import { useCallback, useEffect, useRef, useState } from 'react';

import type { CameraMode } from './mapScene';

export const RECENTER_DELAY_MS = 20_000;

/** The camera follows again by itself, since a driver who brushed the map has no hand free. */
export function useCameraMode(): [CameraMode, (cameraMode: CameraMode) => void] {
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const timeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);

  const changeCameraMode = useCallback((nextMode: CameraMode) => {
    setCameraMode(nextMode);
    clearTimeout(timeoutId.current);
    timeoutId.current = setTimeout(() => setCameraMode('follow'), RECENTER_DELAY_MS);
  }, []);

  useEffect(() => () => clearTimeout(timeoutId.current), []);

  return [cameraMode, changeCameraMode];
}
