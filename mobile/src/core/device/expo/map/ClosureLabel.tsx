import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';
import { getTextStyle } from '@/core/theme/typography';

import { MARKERS } from './markers';

export const CLOSURE_LABEL_SIZE = { width: 180, height: 40 };

/**
 * The middle of the bottom edge belongs on the closure's location. The size is fixed, because Android
 * draws a marker's view into a bitmap once.
 */
export function ClosureLabel({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.frame}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[getTextStyle('captionStrong', label), styles.text]}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    ...CLOSURE_LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: MARKERS.closure.sizeDp / 2 + 2,
  },
  text: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    color: colors.onDanger,
    backgroundColor: colors.danger,
  },
}));
