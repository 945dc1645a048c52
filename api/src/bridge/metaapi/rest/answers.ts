import type { Answer, NoAnswer } from './transport';

interface ErrorBody {
  error?: string;
  message?: string;
  details?:
    | string
    | { code?: string; serversByBrokers?: Record<string, string[]>; recommendedResourceSlots?: number };
  metadata?: { exceededConfig?: string; type?: string };
}

export function errorBodyOf(result: Answer | NoAnswer): ErrorBody {
  return (result.status !== null && (result.body as ErrorBody | null)) || {};
}

export function isSuccess(result: Answer | NoAnswer): result is Answer & { status: 200 | 201 | 204 } {
  return result.status === 200 || result.status === 201 || result.status === 204;
}

/** Safe to log: it leaves out the provider's message and details, which may quote a password. */
export function describe(result: Answer | NoAnswer): string {
  if (result.status === null) return `no answer (${result.reason})`;
  return `HTTP ${result.status} ${errorBodyOf(result).error ?? ''}`.trim();
}

export class ProviderError extends Error {
  override readonly name = 'ProviderError';
  readonly status: number | null;

  constructor(doing: string, result: Answer | NoAnswer) {
    super(`The bridge provider failed to ${doing}: ${describe(result)}`);
    this.status = result.status;
  }
}

export function bodyOf<Body>(doing: string, result: Answer | NoAnswer): Body {
  if (!isSuccess(result) || result.body === null) throw new ProviderError(doing, result);
  return result.body as Body;
}

type QuotaScope = 'account' | 'server' | 'user';

/** Which quota a 429 ran into. REST names it in `exceededConfig`, and the limits on subscriptions in `type`. */
export function quotaScopeOf(answer: Answer): QuotaScope {
  const { exceededConfig, type = '' } = errorBodyOf(answer).metadata ?? {};
  const named = exceededConfig ?? type;
  if (/per_?server/i.test(named)) return 'server';
  return /per_?user/i.test(named) ? 'user' : 'account';
}

/** For a call that we held back ourselves. */
export function heldBack(waitMs: number): Answer {
  return { status: 429, waitMs, body: null };
}
