import type { PressableProps } from 'react-native';

/** Makes a control that needs a gesture a plain button for screen readers, keyboards and switches. */
export function getAssistiveProps(onActivate: () => void): PressableProps {
  return {
    role: 'button',
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
    onPress: ({ nativeEvent }) => {
      // Only a press from a keyboard or a switch has no coordinates.
      if (!nativeEvent.pageX) onActivate();
    },
  };
}
