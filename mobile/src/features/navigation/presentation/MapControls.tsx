import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stop } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { SosButton } from '@/features/safety/presentation/SosButton';
import { usePreference, usePreferences } from '@/features/settings/application/preferencesService';
import { IconButton } from '@/shared/components/IconButton';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { createMapsUrl } from '../application/createMapsUrl';
import type { CameraMode } from './mapScene';

/** The height that a column of three controls and the map credit need. */
const MIN_COLUMN_HEIGHT = 212;

interface MapControlsProps {
  /** Null without an active leg, which hides the controls that concern the route. */
  destination: Stop | null;
  cameraMode: CameraMode;
  availableHeight: number;
  onChangeCameraMode: (cameraMode: CameraMode) => void;
}

/** A column on the right or, on a short screen, a row that leaves its middle to the vehicle. */
export function MapControls({
  destination,
  cameraMode,
  availableHeight,
  onChangeCameraMode,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const isColumn = availableHeight >= MIN_COLUMN_HEIGHT;

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        {destination && (
          <IconButton
            variant="floating"
            icon="open-outline"
            label={t('navigation.controls.openMaps')}
            onPress={() => openUrl(createMapsUrl(destination))}
          />
        )}
        {destination && !isColumn && <MuteButton />}
      </View>
      <View style={isColumn ? styles.column : styles.row}>
        {destination && isColumn && <MuteButton />}
        {cameraMode !== 'follow' && (
          <IconButton
            variant="floating"
            icon="locate"
            label={t('navigation.controls.recenter')}
            onPress={() => onChangeCameraMode('follow')}
          />
        )}
        {cameraMode === 'follow' && destination && (
          <IconButton
            variant="floating"
            icon="map-outline"
            label={t('navigation.controls.overview')}
            onPress={() => onChangeCameraMode('overview')}
          />
        )}
        <SosButton />
      </View>
    </View>
  );
}

function MuteButton(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const isVoiceMuted = usePreference('isVoiceMuted');

  return (
    <IconButton
      variant="floating"
      icon={isVoiceMuted ? 'volume-mute' : 'volume-high'}
      label={t(isVoiceMuted ? 'navigation.controls.unmute' : 'navigation.controls.mute')}
      onPress={() => preferences.update({ isVoiceMuted: !isVoiceMuted })}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
});
