import { registerNotificationHandlers } from '@/core/device/expo/alertChannel';
import { defineLocationTask } from '@/core/device/expo/locationProvider';
import type { RunningServices } from '@/shell/startServices';

/** Call this while the entry module loads: the system also starts the app without any screen. */
export function registerPhoneHandlers({
  diagnostics,
  handleBackgroundFixes,
}: RunningServices): void {
  defineLocationTask(handleBackgroundFixes);
  registerNotificationHandlers();

  const defaultErrorHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    diagnostics.reportError(error, isFatal);
    defaultErrorHandler(error, isFatal);
  });
}
