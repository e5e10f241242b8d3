export interface KeepAlive {
  /** The first call stays pending until the keep-alive is disabled. Later calls resolve at once. */
  holdTask: () => Promise<void>;
  setEnabled: (isEnabled: boolean) => void;
}

/**
 * While one event of a task is pending, expo-task-manager keeps Android's JavaScript timers running
 * and does not destroy an app that it started without a screen.
 */
export function createKeepAlive(): KeepAlive {
  // An event that arrives before any call of `setEnabled` has revived the app.
  let isEnabled = true;
  let releaseTask: (() => void) | null = null;

  async function holdTask(): Promise<void> {
    if (!isEnabled || releaseTask) return;
    await new Promise<void>((resolve) => (releaseTask = resolve));
  }

  function setEnabled(nextIsEnabled: boolean): void {
    isEnabled = nextIsEnabled;
    if (isEnabled) return;
    releaseTask?.();
    releaseTask = null;
  }

  return { holdTask, setEnabled };
}
