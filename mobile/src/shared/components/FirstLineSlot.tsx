import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '@/core/theme/typography';

import { Text } from './Text';

const ZERO_WIDTH_SPACE = '\u200B';

interface FirstLineSlotProps {
  variant: TextVariant;
  children: ReactNode;
}

/** Centres an icon on the first line of the `variant` text beside it, at any text size. */
export function FirstLineSlot({ variant, children }: FirstLineSlotProps): ReactNode {
  return (
    <View style={styles.slot}>
      {children}
      <Text aria-hidden variant={variant}>
        {ZERO_WIDTH_SPACE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start' },
});
