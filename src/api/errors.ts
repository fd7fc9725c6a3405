import { isAxiosError } from 'axios';
import { constraints } from './constraints.gen';
import type { Schemas } from './types';

const CLIENT_ERROR_CODES = ['network', 'timeout'] as const;
const ERROR_CODES = [...constraints.ErrorCode.enum, ...CLIENT_ERROR_CODES];

export type ErrorCode = (typeof ERROR_CODES)[number];

export interface ApiError {
  code: ErrorCode;
}

/** Returns the code of an `ApiError`, and `internal_error` for any other value. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = (error as Partial<ApiError> | null | undefined)?.code;
  return code && ERROR_CODES.includes(code) ? code : 'internal_error';
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Schemas['Error']>(error)) {
    return { code: 'internal_error' };
  }
  if (error.response) {
    return { code: getErrorCode(error.response.data) };
  }
  return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' };
}

/** For deletions: a row that is already gone, as on a retry after a timeout, counts as deleted. */
export function ignoreNotFound(error: unknown) {
  if (getErrorCode(error) !== 'not_found') {
    throw error;
  }
}
