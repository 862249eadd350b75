import type { AxiosResponse } from 'axios';
import { createClient, type Client } from '../types/generated/client';
import { AppError, toAppError } from './error.service';

export const REQUEST_TIMEOUT_MS = 8_000;
/** The server's own limit for reading a page is 8 s. */
export const LINK_PREVIEW_TIMEOUT_MS = 10_000;
export const UPLOAD_TIMEOUT_MS = 90_000;

/** Spread into the options of a generated SDK function, which then rejects with `AppError`. */
export interface ApiOptions {
  client: Client;
  throwOnError: true;
}

export interface ApiConfig {
  apiUrl: string;
  token?: string;
  /** Cancels the running requests and every later one. */
  signal?: AbortSignal;
  /** Called after every request with whether the API itself responded. */
  onReachability?(isReachable: boolean): void;
  onUnauthorized?(): void;
}

/** A captive portal responds 200 to anything, and the SDK does not validate routes without a body. */
function isApiResponse(response: AxiosResponse): boolean {
  return response.config.responseType === 'json'
    ? String(response.headers['content-type']).startsWith('application/json')
    : response.status === 204;
}

export function createApi(config: ApiConfig): ApiOptions {
  const client = createClient({
    baseURL: config.apiUrl,
    auth: config.token,
    signal: config.signal,
    timeout: REQUEST_TIMEOUT_MS,
  });

  function acceptResponse(response: AxiosResponse): AxiosResponse {
    if (!isApiResponse(response)) {
      rejectResponse(
        new AppError('offline', `status ${response.status} is not the API's`),
      );
    }
    config.onReachability?.(true);
    return response;
  }

  function rejectResponse(cause: unknown): never {
    const error = toAppError(cause);
    if (config.signal?.aborted) {
      throw error;
    }
    config.onReachability?.(!error.isOffline);
    if (error.code === 'unauthorized') {
      config.onUnauthorized?.();
    }
    throw error;
  }

  client.instance.interceptors.response.use(acceptResponse, rejectResponse);
  return { client, throwOnError: true };
}
