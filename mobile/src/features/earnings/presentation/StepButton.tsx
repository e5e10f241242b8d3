import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';

const ICON_COLORS = {
  background: { enabled: 'primary', disabled: 'divider' },
  brand: { enabled: 'onBrand', disabled: 'brandMuted' },
} as const;

interface StepButtonProps {
  icon: IconName;
  label: string;
  /** The colour behind the button. */
  fill?: keyof typeof ICON_COLORS;
  /** Undefined disables the button. */
  onPress?: () => void;
}

export function StepButton({
  icon,
  label,
  fill = 'background',
  onPress,
}: StepButtonProps): ReactNode {
  const { enabled, disabled } = ICON_COLORS[fill];

  return (
    <Touchable
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={styles.button}
    >
      <Icon name={icon} size={20} color={onPress ? enabled : disabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
