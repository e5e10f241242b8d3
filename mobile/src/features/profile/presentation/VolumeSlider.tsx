import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/core/i18n/formatters';
import { sizes, spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { usePhoneChecks } from '@/features/phoneCheck/application/usePhoneChecks';
import { usePreference, usePreferences } from '@/features/settings/application/preferencesService';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

export function VolumeSlider({ onRelease }: { onRelease: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { colors } = useTheme();
  const preferences = usePreferences();
  const volume = usePreference('volume');
  const isTooLow = usePhoneChecks().some(
    ({ requirement, isMet }) => requirement === 'ringtoneVolume' && !isMet,
  );

  function saveVolume(percent: number): void {
    preferences.update({ volume: Math.round(percent) / 100 });
  }

  function handleRelease(percent: number): void {
    saveVolume(percent);
    onRelease();
  }

  return (
    <View>
      <View style={styles.row}>
        <Icon name={isTooLow ? 'volume-low' : 'volume-high'} color="primary" />
        <Slider
          tapToSeek
          // The native slider does not read `aria-label`.
          accessibilityLabel={t('ringtone.volume')}
          maximumValue={100}
          step={5}
          value={Math.round(volume * 100)}
          thumbSize={22}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          // A screen reader changes the value without a release.
          onValueChange={saveVolume}
          onSlidingComplete={handleRelease}
          style={styles.slider}
        />
        <Text variant="small" color="textSecondary" align="right" style={styles.percent}>
          {formatPercent(volume)}
        </Text>
      </View>
      {isTooLow && (
        <Text variant="small" color="warning" style={styles.warning}>
          {t('ringtone.lowVolume')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
  percent: { minWidth: 36 },
  warning: { paddingBottom: spacing.sm },
});
