import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { spacing } from '@/core/theme/theme';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useModalLayer } from '../hooks/useModalLayer';
import { BottomPanel } from './BottomPanel';
import { IconButton } from './IconButton';
import { ScrollFrame } from './ScrollFrame';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called by the close button, the scrim and Android's Back. */
  onClose: () => void;
  /** Keeps the sheet open, because closing would suggest that its running action was cancelled. */
  isBusy?: boolean;
  /** Actions that stay visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A modal sheet. It uses a portal rather than React Native's Modal, so that the request alert can
 * cover it. Props cross the portal one render late, so a text field's state belongs in a component
 * among `children`.
 */
export function Sheet({ isOpen, ...dialogProps }: SheetProps): ReactNode {
  if (!isOpen) return null;

  return (
    <Portal>
      <SheetDialog {...dialogProps} />
    </Portal>
  );
}

function SheetDialog({
  title,
  isBusy,
  onClose,
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useModalLayer();
  useHardwareBack(closeUnlessBusy);
  useAnnouncement(title);

  function closeUnlessBusy(): void {
    if (!isBusy) onClose();
  }

  return (
    <View testID="sheet" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          aria-hidden
          entering={FadeIn}
          exiting={FadeOut}
          style={StyleSheet.absoluteFill}
        >
          <Pressable tabIndex={-1} onPress={closeUnlessBusy} style={styles.scrim} />
        </Animated.View>
        <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={styles.shrinkable}>
          <BottomPanel onAccessibilityEscape={closeUnlessBusy} style={styles.panel}>
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t('common.close')}
                isDisabled={isBusy}
                onPress={onClose}
              />
            </View>
            <ScrollFrame hasHeader hasFooter={Boolean(footer)} style={styles.scrollFrame}>
              {(scrollProps) => (
                <ScrollView
                  {...scrollProps}
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
            </ScrollFrame>
            {footer && <View style={styles.footer}>{footer}</View>}
          </BottomPanel>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  shrinkable: { flexShrink: 1 },
  panel: { gap: spacing.xs, marginTop: 0, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
  // Extends over the panel's padding, so that the scroll indicator does not cover the content.
  scrollFrame: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
