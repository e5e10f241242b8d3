import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** `selection` marks a changed value, and `impact` a decisive action. */
export type Haptic = 'selection' | 'impact';

export function playHaptic(haptic: Haptic): void {
  const played =
    haptic === 'selection' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Medium);
  // The action works without its feedback.
  played.catch(() => {});
}
