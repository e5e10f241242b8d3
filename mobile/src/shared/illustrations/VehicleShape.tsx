import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { VehicleType } from '@/core/http/generated/types.gen';

import { objectColors } from './palette';

const { body, glass, highlight } = objectColors;

interface VehicleShapeProps {
  vehicleType: VehicleType;
  frameColor?: string;
  transform?: string;
}

/** A vehicle of 160 by 112 units, for use inside an Svg. Its wheels rest on y = 109. */
export function VehicleShape({
  vehicleType,
  frameColor = objectColors.frame,
  transform,
}: VehicleShapeProps): ReactNode {
  const Shape = vehicleType === 'tuk' ? TukShape : BikeShape;
  return (
    <G transform={transform}>
      <Shape frameColor={frameColor} />
    </G>
  );
}

function TukShape({ frameColor }: { frameColor: string }): ReactNode {
  return (
    <>
      <Path d="M16 20Q16 6 32 6H100Q114 6 118 16L119 21H46V58H14Z" fill={frameColor} />
      <Rect x={24} y={26} width={14} height={20} rx={5} fill={glass} />
      <Path d="M112 21h7l15 37h-9z" fill={glass} />
      <Path d="M82 21v52M118 19l15 38" stroke={frameColor} strokeWidth={3.5} />
      <Path
        d="M12 56H52Q58 56 59 63L61 80H108L114 60Q116 55 122 55H134Q142 62 142 76V90H18Q10 90 10 80Z"
        fill={body}
      />
      <Rect x={80} y={64} width={20} height={16} rx={4} fill={frameColor} />
      <Path d="M118 54l-10-6" stroke={frameColor} strokeWidth={4} strokeLinecap="round" />
      <Ellipse cx={141} cy={68} rx={3.5} ry={5.5} fill={highlight} />
      <Circle cx={40} cy={93} r={16} fill={frameColor} />
      <Circle cx={40} cy={93} r={6.5} fill={highlight} />
      <Circle cx={134} cy={93} r={16} fill={frameColor} />
      <Circle cx={134} cy={93} r={6.5} fill={highlight} />
    </>
  );
}

function BikeShape({ frameColor }: { frameColor: string }): ReactNode {
  return (
    <>
      <G fill="none" stroke={frameColor} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={32} cy={85} r={20} strokeWidth={7} />
        <Circle cx={130} cy={85} r={20} strokeWidth={7} />
        <Path d="M130 85 108 30H96M32 85l30-8" strokeWidth={6} />
      </G>
      <Path d="M58 62h44l-8 24H64z" fill={frameColor} />
      <Path d="M12 52H70Q80 38 98 41l14 5-6 19H50Z" fill={body} />
      <Rect x={22} y={44} width={52} height={10} rx={5} fill={frameColor} />
      <Circle cx={121} cy={42} r={7} fill={body} />
    </>
  );
}
