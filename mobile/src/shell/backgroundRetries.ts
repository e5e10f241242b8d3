import { RETRY_INTERVAL_MS } from './connectionService';
import type { Services } from './services';

/** A native timer keeps the CPU awake, so retries end after two minutes. */
const MAX_RETRY_COUNT = 24;

function needsRetry({ device, realtime, resyncTrigger, availability }: Services): boolean {
  const { phase } = availability.store.getState();
  if (device.appLifecycle.isForeground() || phase === 'offline') return false;
  const isReconnecting = realtime.store.getState().status === 'reconnecting';
  return (
    phase === 'going_offline' || isReconnecting || resyncTrigger.store.getState().hasResyncFailed
  );
}

/**
 * Retries on a native timer in the background. No location callback comes without a GPS fix, or
 * once the driver has chosen to go offline.
 */
export function scheduleBackgroundRetries(services: Services): void {
  const { device, diagnostics, realtime, resyncTrigger, availability, connection } = services;
  let retryCount = 0;
  let isTimerRunning = false;

  function scheduleRetry(): void {
    if (!needsRetry(services)) {
      retryCount = 0;
    } else if (!isTimerRunning && retryCount < MAX_RETRY_COUNT) {
      retryCount += 1;
      isTimerRunning = true;
      device.startNativeTimer(RETRY_INTERVAL_MS).then(runRetry).catch(diagnostics.reportError);
    }
  }

  function runRetry(): void {
    isTimerRunning = false;
    void connection.retryPendingWork();
    scheduleRetry();
  }

  realtime.store.subscribe(scheduleRetry);
  resyncTrigger.store.subscribe(scheduleRetry);
  device.appLifecycle.onChange(scheduleRetry);
  availability.store.subscribe(({ status }, previousState) => {
    if (status !== previousState.status) retryCount = 0;
    scheduleRetry();
  });
}
