import { createHash } from 'node:crypto';
import type { Clock } from '../../../time/clock';
import type { Reply, RestCall } from './stand-in-routes';

// Written from the provider's pages on rate limits and the 429, with figures from those who quote them.
const PERIODS_S = { '1s': 1, '10s': 10, '1m': 60, '1h': 3600, '6h': 21_600 };
const QUOTAS = {
  perUser: { '1s': 1000, '1m': 6000, '1h': 18_000, '6h': 43_200 },
  perServer: { '1s': 2000, '1m': 18_000 },
  perAccount: { '10s': 5000 },
};

export function tooManyRequests(exceededConfig: string, seconds: number, more = {}): Reply {
  return {
    status: 429,
    headers: { 'retry-after': String(seconds) },
    body: { error: 'TooManyRequestsError', metadata: { exceededConfig, ...more } },
  };
}

/** The provider's CPU credits. A period starts with the first call in it, and a refused call costs nothing. */
export class StandInQuota {
  /** How many front servers there are. The real number is not published. */
  servers = 1;
  refusals = 0;
  spent = 0;
  readonly #clock: Clock;
  readonly #terminalCount: () => number;
  readonly #periods = new Map<string, { endsAt: number; used: number }>();

  constructor(clock: Clock, terminalCount: () => number) {
    this.#clock = clock;
    this.#terminalCount = terminalCount;
  }

  /** Charges a call to a terminal, and answers it with `usual` if the quotas allow. */
  meter(terminalId: string, action: string, call: RestCall, usual: () => Reply): Reply {
    if (action.startsWith('historical-market-data')) return usual();
    if (action === 'credits') {
      const meters = this.#meters(terminalId, undefined);
      const usage = (name: string) =>
        meters
          .filter(({ config }) => config === name)
          .map(({ exceededPeriod, total, period }) => ({
            period: exceededPeriod,
            total,
            available: total - period.used,
          }));
      return {
        status: 200,
        body: Object.fromEntries(Object.keys(QUOTAS).map((name) => [name, usage(name)])),
      };
    }
    const isDeals = action.startsWith('history-deals');
    const credits = action === 'trade' ? 10 : isDeals ? 75 : 50;
    const clientId = call.headers['client-id'] as string | undefined;
    const refusal = this.charge(terminalId, clientId, credits);
    if (refusal) return refusal;
    const reply = usual();
    if (isDeals && Array.isArray(reply.body)) this.#add(terminalId, clientId, reply.body.length * 0.65);
    return reply;
  }

  /** Forgets all that was spent. */
  reset(): void {
    this.#periods.clear();
    this.spent = this.refusals = 0;
  }

  /** Null if it was paid. */
  charge(terminalId: string, clientId: string | undefined, needed: number): Reply | null {
    const exceeded = this.#meters(terminalId, clientId).findLast(
      ({ period, total }) => period.used + needed > total,
    );
    if (!exceeded) return this.#add(terminalId, clientId, needed);
    this.refusals += 1;
    const { config, exceededPeriod, period, total } = exceeded;
    return tooManyRequests(config, Math.ceil((period.endsAt - this.#clock.now()) / 1000), {
      total,
      available: total - period.used,
      needed,
      exceededPeriod,
      recommendedRetryTime: new Date(period.endsAt).toISOString(),
    });
  }

  #add(terminalId: string, clientId: string | undefined, credits: number): null {
    for (const { period } of this.#meters(terminalId, clientId)) period.used += credits;
    this.spent += credits;
    return null;
  }

  #meters(terminalId: string, clientId = '') {
    const server = createHash('md5').update(clientId).digest().readUInt16BE() % this.servers;
    const owners = { perUser: '', perServer: server, perAccount: terminalId };
    const now = this.#clock.now();
    return Object.entries(QUOTAS).flatMap(([config, quotas]) =>
      Object.entries(quotas).map(([exceededPeriod, credits]) => {
        const key = `${config} ${owners[config]} ${exceededPeriod}`;
        if ((this.#periods.get(key)?.endsAt ?? 0) <= now)
          this.#periods.set(key, { endsAt: now + PERIODS_S[exceededPeriod] * 1000, used: 0 });
        const total = config === 'perUser' ? credits * this.#terminalCount() : credits;
        return { config, exceededPeriod, total, period: this.#periods.get(key)! };
      }),
    );
  }
}
