/** The server blocks a driver at this many cancellations within the window. */
export const CANCELLATION_LIMIT = 5;

const CANCELLATION_WINDOW_MS = 24 * 3_600_000;

export function countRecentCancellations(cancellationTimes: string[], now: number): number {
  return cancellationTimes.filter((time) => now - Date.parse(time) < CANCELLATION_WINDOW_MS).length;
}

export function isNextCancellationBlocking(cancellationCount: number): boolean {
  return cancellationCount + 1 >= CANCELLATION_LIMIT;
}
