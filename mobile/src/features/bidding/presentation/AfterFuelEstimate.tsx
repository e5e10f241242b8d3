import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideRequest, Route } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { estimateFuelCostLkr } from '@/core/money/fuel';
import { usePreference } from '@/features/settings/application/preferencesService';
import { Text } from '@/shared/components/Text';

import { UNKNOWN_AMOUNT } from './NetFare';

/** The median ratio of road distance to straight-line distance in the town. */
const ROAD_DISTANCE_RATIO = 1.7;

interface AfterFuelEstimateProps {
  request: RideRequest;
  pickupRoute: Route | undefined;
  netLkr: number | null;
}

export function AfterFuelEstimate({
  request,
  pickupRoute,
  netLkr,
}: AfterFuelEstimateProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const fuelCost = usePreference('fuelCost');
  if (!fuelCost) return null;

  const pickupKm = pickupRoute?.distanceKm ?? (request.pickupDistanceKm ?? 0) * ROAD_DISTANCE_RATIO;
  const fuelLkr = estimateFuelCostLkr(pickupKm + request.distanceKm, fuelCost);
  const amount = netLkr === null ? UNKNOWN_AMOUNT : formatMoney(netLkr - fuelLkr);

  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('alert.afterFuel', { amount })}
    </Text>
  );
}
