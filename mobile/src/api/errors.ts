import { t } from '@lingui/core/macro';
import { errorAnswer, type ErrorCode } from '@risk-guardian/core/wire';

/** `offline` means that our server gave no answer, so a write may or may not have reached it. */
type ApiErrorCode = ErrorCode | 'offline';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: string[];

  constructor(code: ApiErrorCode, message: string, fields: string[] = []) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** An answer without our error body came from a proxy or a captive portal, and counts as no answer. */
export function errorFromAnswer(body: unknown): ApiError {
  const error = errorAnswer.safeParse(body).data?.error;
  if (error) return new ApiError(error.code, error.message, error.fields);
  return new ApiError('offline', t`The server did not answer. Check your connection and try again.`);
}

/** Any failure, as a sentence for the trader. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError && error.code !== 'internal') return error.message;
  return t`Something went wrong on our side. Try again in a moment.`;
}

/** Whether a write that failed this way may have been carried out all the same. */
export function isOutcomeUnknown(error: unknown): boolean {
  return !(error instanceof ApiError) || error.code === 'offline' || error.code === 'internal';
}
