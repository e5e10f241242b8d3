import { useQuery } from '@tanstack/react-query';
import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useMemo, useRef, useState, type CSSProperties, type ReactNode } from 'react';

import { getVehicleMarker, MARKERS } from '@/core/device/expo/map/markers';
import { TOWN_VIEWPORT } from '@/core/device/expo/map/viewport';
import { MAX_REQUEST_PICKUPS, type MapViewProps } from '@/core/device/mapView';
import type { Stop } from '@/core/http/generated/types.gen';
import { useTheme } from '@/core/theme/useTheme';

import { getRouteKind } from './BlankMapView';
import { addClosureLabels } from './closureLabels';
import { addLandmarkLabels } from './landmarkLabels';
import { MAP_CSS } from './mapCss';
import { MapMarker } from './MapMarker';
import { createMapStyle } from './mapStyle';
import { FOLLOW_DURATION_MS, toMapLibreZoom, useMapCamera } from './useMapCamera';

interface FakeMapViewProps extends MapViewProps {
  valhallaUrl: string;
  loadLandmarks: () => Promise<Stop[]>;
}

/** Draws Valhalla's road graph with MapLibre, in place of the phone's own map. */
export function FakeMapView({ valhallaUrl, loadLandmarks, ...props }: FakeMapViewProps): ReactNode {
  const { route, pickupLeg, dropoffLeg, roadClosures, onGesture } = props;
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const { data: landmarks } = useQuery({
    queryKey: ['devLandmarks'],
    queryFn: loadLandmarks,
    staleTime: Infinity,
  });
  const mapStyle = useMemo(
    () => createMapStyle(theme, valhallaUrl, { route, pickupLeg, dropoffLeg, roadClosures }),
    [theme, valhallaUrl, route, pickupLeg, dropoffLeg, roadClosures],
  );

  useEffect(() => {
    const newMap = createMap(containerRef.current as HTMLDivElement);
    void newMap.once('style.load', () => setMap(newMap));
    return () => newMap.remove();
  }, []);

  // MapLibre applies only the difference from the previous style.
  useEffect(() => void map?.setStyle(mapStyle, { validate: false }), [map, mapStyle]);
  useEffect(() => map && landmarks && addLandmarkLabels(map, landmarks), [map, landmarks]);
  useEffect(() => map && roadClosures && addClosureLabels(map, roadClosures), [map, roadClosures]);

  const style = {
    '--label-color': theme.map.label,
    '--land-color': theme.map.land,
    '--closure-color': theme.colors.danger,
    '--closure-text-color': theme.colors.onDanger,
    background: theme.map.land,
    pointerEvents: onGesture ? 'auto' : 'none',
  } as CSSProperties;

  return (
    <div
      ref={containerRef}
      className="fake-map"
      style={style}
      aria-hidden
      data-route={getRouteKind(route)}
    >
      <style>{MAP_CSS}</style>
      {map && <MapContent map={map} {...props} />}
    </div>
  );
}

/** The container has `data-idle` while the map has nothing left to load or draw. */
function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: { version: 8, transition: { duration: 0 }, sources: {}, layers: [] },
    center: TOWN_VIEWPORT.center,
    zoom: toMapLibreZoom(TOWN_VIEWPORT.zoom),
    maxPitch: 0,
    attributionControl: false,
  });
  map.on('render', () => container.removeAttribute('data-idle'));
  map.on('idle', () => container.toggleAttribute('data-idle', map.getLayersOrder().length > 0));
  return map;
}

function MapContent({
  map,
  camera,
  padding,
  vehicle,
  pickup,
  dropoff,
  requestPickups,
  roadClosures,
  onGesture,
}: MapViewProps & { map: MapLibreMap }): ReactNode {
  useMapCamera(map, camera, padding);

  // Only a movement that the driver caused has an original event.
  useEffect(
    () => map.on('movestart', ({ originalEvent }) => originalEvent && onGesture?.()).unsubscribe,
    [map, onGesture],
  );

  return (
    <>
      {roadClosures?.map(({ id, location }) => (
        <MapMarker key={id} map={map} image={MARKERS.closure} location={location} />
      ))}
      {requestPickups?.slice(0, MAX_REQUEST_PICKUPS).map((location, index) => (
        <MapMarker key={index} map={map} image={MARKERS.pickup} location={location} />
      ))}
      {pickup && <MapMarker map={map} image={MARKERS.pickup} location={pickup} />}
      {dropoff && <MapMarker map={map} image={MARKERS.dropoff} location={dropoff} />}
      {vehicle && (
        <MapMarker
          map={map}
          image={getVehicleMarker(vehicle)}
          location={vehicle.location}
          headingDeg={vehicle.headingDeg}
          moveDurationMs={FOLLOW_DURATION_MS}
        />
      )}
    </>
  );
}
