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
 * The generated calls, made with the session token. A call rejects with a ZodError if its response
 * is a JSON object that fails the schema, and with an ApiError for every other failure.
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

/** A carrier's top-up page and truncated JSON both have status 200, and axios leaves them as text. */
function hasExpectedBodyType({ status, data, config }: AxiosResponse): boolean {
  return config.responseType ? typeof data === 'object' && data !== null : status === 204;
}

export function createApiClient({ device }: { device: DeviceAdapters }): ApiClient {
  const http = axios.create({
    baseURL: device.configuration.apiUrl,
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
    if (!hasExpectedBodyType(response)) {
      const message = `A response with status=${status} had a body of type ${typeof data}.`;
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
