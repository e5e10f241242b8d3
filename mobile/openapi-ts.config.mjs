import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/api/openapi.yaml',
  output: { path: 'src/core/http/generated', entryFile: false },
  plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
});
