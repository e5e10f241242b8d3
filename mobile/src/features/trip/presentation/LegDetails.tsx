import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { spacing } from '@/core/theme/theme';
import { LegSummary } from '@/features/navigation/presentation/LegSummary';
import { Banner } from '@/shared/components/Banner';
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
    <>
      <View style={styles.header}>
        <LegSummary
          leg="pickup"
          destination={trip.pickup}
          drivingDetail={t('trip.passengerDetail', { name, detail: trip.pickup.label })}
          arrivedDetail={t('trip.passengerDetail', { name, detail: t('trip.cashFare', { fare }) })}
        />
        <CallButton trip={trip} />
        {cancelButton}
      </View>
      {trip.leftPickupAt !== undefined && (
        <Banner tone="warning" icon="time" message={t('trip.waiting.left')} />
      )}
      <PassengerNote note={trip.note} />
    </>
  );
}

export function DropoffLegDetails({ trip, cancelButton }: LegDetailsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.header}>
        <LegSummary
          leg="dropoff"
          destination={trip.dropoff}
          arrivedDetail={t('navigation.summary.prompt.dropoff')}
        />
        {cancelButton}
      </View>
      <CashRow fareLkr={trip.fareLkr} />
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons stay at the top, where a panel that scrolls still shows them.
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
