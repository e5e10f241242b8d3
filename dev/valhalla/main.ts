import { createActor } from './graph';
import { startValhallaServer } from './server';

const port = Number(process.env.VALHALLA_PORT || 8002);

async function main(): Promise<void> {
  const osmDataPath = process.env.OSM_DATA_PATH;
  const { url } = await startValhallaServer(await createActor(osmDataPath), port);
  console.log(`Valhalla is listening on ${url} with ${osmDataPath || 'the sample roads'}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const reason = error.code === 'EADDRINUSE' ? `VALHALLA_PORT ${port} is in use` : error.message;
  console.error(`Valhalla did not start: ${reason}`);
  process.exitCode = 1;
});
