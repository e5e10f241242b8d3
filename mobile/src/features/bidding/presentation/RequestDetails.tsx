import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideRequest, Route } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { PassengerRow } from '@/shared/components/PassengerRow';
import { StopList } from '@/shared/components/StopList';

interface RequestDetailsProps {
  request: RideRequest;
  pickupRoute: Route | undefined;
}

export function RequestDetails({ request, pickupRoute }: RequestDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();

  function formatLeg(leg: Route | RideRequest): { distance: string; duration: string } {
    return {
      distance: formatDistance(leg.distanceKm * 1000),
      duration: formatDuration(leg.durationMin),
    };
  }

  function describePickup(): string | undefined {
    if (pickupRoute) return t('alert.pickupDistance', formatLeg(pickupRoute));
    if (request.pickupDistanceKm === undefined) return undefined;
    const distance = formatDistance(request.pickupDistanceKm * 1000);
    return t('alert.approximatePickupDistance', { distance });
  }

  const tripKey = request.isApproximate ? 'alert.approximateTripDistance' : 'alert.tripDistance';

  return (
    <>
      <PassengerRow
        name={request.passengerFirstName}
        isVerified={request.passengerVerified}
        detail={t('alert.paysCash')}
      />
      <StopList
        pickupLabel={request.pickup.label}
        pickupDetail={describePickup()}
        dropoffLabel={request.dropoff.label}
        dropoffDetail={t(tripKey, formatLeg(request))}
        maxLineCount={3}
      />
    </>
  );
}
