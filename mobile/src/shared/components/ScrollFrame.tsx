import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/core/theme/theme';

import { Divider } from './Divider';

/** A smaller overflow hides only padding. */
const MIN_OVERFLOW = spacing.xs;

type ScrollProps = Pick<
  ScrollViewProps,
  'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
>;

interface ScrollFrameProps {
  /** Fixed content lies directly above the frame. */
  hasHeader?: boolean;
  /** Fixed content lies directly below the frame. */
  hasFooter?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Renders a scroll view with `scrollProps`. */
  children: (scrollProps: ScrollProps) => ReactNode;
}

/** Draws a divider where a scroll view's content continues under a header or footer. */
export function ScrollFrame({
  hasHeader,
  hasFooter,
  style,
  children,
}: ScrollFrameProps): ReactNode {
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtStart, setIsAtStart] = useState(true);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const hasOverflow = contentHeight - frameHeight > MIN_OVERFLOW;

  const scrollProps: ScrollProps = {
    scrollEventThrottle: 16,
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      setIsAtStart(contentOffset.y <= MIN_OVERFLOW);
      setIsAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y <= MIN_OVERFLOW);
    },
  };

  return (
    <View
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      style={[styles.frame, style]}
    >
      {children(scrollProps)}
      {hasOverflow && (
        <View style={styles.dividers}>
          <View>{hasHeader && !isAtStart && <Divider />}</View>
          <View>{hasFooter && (isAtStart || !isAtEnd) && <Divider />}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  dividers: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
