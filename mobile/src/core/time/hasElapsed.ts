/**
 * Reports whether `durationMs` has passed since `startedAt`, a value of Date.now(). The monotonic
 * clock is no substitute, since it stops while the phone sleeps. A clock that was set back counts
 * as elapsed time, so that it cannot stall the caller.
 */
export function hasElapsed(startedAt: number, durationMs: number): boolean {
  return Math.abs(Date.now() - startedAt) >= durationMs;
}
