import { SECOND_MS } from '@risk-guardian/core/values';
import { type Clock, sleep } from '../../../time/clock';
import type { ProviderOptions } from '../options';
import { bodyOf } from './answers';
import { RateLimits } from './rate-limits';
import {
  type Answer,
  type Call,
  type NoAnswer,
  type Origin,
  type Sender,
  Transport,
  originOf,
} from './transport';

export interface TerminalRecord {
  _id: string;
  name: string;
  server: string;
  region: string;
  state: string;
  connectionStatus: string;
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

/** The provider's REST hosts, and the waits that they have asked for. */
export class ProviderApi {
  readonly clock: Clock;
  readonly #transport: Transport;
  readonly #exits: Sender;
  readonly #provisioningHost: Origin;
  readonly #tradingLimits: RateLimits;
  readonly #provisioningLimits: RateLimits;
  readonly #regions = new Map<string, RegionHosts>();
  #regionDomain: Promise<string> | null = null;

  constructor({ token, domain, exits, clock }: ProviderOptions) {
    this.clock = clock;
    this.#transport = new Transport(token, clock);
    this.#exits = exits;
    this.#provisioningHost = originOf(`mt-provisioning-api-v1.${domain}`);
    this.#tradingLimits = new RateLimits(clock);
    this.#provisioningLimits = new RateLimits(clock);
  }

  get isClosed(): boolean {
    return this.#transport.isClosed;
  }

  provisioning(call: Omit<Call, 'origin' | 'deadlineMs'>): Promise<Answer | NoAnswer> {
    const whole = { ...call, origin: this.#provisioningHost, deadlineMs: PROVISIONING_DEADLINE_MS };
    return this.#withinLimits(this.#provisioningLimits, PROVISIONING_QUOTA, whole);
  }

  terminal(terminalId: string, call: Call): Promise<Answer | NoAnswer> {
    return this.#withinLimits(this.#tradingLimits, terminalId, call);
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
    const call: Call = { origin, method: 'GET', path: '/hashing-ignored-field-lists', deadlineMs: 5000 };
    if (this.#tradingLimits.waitMs('', false) > 0) return;
    void this.#transport.send({ ...call, lane: 'order' });
    for (let count = 0; count < exitConnections; count++) void this.#exits.send({ ...call, lane: 'exit' });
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
   * Sits out a 429 where the call's deadline allows, and otherwise answers 429 at once. A call that must start in
   * time never waits. With no wait in force, the call is made before this returns.
   */
  async #withinLimits(limits: RateLimits, key: string, call: Call): Promise<Answer | NoAnswer> {
    const isExit = call.lane === 'exit';
    const endsAt = this.clock.now() + call.deadlineMs;
    for (;;) {
      const waitMs = limits.waitMs(key, isExit);
      const leftMs = endsAt - this.clock.now();
      if (waitMs > 0) {
        const canWait = call.startWithinMs === undefined && waitMs + SECOND_MS <= leftMs;
        if (!canWait) return { status: 429, retryAfter: String(waitMs / SECOND_MS), body: null };
        await sleep(this.clock, waitMs);
        continue;
      }
      const result = await (isExit ? this.#exits : this.#transport).send({ ...call, deadlineMs: leftMs });
      if (result.status !== 429) return result;
      limits.note(key, isExit, result);
    }
  }
}
