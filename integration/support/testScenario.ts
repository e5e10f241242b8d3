import { after, before, test } from 'node:test';

import { startDevServer, type ServerProcess } from '../../e2e/support/serverProcesses';
import { APP_STATES, type AppState } from './FakePhone';
import { createDriver, Scenario } from './Scenario';

type ScenarioSteps = (scenario: Scenario) => Promise<void>;

// Each file has its own server, because its tests advance that server's clock.
let server: ServerProcess;
before(async () => {
  server = await startDevServer('');
});
after(() => server.stop());

/** Runs `steps` with a new driver who is online. */
export async function runScenario(appState: AppState, steps: ScenarioSteps): Promise<void> {
  const scenario = new Scenario(server.url, await createDriver(server.url), appState);
  try {
    await scenario.setUp();
    await steps(scenario);
  } finally {
    await scenario.tearDown();
  }
}

/** Defines the test once for the foreground and once for the background. */
export function testScenario(name: string, steps: ScenarioSteps): void {
  for (const appState of APP_STATES) {
    void test(`${name} (${appState})`, () => runScenario(appState, steps));
  }
}
