import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/core/theme/useTheme';
import { Text } from '@/shared/components/Text';

import { useRemainingTime } from './useRemainingTime';

const DIAMETER = 56;
const STROKE_WIDTH = 5;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };
const WARNING_SECONDS = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  startedAt: number;
  endsAt: number;
}

export function CountdownRing({ startedAt, endsAt }: CountdownRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { remainingMs, remainingFraction } = useRemainingTime(startedAt, endsAt);
  const seconds = Math.ceil(remainingMs / 1000);
  const isEnding = seconds <= WARNING_SECONDS;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()),
  }));

  return (
    <View
      accessible
      role="timer"
      aria-label={t('alert.secondsLeft', { count: seconds })}
      style={styles.ring}
    >
      <Svg width={DIAMETER} height={DIAMETER} style={styles.circles}>
        <Circle {...CIRCLE_PROPS} stroke={colors.brandMuted} fill="none" />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          animatedProps={arcProps}
          stroke={isEnding ? colors.dangerOnBrand : colors.accent}
          strokeDasharray={CIRCUMFERENCE}
          strokeLinecap="round"
          fill={isEnding ? colors.dropoff : 'none'}
        />
      </Svg>
      <Text variant="figure" color="onBrand" allowFontScaling={false}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: DIAMETER, height: DIAMETER },
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
