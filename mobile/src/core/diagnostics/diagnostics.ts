import { Platform } from 'react-native';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import type { AppErrorReport } from '@/core/http/generated/types.gen';
import { createServiceContext } from '@/core/services/createServiceContext';
import { createPersistedStore } from '@/core/storage/createPersistedStore';

const MAX_REPORT_COUNT = 5;
const MAX_NAME_LENGTH = 100;
const MAX_STACK_LENGTH = 4000;

export interface Diagnostics {
  load: () => Promise<void>;
  /** Stores a report, because a fatal error ends the process before an upload could finish. */
  reportError: (error: unknown, isFatal?: boolean) => void;
  /** Uploads each stored report once. */
  uploadReports: () => Promise<void>;
}

export const [DiagnosticsProvider, useDiagnostics] =
  createServiceContext<Diagnostics>('diagnostics');

/** Returns the frames without the message, which can quote a name, a number or a position. */
function getStackFrames(error: Error): string {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return lines.filter((line) => /^\s+at /.test(line)).join('\n');
}

export function createDiagnostics(device: DeviceAdapters, api: ApiClient): Diagnostics {
  const store = createPersistedStore(device.storage, 'diagnostics', {
    reports: [] as AppErrorReport[],
  });
  let reportCount = 0;

  function reportError(cause: unknown, isFatal = false): void {
    reportCount += 1;
    if (reportCount > MAX_REPORT_COUNT) return;

    const error = cause instanceof Error ? cause : new Error();
    const report: AppErrorReport = {
      name: error.name.slice(0, MAX_NAME_LENGTH),
      stack: getStackFrames(error).slice(0, MAX_STACK_LENGTH),
      isFatal,
      appVersion: device.configuration.appVersion,
      platform: `${Platform.OS} ${Platform.Version}`,
    };
    store.setState(({ reports }) => ({ reports: [...reports, report].slice(-MAX_REPORT_COUNT) }));
  }

  async function uploadReports(): Promise<void> {
    const { reports } = store.getState();
    if (reports.length === 0) return;
    store.reset();
    await Promise.allSettled(
      reports.map((data) => api.send({ method: 'POST', url: '/diagnostics', data })),
    );
  }

  return { load: store.load, reportError, uploadReports };
}
