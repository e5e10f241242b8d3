const BASIS_POINTS_PER_UNIT = 10_000;

export interface FareSplit {
  commissionLkr: number;
  netLkr: number;
}

/** Splits a fare as the server does: in whole basis points, rounding the commission half up. */
export function splitFare(fareLkr: number, commissionRate: number): FareSplit {
  const basisPoints = Math.round(commissionRate * BASIS_POINTS_PER_UNIT);
  const commissionLkr = Math.round((fareLkr * basisPoints) / BASIS_POINTS_PER_UNIT);
  return { commissionLkr, netLkr: fareLkr - commissionLkr };
}
