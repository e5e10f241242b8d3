import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { APP_STATES } from './support/FakePhone';
import { Interleaving } from './support/Interleaving';
import { runScenario } from './support/testScenario';
import { retryAssertions } from './support/waitUntil';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);

/** `names` are methods of Interleaving. */
function generateStep(names) {
  return fc.record({
    name: fc.constantFrom(...names),
    index: fc.constantFrom(0, 0, 0, 1, 2),
    // False lets the next step race with the app's calls.
    isAwaited: fc.constantFrom(true, true, true, false),
  });
}

const TRIP_STEPS = [
  ['endOutage'],
  ['advanceTime'],
  ['goOnline'],
  ['sendRequest'],
  ['submitBid'],
  ['acceptBid', 'acceptBid', 'acceptRivalBid', 'cancelRequest', 'withdrawBid', 'submitBid'],
  ['sendTripCommand', 'sendTripCommand', 'cancelRequest'],
  ['sendTripCommand', 'sendTripCommand', 'sendTripCommand', 'cancelTripAsDriver'],
  ['sendTripCommand', 'sendTripCommand', 'sendTripCommand', 'cancelTripAsOperator'],
];
const FAULT_STEPS = ['startOutage', 'loseResponse', 'dropSocket', 'resetConnections', 'restartApp'];
const OTHER_STEPS = [
  'goOffline',
  'deliverLateOffline',
  'blockAndUnblock',
  'changeSettings',
  'requestResync',
];

const anyStepArbitrary = fc.oneof(
  generateStep(FAULT_STEPS),
  generateStep([...new Set(TRIP_STEPS.flat()), ...OTHER_STEPS]),
);

/** Three trips, with any other steps between two of theirs. Wholly random steps would rarely reach a trip. */
const stepsArbitrary = fc
  .tuple(
    ...[...TRIP_STEPS, ...TRIP_STEPS, ...TRIP_STEPS].flatMap((names) => [
      generateStep(names),
      fc.oneof(fc.constant([]), fc.array(anyStepArbitrary, { maxLength: 2 })),
    ]),
  )
  .map((steps) => steps.flat());

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

/** Gives a silently dropped socket the time to be noticed. */
async function settleLink(scenario) {
  await scenario.waitUntilIdle();
  scenario.link.endOutage();
  await scenario.advanceTime(40);
  await scenario.waitUntilIdle();
  // An offline driver's app does nothing in the background.
  if (scenario.availability.status === 'offline') scenario.phone.setAppState('foreground');
  await scenario.restoreSignal();
}

async function assertStatesMatch(scenario, { hasChosenOnline }) {
  const { account, trip } = scenario.phone.services;
  const snapshot = await scenario.getSnapshot();
  const actual = {
    phase: scenario.availability.phase,
    baseFareLkr: account.store.getState().settings.baseFareLkr,
    requestIds: scenario.bidding.isAcceptingRequests
      ? listSortedIds(scenario.bidding.openRequests)
      : [],
    bidIds: scenario.bidding.activeBids.map(({ openBid, write }) => write ?? openBid.id).sort(),
    trip: [trip.getActiveTrip()?.id, trip.getActiveTrip()?.state],
  };
  const expected = {
    phase: snapshot.driver.online ? 'online' : 'offline',
    baseFareLkr: snapshot.settings.baseFareLkr,
    requestIds: listSortedIds(snapshot.openRequests),
    bidIds: listSortedIds(snapshot.openBids),
    trip: [snapshot.activeTrip?.id, snapshot.activeTrip?.state],
  };
  if (!hasChosenOnline) expected.phase = snapshot.activeTrip ? 'going_offline' : 'offline';
  assert.deepEqual(actual, expected);
  assert.equal(snapshot.driver.online, expected.phase !== 'offline');
}

function fetchRequestDetails({ passenger }, { requests }) {
  return Promise.all(
    requests.map(async ({ id }) => (await passenger.getRequest({ path: { id } })).data),
  );
}

