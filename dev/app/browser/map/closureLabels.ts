import { Marker, type Map as MapLibreMap } from 'maplibre-gl';

import type { RoadClosure } from '@/core/http/generated/types.gen';

/** Writes each closure's label above its marker. Returns the function that removes the labels. */
export function addClosureLabels(map: MapLibreMap, roadClosures: RoadClosure[]): () => void {
  const markers = roadClosures.map(({ label, location }) => {
    const element = document.createElement('div');
    element.dataset.label = label;
    return new Marker({ element, className: 'map-marker closure-label', offset: [0, -26] })
      .setLngLat(location)
      .addTo(map);
  });
  return () => markers.forEach((marker) => marker.remove());
}
