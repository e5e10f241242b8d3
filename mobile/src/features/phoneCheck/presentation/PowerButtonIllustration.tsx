import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/core/theme/useTheme';

/** A locked phone, with an arrow that points at its power button. */
export function PowerButtonIllustration({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 160 160">
      <Circle cx={80} cy={80} r={80} fill={colors.primaryTint} />
      <Rect x={104} y={54} width={12} height={24} rx={4} fill={colors.accent} />
      <Rect
        x={49}
        y={22}
        width={60}
        height={116}
        rx={12}
        fill={colors.brand}
        stroke={colors.primary}
        strokeWidth={3}
      />
      <Path d="M72 31h14" stroke={colors.onBrandSecondary} strokeWidth={3} strokeLinecap="round" />
      <Path d="M70 76v-7a9 9 0 0 1 18 0v7" fill="none" stroke={colors.onBrand} strokeWidth={4} />
      <Rect x={64} y={75} width={30} height={24} rx={5} fill={colors.accent} />
      <Circle cx={79} cy={87} r={3.5} fill={colors.brand} />
      <Path
        d="M146 66h-22m8 -8l-8 8l8 8"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
