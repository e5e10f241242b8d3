import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/useTheme';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { ScreenHeader } from './ScreenHeader';
import { ScrollFrame } from './ScrollFrame';

/** Space below the focused field, so that its error shows above the keyboard. */
const FIELD_ERROR_HEIGHT = 64;

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Replaces the large title with a back header. */
  onBack?: () => void;
  headerTrailing?: ReactNode;
  /** The main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  /** False for a list that scrolls by itself. It then gets no padding either. */
  isScrollable?: boolean;
  isRefreshing?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  headerTrailing,
  footer,
  background = 'background',
  isScrollable = true,
  isRefreshing = false,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const backgroundColor = colors[background];
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);

  return (
    <View
      style={[styles.fill, { backgroundColor, paddingTop: topInset, paddingBottom: bottomInset }]}
    >
      {title !== undefined && (
        <ScreenHeader title={title} subtitle={subtitle} onBack={onBack} trailing={headerTrailing} />
      )}
      {isScrollable ? (
        <ScrollFrame
          hasHeader={title !== undefined}
          hasFooter={Boolean(footer)}
          style={styles.fill}
        >
          {(scrollProps) => (
            <KeyboardAwareScrollView
              {...scrollProps}
              bottomOffset={footerHeight + FIELD_ERROR_HEIGHT}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              style={styles.fill}
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
          )}
        </ScrollFrame>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
