import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

/** A coconut palm 70 units high with its base at the origin, for use inside an Svg. */
export function PalmShape({ color, transform }: { color: string; transform: string }): ReactNode {
  return (
    <G fill={color} transform={transform}>
      <Path d="M-3 0Q-3-30 3-52h3Q2-28 3 0Z" />
      <Path d="M4-51Q-14-64-24-44-10-53 4-51ZM4-51Q-4-72-19-65-5-62 4-51ZM4-51Q6-73 22-69 11-63 4-51ZM4-51Q22-66 32-48 18-54 4-51ZM4-52Q22-50 22-33 15-45 4-52ZM4-52Q-12-48-12-32-5-44 4-52Z" />
    </G>
  );
}
