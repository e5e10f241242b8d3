import path from 'node:path';
import { compileFunction } from 'node:vm';

import type { NodeClock } from '@sinonjs/fake-timers';
import { buildSync } from 'esbuild';

import type * as appEntry from './appEntry';

export type AppModules = typeof appEntry;

const TIMER_NAMES = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] as const;

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'appEntry.ts')],
  bundle: true,
  write: false,
  platform: 'node',
  // These hold no state of the app's, so every process shares one copy.
  external: ['axios', 'react', 'ws', 'zod'],
});
const parameterNames = ['module', 'require', 'global', 'Date', ...TIMER_NAMES];
const evaluateBundle = compileFunction(outputFiles.map(({ text }) => text).join(), parameterNames);

/** Returns a new copy of the app's modules, whose timers run on `timerClock` and whose Date reads `phoneClock`. */
export function loadAppModules(timerClock: NodeClock, phoneClock: NodeClock): AppModules {
  const timers = Object.fromEntries(TIMER_NAMES.map((name) => [name, timerClock[name]]));
  const appModule = { exports: {} };
  // Socket.IO takes its timers from `global`.
  evaluateBundle(appModule, require, timers, phoneClock.Date, ...Object.values(timers));
  return appModule.exports as AppModules;
}
