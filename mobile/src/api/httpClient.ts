import axios, {
  isAxiosError,
  type AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { useAuthStore } from '../context/authStore';
import { setOnline } from '../context/networkStore';
import { recordServerTime } from '../context/serverClock';
import { ApiError, hasErrorCode } from './apiError';
import type { Schema } from './types';

const REQUEST_TIMEOUT_MS = 8000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** A proxy's error page and a captive portal's response lack the server's clock header. */
function getServerTimeHeader(response: AxiosResponse | undefined): string | undefined {
  return response?.headers['server-time'] as string | undefined;
}

function hasCurrentToken(config: InternalAxiosRequestConfig | undefined): boolean {
  const { token } = useAuthStore.getState();
  return token !== null && config?.headers.Authorization === formatAuthorization(token);
}

function readResponse(response: AxiosResponse): AxiosResponse {
  const serverTime = getServerTimeHeader(response);
  if (serverTime === undefined) {
    setOnline(false);
    throw new ApiError('unreachable', `response with status ${response.status} has no Server-Time header`);
  }
  recordServerTime(serverTime);
  setOnline(true);

  // A late answer must not put a signed-out account's data back into the cache. An expired token is no
  // sign-out: the answer to DELETE /me can arrive after another request was refused.
  const isAuthorized = response.config.headers.Authorization !== undefined;
  if (isAuthorized && !hasCurrentToken(response.config) && !useAuthStore.getState().isExpired) {
    throw new ApiError('unauthorized', 'response belongs to an earlier sign-in');
  }
  return response;
}

function convertError(error: AxiosError<Partial<Schema['Error']> | undefined>): ApiError {
  if (getServerTimeHeader(error.response) === undefined) return new ApiError('unreachable', error.message);
  const body = error.response?.data;
  return new ApiError(body?.code ?? 'internal_error', body?.message ?? error.message, body?.details);
}

function rejectResponse(error: unknown): never {
  if (!isAxiosError<Schema['Error']>(error)) throw error;
  const apiError = convertError(error);
  setOnline(!hasErrorCode(apiError, 'unreachable', 'service_unavailable'));

  // A late answer to a request of an earlier sign-in must not end the current one.
  if (apiError.code === 'unauthorized' && hasCurrentToken(error.config)) {
    useAuthStore.setState({ token: null, isExpired: true });
  }
  throw apiError;
}

httpClient.interceptors.request.use((config) => {
  const { token } = useAuthStore.getState();
  if (token !== null) config.headers.Authorization = formatAuthorization(token);
  return config;
});
httpClient.interceptors.response.use(readResponse, rejectResponse);
