import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useDevice } from '@/core/device/deviceContext';
import { SchematicMapView } from '@/core/device/expo/map/SchematicMapView';
import type { MapViewProps } from '@/core/device/mapView';
import { useIsForeground } from '@/core/device/useIsForeground';
import { useDiagnostics } from '@/core/diagnostics/diagnostics';

import { ErrorBoundary } from './ErrorBoundary';

/**
 * The device's map. It renders only while it is visible, because Android queues the commands of a
 * paused screen without limit and replays them all on its return.
 */
export function MapView(props: MapViewProps): ReactNode {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return <PausableMap {...props} isVisible={isFocused && isForeground} />;
}

function FailSafeMap({ isVisible, ...props }: MapViewProps & { isVisible: boolean }): ReactNode {
  const { MapView: DeviceMapView } = useDevice();
  const { reportError } = useDiagnostics();
  // Only the first render can be hidden.
  if (!isVisible) return null;

  return (
    <ErrorBoundary onError={reportError} fallback={<SchematicMapView {...props} />}>
      <DeviceMapView {...props} />
    </ErrorBoundary>
  );
}

/** Keeps its last visible props while it is hidden. */
const PausableMap = memo(FailSafeMap, (_previousProps, { isVisible }) => !isVisible);
