import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/core/theme/theme';
import { Wordmark } from '@/shared/components/Wordmark';
import { HillsIllustration } from '@/shared/illustrations/HillsIllustration';

const WORDMARK_HEIGHT = 96;
/** The height of the hills below their sky, which the wordmark may cover, per unit of width. */
const HILLS_HEIGHT_RATIO = 0.6;

/** Takes the height that the panel and the keyboard leave, and shows as much as fits in it. */
export function SignInHero(): ReactNode {
  const { top: marginTop } = useSafeAreaInsets();
  const [isWordmarkShown, setIsWordmarkShown] = useState(true);
  const [areHillsShown, setAreHillsShown] = useState(true);

  function fitContent({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const freeHeight = layout.height - WORDMARK_HEIGHT;
    setIsWordmarkShown(freeHeight >= radii.sheet);
    setAreHillsShown(freeHeight >= layout.width * HILLS_HEIGHT_RATIO);
  }

  return (
    <View onLayout={fitContent} style={[styles.hero, { marginTop }]}>
      {isWordmarkShown && (
        <View style={[styles.wordmark, !areHillsShown && styles.abovePanel]}>
          <Wordmark />
        </View>
      )}
      {areHillsShown && (
        <Animated.View entering={FadeIn} style={styles.hills}>
          <HillsIllustration />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, minHeight: radii.sheet + spacing.sm, overflow: 'hidden' },
  wordmark: { zIndex: 1, flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
  abovePanel: { paddingBottom: radii.sheet },
  hills: { marginTop: -spacing.lg },
});
