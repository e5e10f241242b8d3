import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/core/http/generated/types.gen';
import { sizes } from '@/core/theme/theme';
import { useCallOffice } from '@/features/account/application/useCallOffice';
import { SosButton } from '@/features/safety/presentation/SosButton';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Screen } from '@/shared/components/Screen';
import { StatusView } from '@/shared/components/StatusView';
import { StopList } from '@/shared/components/StopList';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { useTapGuard } from '@/shared/hooks/useTapGuard';
import { useToastTopOffset } from '@/shared/hooks/useToastTopOffset';

import { useTrip } from '../application/tripService';
import { isCancelledAfterStart } from '../domain/tripRules';

interface CancelledTripViewProps {
  trip: Trip;
  cancelledBy: 'passenger' | 'operator';
}

export function CancelledTripView({ trip, cancelledBy }: CancelledTripViewProps): ReactNode {
  const { t } = useTranslation();
  const { dismissEndedTrip } = useTrip();
  const callOffice = useCallOffice();
  // A tap meant for the trip's main action must not dismiss the notice unread.
  const isGuarded = useTapGuard(trip.id);
  const message = t(`events.cancelled.${cancelledBy}`, { name: trip.passengerFirstName });
  useAnnouncement(message);
  useHardwareBack(dismissEndedTrip);
  // A toast must not cover the SOS button.
  useToastTopOffset(sizes.mainAction);

  return (
    <>
      <Screen
        footer={
          <Button
            label={t('trip.cancelled.dismiss')}
            isGuarded={isGuarded}
            onPress={dismissEndedTrip}
          />
        }
      >
        <StatusView scene="error" title={t('events.cancelled.title')} message={message} />
        {/* A hire that the office records does incur commission. */}
        {isCancelledAfterStart(trip) ? (
          <Banner
            tone="info"
            message={t('trip.cancelled.passengerOnBoard')}
            action={callOffice ? { label: t('common.callOffice'), onPress: callOffice } : undefined}
          />
        ) : (
          <Banner tone="success" message={t('trip.cancelled.noPenalty')} />
        )}
        <Card>
          <StopList pickupLabel={trip.pickup.label} dropoffLabel={trip.dropoff.label} />
        </Card>
      </Screen>
      <SosButton isInCorner />
    </>
  );
}
