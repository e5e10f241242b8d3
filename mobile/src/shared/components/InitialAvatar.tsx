import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii } from '@/core/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** A letter with its combining marks, which carry the vowel in Tamil and Sinhala. */
const INITIAL_PATTERN = /\p{L}\p{M}*/u;

export function InitialAvatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const initial = INITIAL_PATTERN.exec(name)?.[0].toUpperCase();

  return (
    <View aria-hidden style={styles.avatar}>
      {initial ? (
        <Text variant="largeStrong" color="primary" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    height: 44,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
