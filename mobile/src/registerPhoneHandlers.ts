import { registerNotificationHandlers } from '@/core/device/expo/alertChannel';
import { defineLocationTask } from '@/core/device/expo/locationProvider';

import type { Services } from './createServices';

/** Call this while the entry module loads: the system also starts the app without any screen. */
export function registerPhoneHandlers({ connection, diagnostics }: Services): void {
  defineLocationTask(connection.handleBackgroundFixes);
  registerNotificationHandlers();

  const defaultErrorHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    diagnostics.reportError(error, isFatal);
    defaultErrorHandler(error, isFatal);
  });
}
