import { z } from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  entitlementRequired: 402,
  wrongPassword: 403,
  notFound: 404,
  alreadyConnected: 409,
  rulesLocked: 409,
  confirmClose: 409,
  conflict: 409,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorAnswer = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode]),
    message: z.string(),
    /** The fields at fault, where the error is about some. */
    fields: z.array(z.string()).optional(),
  }),
});

/** A request that we turn down, with a message meant for the trader. */
export class RequestError extends Error {
  readonly code: ErrorCode;
  readonly fields: string[] | undefined;

  constructor(code: ErrorCode, message: string, fields?: string[]) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}
