import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { CancelReason, Trip } from '@/core/http/generated/types.gen';
import { useServerClock } from '@/core/time/serverClock';
import { useAccount } from '@/features/account/application/accountService';
import { Button } from '@/shared/components/Button';
import { RadioRow } from '@/shared/components/RadioRow';
import { Sheet } from '@/shared/components/Sheet';

import { useTrip } from '../application/tripService';
import { countRecentCancellations, isNextCancellationBlocking } from '../domain/cancellations';
import { CancellationNotice } from './CancellationNotice';
import { NoShowRow } from './NoShowRow';

const UNCONDITIONAL_REASONS = ['vehicle_problem', 'other'] as const;

interface CancelSheetProps {
  trip: Trip;
  onClose: () => void;
}

/** Open while mounted, so that each opening starts without a reason selected. */
export function CancelSheet({ trip, onClose }: CancelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sendCommand } = useTrip();
  const clock = useServerClock();
  const [selectedReason, setSelectedReason] = useState<CancelReason>();
  const cancellationCount = useStore(useAccount().store, ({ driver }) =>
    countRecentCancellations(driver?.cancellationTimes ?? [], clock.now()),
  );
  const isBlocking = isNextCancellationBlocking(cancellationCount);

  function cancelTrip(): void {
    onClose();
    sendCommand('cancel', selectedReason);
  }

  const footer = (
    <>
      <Button
        variant="danger"
        label={t(isBlocking ? 'trip.cancel.confirmBlock' : 'trip.cancel.confirm')}
        haptic="impact"
        isDisabled={!selectedReason}
        onPress={cancelTrip}
      />
      <Button variant="text" label={t('trip.cancel.keep')} onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen title={t('trip.cancel.title')} onClose={onClose} footer={footer}>
      <CancellationNotice cancellationCount={cancellationCount} />
      <View role="radiogroup" aria-label={t('trip.cancel.title')}>
        {trip.state !== 'in_progress' && (
          <NoShowRow
            trip={trip}
            isSelected={selectedReason === 'passenger_no_show'}
            onSelect={() => setSelectedReason('passenger_no_show')}
          />
        )}
        {UNCONDITIONAL_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`trip.cancel.reason.${reason}`)}
            isSelected={selectedReason === reason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}
