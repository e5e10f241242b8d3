import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/useTheme';

export function Divider({ color = 'divider' }: { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}
