import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { Clock } from '../../../time/clock';

/** In the provider's CPU credits. docs/bridge.md says which of these figures are confirmed. */
export const COSTS = { trade: 10, probe: 10, state: 50, dealPage: 75, eachDeal: 0.65 };

type Quota = [periodMs: number, credits: number];

const ACCOUNT_QUOTAS: Quota[] = [
  [10 * SECOND_MS, 5000],
  // Its share of the operator's hour, so that one busy account cannot use up the others'.
  [HOUR_MS, 18_000],
];
/** Each is multiplied by the number of terminals. */
const USER_QUOTAS: Quota[] = [
  [SECOND_MS, 1000],
  [MINUTE_MS, 6000],
  [HOUR_MS, 18_000],
  [6 * HOUR_MS, 43_200],
];
const SERVER_CREDITS_A_SECOND = 2000;
/** We cannot tell how many front servers our calls reach, so they are all counted against one. */
const SERVER_QUOTAS: Quota[] = [
  [SECOND_MS, SERVER_CREDITS_A_SECOND],
  [MINUTE_MS, 18_000],
];

/** How much of any quota may be gone once such a call is made. The rest is kept for closes. */
const SHARES = { probe: 0.3, lookUp: 0.45, read: 0.6, order: 0.8 };
export type Purpose = keyof typeof SHARES;

export interface Charge {
  purpose: Purpose;
  credits: number;
}

const SLOTS_A_PERIOD = 20;

/** What was spent in the last period. It slides, so it holds wherever the provider's own period starts. */
class Meter {
  readonly #quota: Quota;
  /** Oldest first. */
  readonly #slots: { expiresAt: number; credits: number }[] = [];

  constructor(quota: Quota) {
    this.#quota = quota;
  }

  add(credits: number, nowMs: number): void {
    const [periodMs] = this.#quota;
    while (this.#slots[0] && this.#slots[0].expiresAt <= nowMs) this.#slots.shift();
    const last = this.#slots.at(-1);
    if (last && last.expiresAt >= nowMs + periodMs) last.credits += credits;
    else this.#slots.push({ expiresAt: nowMs + periodMs + periodMs / SLOTS_A_PERIOD, credits });
  }

  /** Until so many more credits fit within a share of the quota. */
  waitMs(credits: number, share: number, nowMs: number): number {
    let room = this.#quota[1] * share - credits;
    const blocking = this.#slots.findLast((slot) => (room -= slot.credits) < 0);
    return blocking ? Math.max(0, blocking.expiresAt - nowMs) : 0;
  }
}

const metersFor = (quotas: Quota[]): Meter[] => quotas.map((quota) => new Meter(quota));

/** Our own count of the provider's credits. It holds back everything but closes, so that some are always left for them. */
export class Credits {
  readonly #clock: Clock;
  readonly #user = metersFor(USER_QUOTAS);
  readonly #server = metersFor(SERVER_QUOTAS);
  readonly #accounts = new Map<string, Meter[]>();
  readonly #terminalCount: () => number;
  #reserved = 0;

  constructor(clock: Clock, terminalCount: () => number) {
    this.#clock = clock;
    this.#terminalCount = terminalCount;
  }

  waitMs(terminalId: string, { purpose, credits }: Charge): number {
    const nowMs = this.#clock.stopwatchMs();
    const share = SHARES[purpose];
    if (this.#reserved > SERVER_CREDITS_A_SECOND * share) return SECOND_MS;
    const own = [...(this.#accounts.get(terminalId) ?? []), ...this.#server];
    const userShare = share * Math.max(1, this.#terminalCount());
    return Math.max(
      ...own.map((meter) => meter.waitMs(credits, share, nowMs)),
      ...this.#user.map((meter) => meter.waitMs(credits, userShare, nowMs)),
    );
  }

  /** Keeps a close's credits for it until it is answered, so that nothing else goes while many are queued. */
  reserveFor<Result>(close: Promise<Result>): Promise<Result> {
    this.#reserved += COSTS.trade;
    return close.finally(() => (this.#reserved -= COSTS.trade));
  }

  spend(terminalId: string, credits: number): void {
    const nowMs = this.#clock.stopwatchMs();
    const own = this.#accounts.get(terminalId) ?? metersFor(ACCOUNT_QUOTAS);
    this.#accounts.set(terminalId, own);
    for (const meter of [...own, ...this.#user, ...this.#server]) meter.add(credits, nowMs);
  }

  forget(terminalId: string): void {
    this.#accounts.delete(terminalId);
  }
}
