import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { createStyleHook } from '@/core/theme/createStyleHook';

const DIAMETER = 340;
const CYCLE_DURATION_MS = 4_500;
const MAX_OPACITY = 0.26;
/** With reduced motion, the circles rest at these fractions of `DIAMETER`. */
const PHASE_OFFSETS = [0.25, 0.53, 0.83];

/** Circles that spread from the centre of the parent. */
export function OnlinePulse(): ReactNode {
  const phase = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
    phase.set(withRepeat(withTiming(1, timing), -1));
  }, [phase]);

  return PHASE_OFFSETS.map((offset) => <PulseCircle key={offset} phase={phase} offset={offset} />);
}

function PulseCircle({ phase, offset }: { phase: SharedValue<number>; offset: number }): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const scale = (phase.get() + offset) % 1;
    return { opacity: MAX_OPACITY * (1 - scale), transform: [{ scale }] };
  });

  return <Animated.View style={[styles.circle, animatedStyle]} />;
}

const useStyles = createStyleHook(({ map }) => ({
  circle: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    backgroundColor: map.route,
  },
}));
