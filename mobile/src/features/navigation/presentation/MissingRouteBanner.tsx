import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Stop } from '@/core/http/generated/types.gen';
import { useTheme } from '@/core/theme/useTheme';
import { usePosition } from '@/features/tracking/application/trackingService';
import { Icon } from '@/shared/components/Icon';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { createMapsUrl } from '../application/createMapsUrl';
import { useLegState, useNavigationService } from '../application/navigationService';
import { BANNER_ICON_SIZE, BannerButton, MapBanner } from './MapBanner';

/** Takes the maneuver's place until there is both a position and a route. */
export function MissingRouteBanner({ destination }: { destination: Stop }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasFix = usePosition((tracking) => tracking.getRecentFix() !== null);
  const hasFetchFailed = useLegState((state) => state.hasFetchFailed);

  if (hasFetchFailed) return <RouteFailureBanner destination={destination} />;
  return (
    <MapBanner
      icon={
        <ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.spinner} />
      }
      title={t(hasFix ? 'navigation.loading' : 'navigation.locating')}
      message={destination.label}
    />
  );
}

interface RouteFailureBannerProps {
  destination: Stop;
  detail?: string;
}

export function RouteFailureBanner({ destination, detail }: RouteFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { retryRoutes } = useNavigationService();
  const isFetchingRoute = useLegState((state) => state.isFetchingRoute);

  const actions = (
    <>
      <BannerButton
        isPrimary
        label={t('navigation.failed.openMaps')}
        onPress={() => openUrl(createMapsUrl(destination))}
      />
      <BannerButton
        label={t('navigation.failed.retry')}
        isLoading={isFetchingRoute}
        onPress={retryRoutes}
      />
    </>
  );

  return (
    <MapBanner
      icon={<Icon name="trail-sign" size={28} color="accent" />}
      title={t('navigation.failed.title')}
      detail={detail}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: BANNER_ICON_SIZE },
});
