import type { Error as ErrorBody, ErrorCode } from './generated/types.gen';

/** The server's codes, `unknown` for a later release's, and the failures that only the app can observe. */
export type ApiErrorCode = ErrorCode | 'unknown' | 'network_unavailable' | 'unexpected_response';

type ApiErrorBody = Omit<ErrorBody, 'code'> & { code: ApiErrorCode };

const PERMANENT_ERROR_STATUSES = [400, 404, 409, 413, 422];

/** A failed HTTP call or socket command. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or 0 if no response from the server arrived. */
  readonly status: number;
  readonly code: ApiErrorCode;
  readonly details: Omit<ErrorBody, 'code' | 'message'>;

  constructor(status: number, { code, message, ...details }: ApiErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function createNetworkError(message: string): ApiError {
  return new ApiError(0, { code: 'network_unavailable', message });
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Reports whether repeating the call can never succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return error instanceof ApiError && PERMANENT_ERROR_STATUSES.includes(error.status);
}

/** Reports whether the server rejected the call. After any other failure it may have taken effect. */
export function isRejection(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}
