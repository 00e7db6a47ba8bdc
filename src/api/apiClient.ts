import axios, { type AxiosAdapter, AxiosError, isAxiosError } from 'axios';

import { convertAxiosError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiConfiguration {
  serverUrl: string;
  token: string | null;
  /** Called when the server refuses `token` with status 401. */
  onUnauthorized?: () => void;
  /** Replaces the network transport. */
  httpAdapter?: AxiosAdapter;
}

let configuration: ApiConfiguration = { serverUrl: '', token: null };

/** Requests reject with an `ApiError` or a `NetworkError`, unless they are cancelled. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads an array from repeated keys (`tag=a&tag=b`), without brackets.
  paramsSerializer: { indexes: null },
});

export function configureApiClient(nextConfiguration: ApiConfiguration): void {
  configuration = nextConfiguration;
}

export function hasApiToken(): boolean {
  return configuration.token !== null;
}

export function createAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

// Synchronous, so that a request carries the token that was configured when it was made.
apiClient.interceptors.request.use(
  (request) => {
    const { serverUrl, token, httpAdapter } = configuration;
    request.baseURL = serverUrl;
    request.adapter = httpAdapter ?? request.adapter;
    if (token) {
      request.headers.set(createAuthorizationHeaders(token));
    }
    return request;
  },
  null,
  { synchronous: true },
);

/** A late 401 for a previous session's token must not end the current session. */
function isCurrentTokenRefused({ response, config }: AxiosError): boolean {
  const { token } = configuration;
  return (
    response?.status === 401 &&
    token !== null &&
    config?.headers.Authorization === createAuthorizationHeaders(token).Authorization
  );
}

apiClient.interceptors.response.use(null, (error: unknown) => {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
    throw error;
  }
  if (isCurrentTokenRefused(error)) {
    configuration.onUnauthorized?.();
  }
  throw convertAxiosError(error);
});
