import { replyWith } from '@test/FakeServer';
import { flushPromises, launchApp } from '@test/launchApp';
import { buildFix, buildTrip, PICKUP } from '@test/records';
import fc from 'fast-check';

const ACTIONS = ['arrive', 'start', 'complete'] as const;
/** The active trip's state after each number of actions. */
const ACTIVE_STATES = ['to_pickup', 'arrived', 'in_progress', undefined];

/** Drives the whole app through one trip, on a network and a phone that fail on demand. */
async function createSimulation() {
  let app = await launchApp({ serverState: { trip: buildTrip() } });
  let actionCount = 0;
  const { server } = app;
  server.setHandler(/verify$/, () => replyWith({ token: 'new token', isNewDriver: false }));

  function restoreNetwork() {
    server.isLosingReplies = false;
    server.setReachable(true);
  }

  const operations = {
    sendNextCommand: () => {
      app.phone.sendFix(buildFix(PICKUP));
      if (actionCount < ACTIONS.length) app.services.trip.sendCommand(ACTIONS[actionCount++]);
    },
    restoreNetwork,
    cutNetwork: () => server.setReachable(false),
    loseReplies: () => (server.isLosingReplies = true),
    passRetryInterval: () => jest.advanceTimersByTimeAsync(5_000),
    restartApp: async () => (app = await app.restart()),
    setClockBack: () => {
      jest.setSystemTime(Date.now() - 600_000);
      server.clockOffsetMs += 600_000;
    },
    renewSession: () => {
      app.services.auth.expireSession();
      restoreNetwork();
      return app.services.auth.verifyCode('+94771234567', '123456');
    },
  };

  async function runOperation(name) {
    await operations[name]();
    await flushPromises();
  }

  return {
    server,
    operationNames: Object.keys(operations),
    runOperation,
    getExpectedState: () => ACTIVE_STATES[actionCount],
    getActualState: () => app.services.trip.getActiveTrip()?.state,
  };
}

async function checkScripts(checkScript) {
  const { operationNames } = await createSimulation();
  const scripts = fc.array(fc.constantFrom(...operationNames), { maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(scripts, checkScript), { seed: 1, numRuns: 50 });
}

test("through every failure the screen shows the state of the driver's last command", () =>
  checkScripts(async (script) => {
    const { runOperation, getActualState, getExpectedState } = await createSimulation();

    for (const name of script) {
      await runOperation(name);
      expect(getActualState()).toBe(getExpectedState());
    }
  }));

test('after any failures the server records the trip as completed', () =>
  checkScripts(async (script) => {
    const { server, runOperation } = await createSimulation();
    const ending = [...ACTIONS.map(() => 'sendNextCommand'), 'restoreNetwork'];

    for (const name of [...script, ...ending]) await runOperation(name);

    expect(server.trip.state).toBe('completed');
  }));
