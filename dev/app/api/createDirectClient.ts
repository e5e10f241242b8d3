import axios, { type AxiosError } from 'axios';

import { createClient, type Client } from './generated/production/client';
import type { Error as ErrorBody } from './generated/production/types.gen';

const TIMEOUT_MS = 15_000;

function throwServerMessage({ config, response, message }: AxiosError<ErrorBody>): never {
  const operation = `${config?.method?.toUpperCase()} ${config?.url}`;
  throw new Error(`${operation}: ${response?.data?.message ?? message}`);
}

/** Calls the server directly, so a cut in the fake phone's network does not affect it. */
export function createDirectClient(apiUrl: string, token?: string): Client {
  const instance = axios.create({ timeout: TIMEOUT_MS });
  instance.interceptors.response.use(undefined, throwServerMessage);
  return createClient({ axios: instance, baseURL: apiUrl, auth: token, throwOnError: true });
}
