import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';

import { getAssistiveProps } from '../getAssistiveProps';
import { playHaptic } from '../haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const HOLD_MS = 1200;
const MAX_DRIFT = 200;
/** The fill shows how long to keep holding, so it also runs with reduced motion. */
const FILL_TIMING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface HoldButtonProps {
  label: string;
  /** The instruction to hold, which screen readers omit. */
  hint: string;
  icon: IconName;
  onConfirm: () => void;
}

/** Confirms after a long press. Screen readers and keyboards use it as a button. */
export function HoldButton({ label, hint, icon, onConfirm }: HoldButtonProps): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function handleConfirm(): void {
    playHaptic('impact');
    onConfirm();
  }

  // A thumb moves in a moving vehicle, which would cancel Pressable's own long press after 10 dp.
  const holdGesture = Gesture.LongPress()
    .withTestId('hold-button')
    .minDuration(HOLD_MS)
    .maxDistance(MAX_DRIFT)
    .runOnJS(true)
    .onBegin(() => progress.set(withTiming(1, FILL_TIMING)))
    .onStart(handleConfirm)
    .onFinalize(() => progress.set(withTiming(0)));

  return (
    <GestureDetector gesture={holdGesture}>
      <Pressable aria-label={label} {...getAssistiveProps(handleConfirm)} style={styles.button}>
        <Animated.View style={[styles.fill, fillStyle]} />
        <View style={styles.icon}>
          <Icon name={icon} size={22} color="onAccent" />
        </View>
        <View style={styles.texts}>
          <Text variant="largeStrong" color="onBrand" maxFontSizeMultiplier={1.15}>
            {label}
          </Text>
          <Text variant="small" color="onBrand" maxFontSizeMultiplier={1.5}>
            {hint}
          </Text>
        </View>
      </Pressable>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.brand,
  },
  fill: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: colors.emergency,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
}));
