import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { objectColors } from './palette';

// Each object stands on the road of SceneIllustration's canvas of 200 by 200 units.

const { frame, body, bodyShade, highlight } = objectColors;

export function PriceTagsShape(): ReactNode {
  const tagPath = 'M-6-14Q0-19 6-14L27 6Q30 9 30 14V78Q30 88 20 88H-20Q-30 88-30 78V14Q-30 9-27 6Z';

  return (
    <>
      <Path d={tagPath} fill={frame} transform="translate(102 58) rotate(-20)" />
      <G transform="translate(100 58) rotate(16)">
        <Path d={tagPath} fill={body} />
        <Circle r={6} fill={highlight} />
        <Path d="M-15 38h30M-15 54h18" stroke={frame} strokeWidth={7} strokeLinecap="round" />
        <Path
          d="M0-2C-16-26-8-38 0-36S8-24 4-16"
          fill="none"
          stroke={frame}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </G>
    </>
  );
}

export function WalletShape(): ReactNode {
  return (
    <>
      <Rect x={46} y={70} width={98} height={40} rx={13} fill={frame} />
      <Circle cx={112} cy={44} r={15} fill={body} />
      <Circle cx={112} cy={44} r={8.5} fill="none" stroke={bodyShade} strokeWidth={3} />
      <Rect x={46} y={83} width={108} height={74} rx={14} fill={body} />
      <Path
        d="M58 145h46"
        stroke={bodyShade}
        strokeWidth={3}
        strokeDasharray="6 7"
        strokeLinecap="round"
      />
      <Path d="M130 105h25q5 0 5 5v20q0 5-5 5h-25a15 15 0 0 1 0-30Z" fill={frame} />
      <Circle cx={131} cy={120} r={5.5} fill={highlight} />
    </>
  );
}

export function BarrierShape(): ReactNode {
  return (
    <>
      <Path
        d="M62 70v84M138 70v84M51 155h22M127 155h22M62 131h76"
        stroke={frame}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle cx={62} cy={62} r={10} fill={body} />
      <Circle cx={138} cy={62} r={10} fill={body} />
      <Rect x={38} y={80} width={124} height={34} rx={7} fill={body} />
      <Path d="M64 80h16l-18 34H46ZM101 80h16l-18 34H83ZM138 80h16l-18 34h-16Z" fill={frame} />
    </>
  );
}

export function AntennaShape(): ReactNode {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M76 156 100 70l24 86M90 108h20l-28 26h36" stroke={frame} strokeWidth={6} />
      <Circle cx={100} cy={66} r={13} fill={body} />
      <Path d="M78 48a28 28 0 0 0 0 36M122 48a28 28 0 0 1 0 36" stroke={frame} strokeWidth={6} />
      <Path
        d="M65 37a45 45 0 0 0 0 58M135 37a45 45 0 0 1 0 58"
        stroke={frame}
        strokeWidth={5}
        strokeDasharray="0.1 12.4"
      />
    </G>
  );
}

export function PinShape(): ReactNode {
  return (
    <>
      <Ellipse cx={100} cy={163} rx={42} ry={11} fill="none" stroke={highlight} strokeWidth={3} />
      <Ellipse cx={100} cy={163} rx={19} ry={5} fill={frame} />
      <Path d="M100 162C84 138 58 112 58 84a42 42 0 0 1 84 0c0 28-26 54-42 78Z" fill={body} />
      <Circle cx={100} cy={84} r={26} fill={frame} />
      <Path d="M100 68l12 28-12-6-12 6Z" fill={highlight} />
    </>
  );
}
