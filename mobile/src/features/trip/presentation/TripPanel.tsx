import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Trip } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import type { Leg } from '@/features/navigation/application/itinerary';
import { LegSummary } from '@/features/navigation/presentation/LegSummary';
import { Button } from '@/shared/components/Button';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useTrip } from '../application/tripService';
import { ACTIVE_STATES } from '../domain/tripRules';
import { CancelSheet } from './CancelSheet';
import { CashRow } from './CashRow';
import { CommandErrorBanner } from './CommandErrorBanner';
import { PanelScrollView } from './PanelScrollView';
import { SegmentBar } from './SegmentBar';
import { TripAction } from './TripAction';
import { TripPassengerRow } from './TripPassengerRow';
import { WaitingDetails } from './WaitingDetails';

interface TripPanelProps {
  trip: Trip;
  /** Null while the driver waits at the pickup. */
  leg: Leg | null;
}

/** The details scroll when space is short; the main action always stays visible. */
export function TripPanel({ trip, leg }: TripPanelProps): ReactNode {
  const { t } = useTranslation();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const commandError = useStore(useTrip().store, (state) => state.commandError);
  const isGuarded = useTapGuard(`${trip.state} ${leg}`);
  const step = ACTIVE_STATES.indexOf(trip.state) + 1;
  const stepCount = ACTIVE_STATES.length;

  const cancelButton = (
    <Button
      variant="text"
      color="danger"
      label={t(leg ? 'common.cancel' : 'trip.cancel.open')}
      aria-label={t('trip.cancel.open')}
      isGuarded={isGuarded}
      onPress={() => setIsCancelSheetOpen(true)}
      style={leg ? styles.inlineCancel : styles.footerCancel}
    />
  );

  return (
    <>
      <SegmentBar
        accessible
        role="img"
        aria-label={t('trip.progress', { step, stepCount })}
        filledCount={step}
        segmentCount={stepCount}
        color="primary"
      />
      {/* A new key resets the scroll offset, which brings the error into view. */}
      <PanelScrollView key={commandError?.message}>
        {commandError && <CommandErrorBanner trip={trip} error={commandError} />}
        {leg && <LegSummary leg={leg} destination={trip[leg]} trailing={cancelButton} />}
        {leg === 'pickup' && <TripPassengerRow trip={trip} />}
        {leg === 'dropoff' && <CashRow fareLkr={trip.fareLkr} />}
        {!leg && <WaitingDetails trip={trip} />}
      </PanelScrollView>
      <TripAction trip={trip} isGuarded={isGuarded} />
      {!leg && cancelButton}
      {isCancelSheetOpen && <CancelSheet trip={trip} onClose={() => setIsCancelSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  inlineCancel: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  footerCancel: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
