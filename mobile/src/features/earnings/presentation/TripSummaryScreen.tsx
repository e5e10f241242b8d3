import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useFormatters } from '@/core/i18n/formatters';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { SosButton } from '@/features/safety/presentation/SosButton';
import { useTrip } from '@/features/trip/application/tripService';
import { Button } from '@/shared/components/Button';
import { ScrollFrame } from '@/shared/components/ScrollFrame';
import { StopList } from '@/shared/components/StopList';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useEarnings } from '../application/useEarnings';
import { CashPrompt } from './CashPrompt';
import { FareBreakdown } from './FareBreakdown';
import { TripNumberRow } from './TripNumberRow';
import { TripStats } from './TripStats';
import { ValueRow } from './ValueRow';

/** Below this window height, only the compact layout shows the figures without scrolling. */
const MIN_REGULAR_HEIGHT = 780;

/** `nextAction` appears above the button that closes the summary. */
export function TripSummaryScreen({ nextAction }: { nextAction: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const { store, dismissEndedTrip } = useTrip();
  const trip = useStore(store, (state) => state.currentTrip);
  const isGuarded = useTapGuard('summary');
  useHardwareBack(dismissEndedTrip);

  if (!trip) return <View style={styles.screen} />;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollFrame hasFooter>
        {(scrollProps) => (
          <ScrollView {...scrollProps} bounces={false} contentContainerStyle={styles.content}>
            <CashPrompt trip={trip} isCompact={isCompact} />
            <View style={[styles.panel, isCompact && styles.compactPanel]}>
              <StopList
                pickupLabel={trip.pickup.label}
                dropoffLabel={trip.dropoff.label}
                maxLineCount={3}
              />
              <FareBreakdown trip={trip} isCompact={isCompact} />
              <TripStats trip={trip} variant="muted" />
              <TripNumberRow tripNumber={trip.tripNumber} />
              <TodayTotal />
            </View>
          </ScrollView>
        )}
      </ScrollFrame>
      <SosButton isInCorner />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        {nextAction}
        <Button label={t('common.done')} isGuarded={isGuarded} onPress={dismissEndedTrip} />
      </View>
    </View>
  );
}

function TodayTotal(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { report, query } = useEarnings('today');
  const amount = useFormatters().formatMoney(report.totals.netLkr);
  const trips = t('earnings.tripCount', { count: report.totals.tripCount });
  if (!query.data) return null;

  return (
    <ValueRow
      variant="note"
      label={t('tripSummary.todaySoFar', { trips })}
      value={amount}
      style={styles.todayTotal}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  compactPanel: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  todayTotal: { paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
