import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useDevice } from '@/core/device/deviceContext';
import { useIsReconnecting } from '@/core/realtime/realtimeClient';
import { sizes } from '@/core/theme/theme';
import { useTracking } from '@/features/tracking/application/trackingService';
import { Badge, type BadgeTone } from '@/shared/components/Badge';
import type { IconName } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

import { useLegState } from '../application/navigationService';

/** In the order in which the driver has to restore them. */
const LOCATION_REQUIREMENTS = [
  'locationServices',
  'foregroundLocation',
  'preciseLocation',
  'backgroundLocation',
] as const;

/** One chip for each condition that limits guidance or syncing. The parent lays them out. */
export function StatusChips(): ReactNode {
  const { t } = useTranslation();
  const isReconnecting = useIsReconnecting();

  return (
    <>
      <GpsChip />
      {isReconnecting && (
        <StatusChip
          tone="accent"
          icon="cloud-offline"
          label={t('navigation.status.reconnecting')}
        />
      )}
    </>
  );
}

function GpsChip(): ReactNode {
  const { t } = useTranslation();
  const { deviceSettings } = useDevice();
  const { store } = useTracking();
  const isGpsWeak = useLegState(({ guidance }) => guidance?.gpsSignal === 'weak');
  const unmetRequirement = useStore(store, ({ deviceStatus }) =>
    LOCATION_REQUIREMENTS.find((requirement) => deviceStatus[requirement] === false),
  );

  if (unmetRequirement) {
    const label = t(`navigation.status.${unmetRequirement}`);
    return (
      <Touchable
        accessibilityHint={t('common.openSettings')}
        onPress={() => void deviceSettings.openSettings(unmetRequirement)}
        style={styles.button}
      >
        <Badge isFloating tone="danger" icon="settings" label={label} style={styles.buttonBadge} />
      </Touchable>
    );
  }
  if (!isGpsWeak) return null;
  return <StatusChip tone="warning" icon="locate" label={t('navigation.status.weakGps')} />;
}

function StatusChip(props: { tone: BadgeTone; icon: IconName; label: string }): ReactNode {
  useAnnouncement(props.label);
  return <Badge isFloating {...props} />;
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  buttonBadge: { minHeight: sizes.touchTarget },
});
