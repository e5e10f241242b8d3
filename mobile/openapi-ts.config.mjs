import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/api/openapi.yaml',
  output: { path: 'src/core/http/generated', entryFile: false },
  parser: {
    filters: {
      // Metro bundles a module whole, so the calls of the other roles are left out.
      operations: { exclude: ['/ \\/(operator|passenger)\\//'] },
      // No operation refers to the socket's payloads.
      orphans: true,
    },
  },
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', requests: false },
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: '@hey-api/sdk',
      operations: { strategy: 'single' },
      validator: { response: 'zod' },
      // createApiClient supplies the axios instance and the token.
      client: false,
      auth: false,
    },
  ],
});
