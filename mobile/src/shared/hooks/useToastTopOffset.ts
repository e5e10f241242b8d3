import { useEffect } from 'react';

import { overlayStore } from '../overlayStore';

/** While `isEnabled`, a toast at the top leaves `offset` dp below the status bar visible. */
export function useToastTopOffset(offset: number, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    overlayStore.setState({ toastTopOffset: offset });
    return () => overlayStore.setState({ toastTopOffset: 0 });
  }, [offset, isEnabled]);
}
