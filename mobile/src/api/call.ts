import type { AnswerOf, Endpoint, InputOf } from '@risk-guardian/core/wire';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { CallFailure, errorFromAnswer, hasErrorCode } from './errors';
import { useReachability } from './reachability';
import { serverAddress } from './server-address';
import { endSession, useSignInState } from './sign-in-state';

const READ_TIMEOUT_MS = 8000;
/** Longer than the server waits for the broker, so that an order's verdict is not missed. */
const WRITE_TIMEOUT_MS = 30_000;

export const http = create({ baseURL: serverAddress, validateStatus: null });

/** The input may be left out for an endpoint that takes none. */
export type InputArgs<E extends Endpoint> = keyof InputOf<E> extends never ? [] : [input: InputOf<E>];

type Parts = { params?: unknown; query?: unknown; body?: unknown };

function encode(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeEncode(value);
  const issue = result?.error?.issues[0];
  if (!issue) return result?.data;
  const field = issue.path.join('.');
  throw new CallFailure('invalid', `${field}: ${issue.message}`, [field]);
}

function requestFor(endpoint: Endpoint, input: Parts): AxiosRequestConfig {
  const params = encode(endpoint.params, input.params) as Record<string, string>;
  return {
    method: endpoint.method,
    url: endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name]))),
    params: encode(endpoint.query, input.query),
    // Without a body, some phones label the request as a form, which the server refuses.
    data: encode(endpoint.body, input.body) ?? (endpoint.method === 'GET' ? undefined : {}),
    timeout: endpoint.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
  };
}

async function send(request: AxiosRequestConfig, token: string | null): Promise<unknown> {
  const response = await http
    .request({ ...request, headers: token ? { Authorization: `Bearer ${token}` } : {} })
    .catch((cause: unknown) => {
      if (!isAxiosError(cause)) throw cause;
    });
  const error = response && response.status < 300 ? null : errorFromAnswer(response?.data);
  useReachability.setState({ requestsFail: error?.code === 'offline' });
  if (!error) return response?.data;
  // A late answer to an earlier session must not end the current one.
  if (error.code === 'unauthorized' && token && token === useSignInState.getState().token) {
    endSession({ expired: true });
  }
  throw error;
}

/** Calls the server. A read that gets no answer is tried once more; a write never is. */
export function call<E extends Endpoint>(endpoint: E, ...input: InputArgs<E>): Promise<AnswerOf<E>> {
  return callAs(useSignInState.getState().token, endpoint, ...input);
}

export async function callAs<E extends Endpoint>(
  token: string | null,
  endpoint: E,
  ...[input]: InputArgs<E>
): Promise<AnswerOf<E>> {
  const request = requestFor(endpoint, input ?? {});
  const answer = await send(request, token).catch((error: unknown) => {
    if (endpoint.method === 'GET' && hasErrorCode(error, 'offline')) return send(request, token);
    throw error;
  });
  return endpoint.response.parse(answer) as AnswerOf<E>;
}
