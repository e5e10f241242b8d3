import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Stop } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { useTracking } from '@/features/tracking/application/trackingService';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { createMapsUrl } from '../application/createMapsUrl';
import { useLegState, useNavigationService } from '../application/navigationService';
import { BANNER_ICON_SIZE, MapBanner } from './MapBanner';

/** Takes the maneuver's place until there is both a position and a route. */
export function MissingRouteBanner({ destination }: { destination: Stop }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasFix = useStore(useTracking().store, ({ fix }) => fix !== null);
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

function RouteFailureBanner({ destination }: { destination: Stop }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { retryRoutes } = useNavigationService();
  const isFetchingRoute = useLegState((state) => state.isFetchingRoute);

  const actions = (
    <>
      <Button
        isCompact
        variant="accent"
        label={t('navigation.failed.openMaps')}
        onPress={() => openUrl(createMapsUrl(destination))}
        style={styles.action}
      />
      <Button
        isCompact
        variant="outline"
        color="onBrand"
        label={t('navigation.failed.retry')}
        isLoading={isFetchingRoute}
        onPress={retryRoutes}
        style={styles.action}
      />
    </>
  );

  return (
    <MapBanner
      icon={<Icon name="trail-sign" size={28} color="accent" />}
      title={t('navigation.failed.title')}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: BANNER_ICON_SIZE },
  action: { flex: 1, paddingHorizontal: spacing.xs },
});
