import { SECOND_MS } from '@risk-guardian/core/values';
import { type Clock, sleep } from '../../../time/clock';
import type { ProviderOptions } from '../options';
import { bodyOf, heldBack } from './answers';
import { clientIdOf } from './client-ids';
import { COSTS, type Charge, Credits } from './credits';
import type { Exit, ExitSender } from './exit-queue';
import { RateLimits } from './rate-limits';
import { type Answer, type Call, type NoAnswer, type Origin, Transport, originOf } from './transport';

export interface TerminalRecord {
  _id: string;
  name: string;
  server: string;
  region: string;
  state: string;
  connectionStatus: string;
  resourceSlots?: number;
}

export interface RegionHosts {
  client: Origin;
  marketData: Origin;
}

export const ACCOUNTS_PATH = '/users/current/accounts';
const PROVISIONING_DEADLINE_MS = 30 * SECOND_MS;
/** Provisioning has a quota of its own, shared by all terminals. */
const PROVISIONING_QUOTA = 'provisioning';

export function terminalPath(terminalId: string): string {
  return `${ACCOUNTS_PATH}/${encodeURIComponent(terminalId)}`;
}

/** The provider's REST hosts, and their quotas. */
export class ProviderApi {
  readonly clock: Clock;
  readonly credits: Credits;
  readonly #transport: Transport;
  readonly #exits: ExitSender;
  readonly #provisioningHost: Origin;
  readonly #tradingLimits: RateLimits;
  readonly #marketDataLimits: RateLimits;
  readonly #provisioningLimits: RateLimits;
  readonly #regions = new Map<string, RegionHosts>();
  #regionDomain: Promise<string> | null = null;

  constructor({ token, domain, exits, clock }: ProviderOptions, terminalCount: () => number) {
    this.clock = clock;
    this.credits = new Credits(clock, terminalCount);
    this.#transport = new Transport(token, clock);
    this.#exits = exits;
    this.#provisioningHost = originOf(`mt-provisioning-api-v1.${domain}`);
    this.#tradingLimits = new RateLimits(clock);
    this.#marketDataLimits = new RateLimits(clock);
    this.#provisioningLimits = new RateLimits(clock);
  }

  get isClosed(): boolean {
    return this.#transport.isClosed;
  }

  provisioning(call: Omit<Call, 'origin' | 'deadlineMs'>): Promise<Answer | NoAnswer> {
    const whole = { ...call, origin: this.#provisioningHost, deadlineMs: PROVISIONING_DEADLINE_MS };
    return this.#withinLimits(this.#provisioningLimits, PROVISIONING_QUOTA, whole);
  }

  terminal(terminalId: string, call: Call, charge: Charge): Promise<Answer | NoAnswer> {
    const headers = { 'client-id': clientIdOf(terminalId) };
    return this.#withinLimits(this.#tradingLimits, terminalId, { headers, ...call }, charge);
  }

  /** Candles have a quota apart from the rest. */
  marketData(terminalId: string, call: Call): Promise<Answer | NoAnswer> {
    return this.#withinLimits(this.#marketDataLimits, terminalId, call);
  }

  /** No count of ours holds a close back. */
  async exit(exit: Exit): Promise<Answer | NoAnswer> {
    const { terminalId } = exit;
    const result = await this.credits.reserveFor(
      this.#exits.send(exit, (answer) => this.#tradingLimits.note(terminalId, answer)),
    );
    const isCharged = result.status === null ? result.mayHaveArrived : result.status !== 429;
    if (isCharged) this.credits.spend(terminalId, COSTS.trade);
    return result;
  }

  /** Pays for a probe of the stream if the quota can spare it, and says whether it did. */
  payForProbe(terminalId: string): boolean {
    const charge = { purpose: 'probe', credits: COSTS.probe } as const;
    if (this.#tradingLimits.waitMs(terminalId) > 0 || this.credits.waitMs(terminalId, charge) > 0)
      return false;
    this.credits.spend(terminalId, charge.credits);
    return true;
  }

  async record(terminalId: string): Promise<TerminalRecord> {
    const result = await this.provisioning({ method: 'GET', path: terminalPath(terminalId) });
    return bodyOf('find the terminal', result);
  }

  async hostsOf(region: string): Promise<RegionHosts> {
    const domain = await (this.#regionDomain ??= this.#askRegionDomain());
    const hosts = this.#regions.get(region) ?? {
      client: originOf(`mt-client-api-v1.${region}.${domain}`),
      marketData: originOf(`mt-market-data-client-api-v1.${region}.${domain}`),
    };
    this.#regions.set(region, hosts);
    return hosts;
  }

  /** Opens connections, or keeps them open, so that a close does not start with a TLS handshake. */
  warm(origin: Origin, exitConnections: number): void {
    const call: Call = { origin, method: 'OPTIONS', path: ACCOUNTS_PATH, deadlineMs: 5000 };
    void this.#transport.send({ ...call, lane: 'order' });
    this.#exits.warm(call, exitConnections);
  }

  close(): void {
    this.#transport.close();
    this.#exits.close();
  }

  async #askRegionDomain(): Promise<string> {
    try {
      const result = await this.provisioning({ method: 'GET', path: '/users/current/servers/mt-client-api' });
      return bodyOf<{ domain: string }>('name its hosts', result).domain;
    } catch (error) {
      this.#regionDomain = null;
      throw error;
    }
  }

  /**
   * Sits out a wait where the call's deadline allows, and otherwise answers 429 at once. A call that must start in
   * time never waits. With no wait in force, the call is made before this returns.
   */
  async #withinLimits(
    limits: RateLimits,
    key: string,
    call: Call,
    charge?: Charge,
  ): Promise<Answer | NoAnswer> {
    const endsAtMs = this.clock.stopwatchMs() + call.deadlineMs;
    for (;;) {
      const waitMs = Math.max(limits.waitMs(key), charge ? this.credits.waitMs(key, charge) : 0);
      const leftMs = endsAtMs - this.clock.stopwatchMs();
      if (waitMs > 0) {
        const canWait = call.startWithinMs === undefined && waitMs + SECOND_MS <= leftMs;
        if (!canWait) return heldBack(waitMs);
        await sleep(this.clock, waitMs);
        continue;
      }
      if (charge) this.credits.spend(key, charge.credits);
      const result = await this.#transport.send({ ...call, deadlineMs: leftMs });
      if (result.status !== 429) return result;
      limits.note(key, result);
    }
  }
}
