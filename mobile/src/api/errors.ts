import { t } from '@lingui/core/macro';
import { errorAnswer, type ErrorCode } from '@risk-guardian/core/wire';

/** `offline` means that our server gave no answer, so a write may or may not have reached it. */
type CallFailureCode = ErrorCode | 'offline';

export class CallFailure extends Error {
  readonly code: CallFailureCode;
  readonly fields: string[];

  constructor(code: CallFailureCode, message: string, fields: string[] = []) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, code: CallFailureCode): error is CallFailure {
  return error instanceof CallFailure && error.code === code;
}

/** An answer without our error body came from a proxy or a captive portal, and counts as no answer. */
export function errorFromAnswer(body: unknown): CallFailure {
  const error = errorAnswer.safeParse(body).data?.error;
  if (error) return new CallFailure(error.code, error.message, error.fields);
  return new CallFailure('offline', t`The server did not answer. See that you are online, then try again.`);
}

/** Any failure, as a sentence for the trader. */
export function failureMessage(error: unknown): string {
  if (error instanceof CallFailure && error.code !== 'internal') return error.message;
  return t`Something went wrong on our side. Try again in a moment.`;
}

/** Whether a write that failed this way may have been carried out all the same. */
export function isOutcomeUnknown(error: unknown): boolean {
  return !(error instanceof CallFailure) || error.code === 'offline' || error.code === 'internal';
}
