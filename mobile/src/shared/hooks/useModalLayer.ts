import { useEffect } from 'react';

import { overlayStore } from '../overlayStore';

/** While the caller is mounted, screen readers skip the navigator and toasts show at the top. */
export function useModalLayer(): void {
  useEffect(() => {
    overlayStore.setState(({ modalCount }) => ({ modalCount: modalCount + 1 }));
    return () => overlayStore.setState(({ modalCount }) => ({ modalCount: modalCount - 1 }));
  }, []);
}
