import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { MapViewProps } from '@/core/device/mapView';

import { PICKUP } from './records';

export const MAP_PROPS: MapViewProps = {
  camera: { mode: 'follow', center: PICKUP, headingDeg: 90, zoom: 17 },
  padding: { top: 100, right: 0, bottom: 300, left: 0 },
};

/** Renders a map at 360 x 720 dp, and returns the function that renders it with other props. */
export function renderMap(MapView: ComponentType<MapViewProps>, props?: Partial<MapViewProps>) {
  render(<MapView {...MAP_PROPS} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 720 } } });
  return (nextProps: Partial<MapViewProps>) =>
    screen.rerender(<MapView {...MAP_PROPS} {...nextProps} />);
}
