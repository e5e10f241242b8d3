import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/formatters';
import { useCommissionBalanceQuery } from '@/core/money/commissionBalanceQuery';
import { Banner } from '@/shared/components/Banner';

/** States the commission balance that outlasts a deletion, if there is one. */
export function DeletionBalanceBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const balanceLkr = useCommissionBalanceQuery().data?.balanceLkr;
  if (!balanceLkr) return null;

  const kind = balanceLkr > 0 ? 'debt' : 'credit';
  const amount = formatMoney(Math.abs(balanceLkr));
  return (
    <Banner
      tone="warning"
      icon="wallet"
      title={t(`commission.deletion.${kind}Title`, { amount })}
      message={t(`commission.deletion.${kind}`)}
    />
  );
}
