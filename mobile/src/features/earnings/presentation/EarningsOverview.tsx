import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { EarningsRange } from '@/core/http/generated/types.gen';
import { StatusView } from '@/shared/components/StatusView';

import type { EarningsResult } from '../application/useEarnings';
import { invalidateEarnings } from '../data/earningsQueries';
import { EarningsTiles } from './EarningsTiles';
import { LoadError } from './LoadError';
import { RetryBanner } from './RetryBanner';
import { SkeletonGroup } from './SkeletonGroup';
import { TotalsCard } from './TotalsCard';
import { TotalsSkeleton } from './TotalsSkeleton';

/** A list's header cannot flex, so this share of the window centres an empty or error state. */
const STATUS_HEIGHT_FRACTION = 0.56;

interface EarningsOverviewProps extends EarningsResult {
  range: EarningsRange;
}

/** What precedes the trips: the totals, or the loading, error or empty state in their place. */
export function EarningsOverview({
  range,
  report,
  query,
  isCurrent,
}: EarningsOverviewProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const minHeight = useWindowDimensions().height * STATUS_HEIGHT_FRACTION;
  const hasRows = report.rows.length > 0;
  const refetch = (): void => void invalidateEarnings(queryClient);

  if (query.isPending) {
    return (
      <SkeletonGroup rowCount={hasRows ? 1 : 4}>
        <TotalsSkeleton hasChart />
      </SkeletonGroup>
    );
  }
  if (query.isLoadingError && !hasRows) {
    return (
      <View style={{ minHeight }}>
        <LoadError title={t('earnings.error.title')} error={query.error} onRetry={refetch} />
      </View>
    );
  }

  return (
    <>
      {query.isError && !query.isFetchNextPageError && (
        <RetryBanner
          message={t(query.isLoadingError ? 'earnings.error.partial' : 'earnings.error.refresh')}
          isRetrying={query.isFetching}
          onRetry={refetch}
        />
      )}
      {hasRows ? (
        <TotalsCard range={range} report={report} isPartial={query.isLoadingError} />
      ) : (
        <View style={{ minHeight }}>
          {isCurrent ? (
            <StatusView
              scene="noEarnings"
              title={t(`earnings.empty.${range}`)}
              message={t('earnings.empty.message')}
              action={{ label: t('earnings.empty.action'), onPress: () => router.navigate('/') }}
            />
          ) : (
            <StatusView
              scene="noEarnings"
              title={t('earnings.empty.past')}
              message={t('earnings.empty.pastMessage')}
            />
          )}
        </View>
      )}
      <EarningsTiles report={report} isCurrent={isCurrent} />
    </>
  );
}
