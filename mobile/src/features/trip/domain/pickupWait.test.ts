import { buildTrip, getTimeAfter, moveNorth, PICKUP } from '@test/records';

import waitCases from '../../../../../server/api/testdata/pickup-waits.json';
import { applyQueue } from './applyQueue';

test.each(waitCases)('$name gives the same wait as on the server', (waitCase) => {
  const { arrivalNorthM, expectedWaitSecond } = waitCase;
  const trip = buildTrip();
  const location = moveNorth(PICKUP, arrivalNorthM);
  const command = { tripId: trip.id, action: 'arrive', at: getTimeAfter(0), location };
  const pings = waitCase.pings.map(({ second, northM, accuracyM }) => ({
    ...moveNorth(PICKUP, northM),
    tripId: trip.id,
    accuracyM,
    at: getTimeAfter(second * 1000),
  }));

  const actual = applyQueue(trip, [
    { kind: 'command', command },
    { kind: 'pings', pings },
  ]);

  const expected =
    expectedWaitSecond === null ? undefined : getTimeAfter(expectedWaitSecond * 1000);
  expect(actual.waitStartedAt).toBe(expected);
});
