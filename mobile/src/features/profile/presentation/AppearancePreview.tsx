import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { darkTheme, lightTheme, radii, type Theme } from '@/core/theme/theme';
import type { Appearance } from '@/core/theme/ThemeProvider';

const WIDTH = 64;
const HEIGHT = 80;

/** A miniature of the map screen. For `system`, its left half is dark. */
export function AppearancePreview({ appearance }: { appearance: Appearance }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <MiniatureScreen theme={appearance === 'dark' ? darkTheme : lightTheme} />
      {appearance === 'system' && (
        <View style={styles.leftHalf}>
          <MiniatureScreen theme={darkTheme} />
        </View>
      )}
    </View>
  );
}

function MiniatureScreen({ theme: { colors, map } }: { theme: Theme }): ReactNode {
  return (
    <Svg width={WIDTH} height={HEIGHT} fill="none">
      <Rect width={WIDTH} height={HEIGHT} fill={map.land} />
      <Path d="M0 14 64 30M22 0 12 48M46 0l6 48" stroke={map.street} strokeWidth={4} />
      <Path d="m15 34 3-15 31 7-2-15" stroke={map.route} strokeWidth={3} strokeLinecap="round" />
      <Rect y={44} width={WIDTH} height={44} rx={8} fill={colors.surface} />
      <Rect x={8} y={51} width={32} height={4} rx={2} fill={colors.text} />
      <Rect x={8} y={61} width={48} height={12} rx={5} fill={colors.accent} />
    </Svg>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.inner,
  },
  leftHalf: { position: 'absolute', width: WIDTH / 2, overflow: 'hidden' },
}));
