import type { ReactNode } from 'react';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { MaxFontScaleContext } from './Text';

/** Limits the text scale of `children`, which a driver must be able to read without scrolling. */
export function DenseLayout({ children }: { children: ReactNode }): ReactNode {
  const maxFontScale = useIsShortScreen() ? 1.1 : 1.3;
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}
