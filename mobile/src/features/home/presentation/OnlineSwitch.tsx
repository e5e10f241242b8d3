import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import {
  PHASE_STATUSES,
  type AvailabilityPhase,
} from '@/features/availability/domain/availabilityState';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { THUMB_OUTER_SIZE, TRACK_PADDING, TrackThumb } from '@/shared/components/TrackThumb';

const TRACK_COLORS = {
  offline: { fill: 'primary', content: 'onPrimary' },
  going_online: { fill: 'primaryTint', content: 'primary' },
  online: { fill: 'success', content: 'onSuccess' },
  no_signal: { fill: 'warningTint', content: 'warning' },
  blocked: { fill: 'track', content: 'textSecondary' },
} as const;

/** The switch stays on through an outage, but does not say "online". */
function getAppearance(phase: AvailabilityPhase): Exclude<keyof typeof TRACK_COLORS, 'blocked'> {
  if (phase === 'no_signal') return phase;
  return phase === 'resuming' ? 'going_online' : PHASE_STATUSES[phase];
}

interface OnlineSwitchProps {
  phase: AvailabilityPhase;
  isBlocked: boolean;
  /** Ignores presses without looking disabled; see `useTapGuard`. */
  isGuarded: boolean;
  onPress: () => void;
}

export function OnlineSwitch({
  phase,
  isBlocked,
  isGuarded,
  onPress,
}: OnlineSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(THUMB_OUTER_SIZE);
  const appearance = getAppearance(phase);
  const { fill, content } = TRACK_COLORS[isBlocked ? 'blocked' : appearance];
  const isOnline = PHASE_STATUSES[phase] === 'online';
  const thumbOffset = isOnline ? trackWidth - THUMB_OUTER_SIZE : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={isOnline}
      aria-busy={appearance === 'going_online'}
      disabled={isBlocked || isGuarded}
      haptic="impact"
      onPress={onPress}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors[fill] }]}
    >
      <View style={[styles.spacer, isOnline && styles.vacantSpacer]} />
      <Text
        variant="largeStrong"
        color={content}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {t(`home.toggle.${appearance}`)}
      </Text>
      <View style={[styles.spacer, !isOnline && styles.vacantSpacer]} />
      <TrackThumb style={thumbStyle}>
        {appearance === 'going_online' ? (
          <ActivityIndicator aria-hidden color={colors.onThumb} />
        ) : (
          <Icon name={isBlocked ? 'lock-closed' : 'power'} size={26} color="onThumb" />
        )}
      </TrackThumb>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: THUMB_OUTER_SIZE,
    paddingVertical: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  // The label is centred in the track unless it needs the side that the thumb has left.
  spacer: { width: THUMB_OUTER_SIZE },
  vacantSpacer: { flexShrink: 1 },
  label: { flexShrink: 0, maxWidth: '70%' },
});
