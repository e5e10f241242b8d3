import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getDistanceM } from '@/core/geo/geometry';
import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { useTracking } from '@/features/tracking/application/trackingService';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { SlideButton } from '@/shared/components/SlideButton';

import { useTrip } from '../application/tripService';
import { isNearDropoff, isNearPickup } from '../domain/tripRules';
import { useIsAwayFromPickup } from './useIsAwayFromPickup';

/** The actions that ask for confirmation away from their stop. */
const STOP_ACTIONS = {
  arrive: { stop: 'pickup', isNearStop: isNearPickup },
  complete: { stop: 'dropoff', isNearStop: isNearDropoff },
} as const;

interface Confirmation {
  action: keyof typeof STOP_ACTIONS;
  stopLabel: string;
  distanceM: number;
}

interface TripActionProps {
  trip: Trip;
  isGuarded: boolean;
}

/** The one control that takes the trip to its next state. */
export function TripAction({ trip, isGuarded }: TripActionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormatters();
  const { store, sendCommand } = useTrip();
  const isStartPending = useStore(store, (state) => state.pendingCommand?.action === 'start');
  const isAwayFromPickup = useIsAwayFromPickup(trip);
  const tracking = useTracking();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function requestAction(action: Confirmation['action']): void {
    const { stop, isNearStop } = STOP_ACTIONS[action];
    const fix = tracking.getTrustedFix();
    if (!fix || isNearStop(trip, fix)) return sendCommand(action);
    setConfirmation({
      action,
      stopLabel: trip[stop].label,
      distanceM: getDistanceM(fix, trip[stop]),
    });
  }

  function confirmAction({ action }: Confirmation): void {
    setConfirmation(null);
    sendCommand(action);
  }

  return (
    <>
      {trip.state === 'to_pickup' && (
        <Button
          variant={isAwayFromPickup ? 'tonal' : 'primary'}
          label={t('trip.arrive')}
          haptic="impact"
          isGuarded={isGuarded}
          onPress={() => requestAction('arrive')}
        />
      )}
      {trip.state === 'arrived' && (
        <Button
          variant={isAwayFromPickup ? 'tonal' : 'success'}
          label={t('trip.start')}
          haptic="impact"
          isGuarded={isGuarded}
          isLoading={isStartPending}
          onPress={() => sendCommand('start')}
        />
      )}
      {trip.state === 'in_progress' && (
        <SlideButton
          label={t('trip.slideToComplete')}
          aria-label={t('trip.complete')}
          onConfirm={() => requestAction('complete')}
        />
      )}
      {confirmation && (
        <ConfirmationSheet
          isOpen
          title={t(`trip.confirmation.${confirmation.action}.title`)}
          message={t(`trip.confirmation.${confirmation.action}.message`, {
            distance: formatDistance(confirmation.distanceM),
            stop: confirmation.stopLabel,
            fare: formatMoney(trip.fareLkr),
          })}
          confirmLabel={t(`trip.confirmation.${confirmation.action}.confirm`)}
          cancelLabel={t('trip.keepDriving')}
          onConfirm={() => confirmAction(confirmation)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
