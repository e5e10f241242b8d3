import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { landscapeColors, objectColors } from './palette';
import { PalmShape } from './PalmShape';
import { VehicleShape } from './VehicleShape';

const { farHill, nearHill, road } = landscapeColors.brand;

/**
 * A tuk and a bike below Akurana's hills, as wide as its parent, for a `brand` background. The road
 * is deep enough for a BottomPanel to overlap it.
 */
export function HillsIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 360 210" preserveAspectRatio="xMidYMax slice">
        <Circle cx={262} cy={34} r={22} fill={objectColors.body} />
        <Path d="M0 76C30 34 70 26 110 54S200 78 244 36 330 4 360 50V210H0Z" fill={farHill} />
        <Path d="M0 112C60 70 120 84 180 104S300 112 360 82V210H0Z" fill={nearHill} />
        <PalmShape color={nearHill} transform="translate(322 102) scale(0.85)" />
        <PalmShape color={nearHill} transform="translate(290 110) scale(-0.6 0.6)" />
        <PalmShape color={nearHill} transform="translate(26 102) scale(0.65)" />
        <Rect y={160} width={360} height={50} fill={road} />
        <Path
          d="M6 176H360"
          stroke={objectColors.glass}
          strokeWidth={2.5}
          strokeDasharray="20 16"
          strokeLinecap="round"
        />
        <VehicleShape vehicleType="tuk" transform="translate(48 58)" />
        <VehicleShape vehicleType="bike" transform="translate(222 93) scale(0.68)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', aspectRatio: 360 / 210 },
});
