import axios, { type AxiosResponse } from 'axios';
import { createNanoEvents, type Emitter } from 'nanoevents';

import type { DeviceAdapters } from '@/core/device/adapters';
import { createServiceHook } from '@/core/services/servicesContext';

import { ApiError, createNetworkError } from './apiError';
import { createClient } from './generated/client';
import { Sdk } from './generated/sdk.gen';
import { parseErrorResponse } from './parseErrorResponse';
import { withParsedResponses } from './withParsedResponses';

/** A call on a new connection takes three round trips, of up to 5 s each on a slow link. */
export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * The generated calls, made with the session token. A call rejects with a ZodError if the body of
 * its response is invalid, and with an ApiError for every other failure.
 */
export interface ApiClient extends Sdk {
  setToken: (token: string | null) => void;
  hasToken: () => boolean;
  events: Emitter<{
    /** Precedes the rejection of the call. */
    errorResponse: (error: ApiError) => void;
  }>;
}

export const useApi = createServiceHook('api');

export function createApiClient({ device }: { device: DeviceAdapters }): ApiClient {
  const http = axios.create({
    baseURL: device.configuration.apiUrl.replace(/\/+$/, ''),
    adapter: device.network.httpAdapter,
    headers: { 'X-App-Version': device.configuration.appVersion },
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  const events: ApiClient['events'] = createNanoEvents();
  let authorization: string | undefined;

  function checkResponse(response: AxiosResponse): AxiosResponse {
    const { status, data, config } = response;
    if (config.headers.Authorization !== authorization) {
      throw createNetworkError('The session changed during the request.');
    }
    if (status >= 300) {
      const error = parseErrorResponse(status, data);
      events.emit('errorResponse', error);
      throw error;
    }
    // A carrier's top-up page answers with 200, and a call without a body has no schema to fail.
    if (!config.responseType && status !== 204) {
      const message = `Expected status=204, but received status=${status}.`;
      throw new ApiError(0, { code: 'unexpected_response', message });
    }
    return response;
  }

  function setToken(token: string | null): void {
    authorization = token ? `Bearer ${token}` : undefined;
  }

  http.interceptors.request.use((config) => {
    config.headers.Authorization = authorization;
    return config;
  });
  http.interceptors.response.use(checkResponse, (error: Error) => {
    throw createNetworkError(error.message);
  });

  const client = withParsedResponses(createClient({ axios: http, throwOnError: true }));
  const sdk = new Sdk({ client });
  return Object.assign(sdk, { setToken, hasToken: () => authorization !== undefined, events });
}
