import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';

import type { MapViewProps } from '../../mapView';
import { MeasuredSchematic } from './SchematicMapView';
import type { MapSize, Viewport } from './viewport';

interface SchematicCoverProps extends MapViewProps {
  size: MapSize;
  viewport: Viewport;
}

/** Shows the vehicle, stops and route where the native map will draw them once it has loaded. */
export function SchematicCover(props: SchematicCoverProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <MeasuredSchematic {...props} hasLegend={false} />
    </View>
  );
}

const useStyles = createStyleHook(({ map }) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    backgroundColor: map.land,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
