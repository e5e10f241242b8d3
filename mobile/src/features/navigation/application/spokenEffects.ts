import type { TFunction } from 'i18next';

import type { ClosureWarning } from '../domain/closureWarnings';
import type { ClosureEffect } from '../domain/closureWatch';
import type { AnnounceEffect, DepartEffect, NavigationEffect } from '../domain/effects';
import { THRESHOLDS } from '../domain/thresholds';
import { describeDistance, describeStep } from './instructions';
import type { Leg } from './itinerary';

const COMPASS_DIRECTIONS = ['north', 'east', 'south', 'west'] as const;

export type SpokenEffect =
  | NavigationEffect
  | ClosureEffect
  /** The arrival at a stop that lies `distanceM` from the nearest road. */
  | { type: 'roadEnd'; distanceM: number }
  | { type: 'noWayRound' };

/** Returns the sentence to speak for `effect`. */
export function describeEffect(t: TFunction, effect: SpokenEffect, leg: Leg): string {
  switch (effect.type) {
    case 'depart':
      return describeDeparture(t, effect, leg);
    case 'announce':
      return describeAnnouncement(t, effect, leg);
    case 'arrive':
      return t(`navigation.speech.arrived.${leg}`);
    case 'roadEnd':
      return t(`navigation.speech.roadEnd.${leg}`, {
        distance: describeDistance(t, effect.distanceM),
      });
    case 'closure':
      return describeClosure(t, effect);
    case 'diversion':
      return effect.addedMin > 0
        ? t('navigation.speech.diversion', { count: effect.addedMin })
        : t('navigation.speech.shortDiversion');
    case 'reroute':
    case 'gpsLost':
    case 'noWayRound':
      return t(`navigation.speech.${effect.type}`);
  }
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
  const { phase, step, thenSteps, distanceM } = effect;
  const sentence = t(`navigation.speech.${phase}`, {
    instruction: describeStep(t, step, leg),
    distance: describeDistance(t, distanceM),
  });
  const thenSentences = thenSteps.map((thenStep, index) => {
    const gapM = (thenSteps[index - 1] ?? step).distanceM;
    const key = gapM > THRESHOLDS.announcement.thenDistanceM ? 'thenAhead' : 'then';
    return t(`navigation.speech.${key}`, {
      instruction: describeStep(t, thenStep, leg),
      distance: describeDistance(t, gapM),
    });
  });
  return [sentence, ...thenSentences].join(' ');
}

function describeClosure(t: TFunction, { closure, kind, distanceM }: ClosureWarning): string {
  const { label } = closure;
  return kind === 'ahead'
    ? t('navigation.speech.closure.ahead', { label, distance: describeDistance(t, distanceM) })
    : t(`navigation.speech.closure.${kind}`, { label });
}
