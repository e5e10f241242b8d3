import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CommissionBalance } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { useCallOffice } from '@/features/account/application/useCallOffice';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';

import { useCommissionBalance } from '../application/useCommissionBalance';
import { usePullToRefresh } from '../application/usePullToRefresh';
import { BrandFigures } from './BrandFigures';
import { LoadError } from './LoadError';
import { PaymentList } from './PaymentList';
import { RetryBanner } from './RetryBanner';
import { SkeletonGroup } from './SkeletonGroup';
import { TotalsSkeleton } from './TotalsSkeleton';

export function CommissionScreen(): ReactNode {
  const { t } = useTranslation();
  const callOffice = useCallOffice();
  const { formatMoney } = useFormatters();
  const { balance, query } = useCommissionBalance();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const refetch = (): void => void query.refetch();

  const callButton = callOffice && (
    <Button variant="outline" icon="call" label={t('common.callOffice')} onPress={callOffice} />
  );

  return (
    <Screen
      title={t('commission.title')}
      onBack={router.back}
      footer={callButton}
      {...pullToRefresh}
    >
      {query.isPending && (
        <SkeletonGroup rowCount={3}>
          <TotalsSkeleton />
        </SkeletonGroup>
      )}
      {query.isLoadingError && (
        <LoadError title={t('commission.errorTitle')} error={query.error} onRetry={refetch} />
      )}
      {query.isRefetchError && (
        <RetryBanner
          message={t('earnings.error.refresh')}
          isRetrying={query.isFetching}
          onRetry={refetch}
        />
      )}
      {balance && (
        <>
          <BalanceCard balance={balance} />
          {balance.uncountedLkr > 0 && (
            <Banner
              tone="warning"
              icon="cloud-offline"
              message={t('commission.uncounted', { amount: formatMoney(balance.uncountedLkr) })}
            />
          )}
          <Text variant="small" color="textSecondary" style={styles.explanation}>
            {t('commission.explanation')}
          </Text>
          <PaymentList payments={balance.payments} />
        </>
      )}
    </Screen>
  );
}

function getBalanceStatus(balanceLkr: number): 'owed' | 'settled' | 'credit' {
  if (balanceLkr === 0) return 'settled';
  return balanceLkr > 0 ? 'owed' : 'credit';
}

function BalanceCard({ balance }: { balance: CommissionBalance }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const status = getBalanceStatus(balance.balanceLkr);

  return (
    <Card variant="brand">
      <View accessible testID="figure">
        <Text variant="small" color="onBrandSecondary">
          {t(`commission.${status}`)}
        </Text>
        <Text variant="figureLarge" color={status === 'owed' ? 'onBrand' : 'successOnBrand'}>
          {formatMoney(Math.abs(balance.balanceLkr))}
        </Text>
      </View>
      <Divider color="brandMuted" />
      <BrandFigures
        figures={[
          { label: t('commission.charged'), amountLkr: balance.commissionLkr },
          { label: t('commission.paid'), amountLkr: balance.paidLkr },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs },
});
