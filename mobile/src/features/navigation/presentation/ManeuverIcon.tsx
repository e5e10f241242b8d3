import type { ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import type { RouteStep } from '@/core/http/generated/types.gen';
import type { ColorName } from '@/core/theme/colors';
import { getTextStyle } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/useTheme';

import { MANEUVER_SHAPES, VIEW_BOX_SIZE } from './maneuverShapes';

const ARROWHEAD_PATH = 'M-9 9L0 0L9 9';

interface ManeuverIconProps {
  step: Pick<RouteStep, 'maneuver' | 'roundaboutExit'>;
  size: number;
  color: ColorName;
}

/** Drawn for a brand-coloured background. */
export function ManeuverIcon({ step, size, color }: ManeuverIconProps): ReactNode {
  const { colors } = useTheme();
  const { path, tip, otherRoadPath, isMirrored } = MANEUVER_SHAPES[step.maneuver];

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={isMirrored ? `translate(${VIEW_BOX_SIZE} 0) scale(-1 1)` : 'scale(1)'}
      >
        {otherRoadPath && <Path d={otherRoadPath} stroke={colors.brandMuted} />}
        <Path d={path} />
        {tip && (
          <Path
            d={ARROWHEAD_PATH}
            transform={`translate(${tip.x} ${tip.y}) rotate(${tip.angleDeg})`}
          />
        )}
      </G>
      {step.roundaboutExit !== undefined && (
        <SvgText
          x={22}
          y={26}
          textAnchor="middle"
          fontFamily={getTextStyle('figure').fontFamily}
          fontSize={17}
          fill={colors.onBrand}
        >
          {step.roundaboutExit}
        </SvgText>
      )}
    </Svg>
  );
}
