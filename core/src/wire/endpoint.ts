import { z } from 'zod';

/** One route of the API. The server, the app, the OpenAPI page and the access tests all read this declaration. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: 'public' | 'user' | 'entitled';
  /** A way out of a trade, which no rate limit may refuse. */
  isExit?: true;
  /** 200 unless given. */
  status?: 201 | 202;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

/** An endpoint's params, query and body, as code sees them. */
export type InputOf<E extends Endpoint> = {
  [Part in Extract<keyof E, 'params' | 'query' | 'body'>]: z.output<E[Part]>;
};
export type AnswerOf<E extends Endpoint> = z.output<E['response']>;

export const id = z
  .string()
  .min(1)
  .max(128)
  .regex(/^\P{Cc}*$/u, 'must not hold control characters');
export const accountParams = z.object({ accountId: id });
export const emptyAnswer = z.object({});

/** Lists answer with `nextCursor`, which is null on the last page. */
export const pageQuery = z.object({
  cursor: id.optional(),
  limit: z.coerce.number().int().min(1).max(200).optional(),
});
export const PAGE_SIZE = 50;
