import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';

import { resolveViewport } from '@/core/device/expo/map/viewport';
import type { MapCamera, MapPadding } from '@/core/device/mapView';

/** The time between fixes, so that one movement ends as the next begins. */
export const FOLLOW_DURATION_MS = 1000;
const FIT_DURATION_MS = 500;

/** MapLibre's tiles are 512 pixels wide, and the app's zoom levels assume 256. */
export function toMapLibreZoom(zoom: number): number {
  return zoom - 1;
}

export function useMapCamera(map: MapLibreMap, camera: MapCamera, padding: MapPadding): void {
  // Until the first roads are drawn there is nothing to animate from.
  const hasLoaded = useRef(false);

  const moveCamera = useEffectEvent((animate: boolean) => {
    const { clientWidth: width, clientHeight: height } = map.getContainer();
    const viewport = resolveViewport(camera, { width, height }, padding);
    if (!viewport) return;
    const timing =
      camera.mode === 'follow'
        ? { duration: FOLLOW_DURATION_MS, easing: (progress: number) => progress }
        : { duration: FIT_DURATION_MS };
    const { center, headingDeg, zoom } = viewport;
    map.easeTo({
      center,
      bearing: headingDeg,
      zoom: toMapLibreZoom(zoom),
      padding,
      animate,
      ...timing,
    });
  });

  // Compared by value, so that a render with equal props does not restart the animation.
  const cameraKey = JSON.stringify([camera, padding]);
  useEffect(() => moveCamera(hasLoaded.current), [cameraKey]);
  useEffect(() => map.on('load', () => (hasLoaded.current = true)).unsubscribe, [map]);
  useEffect(() => map.on('resize', () => moveCamera(false)).unsubscribe, [map]);
}
