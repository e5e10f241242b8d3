import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '@/core/theme/colors';

function createColorRule(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Keeps the names of landmarks, by which drivers navigate, and hides their competing icons. */
export function createGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.land),
    createColorRule('road', 'geometry.fill', colors.street),
    createColorRule('road', 'geometry.stroke', colors.streetCasing),
    createColorRule('road.highway', 'geometry', colors.mainRoad),
    createColorRule('water', 'geometry', colors.water),
    { featureType: 'all', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
}
