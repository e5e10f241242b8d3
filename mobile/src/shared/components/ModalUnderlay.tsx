import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { overlayStore } from '../overlayStore';

/** Hides `children` from screen readers under a sheet or alert. Android ignores `aria-modal`. */
export function ModalUnderlay({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useStore(overlayStore, ({ modalCount }) => modalCount > 0);

  return (
    // Without `collapsable`, each change of `aria-hidden` would reparent the native views.
    <View aria-hidden={isCovered} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
