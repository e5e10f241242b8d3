import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInLeft, FadeOut, ZoomIn } from 'react-native-reanimated';

import type { Trip } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { useVehicleType } from '@/features/account/application/useVehicleType';
import { MapBanner } from '@/features/navigation/presentation/MapBanner';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { VehicleIllustration } from '@/shared/illustrations/VehicleIllustration';

const VEHICLE_DELAY_MS = 200;

export function WinBanner({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const vehicleType = useVehicleType();
  const message = t('events.won.title');
  useAnnouncement(message);

  const vehicle = (
    <Animated.View entering={FadeInLeft.delay(VEHICLE_DELAY_MS)}>
      <VehicleIllustration vehicleType={vehicleType} width={68} />
    </Animated.View>
  );

  return (
    <Animated.View entering={ZoomIn} exiting={FadeOut}>
      <MapBanner
        fill="pickup"
        icon={vehicle}
        title={formatMoney(trip.fareLkr)}
        titleVariant="figureLarge"
        message={message}
      />
    </Animated.View>
  );
}
