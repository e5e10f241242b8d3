import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { Button } from '@/shared/components/Button';
import { ScrollFrame } from '@/shared/components/ScrollFrame';
import { Text } from '@/shared/components/Text';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';

import { useDayStart } from '../application/useDayStart';
import type { EarningsResult } from '../application/useEarnings';
import { usePullToRefresh } from '../application/usePullToRefresh';
import { invalidateEarnings } from '../data/earningsQueries';
import { groupRowsByDay, type EarningsListItem } from '../domain/groupRowsByDay';
import { RetryBanner } from './RetryBanner';
import { SkeletonGroup } from './SkeletonGroup';
import { TripRow } from './TripRow';
import { useReservedHeight } from './useReservedHeight';
import { ValueRow } from './ValueRow';

interface EarningsListProps extends EarningsResult {
  header: ReactNode;
}

/** The report's trips by day, with paging and pull to refresh. */
export function EarningsList({ report, query, header }: EarningsListProps): ReactNode {
  const queryClient = useQueryClient();
  const { isRefreshing, onRefresh } = usePullToRefresh(() => invalidateEarnings(queryClient));
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);
  const items = useMemo(() => groupRowsByDay(report), [report]);
  const { minHeight, recordContentHeight } = useReservedHeight(items.length);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <ScrollFrame hasHeader style={styles.frame}>
      {(scrollProps) => (
        <FlashList
          {...scrollProps}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          ListHeaderComponent={<View style={styles.header}>{header}</View>}
          ListFooterComponent={
            items.length > 0 && query.data ? <NextPageStatus query={query} /> : null
          }
          ListFooterComponentStyle={styles.footer}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          // The totals must stay in view when a new trip is inserted above the first row.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          onContentSizeChange={(width, height) => {
            scrollProps.onContentSizeChange?.(width, height);
            recordContentHeight(height);
          }}
          contentContainerStyle={[styles.content, { minHeight }]}
        />
      )}
    </ScrollFrame>
  );
}

function renderItem({ item }: { item: EarningsListItem }): ReactElement {
  if (item.kind === 'day') return <DayHeading dayStart={item.dayStart} netLkr={item.netLkr} />;
  return <TripRow row={item.row} isFirstOfDay={item.isFirstOfDay} isLastOfDay={item.isLastOfDay} />;
}

function DayHeading({ dayStart, netLkr }: { dayStart: number; netLkr: number }): ReactNode {
  const { formatDayHeading, formatMoney } = useFormatters();
  const todayStart = useDayStart();

  return (
    <ValueRow
      variant="heading"
      label={formatDayHeading(dayStart, todayStart)}
      value={formatMoney(netLkr)}
      style={styles.dayHeading}
    />
  );
}

function NextPageStatus({ query }: Pick<EarningsResult, 'query'>): ReactNode {
  const { t } = useTranslation();
  const fetchNextPage = (): void => void query.fetchNextPage();

  if (!query.hasNextPage) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t('earnings.endOfList')}
      </Text>
    );
  }
  if (query.isFetching) return <SkeletonGroup rowCount={2} />;
  if (query.isFetchNextPageError) {
    return <RetryBanner message={t('earnings.error.nextPage')} onRetry={fetchNextPage} />;
  }
  // Visible only if the end was reached during a refetch, since `onEndReached` does not repeat.
  return <Button variant="text" label={t('earnings.loadMore')} onPress={fetchNextPage} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm },
  dayHeading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  footer: { paddingTop: spacing.md },
});
