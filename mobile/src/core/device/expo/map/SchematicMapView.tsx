import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { useTheme } from '@/core/theme/useTheme';

import type { MapPadding, MapRoute, MapViewProps } from '../../mapView';
import { getVehicleMarker, MARKERS, type MarkerImage } from './markers';
import { createProjection, toPathData, type Projection, type ScreenPoint } from './projection';
import { APPROXIMATE_ROUTE_DASHES, ROUTE_CASING_WIDTH_DP, ROUTE_WIDTH_DP } from './routeStyle';
import { SchematicGrid } from './SchematicGrid';
import { useViewport } from './useViewport';
import type { MapSize, Viewport } from './viewport';

const LEGEND_HEIGHT_DP = 40;

/** Keeps the fitted locations clear of the compass and the scale bar. */
function getCameraPadding({ camera, padding }: MapViewProps): MapPadding {
  return camera.mode === 'fit'
    ? { ...padding, bottom: padding.bottom + LEGEND_HEIGHT_DP }
    : padding;
}

/** Draws the route to scale without a base map. It ignores touches. */
export function SchematicMapView(props: MapViewProps): ReactNode {
  const styles = useStyles();
  const { size, viewport, handleLayout } = useViewport(props.camera, getCameraPadding(props));
  return (
    <View aria-hidden style={styles.container} onLayout={handleLayout}>
      {size && <MeasuredSchematic {...props} size={size} viewport={viewport} />}
    </View>
  );
}

interface MeasuredSchematicProps extends MapViewProps {
  size: MapSize;
  viewport: Viewport;
}

function MeasuredSchematic(props: MeasuredSchematicProps): ReactNode {
  const { size, viewport, padding, roadClosures, route, pickup, dropoff, vehicle } = props;
  const colors = useTheme().map;
  const projection = createProjection(viewport, size, getCameraPadding(props));
  const { toScreenPoint, metersPerDp } = projection;
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <SchematicGrid projection={projection} size={size} padding={padding} />
        {roadClosures?.map(({ id, location, radiusM }) => (
          <Circle
            key={id}
            cx={toScreenPoint(location).x}
            cy={toScreenPoint(location).y}
            r={radiusM / metersPerDp}
            fill={colors.closureFill}
            stroke={colors.closure}
          />
        ))}
        {route && <RouteLine route={route} projection={projection} />}
      </Svg>
      {roadClosures?.map(({ id, location }) => (
        <Marker key={id} point={toScreenPoint(location)} image={MARKERS.closure} />
      ))}
      {pickup && <Marker point={toScreenPoint(pickup)} image={MARKERS.pickup} />}
      {dropoff && <Marker point={toScreenPoint(dropoff)} image={MARKERS.dropoff} />}
      {vehicle && (
        <Marker
          point={toScreenPoint(vehicle.location)}
          image={getVehicleMarker(vehicle)}
          rotationDeg={vehicle.headingDeg - viewport.headingDeg}
        />
      )}
    </>
  );
}

function RouteLine({ route, projection }: { route: MapRoute; projection: Projection }): ReactNode {
  const colors = useTheme().map;
  const pathData = toPathData(route.path, projection);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {!route.isApproximate && (
        <Path d={pathData} stroke={colors.routeCasing} strokeWidth={ROUTE_CASING_WIDTH_DP} />
      )}
      <Path
        d={pathData}
        stroke={colors.route}
        strokeWidth={ROUTE_WIDTH_DP}
        strokeDasharray={route.isApproximate ? APPROXIMATE_ROUTE_DASHES : undefined}
      />
    </G>
  );
}

interface MarkerProps {
  point: ScreenPoint;
  image: MarkerImage;
  rotationDeg?: number;
}

function Marker({ point, image: { source, sizeDp }, rotationDeg = 0 }: MarkerProps): ReactNode {
  return (
    <Image
      source={source}
      style={{
        position: 'absolute',
        left: point.x - sizeDp / 2,
        top: point.y - sizeDp / 2,
        width: sizeDp,
        height: sizeDp,
        transform: [{ rotate: `${rotationDeg}deg` }],
      }}
    />
  );
}

const useStyles = createStyleHook(({ map }) => ({
  container: {
    ...StyleSheet.absoluteFill,
    backgroundColor: map.land,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
