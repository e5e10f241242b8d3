import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/formatters';
import { Text } from '@/shared/components/Text';

/** Stands for the amount while the typed fare is invalid, so that the layout does not move. */
export const UNKNOWN_AMOUNT = '–';

export function NetFare({ netLkr }: { netLkr: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amount = netLkr === null ? UNKNOWN_AMOUNT : formatMoney(netLkr);

  return (
    <Text
      variant="smallStrong"
      color={netLkr === null ? 'textSecondary' : 'success'}
      align="center"
    >
      {t('alert.net', { amount })}
    </Text>
  );
}
