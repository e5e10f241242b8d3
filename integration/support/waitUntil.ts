import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const DEFAULT_TIMEOUT_MS = 30_000;
const ASSERTION_TIMEOUT_MS = 4000;

export type Condition = () => unknown;

/** Polls `condition`, which may be asynchronous, until its result is truthy. */
export async function waitUntil(
  condition: Condition,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Repeats `runAssertions` until it passes. After the timeout, it fails with its own error. */
export async function retryAssertions(runAssertions: () => Promise<void>): Promise<void> {
  const hasPassed = (): Promise<boolean> =>
    runAssertions().then(
      () => true,
      () => false,
    );
  await waitUntil(hasPassed, ASSERTION_TIMEOUT_MS).catch(runAssertions);
}
