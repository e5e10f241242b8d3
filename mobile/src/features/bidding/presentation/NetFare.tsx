import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/formatters';
import { splitFare } from '@/core/money/commission';
import { estimateFuelCostLkr } from '@/core/money/fuel';
import { usePreference } from '@/features/settings/application/preferencesService';
import { Text } from '@/shared/components/Text';

import { useCommissionRate } from '../application/useCommissionRate';

/** Stands for each amount while the typed fare is invalid, so that the layout does not move. */
const UNKNOWN_AMOUNT = '–';

interface NetFareProps {
  fareLkr: number | null;
  /** The length of both legs, or null while the driver's position is old. */
  drivenKm: number | null;
}

export function NetFare({ fareLkr, drivenKm }: NetFareProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const fuelCost = usePreference('fuelCost');
  const { netLkr } = splitFare(fareLkr ?? 0, useCommissionRate());
  const formatAmount = (amountLkr: number): string =>
    fareLkr === null ? UNKNOWN_AMOUNT : formatMoney(amountLkr);
  const amount = formatAmount(netLkr);

  return (
    <>
      <Text
        variant="smallStrong"
        color={fareLkr === null ? 'textSecondary' : 'success'}
        align="center"
      >
        {drivenKm && fareLkr !== null
          ? t('alert.netPerKm', { amount, amountPerKm: formatMoney(netLkr / drivenKm) })
          : t('alert.net', { amount })}
      </Text>
      {fuelCost && drivenKm !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('alert.afterFuel', {
            amount: formatAmount(netLkr - estimateFuelCostLkr(drivenKm, fuelCost)),
          })}
        </Text>
      )}
    </>
  );
}
