import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii } from '@/core/theme/theme';

/** A `brand` square behind an icon or a letter. */
export function SymbolTile({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.tile}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.inner,
    backgroundColor: colors.brand,
  },
}));