/** Returns the message that the driver's bid on a request calls for, unless it is open, withdrawn or won. */
function getExpectedMessages({ request, bids, trip }, driverId) {
  const statuses = bids.filter((bid) => bid.driverId === driverId).map(({ status }) => status);
  const name = request.passengerFirstName;
  if (statuses.includes('expired')) return [`${name} didn’t answer in time.`];
  if (!statuses.includes('lost')) return [];
  return [trip ? `${name} chose another driver.` : `${name} cancelled the request.`];
}

function assertOutcomesAnnouncedOnce({ phone, driver }, { driverCancelledTripIds }, details) {
  const wonTrips = details.map(({ trip }) => trip).filter((trip) => trip?.driverId === driver.id);
  const listMessages = (pattern) => phone.messages.filter((message) => pattern.test(message));
  const countSounds = (sound) => phone.sounds.filter((played) => played === sound).length;
  const unseenWinCount = listMessages(/accepted your bid, but/).length;
  const actual = {
    messages: listMessages(/didn’t answer|chose another|cancelled the request/).sort(),
    winCount: countSounds('win') + unseenWinCount,
    cancellationCount: countSounds('cancellation') + unseenWinCount,
  };
  const expected = {
    messages: details.flatMap((detail) => getExpectedMessages(detail, driver.id)).sort(),
    winCount: wonTrips.length,
    cancellationCount: wonTrips.filter(
      ({ id, state }) => state === 'cancelled' && !driverCancelledTripIds.includes(id),
    ).length,
  };
  assert.deepEqual(actual, expected);
}

/** Returns the messages that are true of a request, and that the driver gets only in some interleavings. */
function listOptionalMessages({ request, trip }, driverId) {
  const { passengerFirstName: name, dropoff, status } = request;
  const isWonThenCancelled = trip?.driverId === driverId && trip.state === 'cancelled';
  return [
    status !== 'open' && `No longer available: ${name}’s hire to ${dropoff.label}.`,
    isWonThenCancelled && `${name} accepted your bid, but the hire was then cancelled.`,
  ].filter(Boolean);
}

function assertOptionalMessagesTrue({ phone, driver }, details) {
  const actual = phone.messages.filter((text) => /No longer|accepted your bid, but/.test(text));
  const expected = details
    .flatMap((detail) => listOptionalMessages(detail, driver.id))
    .filter((message) => actual.includes(message));
  assert.deepEqual(actual.sort(), expected.sort());
}

function assertRequestsRangOnce({ phone }) {
  assert.deepEqual(phone.alertedRequestIds, [...new Set(phone.alertedRequestIds)]);
}

/** Fails if `runStep` takes a driver offline who did not choose that, and plays no sound. */
async function assertOfflineAnnounced(scenario, interleaving, runStep) {
  const { sounds } = scenario.phone;
  const soundCount = sounds.length;
  const wasOnline = scenario.availability.status === 'online';
  await runStep();
  if (wasOnline && interleaving.hasChosenOnline && scenario.availability.status === 'offline') {
    assert.ok(sounds.slice(soundCount).includes('offline'), 'The driver went offline silently.');
  }
}

async function runSteps(scenario, steps) {
  const interleaving = new Interleaving(scenario);
  for (const { name, index, isAwaited } of steps) {
    await assertOfflineAnnounced(scenario, interleaving, async () => {
      await interleaving[name](index);
      if (isAwaited) await scenario.waitUntilIdle();
    });
  }
  await assertOfflineAnnounced(scenario, interleaving, () => settleLink(scenario));

  // An event may still be on its way.
  await retryAssertions(async () => {
    await assertStatesMatch(scenario, interleaving);
    const details = await fetchRequestDetails(scenario, interleaving);
    assertOutcomesAnnouncedOnce(scenario, interleaving, details);
    assertOptionalMessagesTrue(scenario, details);
    assertRequestsRangOnce(scenario);
  });
}

for (const appState of APP_STATES) {
  test(`after any interleaving the app equals the server, and has announced each outcome once (${appState})`, () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, (steps) =>
        runScenario(appState, (scenario) => runSteps(scenario, steps)),
      ),
      // Scheduling is not reproducible, so shrinking would mislead.
      {
        seed: SEED + APP_STATES.indexOf(appState),
        numRuns: RUN_COUNT,
        endOnFailure: true,
        unbiased: true,
      },
    ));
}
