import type { EarningsBucket } from '@/core/http/generated/types.gen';

import type { Period } from './period';

export interface ChartBar {
  startTime: number;
  netLkr: number;
  tripCount: number;
}

/** Adds up the buckets that start in the `durationMs` from `startTime`. */
export function sumBuckets(
  buckets: EarningsBucket[],
  startTime: number,
  durationMs: number,
): ChartBar {
  const bar = { startTime, netLkr: 0, tripCount: 0 };
  for (const bucket of buckets) {
    const offsetMs = Date.parse(bucket.startsAt) - startTime;
    if (offsetMs < 0 || offsetMs >= durationMs) continue;
    bar.netLkr += bucket.netLkr;
    bar.tripCount += bucket.tripCount;
  }
  return bar;
}

/** Returns a bar for every hour or day of `period`, also for those without a trip. */
export function buildChartBars(period: Period, buckets: EarningsBucket[]): ChartBar[] {
  const { startTime, endTime, bucketMs } = period;
  return Array.from({ length: (endTime - startTime) / bucketMs }, (_, index) =>
    sumBuckets(buckets, startTime + index * bucketMs, bucketMs),
  );
}

/**
 * Returns the bar with trips that is nearest to `widthFraction` (0 to 1) of the chart. A month's
 * bars are narrower than a thumb, so a touch need not be exact.
 */
export function findNearestBar(bars: ChartBar[], widthFraction: number): ChartBar | undefined {
  const position = widthFraction * bars.length;
  return bars
    .map((bar, index) => ({ bar, distance: Math.abs(index + 0.5 - position) }))
    .filter(({ bar }) => bar.tripCount > 0)
    .sort((first, second) => first.distance - second.distance)[0]?.bar;
}
