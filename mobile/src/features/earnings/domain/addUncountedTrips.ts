import type { CommissionBalance, Trip } from '@/core/http/generated/types.gen';

export interface LocalBalance extends CommissionBalance {
  /** The part of `commissionLkr` that the server's figures lack. */
  uncountedLkr: number;
}

/**
 * Adds the commission of the phone's trips that `balance` does not include. The sync queue cannot
 * tell which: an acknowledgement may be lost, or be newer than `balance`.
 */
export function addUncountedTrips(balance: CommissionBalance, localTrips: Trip[]): LocalBalance {
  const uncountedLkr = localTrips
    .filter(({ id, state }) => state === 'completed' && !balance.latestTripIds.includes(id))
    .reduce((sumLkr, trip) => sumLkr + trip.commissionLkr, 0);
  return {
    ...balance,
    commissionLkr: balance.commissionLkr + uncountedLkr,
    balanceLkr: balance.balanceLkr + uncountedLkr,
    uncountedLkr,
  };
}
