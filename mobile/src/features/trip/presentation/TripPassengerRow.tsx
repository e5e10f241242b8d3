import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { IconButton } from '@/shared/components/IconButton';
import { PassengerRow } from '@/shared/components/PassengerRow';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

export function TripPassengerRow({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openUrl = useOpenUrl();
  const { passengerFirstName: name, contactPhone } = trip;

  const callButton = contactPhone !== undefined && (
    <IconButton
      variant="success"
      icon="call"
      label={t('trip.call', { name })}
      onPress={() => openUrl(`tel:${contactPhone}`)}
    />
  );

  return (
    <PassengerRow
      name={name}
      isVerified={trip.passengerVerified}
      detail={t('trip.cashFare', { fare: formatMoney(trip.fareLkr) })}
      trailing={callButton}
    />
  );
}
