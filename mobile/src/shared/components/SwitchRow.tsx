import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/core/theme/useTheme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, since the switch alone is too small for a thumb. */
export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.outline, true: colors.pickup }}
        thumbColor={colors.thumb}
      />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
    >
      <ListRow icon={icon} title={title} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
