/**
 * Reports whether `durationMs` has passed since `startedAt`, a value of Date.now(). A clock that
 * was set back counts as elapsed time, so that it cannot stall the caller. Where ending early does
 * harm, use the device's monotonic clock.
 */
export function hasElapsed(startedAt: number, durationMs: number): boolean {
  return Math.abs(Date.now() - startedAt) >= durationMs;
}
