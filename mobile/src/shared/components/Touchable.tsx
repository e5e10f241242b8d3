import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/core/theme/theme';

import { playHaptic, type Haptic } from '../haptics';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button of at least 48 dp that dims while pressed. */
export function Touchable({
  onPress,
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
