import { Marker, type Map as MapLibreMap } from 'maplibre-gl';

import type { Stop } from '@/core/http/generated/types.gen';

import { ROUTE_SOURCE } from './mapStyle';

const MIN_LABEL_ZOOM = 13.75;
const MIN_GAP_PX = 4;
/** Leaves room for the attribution that the screens draw along the bottom of the map. */
const BOTTOM_MARGIN_PX = 24;

function doOverlap(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right + MIN_GAP_PX &&
    second.left < first.right + MIN_GAP_PX &&
    first.top < second.bottom + MIN_GAP_PX &&
    second.top < first.bottom + MIN_GAP_PX
  );
}

function isInPaddedArea(map: MapLibreMap, { left, right, top, bottom }: DOMRect): boolean {
  const area = map.getContainer().getBoundingClientRect();
  const { top: topPadding = 0, bottom: bottomPadding = 0 } = map.getPadding();
  return (
    left > area.left &&
    right < area.right &&
    top > area.top + topPadding &&
    bottom < area.bottom - bottomPadding - BOTTOM_MARGIN_PX
  );
}

function coversRoute(map: MapLibreMap, { left, right, top, bottom }: DOMRect): boolean {
  const { x, y } = map.getContainer().getBoundingClientRect();
  const features = map.queryRenderedFeatures([
    [left - x, top - y],
    [right - x, bottom - y],
  ]);
  return features.some(({ source }) => source === ROUTE_SOURCE);
}

/** Shows each label that is whole and covers no marker, route or earlier label. */
function hideCollidingLabels(map: MapLibreMap, labels: HTMLElement[]): void {
  const markers = map.getContainer().querySelectorAll('.map-marker, .map-vehicle');
  const occupiedBoxes = Array.from(markers, (marker) => marker.getBoundingClientRect());
  for (const label of labels) {
    const box = label.getBoundingClientRect();
    const isVisible =
      map.getZoom() >= MIN_LABEL_ZOOM &&
      isInPaddedArea(map, box) &&
      !coversRoute(map, box) &&
      !occupiedBoxes.some((occupiedBox) => doOverlap(box, occupiedBox));
    label.classList.toggle('is-visible', isVisible);
    if (isVisible) occupiedBoxes.push(box);
  }
}

/**
 * Labels the landmarks with DOM markers, because Valhalla's tiles have no names. Returns the
 * function that removes them.
 */
export function addLandmarkLabels(map: MapLibreMap, landmarks: Stop[]): () => void {
  const markers = landmarks.map((landmark) => {
    const element = document.createElement('div');
    element.dataset.label = landmark.label;
    return new Marker({ element, className: 'map-label' }).setLngLat(landmark).addTo(map);
  });
  const updateLabels = (): void =>
    hideCollidingLabels(
      map,
      markers.map((marker) => marker.getElement()),
    );
  const subscriptions = [map.on('moveend', updateLabels), map.on('idle', updateLabels)];
  updateLabels();
  return () => {
    subscriptions.forEach((subscription) => subscription.unsubscribe());
    markers.forEach((marker) => marker.remove());
  };
}
