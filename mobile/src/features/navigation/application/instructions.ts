import type { TFunction } from 'i18next';

import type { RouteStep } from '@/core/http/generated/types.gen';

import type { AnnounceEffect, DepartEffect, NavigationEffect } from '../domain/effects';
import type { Leg } from './itinerary';

const COMPASS_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;

/** Words a step for the banner and for speech, in the language of `t`. */
export function describeStep(t: TFunction, step: RouteStep, leg: Leg): string {
  const { maneuver, roadName: road, roundaboutExit: exit } = step;
  if (maneuver === 'arrive') return t(`navigation.arrive.${leg}`);
  const key = maneuver === 'roundabout' && exit ? 'roundaboutExit' : maneuver;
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

function describeDeparture(t: TFunction, effect: DepartEffect, leg: Leg): string {
  const direction = COMPASS_DIRECTIONS[Math.round(effect.bearingDeg / 90)] ?? 'north';
  return t('navigation.speech.depart', {
    direction: t(`navigation.speech.direction.${direction}`),
    distance: describeDistance(t, effect.distanceM),
    instruction: describeStep(t, effect.step, leg),
  });
}

function describeAnnouncement(t: TFunction, effect: AnnounceEffect, leg: Leg): string {
  const { phase, step, thenStep, distanceM } = effect;
  const values = {
    instruction: describeStep(t, step, leg),
    distance: describeDistance(t, distanceM),
  };
  if (!thenStep) return t(`navigation.speech.${phase}`, values);
  const nextInstruction = describeStep(t, thenStep, leg);
  return t(`navigation.speech.${phase}Then`, { ...values, nextInstruction });
}

/** Returns the sentence to speak for `effect`. */
export function describeEffect(t: TFunction, effect: NavigationEffect, leg: Leg): string {
  switch (effect.type) {
    case 'depart':
      return describeDeparture(t, effect, leg);
    case 'announce':
      return describeAnnouncement(t, effect, leg);
    case 'reroute':
      return t('navigation.speech.reroute');
    case 'arrive':
      return t(`navigation.speech.arrived.${leg}`);
  }
}
