import type { ErrorCode, Schema } from './types';

/** `unreachable` is the app's own code for a request that no Oblo server answered. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Schema['ErrorDetails'] = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
