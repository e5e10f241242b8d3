import type { TFunction } from 'i18next';

import type { RouteStep } from '@/core/http/generated/types.gen';

import type { AnnounceEffect, NavigationEffect } from '../domain/effects';
import type { Leg } from './itinerary';

/** Words a step for the banner and for speech, in the language of `t`. */
export function describeStep(t: TFunction, step: RouteStep, leg: Leg): string {
  const { maneuver, roadName: road, roundaboutExit: exit } = step;
  if (maneuver === 'arrive') return t(`navigation.arrive.${leg}`);
  const key = maneuver === 'roundabout' && exit ? 'roundaboutExit' : maneuver;
  return t(`navigation.maneuver.${key}.${road ? 'named' : 'unnamed'}`, { road, exit });
}

function roundSpokenDistance(distanceM: number): number {
  const incrementM = distanceM < 100 ? 10 : 50;
  return Math.round(distanceM / incrementM) * incrementM;
}

function describeAnnouncement(t: TFunction, effect: AnnounceEffect, leg: Leg): string {
  const { phase, step, thenStep, distanceM } = effect;
  const values = {
    instruction: describeStep(t, step, leg),
    meters: roundSpokenDistance(distanceM),
  };
  if (!thenStep) return t(`navigation.speech.${phase}`, values);
  const nextInstruction = describeStep(t, thenStep, leg);
  return t(`navigation.speech.${phase}Then`, { ...values, nextInstruction });
}

/** Returns the sentence to speak for `effect`. */
export function describeEffect(t: TFunction, effect: NavigationEffect, leg: Leg): string {
  switch (effect.type) {
    case 'announce':
      return describeAnnouncement(t, effect, leg);
    case 'reroute':
      return t('navigation.speech.reroute');
    case 'arrive':
      return t(`navigation.speech.arrived.${leg}`);
  }
}
