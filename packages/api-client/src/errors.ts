import { errorBodySchema, errorStatuses, type ErrorCode } from '@tenon/domain';
import { isAxiosError } from 'axios';

/** The API's own codes, and two for when it did not answer: nothing came, or something else did. */
export type FailureCode = ErrorCode | 'no_network' | 'bad_reply';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly status?: number,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** The code of a failed call, for any error that a call may throw. */
export function failureCodeOf(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** The request itself is at fault, so sending it again as it is would not help. */
export function isUnacceptable(error: unknown): boolean {
  return ['too_large', 'invalid_request', 'unsupported_media_type'].includes(failureCodeOf(error));
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiError('no_network', error.message);
  const { status, data, headers } = error.response;
  const retryAfter = Number(headers['retry-after']) || undefined;
  const body = errorBodySchema.safeParse(data).data;
  // A Wi-Fi login page can answer 401 or 403 too, so only our own error body is believed.
  // A size limit, though, is as real when a proxy sets it.
  return new ApiError(
    (body?.error as ErrorCode) ?? (status === errorStatuses.too_large ? 'too_large' : 'bad_reply'),
    body?.message ?? error.message,
    status,
    retryAfter,
  );
}
