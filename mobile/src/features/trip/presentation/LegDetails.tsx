import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { LegSummary } from '@/features/navigation/presentation/LegSummary';
import { Banner } from '@/shared/components/Banner';
import { DenseLayout } from '@/shared/components/DenseLayout';
import { PassengerNote } from '@/shared/components/PassengerNote';

import { CallButton } from './CallButton';
import { CashRow } from './CashRow';

interface LegDetailsProps {
  trip: Trip;
  cancelButton: ReactNode;
}

export function PickupLegDetails({ trip, cancelButton }: LegDetailsProps): ReactNode {
  const { t } = useTranslation();
  const fare = useFormatters().formatMoney(trip.fareLkr);
  const name = trip.passengerFirstName;

  return (
    <DenseLayout>
      <LegSummary
        leg="pickup"
        destination={trip.pickup}
        drivingDetail={t('trip.passengerDetail', { name, detail: trip.pickup.label })}
        arrivedDetail={t('trip.passengerDetail', { name, detail: t('trip.cashFare', { fare }) })}
        buttons={
          <>
            <CallButton trip={trip} />
            {cancelButton}
          </>
        }
      />
      {trip.leftPickupAt !== undefined && (
        <Banner tone="warning" icon="time" message={t('trip.waiting.left')} />
      )}
      <PassengerNote note={trip.note} />
    </DenseLayout>
  );
}

export function DropoffLegDetails({ trip, cancelButton }: LegDetailsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <DenseLayout>
      <LegSummary
        leg="dropoff"
        destination={trip.dropoff}
        arrivedDetail={t('navigation.summary.prompt.dropoff')}
        buttons={cancelButton}
      />
      <CashRow fareLkr={trip.fareLkr} />
    </DenseLayout>
  );
}
