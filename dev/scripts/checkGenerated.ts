import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORIES = [
  'server/api',
  'server/dev/apiclient',
  'server/dev/devapi',
  'server/internal/db',
  'mobile/src/core/http/generated',
  'dev/app/api/generated',
];

function readOutputFiles(): Map<string, string> {
  const filePaths = OUTPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name)),
  );
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readOutputFiles();
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' });
const stalePaths = [...readOutputFiles()]
  .filter(([filePath, content]) => previousFiles.get(filePath) !== content)
  .map(([filePath]) => filePath);

if (stalePaths.length > 0) {
  console.error(`Generated code was stale and is now regenerated: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
