import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapCamera, MapPadding } from '../../mapView';
import { resolveViewport, TOWN_VIEWPORT, type MapSize, type Viewport } from './viewport';

interface MeasuredViewport {
  /** Null until the first layout. */
  size: MapSize | null;
  /** The last viewport that `camera` asked for. Its identity changes only with its value. */
  viewport: Viewport;
  handleLayout: (event: LayoutChangeEvent) => void;
}

export function useViewport(camera: MapCamera, padding: MapPadding): MeasuredViewport {
  const [size, setSize] = useState<MapSize | null>(null);
  const [viewport, setViewport] = useState(TOWN_VIEWPORT);

  const nextViewport = size && resolveViewport(camera, size, padding);
  if (nextViewport && JSON.stringify(nextViewport) !== JSON.stringify(viewport)) {
    setViewport(nextViewport);
  }

  return { size, viewport, handleLayout: (event) => setSize(event.nativeEvent.layout) };
}
