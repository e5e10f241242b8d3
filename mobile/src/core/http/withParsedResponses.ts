import type { Client, RequestOptions } from './generated/client';

const METHOD_NAMES = ['get', 'post', 'put', 'patch', 'delete'] as const;

/**
 * The generated calls validate a body but return it as it arrived, without the schemas' fallbacks.
 * Their validator resolves to the parsed value, so this client runs it as the transformer.
 */
export function withParsedResponses(client: Client): Client {
  const methods = METHOD_NAMES.map((name) => [
    name,
    ({ responseValidator, ...options }: RequestOptions) =>
      client[name]({ ...options, responseTransformer: responseValidator }),
  ]);
  return { ...client, ...Object.fromEntries(methods) };
}
