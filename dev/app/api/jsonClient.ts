import axios, { type AxiosError, type Method } from 'axios';

import type { Error as ErrorBody } from '@/core/http/generated/types.gen';

const TIMEOUT_MS = 15_000;

export type JsonClient = <Result = void>(
  method: Method,
  path: string,
  body?: object,
) => Promise<Result>;

/** Calls the server directly, so a cut in the fake phone's network does not affect it. */
export function createJsonClient(apiUrl: string, token?: string): JsonClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  return (method, path, body) =>
    client.request({ method, url: path, data: body }).then(
      (response) => response.data,
      (error: AxiosError<ErrorBody>) => {
        throw new Error(`${method} ${path}: ${error.response?.data?.message ?? error.message}`);
      },
    );
}
