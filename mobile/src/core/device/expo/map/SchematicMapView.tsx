import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Location } from '@/core/http/generated/types.gen';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { useTheme } from '@/core/theme/useTheme';

import {
  MAX_REQUEST_PICKUPS,
  type MapPadding,
  type MapRoute,
  type MapViewProps,
} from '../../mapView';
import { CLOSURE_LABEL_SIZE, ClosureLabel } from './ClosureLabel';
import { getVehicleMarker, MARKERS, type MarkerImage } from './markers';
import { createProjection, toPathData, type Projection, type ScreenPoint } from './projection';
import {
  APPROXIMATE_ROUTE_DASHES,
  LEG_DASHES,
  LEG_WIDTH_DP,
  ROUTE_CASING_WIDTH_DP,
  ROUTE_WIDTH_DP,
} from './routeStyle';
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
      {size && <MeasuredSchematic {...props} hasLegend size={size} viewport={viewport} />}
    </View>
  );
}

interface MeasuredSchematicProps extends MapViewProps {
  size: MapSize;
  viewport: Viewport;
  hasLegend: boolean;
}

export function MeasuredSchematic(props: MeasuredSchematicProps): ReactNode {
  const { size, viewport, padding, roadClosures, route, pickup, dropoff, vehicle } = props;
  const { pickupLeg, dropoffLeg, requestPickups, hasLegend } = props;
  const { colors, map } = useTheme();
  const projection = createProjection(
    viewport,
    size,
    hasLegend ? getCameraPadding(props) : padding,
  );
  const { toScreenPoint, metersPerDp } = projection;
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <SchematicGrid
          projection={projection}
          size={size}
          padding={padding}
          hasLegend={hasLegend}
        />
        {roadClosures?.map(({ id, location, radiusM }) => (
          <Circle
            key={id}
            cx={toScreenPoint(location).x}
            cy={toScreenPoint(location).y}
            r={radiusM / metersPerDp}
            fill={map.closureFill}
            stroke={map.closure}
          />
        ))}
        {route && <RouteLine route={route} projection={projection} />}
        {pickupLeg && <LegLine path={pickupLeg} color={colors.success} projection={projection} />}
        {dropoffLeg && <LegLine path={dropoffLeg} color={colors.danger} projection={projection} />}
      </Svg>
      {roadClosures?.map(({ id, location, label }) => (
        <ClosureMarker key={id} point={toScreenPoint(location)} label={label} />
      ))}
      {requestPickups?.slice(0, MAX_REQUEST_PICKUPS).map((location, index) => (
        <Marker key={index} point={toScreenPoint(location)} image={MARKERS.pickup} />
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

interface LegLineProps {
  path: Location[];
  color: string;
  projection: Projection;
}

function LegLine({ path, color, projection }: LegLineProps): ReactNode {
  return (
    <Path
      d={toPathData(path, projection)}
      fill="none"
      stroke={color}
      strokeWidth={LEG_WIDTH_DP}
      strokeDasharray={LEG_DASHES}
      strokeLinecap="round"
    />
  );
}

function ClosureMarker({ point, label }: { point: ScreenPoint; label: string }): ReactNode {
  const left = point.x - CLOSURE_LABEL_SIZE.width / 2;
  return (
    <>
      <Marker point={point} image={MARKERS.closure} />
      <View style={{ position: 'absolute', left, top: point.y - CLOSURE_LABEL_SIZE.height }}>
        <ClosureLabel label={label} />
      </View>
    </>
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
