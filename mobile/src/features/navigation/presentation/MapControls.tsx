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
  /** The map's buttons wrap into a second column to stay within it. */
  maxHeight: number;
}

/** SOS stands alone, so that a thumb aiming for a map button cannot hit it. */
export function MapControls({
  destination,
  cameraMode,
  onChangeCameraMode,
  sosButton,
  maxHeight,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.controls}>
      {sosButton}
      <View style={[styles.column, { maxHeight }]}>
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
    pointerEvents: 'box-none',
  },
  column: {
    flex: 1,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
