import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe-area inset, or 0 on a tab screen, where the tab bar takes it. */
export function useBottomInset(): number {
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isTabScreen ? 0 : bottom;
}
