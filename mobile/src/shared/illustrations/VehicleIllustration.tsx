import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { VehicleType } from '@/core/http/generated/types.gen';
import { useTheme } from '@/core/theme/useTheme';

import { objectColors } from './palette';
import { VehicleShape } from './VehicleShape';

interface VehicleIllustrationProps {
  vehicleType: VehicleType;
  width: number;
}

export function VehicleIllustration({ vehicleType, width }: VehicleIllustrationProps): ReactNode {
  const frameColor = useTheme().scheme === 'dark' ? objectColors.frameOnDark : objectColors.frame;

  return (
    <Svg aria-hidden width={width} height={(width * 112) / 160} viewBox="0 0 160 112">
      <VehicleShape vehicleType={vehicleType} frameColor={frameColor} />
    </Svg>
  );
}
