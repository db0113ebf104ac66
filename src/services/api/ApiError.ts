import type { ProblemCode } from './types';

/** A problem code from the server, or the reason why no response arrived. */
export type ApiErrorCode = ProblemCode | 'timeout' | 'network';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** HTTP status, or null when no response arrived. */
    readonly status: number | null = null,
  ) {
    super(`API request failed with code ${code} and status ${status}`);
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal';
}
