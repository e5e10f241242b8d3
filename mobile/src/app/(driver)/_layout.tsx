import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

// Keeps the tabs under a screen that a deep link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function DriverLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
