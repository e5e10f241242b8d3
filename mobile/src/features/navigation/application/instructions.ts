import type { TFunction } from 'i18next';

import type { RouteStep } from '@/core/http/generated/types.gen';

import type { Leg } from './itinerary';

/** Words a step for the banner and for speech, in the language of `t`. */
export function describeStep(t: TFunction, step: RouteStep, leg: Leg): string {
  const { maneuver, roadName: road, roundaboutExit: exit } = step;
  if (maneuver === 'arrive') return t(`navigation.arrive.${leg}`);
  const key = maneuver === 'roundabout' && exit ? 'roundaboutExit' : maneuver;
  if (step.isSameRoad && road) {
    const instruction = t(`navigation.maneuver.${key}.unnamed`, { exit });
    return t('navigation.speech.stayOn', { instruction, road });
  }
  return t(`navigation.maneuver.${key}.${road ? 'named' : 'unnamed'}`, { road, exit });
}

/** Words a distance for speech. */
export function describeDistance(t: TFunction, distanceM: number): string {
  const incrementM = distanceM < 100 ? 10 : 50;
  const roundedM = Math.round(distanceM / incrementM) * incrementM;
  return roundedM > 1000
    ? t('navigation.speech.kilometers', { value: Math.round(roundedM / 100) / 10 })
    : t('navigation.speech.meters', { value: roundedM });
}
