import { zManeuver } from '@/core/http/generated/zod.gen';
import { i18n, LANGUAGES } from '@/core/i18n/i18n';

import { describeStep } from './instructions';
import { describeEffect, type SpokenEffect } from './spokenEffects';

const t = i18n.getFixedT('en');

function buildStep(maneuver, overrides = {}) {
  return {
    maneuver,
    roadName: '',
    text: '',
    distanceM: 0,
    lat: 0,
    lng: 0,
    polylineIndex: 0,
    ...overrides,
  };
}

test.each([
  ['Turn left', buildStep('left')],
  ['Turn left onto A9', buildStep('left', { roadName: 'A9' })],
  ['Turn left to stay on A9', buildStep('left', { roadName: 'A9', isSameRoad: true })],
  ['At the roundabout, take exit 2', buildStep('roundabout', { roundaboutExit: 2 })],
  ['Enter the roundabout', buildStep('roundabout')],
  ['Stop at the drop-off', buildStep('arrive', { roadName: 'A9' })],
])('a step reads "%s"', (expected, step) => {
  expect(describeStep(t, step, 'dropoff')).toBe(expected);
});

test.each(LANGUAGES)('each maneuver has its own wording in %s', (language) => {
  const maneuvers = zManeuver.out.unwrap().options;
  const texts = maneuvers.map((maneuver) =>
    describeStep(i18n.getFixedT(language), buildStep(maneuver), 'pickup'),
  );

  expect(new Set(texts).size).toBe(maneuvers.length);
});

test.each([
  [60, 'Then: Turn right.'],
  [190, 'Then in 200 metres: Turn right.'],
])('a second turn after %i m is spoken with the first', (distanceM, expected) => {
  const effect = {
    type: 'announce',
    phase: 'ahead',
    distanceM: 212,
    step: buildStep('left', { distanceM }),
    thenSteps: [buildStep('right')],
  } satisfies SpokenEffect;

  expect(describeEffect(t, effect, 'pickup')).toBe(`In 200 metres: Turn left. ${expected}`);
});

test.each([
  ['Head north. In 600 metres: Turn left.', 350, 612],
  ['Head east. In 1000 metres: Turn left.', 50, 1020],
  ['Head west. In 1.3 kilometres: Turn left.', 270, 1290],
])('a departure reads "%s"', (expected, bearingDeg, distanceM) => {
  const effect = { type: 'depart', bearingDeg, distanceM, step: buildStep('left') } as const;

  expect(describeEffect(t, effect, 'pickup')).toBe(expected);
});
