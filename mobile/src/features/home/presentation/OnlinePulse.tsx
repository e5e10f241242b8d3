import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/core/theme/useTheme';

const DIAMETER = 340;
const MARKER_DIAMETER = 56;
/** The rings are drawn above the vehicle's marker, so this fraction of each is transparent. */
const TRANSPARENT_FRACTION = 0.66;
const MIN_SCALE = MARKER_DIAMETER / (DIAMETER * TRANSPARENT_FRACTION);
const CYCLE_DURATION_MS = 4_500;
/** With reduced motion, the rings rest at these points of the cycle. */
const PHASE_OFFSETS = [1 / 6, 3 / 6, 5 / 6];

/** Rings that spread from the centre of the parent. */
export function OnlinePulse(): ReactNode {
  const phase = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
    phase.set(withRepeat(withTiming(1, timing), -1));
  }, [phase]);

  return PHASE_OFFSETS.map((offset) => <PulseRing key={offset} phase={phase} offset={offset} />);
}

function PulseRing({ phase, offset }: { phase: SharedValue<number>; offset: number }): ReactNode {
  const color = useTheme().map.route;
  const animatedStyle = useAnimatedStyle(() => {
    const progress = (phase.get() + offset) % 1;
    return {
      opacity: interpolate(progress, [0, 0.15, 1], [0, 1, 0]),
      transform: [{ scale: interpolate(progress, [0, 1], [MIN_SCALE, 1]) }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.ring, animatedStyle]}>
      <Svg width={DIAMETER} height={DIAMETER}>
        <Defs>
          <RadialGradient id="pulse">
            <Stop offset={TRANSPARENT_FRACTION} stopColor={color} stopOpacity={0} />
            <Stop offset={1} stopColor={color} stopOpacity={0.28} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r="50%" fill="url(#pulse)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute' },
});
