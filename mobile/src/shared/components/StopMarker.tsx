import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

import { Text } from './Text';

const STOP_LETTERS = { pickup: 'A', dropoff: 'B' };

export type StopKind = keyof typeof STOP_LETTERS;

export function StopMarker({ kind }: { kind: StopKind }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t(`common.${kind}`)}
      style={[styles.marker, { backgroundColor: colors[kind] }]}
    >
      <Text variant="captionStrong" color="onStop" allowFontScaling={false}>
        {STOP_LETTERS[kind]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
  },
});
