import { Asset } from 'expo-asset';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MarkerImage } from '@/core/device/expo/map/markers';
import type { Location } from '@/core/http/generated/types.gen';

interface MapMarkerProps {
  map: MapLibreMap;
  image: MarkerImage;
  location: Location;
  /** Turns the image with the map. Without it the image stays upright. */
  headingDeg?: number;
  moveDurationMs?: number;
}

/** Moves `marker` linearly. Returns the function that cancels the animation. */
function animateMarker(
  marker: Marker,
  target: Location,
  headingDeg: number,
  durationMs: number,
): () => void {
  const start = marker.getLngLat();
  const startHeadingDeg = marker.getRotation();
  const turnDeg = ((headingDeg - startHeadingDeg + 540) % 360) - 180;
  const startTime = performance.now();
  let frameId = 0;

  function drawFrame(): void {
    const progress = durationMs > 0 ? Math.min((performance.now() - startTime) / durationMs, 1) : 1;
    marker.setRotation((startHeadingDeg + turnDeg * progress + 360) % 360).setLngLat({
      lat: start.lat + (target.lat - start.lat) * progress,
      lng: start.lng + (target.lng - start.lng) * progress,
    });
    if (progress < 1) frameId = requestAnimationFrame(drawFrame);
  }

  drawFrame();
  return () => cancelAnimationFrame(frameId);
}

export function MapMarker({
  map,
  image,
  location: { lat, lng },
  headingDeg,
  moveDurationMs = 0,
}: MapMarkerProps): null {
  const durationMs = useReducedMotion() ? 0 : moveDurationMs;
  const [marker] = useState(() => {
    const isVehicle = headingDeg !== undefined;
    return new Marker({
      element: document.createElement('img'),
      className: isVehicle ? 'map-vehicle' : 'map-marker',
      rotationAlignment: isVehicle ? 'map' : 'viewport',
      subpixelPositioning: isVehicle,
    }).setLngLat({ lat, lng });
  });

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(
    () => animateMarker(marker, { lat, lng }, headingDeg ?? 0, durationMs),
    [marker, lat, lng, headingDeg, durationMs],
  );

  useEffect(() => {
    const { uri } = Asset.fromModule(image.source);
    Object.assign(marker.getElement(), { src: uri, width: image.sizeDp, height: image.sizeDp });
  }, [marker, image]);

  return null;
}
