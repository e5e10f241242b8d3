import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { Actor, VALHALLA_VERSION, type ValhallaConfig } from '@valhallajs/valhallajs';

import baseConfig from './valhalla.json';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/valhalla');
const VALHALLA_COMMAND = path.join(REPOSITORY_ROOT, 'node_modules/.bin/valhalla');
const SAMPLE_ROADS_PATH = path.join(__dirname, 'sample-roads.osm');

/**
 * Returns a Valhalla engine for an .osm or .osm.pbf file, building its graph on first use.
 * `osmDataPath` is absolute or relative to the repository root, and defaults to the sample roads.
 */
export async function createActor(osmDataPath?: string): Promise<Actor> {
  const dataPath = path.resolve(REPOSITORY_ROOT, osmDataPath || SAMPLE_ROADS_PATH);
  if (!existsSync(dataPath)) {
    throw new Error(`OSM_DATA_PATH ${dataPath} does not exist`);
  }
  const graphDirectory = path.join(CACHE_DIRECTORY, await computeCacheKey(dataPath));
  if (!existsSync(graphDirectory)) {
    await buildGraph(dataPath, graphDirectory);
  }
  return new Actor(createConfig(graphDirectory));
}

async function computeCacheKey(dataPath: string): Promise<string> {
  return createHash('sha256')
    .update(await readFile(dataPath))
    .update(JSON.stringify([VALHALLA_VERSION, baseConfig]))
    .digest('hex');
}

function createConfig(graphDirectory: string): ValhallaConfig {
  return {
    ...baseConfig,
    mjolnir: {
      tile_dir: path.join(graphDirectory, 'tiles'),
      admin: path.join(graphDirectory, 'admins.sqlite'),
    },
  };
}

/** Builds in a private directory and renames it, so that no process reads a partial graph. */
async function buildGraph(dataPath: string, graphDirectory: string): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'building-'));
  try {
    const configPath = path.join(temporaryDirectory, 'config.json');
    await writeFile(configPath, JSON.stringify(createConfig(temporaryDirectory)));
    // Borders give the driving side, without which roundabout exits are miscounted.
    await promisify(execFile)(VALHALLA_COMMAND, ['build_admins', '-c', configPath, dataPath]);
    await promisify(execFile)(VALHALLA_COMMAND, ['build_tiles', '-c', configPath, dataPath]);
    // build_tiles also succeeds on a file that is not OpenStreetMap data.
    const fileNames = await readdir(temporaryDirectory, { recursive: true });
    if (!fileNames.some((fileName) => fileName.endsWith('.gph'))) {
      throw new Error('the file has no roads');
    }
    await rename(temporaryDirectory, graphDirectory);
  } catch (error) {
    // The rename fails when another process has just built the same graph.
    if (!existsSync(graphDirectory)) {
      const lastOutputLine = String(error).trim().split('\n').at(-1)?.trim();
      throw new Error(`cannot build a graph from ${dataPath}: ${lastOutputLine}`, { cause: error });
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
