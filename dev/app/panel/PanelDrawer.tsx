import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { darkColors } from '@/core/theme/colors';
import { radii, sizes, spacing } from '@/core/theme/theme';

import { Label } from './controls';
import type { Panel } from './panelContext';
import { SimulatorPanel } from './SimulatorPanel';

/** A handle on the screen's left edge that opens the simulator panel over the app. */
export function PanelDrawer(props: Pick<Panel, 'phone' | 'apiUrl'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the simulator"
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
      <Modal visible={isOpen} animationType="fade" onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.drawer}>
            <SimulatorPanel {...props} />
            <Pressable role="button" onPress={() => setIsOpen(false)} style={styles.closeButton}>
              <Label variant="bodyStrong" color="onAccent">
                Back to the app
              </Label>
            </Pressable>
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '36%',
    paddingHorizontal: 6,
    paddingVertical: spacing.lg,
    borderTopRightRadius: radii.small,
    borderBottomRightRadius: radii.small,
    backgroundColor: darkColors.scrim,
  },
  grip: { width: 3, height: 24, borderRadius: radii.pill, backgroundColor: darkColors.accent },
  drawer: { flex: 1, backgroundColor: darkColors.background },
  closeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    margin: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: darkColors.accent,
  },
});
