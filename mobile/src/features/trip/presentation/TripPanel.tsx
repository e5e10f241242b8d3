import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Trip } from '@/core/http/generated/types.gen';
import { useDriver } from '@/features/account/application/useDriver';
import type { Leg } from '@/features/navigation/application/itinerary';
import { Banner } from '@/shared/components/Banner';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useTrip } from '../application/tripService';
import { ACTIVE_STATES } from '../domain/tripRules';
import { CancelButton } from './CancelButton';
import { CancelSheet } from './CancelSheet';
import { CommandErrorBanner } from './CommandErrorBanner';
import { DropoffLegDetails, PickupLegDetails } from './LegDetails';
import { PanelScrollView } from './PanelScrollView';
import { SegmentBar } from './SegmentBar';
import { TripAction } from './TripAction';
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
  const isLocating = useStore(useTrip().store, (state) => state.pendingCommand !== null);
  const isBlocked = useDriver()?.status === 'blocked';
  const isGuarded = useTapGuard(`${trip.state} ${leg}`);
  const step = ACTIVE_STATES.indexOf(trip.state) + 1;
  const stepCount = ACTIVE_STATES.length;

  const cancelButton = (
    <CancelButton
      variant={leg ? 'pill' : 'footer'}
      isGuarded={isGuarded}
      onPress={() => setIsCancelSheetOpen(true)}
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
        {isLocating && <Banner tone="info" icon="locate" message={t('trip.locating')} />}
        {leg === 'pickup' && <PickupLegDetails trip={trip} cancelButton={cancelButton} />}
        {leg === 'dropoff' && <DropoffLegDetails trip={trip} cancelButton={cancelButton} />}
        {!leg && <WaitingDetails trip={trip} />}
        {isBlocked && <Banner tone="warning" message={t('trip.blocked')} />}
      </PanelScrollView>
      <TripAction trip={trip} isGuarded={isGuarded} />
      {!leg && cancelButton}
      {isCancelSheetOpen && <CancelSheet trip={trip} onClose={() => setIsCancelSheetOpen(false)} />}
    </>
  );
}
