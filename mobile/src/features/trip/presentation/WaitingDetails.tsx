import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { PassengerNote } from '@/shared/components/PassengerNote';
import { PassengerRow } from '@/shared/components/PassengerRow';
import { StopList } from '@/shared/components/StopList';

import { CallButton } from './CallButton';
import { WaitHeader } from './WaitHeader';

export function WaitingDetails({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatMoney } = useFormatters();
  const duration = formatDuration(trip.durationMin);
  const distance = formatDistance(trip.distanceKm * 1000);

  return (
    <>
      {trip.waitStartedAt !== undefined && (
        <WaitHeader passengerName={trip.passengerFirstName} waitStartedAt={trip.waitStartedAt} />
      )}
      <PassengerRow
        name={trip.passengerFirstName}
        isVerified={trip.passengerVerified}
        detail={t('trip.cashFare', { fare: formatMoney(trip.fareLkr) })}
        trailing={<CallButton trip={trip} />}
      />
      <PassengerNote note={trip.note} />
      <StopList
        pickupLabel={trip.pickup.label}
        dropoffLabel={trip.dropoff.label}
        dropoffDetail={t('trip.waiting.tripLength', { duration, distance })}
      />
    </>
  );
}
