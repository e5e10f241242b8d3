import { defineConfig } from '@hey-api/openapi-ts';

/** The class of an operation, by the first segment of its path. */
const CLASS_NAMES = { dev: 'DevSdk', operator: 'OperatorSdk', passenger: 'PassengerSdk' };

function getSdkLocations({ id, path }) {
  return [[CLASS_NAMES[path.split('/')[1]] ?? 'DriverSdk', id]];
}

function createJob(input, outputDirectory) {
  return {
    input,
    output: { path: outputDirectory, entryFile: false },
    plugins: [
      '@hey-api/typescript',
      { name: '@hey-api/client-axios', throwOnError: true },
      // createDirectClient supplies the client.
      {
        name: '@hey-api/sdk',
        operations: { strategy: getSdkLocations, methods: 'instance' },
        client: false,
      },
    ],
  };
}

export default defineConfig([
  createJob('../../server/api/openapi.yaml', 'api/generated/production'),
  createJob('../../server/dev/devapi/openapi.yaml', 'api/generated/dev'),
]);
