import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { VehicleType } from '@/core/http/generated/types.gen';
import type { ColorName } from '@/core/theme/colors';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

import { Icon, type IconName } from '../components/Icon';
import { landscapeColors } from './palette';
import { PalmShape } from './PalmShape';
import { AntennaShape, BarrierShape, PinShape, PriceTagsShape, WalletShape } from './sceneObjects';
import { VehicleShape } from './VehicleShape';

export type Scene =
  | 'noBids'
  | 'noEarnings'
  | 'noSignal'
  | 'error'
  | 'underReview'
  | 'rejected'
  | 'approved'
  | 'update'
  | 'locationPermission';

interface SceneParts {
  /** The object in the foreground. The default is the driver's vehicle. */
  Shape?: ComponentType;
  badge?: { icon: IconName; fill: ColorName; content: ColorName };
}

const SCENES: Record<Scene, SceneParts> = {
  noBids: { Shape: PriceTagsShape },
  noEarnings: { Shape: WalletShape },
  noSignal: {
    Shape: AntennaShape,
    badge: { icon: 'cloud-offline', fill: 'accent', content: 'onAccent' },
  },
  error: { Shape: BarrierShape },
  underReview: { badge: { icon: 'hourglass', fill: 'primary', content: 'onPrimary' } },
  rejected: { badge: { icon: 'close', fill: 'danger', content: 'onDanger' } },
  approved: { badge: { icon: 'checkmark', fill: 'success', content: 'onSuccess' } },
  update: { badge: { icon: 'download', fill: 'primary', content: 'onPrimary' } },
  locationPermission: { Shape: PinShape },
};

const BADGE_SIZE_RATIO = 0.3;

interface SceneIllustrationProps {
  scene: Scene;
  vehicleType?: VehicleType;
  size: number;
}

export function SceneIllustration({
  scene,
  vehicleType = 'tuk',
  size,
}: SceneIllustrationProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { sky, farHill, nearHill, road } = landscapeColors[scheme];
  const { Shape, badge } = SCENES[scene];
  const badgeSize = size * BADGE_SIZE_RATIO;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={styles.circle}>
        <Svg width={size} height={size} viewBox="0 0 200 200">
          <Rect width={200} height={200} fill={sky} />
          <Path d="M0 98C24 62 52 66 78 86s50-2 70-16 40-4 52 14V200H0Z" fill={farHill} />
          <Path d="M0 124c40-26 76-8 110-2s62-2 90-16V200H0Z" fill={nearHill} />
          <PalmShape color={road} transform="translate(176 148) scale(-0.7 0.85)" />
          <Rect y={146} width={200} height={54} fill={road} />
          {Shape ? (
            <Shape />
          ) : (
            <VehicleShape vehicleType={vehicleType} transform="translate(28 63) scale(0.85)" />
          )}
        </Svg>
      </View>
      {badge && (
        <View
          style={[
            styles.badge,
            { width: badgeSize, height: badgeSize, backgroundColor: colors[badge.fill] },
          ]}
        >
          <Icon name={badge.icon} size={badgeSize / 2} color={badge.content} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: { overflow: 'hidden', borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
}));
