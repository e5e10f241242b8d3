import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { dismissToast, toastStore, type ToastTone } from '@/core/toast/toastStore';

import { overlayStore } from '../overlayStore';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TOAST_DURATION_MS = 5000;
/** At a larger scale, a toast at the top would cover the alert's stops. */
const MAX_TOP_FONT_SCALE = 1.3;

const TONE_ICONS: Record<ToastTone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'warning',
};

/** Shows the current toast. Mount it once, after everything that it must cover. */
export function Toaster(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);
  const top = insets.top + useStore(overlayStore, (state) => state.toastTopOffset);
  const bottomOffset = useStore(overlayStore, (state) =>
    state.modalCount > 0 ? null : state.toastBottomOffset,
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;

  const isAtTop = bottomOffset === null;
  return (
    <View
      style={[
        styles.container,
        toast.action && styles.touchable,
        isAtTop ? { top } : { bottom: bottomOffset },
      ]}
    >
      <Animated.View
        entering={isAtTop ? FadeInUp : FadeInDown}
        exiting={FadeOut}
        style={styles.toast}
      >
        <Icon name={TONE_ICONS[toast.tone]} color="accent" />
        <Text
          color="onToast"
          maxFontSizeMultiplier={isAtTop ? MAX_TOP_FONT_SCALE : undefined}
          style={styles.message}
        >
          {toast.message}
        </Text>
        {toast.action && (
          <Button
            variant="text"
            color="accent"
            label={toast.action.label}
            onPress={handleAction}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  touchable: { pointerEvents: 'box-none' },
  message: { flex: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
}));
