import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import { createEmitter, type Subscribe } from '@/core/services/createEmitter';
import { createServiceContext } from '@/core/services/createServiceContext';

import { ApiError, createNetworkError } from './apiError';
import { parseErrorResponse } from './parseErrorResponse';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Calls the server with the session token. Every failure is an ApiError. */
export interface ApiClient {
  /** Sends a request and returns its validated body. */
  request: <Body>(schema: ZodType<Body>, config: AxiosRequestConfig) => Promise<Body>;
  /** Sends a request and returns its body unvalidated, for calls that have none. */
  send: (config: AxiosRequestConfig) => Promise<unknown>;
  setToken: (token: string | null) => void;
  hasToken: () => boolean;
  /** Reports each refusal, before the call rejects with it. */
  onRefusal: Subscribe<ApiError>;
}

export const [ApiProvider, useApi] = createServiceContext<ApiClient>('api');

export function createApiClient(apiUrl: string, httpAdapter: AxiosAdapter): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  const refusals = createEmitter<ApiError>();
  let token: string | null = null;

  async function send(config: AxiosRequestConfig): Promise<unknown> {
    const requestToken = token;
    const headers = { ...config.headers, Authorization: token && `Bearer ${token}` };
    const response = await http.request({ ...config, headers }).catch((error: Error) => {
      throw createNetworkError(error.message);
    });
    if (requestToken !== token) throw createNetworkError('The session changed during the request.');
    if (response.status < 300) return response.data;

    const refusal = parseErrorResponse(response.status, response.data);
    refusals.emit(refusal);
    throw refusal;
  }

  async function request<Body>(schema: ZodType<Body>, config: AxiosRequestConfig): Promise<Body> {
    const result = schema.safeParse(await send(config));
    if (result.success) return result.data;
    throw new ApiError(0, { code: 'unexpected_response', message: result.error.message });
  }

  function setToken(nextToken: string | null): void {
    token = nextToken;
  }

  return { request, send, setToken, hasToken: () => token !== null, onRefusal: refusals.subscribe };
}
