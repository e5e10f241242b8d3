import { defineConfig } from '@hey-api/openapi-ts';

/** Makes an enum with `x-fallback` parse an unknown string as that value, or as absent for null. */
function resolveEnum(context) {
  const { $, schema, symbols, nodes } = context;
  const fallback = schema['x-fallback'];
  if (fallback === undefined) return undefined;
  const knownValues = nodes.base(context);
  if (fallback === null) {
    return knownValues.attr('optional').call().attr('catch').call($('undefined'));
  }
  const withFallback = knownValues.attr('catch').call($.literal(fallback));
  return $(symbols.z).attr('string').call().attr('pipe').call(withFallback);
}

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
    { name: 'zod', requests: false, '~resolvers': { enum: resolveEnum } },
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
