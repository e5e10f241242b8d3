import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { Banner } from '@/shared/components/Banner';
import { Screen } from '@/shared/components/Screen';
import { ScrollFrame } from '@/shared/components/ScrollFrame';
import { MaxFontScaleContext, Text } from '@/shared/components/Text';

import { MAX_OPEN_BID_COUNT } from '../domain/biddingState';
import { BidCard } from './BidCard';
import { BidResults } from './BidResults';
import { NoRequestsView } from './NoRequestsView';
import { RequestCard } from './RequestCard';
import { useBidsLayout, type BidsLayout } from './useBidsLayout';
import { useFrozenWhileTouched } from './useFrozenWhileTouched';

/** At a larger scale, a bid and a request no longer fit on one screen. */
const MAX_LIST_FONT_SCALE = 1.5;

export function BidsScreen(): ReactNode {
  const { t } = useTranslation();
  const [layout, touchProps] = useFrozenWhileTouched(useBidsLayout());

  return (
    <Screen title={t('tabs.bids')} isScrollable={false}>
      <ScrollFrame hasHeader>
        {(scrollProps) => (
          <ScrollView
            {...scrollProps}
            {...touchProps}
            testID="bids-list"
            contentContainerStyle={styles.content}
          >
            <MaxFontScaleContext value={MAX_LIST_FONT_SCALE}>
              <BidsSections {...layout} />
            </MaxFontScaleContext>
          </ScrollView>
        )}
      </ScrollFrame>
    </Screen>
  );
}

function BidsSections({ isReconnecting, bidRows, requestRows, results }: BidsLayout): ReactNode {
  const { t } = useTranslation();
  const hasBids = bidRows.length > 0;
  const hasRequests = requestRows.length > 0;
  const hasResults = results.length > 0;
  if (!hasBids && !hasRequests && !hasResults) return <NoRequestsView isCompact={false} />;

  return (
    <>
      {isReconnecting && (hasBids || hasRequests) && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('common.reconnecting')}
          message={t('bids.reconnecting')}
        />
      )}
      {hasBids && (
        <Section
          title={t('bids.title')}
          detail={t('bids.openCount', { openCount: bidRows.length, maxCount: MAX_OPEN_BID_COUNT })}
        >
          {bidRows.map((row) => (
            <BidCard key={row.request.id} row={row} />
          ))}
        </Section>
      )}
      <Section
        title={t('bids.nearby.title')}
        detail={requestRows[1]?.pickupLeg ? t('bids.nearby.order') : undefined}
      >
        {hasRequests && bidRows.length >= MAX_OPEN_BID_COUNT && (
          <Banner tone="warning" message={t('errors.bid_limit_reached')} />
        )}
        {requestRows.map((row) => (
          <RequestCard key={row.request.id} row={row} />
        ))}
        {!hasRequests && <NoRequestsView isCompact />}
      </Section>
      {hasResults && (
        <Section title={t('bids.results.title')}>
          <BidResults bids={results} />
        </Section>
      )}
    </>
  );
}

interface SectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="smallStrong" color="textSecondary">
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  section: { gap: spacing.sm },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
