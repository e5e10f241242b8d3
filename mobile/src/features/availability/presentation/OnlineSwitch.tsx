import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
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
      style={[styles.track, isOnline && styles.onlineTrack, { backgroundColor: colors[fill] }]}
    >
      <Text variant="largeStrong" color={content} align="center" maxFontSizeMultiplier={1.5}>
        {t(`home.toggle.${status}`)}
      </Text>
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
    justifyContent: 'center',
    minHeight: THUMB_SPACE,
    paddingVertical: TRACK_PADDING,
    paddingLeft: THUMB_SPACE,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
  },
  onlineTrack: { paddingLeft: spacing.xl, paddingRight: THUMB_SPACE },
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
