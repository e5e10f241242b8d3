import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { useTheme } from '@/core/theme/useTheme';

import type { MapViewProps } from '../../mapView';
import { createGoogleMapStyle } from './googleMapStyle';
import { MARKERS } from './markers';
import { FIX_ANIMATION_MS, toLatLng, toNativeCamera } from './nativeCamera';
import {
  NativeClosureLabel,
  NativeMarker,
  NativeRequestPickups,
  NativeVehicleMarker,
} from './NativeMarkers';
import { NativeLeg, NativeRoute } from './NativeRoute';
import { SchematicCover } from './SchematicCover';
import { useViewport } from './useViewport';
import type { MapSize, Viewport } from './viewport';

const FIT_ANIMATION_MS = 400;
/** Apple Maps never reports its tiles as loaded, and neither does Google Maps without signal. */
const TILE_TIMEOUT_MS = 600;

/** Google Maps on Android and Apple Maps on iOS. */
export function NativeMapView(props: MapViewProps): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { size, viewport, handleLayout } = useViewport(props.camera, props.padding);
  // Android creates another Google map, and leaks the old one, whenever a screen is reattached.
  const MapLayer = useIsFocused() ? MeasuredMap : SchematicCover;
  // Android reads userInterfaceStyle only when it creates the map, and cannot remove a circle that
  // was inserted before another child or while the activity was paused.
  const mapKey = [scheme, props.roadClosures?.map(({ id }) => id)].join();
  return (
    <View
      aria-hidden
      style={[styles.container, !props.onGesture && styles.noninteractive]}
      onLayout={handleLayout}
    >
      {size && <MapLayer key={mapKey} {...props} viewport={viewport} size={size} />}
    </View>
  );
}

interface MeasuredMapProps extends MapViewProps {
  viewport: Viewport;
  size: MapSize;
}

function MeasuredMap(props: MeasuredMapProps): ReactNode {
  const { camera, padding, viewport, size, onGesture } = props;
  const heightDp = size.height;
  const { top, right, bottom, left } = padding;
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;
    const timeoutId = setTimeout(() => setIsLoaded(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady]);

  // A padding change cancels the running animation, so it starts a new one.
  useEffect(() => {
    if (!isReady || camera.mode === 'free') return;
    const duration = camera.mode === 'follow' ? FIX_ANIMATION_MS : FIT_ANIMATION_MS;
    mapRef.current?.animateCamera(toNativeCamera(viewport, heightDp), { duration });
  }, [isReady, camera.mode, viewport, heightDp, top, right, bottom, left]);

  return (
    <>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialCamera={toNativeCamera(viewport, heightDp)}
        // Android dereferences a null map if the padding arrives before the map is ready.
        mapPadding={isReady ? padding : undefined}
        userInterfaceStyle={theme.scheme}
        customMapStyle={createGoogleMapStyle(theme.map)}
        // Only `viewport` should turn the map, but without this Apple Maps ignores its heading.
        rotateEnabled={Platform.OS === 'ios'}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsCompass={false}
        showsIndoors={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => setIsLoaded(true)}
        // Apple Maps reports a drag but never sets isGesture.
        onPanDrag={() => onGesture?.()}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && onGesture?.()}
      >
        {isReady && <Overlays {...props} />}
      </MapView>
      {!isLoaded && <SchematicCover {...props} />}
    </>
  );
}

function Overlays(props: MeasuredMapProps): ReactNode {
  const { roadClosures, route, requestPickups, pickup, dropoff, vehicle, viewport } = props;
  const { colors, map } = useTheme();
  return (
    <>
      {roadClosures?.map((closure) => (
        <Fragment key={closure.id}>
          <Circle
            center={toLatLng(closure.location)}
            radius={closure.radiusM}
            fillColor={map.closureFill}
            strokeColor={map.closure}
          />
          <NativeMarker location={closure.location} image={MARKERS.closure} />
          <NativeClosureLabel closure={closure} />
        </Fragment>
      ))}
      <NativeRoute {...route} />
      <NativeLeg path={props.pickupLeg} color={colors.success} />
      <NativeLeg path={props.dropoffLeg} color={colors.danger} />
      {requestPickups && <NativeRequestPickups locations={requestPickups} />}
      {pickup && <NativeMarker location={pickup} image={MARKERS.pickup} />}
      {dropoff && <NativeMarker location={dropoff} image={MARKERS.dropoff} />}
      {vehicle && <NativeVehicleMarker vehicle={vehicle} mapHeadingDeg={viewport.headingDeg} />}
    </>
  );
}

const useStyles = createStyleHook(({ map }) => ({
  container: { ...StyleSheet.absoluteFill, backgroundColor: map.land },
  noninteractive: { pointerEvents: 'none' },
}));
