import { z } from 'zod';

import type { DeviceAdapters } from '@/core/device/adapters';
import type { ApiClient } from '@/core/http/apiClient';
import type { AppErrorReport } from '@/core/http/generated/types.gen';
import { createServiceHook } from '@/core/services/servicesContext';
import type { RecordStorage } from '@/core/storage/recordStorage';

const MAX_REPORT_COUNT = 5;
const MAX_NAME_LENGTH = 100;
const MAX_STACK_LENGTH = 4000;

const reportSchema = z.looseObject({
  name: z.string(),
  stack: z.string(),
  isFatal: z.boolean(),
  appVersion: z.string(),
  platform: z.string(),
});

const DIAGNOSTICS_RECORD = {
  name: 'diagnostics',
  version: 1,
  schema: z.object({ reports: z.array(reportSchema).default([]) }),
};

export interface Diagnostics {
  /** Stores a report, because a fatal error ends the process before an upload could finish. */
  reportError: (error: unknown, isFatal?: boolean) => void;
  /** Uploads each stored report once. */
  uploadReports: () => Promise<void>;
}

export const useDiagnostics = createServiceHook('diagnostics');

/** Returns the frames without the message, which can quote a name, a number or a position. */
function getStackFrames(error: Error): string {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return lines.filter((line) => /^\s+at /.test(line)).join('\n');
}

interface Dependencies {
  device: DeviceAdapters;
  api: ApiClient;
  records: RecordStorage;
}

export function createDiagnostics({ device, api, records }: Dependencies): Diagnostics {
  const store = records.phone.addRecord(DIAGNOSTICS_RECORD);
  let reportCount = 0;

  function reportError(cause: unknown, isFatal = false): void {
    reportCount += 1;
    if (reportCount > MAX_REPORT_COUNT && !isFatal) return;

    const error = cause instanceof Error ? cause : new Error();
    const report: AppErrorReport = {
      name: error.name.slice(0, MAX_NAME_LENGTH),
      stack: getStackFrames(error).slice(0, MAX_STACK_LENGTH),
      isFatal,
      appVersion: device.configuration.appVersion,
      platform: device.system.platform,
    };
    store.setState(({ reports }) => ({ reports: [...reports, report].slice(-MAX_REPORT_COUNT) }));
  }

  async function uploadReports(): Promise<void> {
    const { reports } = store.getState();
    if (reports.length === 0) return;
    store.setState({ reports: [] });
    await Promise.allSettled(reports.map((body) => api.reportAppError({ body })));
  }

  return { reportError, uploadReports };
}
