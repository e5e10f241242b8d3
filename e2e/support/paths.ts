import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/screenshots');

// The runner sets the variable and its workers inherit it, so concurrent runs share no files.
process.env.E2E_RUN_ID ??= String(process.pid);
export const RUN_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/e2e', process.env.E2E_RUN_ID);

/** Deleted at the end of the run. */
export const TEMPORARY_DIRECTORY = path.join(RUN_DIRECTORY, 'temporary');
