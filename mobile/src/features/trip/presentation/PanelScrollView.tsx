import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/core/theme/theme';
import { ScrollFrame } from '@/shared/components/ScrollFrame';

/** Extends into the panel's padding, so that it clips no touch area and its scrollbar covers nothing. */
export function PanelScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollFrame hasFooter style={styles.frame}>
      {(scrollProps) => (
        <ScrollView
          {...scrollProps}
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
    </ScrollFrame>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: -spacing.sm, marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
