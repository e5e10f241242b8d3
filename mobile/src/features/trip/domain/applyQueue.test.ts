import { buildTrip, getTimeAfter, PICKUP } from '@test/records';

import transitionCases from '../../../../../server/api/testdata/trip-transitions.json';
import { applyQueue } from './applyQueue';

const MINUTE_MS = 60_000;

function applyActions(trip, timedActions) {
  const entries = timedActions.map(({ action, minute }, sequence) => ({
    kind: 'command',
    sequence,
    command: { tripId: trip.id, action, at: getTimeAfter(minute * MINUTE_MS), location: PICKUP },
  }));
  return applyQueue(trip, entries);
}

function cancelTrip(trip, { by: cancelledBy, minute }) {
  const timestamps = { ...trip.timestamps, cancelled: getTimeAfter(minute * MINUTE_MS) };
  return { ...trip, state: 'cancelled', cancelledBy, commissionLkr: 0, netLkr: 0, timestamps };
}

test.each(transitionCases)('$name ends as on the server', (transitionCase) => {
  const { confirmed, cancellation, queued, expected } = transitionCase;
  const confirmedTrip = applyActions(buildTrip(), confirmed);
  const serverTrip = cancellation ? cancelTrip(confirmedTrip, cancellation) : confirmedTrip;

  const { state, cancelledBy, commissionLkr, netLkr } = applyActions(serverTrip, queued);

  expect({ state, cancelledBy, commissionLkr, netLkr }).toEqual(expected);
});
