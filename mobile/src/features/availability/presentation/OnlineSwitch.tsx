import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';

import type { AvailabilityState } from '../application/availabilityService';

const THUMB_SIZE = 52;
const TRACK_PADDING = 6;
const THUMB_SPACE = THUMB_SIZE + 2 * TRACK_PADDING;

const TRACK_COLORS = {
  offline: { fill: 'primary', content: 'onPrimary' },
  going_online: { fill: 'primaryTint', content: 'primary' },
  online: { fill: 'success', content: 'onSuccess' },
  blocked: { fill: 'track', content: 'textSecondary' },
} as const;

interface OnlineSwitchProps {
  status: AvailabilityState['status'];
  isBlocked: boolean;
  /** Ignores presses without looking disabled; see `useTapGuard`. */
  isGuarded: boolean;
  onPress: () => void;
}

export function OnlineSwitch({
  status,
  isBlocked,
  isGuarded,
  onPress,
}: OnlineSwitchProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(THUMB_SPACE);
  const { fill, content } = TRACK_COLORS[isBlocked ? 'blocked' : status];
  const isOnline = status === 'online';
  const thumbOffset = isOnline ? trackWidth - THUMB_SPACE : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={isOnline}
      aria-busy={status === 'going_online'}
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
        {t(`home.toggle.${status}`)}
      </Text>
      <View style={[styles.spacer, !isOnline && styles.vacantSpacer]} />
      <Animated.View style={[styles.thumb, thumbStyle]}>
        {status === 'going_online' ? (
          <ActivityIndicator aria-hidden color={colors.onThumb} />
        ) : (
          <Icon name={isBlocked ? 'lock-closed' : 'power'} size={26} color="onThumb" />
        )}
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: THUMB_SPACE,
    paddingVertical: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  // The label is centred in the track unless it needs the side that the thumb has left.
  spacer: { width: THUMB_SPACE },
  vacantSpacer: { flexShrink: 1 },
  label: { flexShrink: 0, maxWidth: '70%' },
  thumb: {
    position: 'absolute',
    left: TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.control,
  },
}));
