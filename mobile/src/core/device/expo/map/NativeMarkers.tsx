import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, Platform } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';

import type { Location, RoadClosure } from '@/core/http/generated/types.gen';

import { MAX_REQUEST_PICKUPS, type MapVehicle } from '../../mapView';
import { CLOSURE_LABEL_SIZE, ClosureLabel } from './ClosureLabel';
import { getVehicleMarker, MARKERS, type MarkerImage } from './markers';
import { FIX_ANIMATION_MS, toLatLng } from './nativeCamera';

const COMMON_PROPS = { anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false };

const UNUSED_MARKER_LOCATION = { lat: 0, lng: 0 };

interface NativeMarkerProps {
  location: Location;
  image: MarkerImage;
}

export function NativeMarker({ location, image }: NativeMarkerProps): ReactNode {
  return <Marker {...COMMON_PROPS} coordinate={toLatLng(location)} image={image.source} />;
}

export function NativeClosureLabel({ closure }: { closure: RoadClosure }): ReactNode {
  return (
    <Marker
      {...COMMON_PROPS}
      coordinate={toLatLng(closure.location)}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{ x: 0.5, y: 1 }}
      centerOffset={{ x: 0, y: -CLOSURE_LABEL_SIZE.height / 2 }}
    >
      <ClosureLabel label={closure.label} />
    </Marker>
  );
}

/**
 * Every marker stays mounted and is hidden when unused, since Android loses track of the child
 * before which another is inserted.
 */
export function NativeRequestPickups({ locations }: { locations: Location[] }): ReactNode {
  return Array.from({ length: MAX_REQUEST_PICKUPS }, (_, index) => (
    <Marker
      key={index}
      {...COMMON_PROPS}
      coordinate={toLatLng(locations[index] ?? UNUSED_MARKER_LOCATION)}
      image={MARKERS.pickup.source}
      opacity={index < locations.length ? 1 : 0}
    />
  ));
}

interface NativeVehicleMarkerProps {
  vehicle: MapVehicle;
  mapHeadingDeg: number;
}

export function NativeVehicleMarker({
  vehicle,
  mapHeadingDeg,
}: NativeVehicleMarkerProps): ReactNode {
  const { lat, lng } = vehicle.location;
  const markerRef = useRef<MapMarker>(null);
  // A new `coordinate` would make the marker jump, so only the animation moves it.
  const [initialCoordinate] = useState(toLatLng(vehicle.location));
  const targetRef = useRef(vehicle.location);

  useEffect(() => {
    // Also skips the mount, when Android may not have created the marker to animate.
    if (targetRef.current.lat === lat && targetRef.current.lng === lng) return;
    targetRef.current = { lat, lng };
    markerRef.current?.animateMarkerToCoordinate(toLatLng({ lat, lng }), FIX_ANIMATION_MS);
  }, [lat, lng]);

  const { source } = getVehicleMarker(vehicle);
  const rotationDeg = vehicle.headingDeg - mapHeadingDeg;
  const markerProps = { ...COMMON_PROPS, coordinate: initialCoordinate, zIndex: 1 };

  // Apple Maps cannot rotate an image marker, and Android clips a marker that holds a view.
  return Platform.OS === 'ios' ? (
    <Marker ref={markerRef} {...markerProps}>
      <Image source={source} style={{ transform: [{ rotate: `${rotationDeg}deg` }] }} />
    </Marker>
  ) : (
    <Marker ref={markerRef} {...markerProps} image={source} rotation={rotationDeg} />
  );
}
