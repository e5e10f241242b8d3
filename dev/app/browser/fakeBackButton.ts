import type { AppLifecycle } from '@/core/device/adapters';

/** The Escape key stands in for Android's Back. */
export function createFakeBackButton(): AppLifecycle['onBackPress'] {
  const listeners = new Set<() => void>();
  window.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') [...listeners].at(-1)?.();
  });

  return (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}
