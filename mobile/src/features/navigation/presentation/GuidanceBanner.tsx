import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stop } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { Icon } from '@/shared/components/Icon';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

import { describeStep } from '../application/instructions';
import type { Leg } from '../application/itinerary';
import { useLegState } from '../application/navigationService';
import { ManeuverIcon } from './ManeuverIcon';
import { BANNER_ICON_SIZE, MapBanner } from './MapBanner';
import { MissingRouteBanner } from './MissingRouteBanner';

/** A shorter distance is within the GPS error, so it reads "Now". */
const MIN_SHOWN_DISTANCE_M = 15;

interface GuidanceBannerProps {
  leg: Leg;
  destination: Stop;
}

export function GuidanceBanner({ leg, destination }: GuidanceBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const guidance = useLegState((state) => state.guidance);

  if (!guidance) return <MissingRouteBanner destination={destination} />;
  if (guidance.hasArrived) {
    return (
      <MapBanner
        fill="pickup"
        icon={<Icon name="checkmark-circle" size={BANNER_ICON_SIZE} color="onStop" />}
        title={t('navigation.arrived')}
        message={destination.label}
      />
    );
  }
  if (guidance.isOffRoute) return <OffRouteBanner />;

  const { nextStep, nextStepDistanceM: distanceM } = guidance;
  return (
    <MapBanner
      icon={<ManeuverIcon step={nextStep} size={BANNER_ICON_SIZE} color="accent" />}
      title={distanceM < MIN_SHOWN_DISTANCE_M ? t('navigation.now') : formatDistance(distanceM)}
      titleVariant="figureLarge"
      message={describeStep(t, { ...nextStep, roadName: '' }, leg)}
      detail={nextStep.maneuver === 'arrive' ? destination.label : nextStep.roadName}
    />
  );
}

function OffRouteBanner(): ReactNode {
  const { t } = useTranslation();
  const isReconnecting = useIsReconnecting();
  const title = t('navigation.offRoute.title');
  useAnnouncement(title);

  return (
    <MapBanner
      icon={<Icon name="compass" size={BANNER_ICON_SIZE} color="accent" />}
      title={title}
      message={t(isReconnecting ? 'navigation.offRoute.message' : 'navigation.offRoute.rerouting')}
    />
  );
}
