import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stop } from '@/core/http/generated/types.gen';
import { spacing } from '@/core/theme/theme';
import { usePreference, usePreferences } from '@/features/settings/application/preferencesService';
import { IconButton } from '@/shared/components/IconButton';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import { createMapsUrl } from '../application/createMapsUrl';
import type { CameraMode } from './mapScene';

interface MapControlsProps {
  /** Null without an active leg, which hides the controls that concern the route. */
  destination: Stop | null;
  cameraMode: CameraMode;
  onChangeCameraMode: (cameraMode: CameraMode) => void;
  sosButton: ReactNode;
}

/** Two controls on each side, since a column of more does not fit a short screen. */
export function MapControls({
  destination,
  cameraMode,
  onChangeCameraMode,
  sosButton,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.controls}>
      <View style={styles.column}>
        {destination && <MuteButton />}
        {destination && (
          <IconButton
            variant="floating"
            icon="map"
            label={t('navigation.controls.openMaps')}
            onPress={() => openUrl(createMapsUrl(destination))}
          />
        )}
      </View>
      <View style={styles.column}>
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
            icon="expand"
            label={t('navigation.controls.overview')}
            onPress={() => onChangeCameraMode('overview')}
          />
        )}
        {sosButton}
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
  column: { gap: spacing.sm },
});
