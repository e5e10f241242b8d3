// Exports the phone bundles and fails if they or the production server contain development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/bundles');
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

type Platform = 'android' | 'ios';

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function exportBundles(): void {
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!HAS_HERMES_COMPILER) options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: path.join(REPOSITORY_ROOT, 'mobile'),
    // The configuration requires an address. Nothing connects to it.
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      APP_ENV: 'production',
      API_URL: 'https://api.invalid',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function getBundlePath(platform: Platform): string {
  const { fileMetadata } = readJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

/** Metro writes these paths from the repository root, with a leading slash. */
function listBundleSources(platform: Platform): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`);
  return sources.map((source) => source.replace(/^\//, ''));
}

function listServerPackages(): string[] {
  const format = '{{if and .Module .Module.Main}}{{.Dir}}{{end}}';
  const output = execFileSync('go', ['list', '-deps', '-f', format, './cmd/server'], {
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    encoding: 'utf8',
  });
  const directories = output.trim().split('\n');
  return directories.map((directory) => path.relative(REPOSITORY_ROOT, directory));
}

function isDevPath(relativePath: string): boolean {
  const segments = relativePath.split('/');
  return segments.includes('dev') && !segments.includes('node_modules');
}

function assertNoDevCode(artifactName: string, relativePaths: string[], entryPath: string): void {
  // Without this, a change of the path format would make the check pass on anything.
  if (!relativePaths.includes(entryPath)) {
    throw new Error(`The sources of the ${artifactName} lack entryPath=${entryPath}.`);
  }
  const devPaths = relativePaths.filter(isDevPath);
  if (devPaths.length > 0) {
    throw new Error(`The ${artifactName} contains development code:\n${devPaths.join('\n')}`);
  }
  console.log(`The ${artifactName} has no development code in ${relativePaths.length} sources.`);
}

exportBundles();
assertNoDevCode('Android bundle', listBundleSources('android'), 'mobile/index.tsx');
assertNoDevCode('iOS bundle', listBundleSources('ios'), 'mobile/index.tsx');
assertNoDevCode('server', listServerPackages(), 'server/cmd/server');

const androidMegabytes = statSync(getBundlePath('android')).size / 1e6;
const bundleFormat = HAS_HERMES_COMPILER ? 'Hermes' : 'JavaScript';
console.log(`Android ${bundleFormat} bundle: ${androidMegabytes.toFixed(2)} MB`);
