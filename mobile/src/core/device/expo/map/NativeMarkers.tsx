import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, Platform } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';

import type { Location } from '@/core/http/generated/types.gen';

import type { MapVehicle } from '../../mapView';
import { getVehicleMarker, type MarkerImage } from './markers';
import { FIX_ANIMATION_MS, toLatLng } from './nativeCamera';

const COMMON_PROPS = { anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false };

interface NativeMarkerProps {
  location: Location;
  image: MarkerImage;
}

export function NativeMarker({ location, image }: NativeMarkerProps): ReactNode {
  return <Marker {...COMMON_PROPS} coordinate={toLatLng(location)} image={image.source} />;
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
