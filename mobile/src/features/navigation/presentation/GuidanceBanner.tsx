import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stop } from '@/core/http/generated/types.gen';
import { useFormatters } from '@/core/i18n/formatters';
import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { Icon } from '@/shared/components/Icon';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';

import { describeStep } from '../application/instructions';
import type { Leg } from '../application/itinerary';
import { useLegState } from '../application/navigationService';
import { getRoadlessDistanceM } from '../domain/guidance';
import type { NavigationState } from '../domain/navigationState';
import { ManeuverIcon } from './ManeuverIcon';
import { BANNER_ICON_SIZE, MapBanner } from './MapBanner';
import { MissingRouteBanner, RouteFailureBanner } from './MissingRouteBanner';
import { NoWayRoundBanner } from './NoWayRoundBanner';

/** A shorter distance is within the GPS error, so it reads "Now". */
const MIN_SHOWN_DISTANCE_M = 15;

interface GuidanceBannerProps {
  leg: Leg;
  destination: Stop;
  contactPhone?: string;
}

interface RouteBannerProps {
  leg: Leg;
  destination: Stop;
  guidance: NavigationState;
}

/** Shows the first state that applies. */
export function GuidanceBanner({ leg, destination, contactPhone }: GuidanceBannerProps): ReactNode {
  const { t } = useTranslation();
  const { guidance, closureWarning, hasNoWayRound, hasFetchFailed } = useLegState((state) => state);

  if (hasNoWayRound) return <NoWayRoundBanner contactPhone={contactPhone} />;
  if (!guidance) return <MissingRouteBanner destination={destination} />;
  const props = { leg, destination, guidance };
  if (guidance.hasArrived) return <ArrivalBanner {...props} />;
  if (guidance.isOffRoute && hasFetchFailed) {
    return (
      <RouteFailureBanner destination={destination} detail={t('navigation.offRoute.message')} />
    );
  }
  if (guidance.isOffRoute) return <OffRouteBanner />;
  const isUTurnDue = guidance.uTurn.phase === 'due' || closureWarning?.kind === 'turnBack';
  if (isUTurnDue && guidance.gpsSignal !== 'lost') return <UTurnBanner />;
  return <ManeuverBanner {...props} />;
}

function ManeuverBanner({ leg, destination, guidance }: RouteBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { nextStep, nextStepDistanceM: distanceM } = guidance;
  const { roadName: road, isSameRoad, maneuver } = nextStep;
  const isGpsLost = guidance.gpsSignal === 'lost';
  const distance =
    distanceM < MIN_SHOWN_DISTANCE_M ? t('navigation.now') : formatDistance(distanceM);
  const instruction = describeStep(t, { ...nextStep, roadName: '' }, leg);
  const roadText = isSameRoad ? t('navigation.stayOn', { road }) : road;

  return (
    <MapBanner
      icon={
        <ManeuverIcon
          step={nextStep}
          size={BANNER_ICON_SIZE}
          color={isGpsLost ? 'brandMuted' : 'accent'}
        />
      }
      title={isGpsLost ? t('navigation.gpsLost') : distance}
      titleVariant={isGpsLost ? 'heading' : 'figureLarge'}
      message={isGpsLost ? t('navigation.next', { instruction }) : instruction}
      detail={maneuver === 'arrive' ? destination.label : roadText}
    />
  );
}

function UTurnBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isShortScreen = useIsShortScreen();
  const addedMin = useLegState((state) => state.diversion?.addedMin);
  const title = t('navigation.maneuver.u_turn.unnamed');
  useAnnouncement(title);

  return (
    <MapBanner
      icon={<ManeuverIcon step={{ maneuver: 'u_turn' }} size={BANNER_ICON_SIZE} color="accent" />}
      title={title}
      titleVariant={isShortScreen ? 'heading' : 'title'}
      detail={
        addedMin ? t('navigation.diversion', { duration: formatDuration(addedMin) }) : undefined
      }
    />
  );
}

function ArrivalBanner({ leg, destination, guidance }: RouteBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceM = getRoadlessDistanceM(guidance, destination);

  if (distanceM === null) {
    return (
      <MapBanner
        fill="pickup"
        icon={<Icon name="checkmark-circle" size={BANNER_ICON_SIZE} color="onStop" />}
        title={t('navigation.arrived')}
        message={destination.label}
      />
    );
  }
  return (
    <MapBanner
      fill="pickup"
      icon={<Icon name="walk" size={BANNER_ICON_SIZE} color="onStop" />}
      title={t('navigation.roadEnd.title')}
      message={t(`navigation.roadEnd.${leg}`, { distance: formatDistance(distanceM) })}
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
