import type { ReactNode } from 'react';
import { Pressable, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';

import { getAssistiveProps } from '../getAssistiveProps';
import { playHaptic } from '../haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { THUMB_OUTER_SIZE, TRACK_PADDING, TrackThumb } from './TrackThumb';

const CONFIRM_FRACTION = 0.75;

interface SlideButtonProps {
  label: string;
  /** The action's name for screen readers, without the instruction to slide. */
  'aria-label': string;
  onConfirm: () => void;
}

/** Confirms after a slide across the track. Screen readers and keyboards use it as a button. */
export function SlideButton({
  label,
  'aria-label': ariaLabel,
  onConfirm,
}: SlideButtonProps): ReactNode {
  const styles = useStyles();
  const maxOffset = useSharedValue(THUMB_OUTER_SIZE);
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (2 * offset.get()) / maxOffset.get()),
  }));

  function handleConfirm(): void {
    playHaptic('impact');
    onConfirm();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    maxOffset.set(nativeEvent.layout.width - THUMB_OUTER_SIZE);
  }

  const panGesture = Gesture.Pan()
    .withTestId('slide-button')
    .activeOffsetX(spacing.sm)
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, maxOffset.get())))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= maxOffset.get() * CONFIRM_FRACTION) {
        scheduleOnRN(handleConfirm);
      }
    })
    .onFinalize(() => offset.set(withTiming(0)));

  return (
    <GestureDetector gesture={panGesture}>
      <Pressable
        aria-label={ariaLabel}
        {...getAssistiveProps(handleConfirm)}
        onLayout={handleLayout}
        style={styles.track}
      >
        <Animated.View style={labelStyle}>
          <Text variant="largeStrong" color="onAccent" align="center" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Animated.View>
        <TrackThumb style={thumbStyle}>
          <Icon name="arrow-forward" size={26} color="onThumb" />
        </TrackThumb>
      </Pressable>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    justifyContent: 'center',
    minHeight: THUMB_OUTER_SIZE,
    paddingVertical: TRACK_PADDING,
    paddingLeft: THUMB_OUTER_SIZE,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
