import { SECOND_MS } from '@risk-guardian/core/values';
import type MetaApi from 'metaapi.cloud-sdk';
import { withDeadline } from '../../../time/clock';
import type { ProviderOptions } from '../options';
import { type SdkModule, loadSdk, newSdkClient } from './sdk';

/** Unsubscribing is answered by the provider's front server, so a slow answer means a dead socket. */
const LONGEST_RELEASE_MS = 2 * SECOND_MS;
/** What the SDK puts on one socket. A client walks all its accounts on each request, and again every second. */
const TERMINALS_A_CLIENT = 100;
/** What the SDK allows one client; we keep to it across all of them. */
const SYNCS_AT_ONCE = 15;
const LONGEST_TURN_MS = 5 * SECOND_MS;

interface SdkClient {
  readonly api: MetaApi;
  /** Counts the events of all its accounts. */
  eventsHeard: number;
  /** Each settles when its terminal's connection has been closed. */
  readonly terminals: Map<string, Promise<void>>;
}

export interface Lease {
  readonly client: SdkClient;
  /** Lets the next terminal start to sync. */
  endTurn(): void;
  release(): void;
}

/**
 * An SDK client cannot be made to drop a dead socket, and after one authorization error it closes all of them for good.
 * So a doubtful client is retired: it gets no new connections, and is closed when its last account leaves.
 */
export class SdkPool {
  readonly sdk: SdkModule = loadSdk();
  readonly #options: ProviderOptions;
  readonly #clients = new Set<SdkClient>();
  /** At most one for each link. */
  readonly #waiting: (() => void)[] = [];
  #freeTurns = SYNCS_AT_ONCE;

  constructor(options: ProviderOptions) {
    this.#options = options;
  }

  /** Null if by its turn it is no longer wanted. */
  async lease(terminalId: string, isWanted: () => boolean): Promise<Lease | null> {
    await this.#formerRelease(terminalId);
    const endTurn = await this.#turn();
    if (!isWanted()) {
      endTurn();
      return null;
    }
    const hasRoom = ({ terminals }: SdkClient): boolean =>
      terminals.size < TERMINALS_A_CLIENT && !terminals.has(terminalId);
    const client = [...this.#clients].find(hasRoom) ?? this.#newClient();
    let released = (): void => {};
    client.terminals.set(terminalId, new Promise((resolve) => (released = resolve)));
    const release = (): void => {
      endTurn();
      client.terminals.delete(terminalId);
      released();
      if (!this.#clients.has(client) && client.terminals.size === 0) client.api.close();
    };
    return { client, endTurn, release };
  }

  retire(client: SdkClient): void {
    if (this.#clients.delete(client) && client.terminals.size === 0) client.api.close();
  }

  close(): void {
    for (const client of this.#clients) this.retire(client);
  }

  /** The old connection's unsubscribing could otherwise end the new one's subscription. */
  async #formerRelease(terminalId: string): Promise<void> {
    const former = [...this.#clients].find(({ terminals }) => terminals.has(terminalId));
    const releasing = former?.terminals.get(terminalId);
    if (!former || !releasing) return;
    await withDeadline(this.#options.clock, LONGEST_RELEASE_MS, releasing, undefined);
    if (former.terminals.has(terminalId)) this.retire(former);
  }

  async #turn(): Promise<() => void> {
    if (this.#freeTurns > 0) this.#freeTurns -= 1;
    else await new Promise<void>((resolve) => this.#waiting.push(resolve));
    let isOver = false;
    const end = (): void => {
      if (isOver) return;
      isOver = true;
      cancelLimit();
      const next = this.#waiting.shift();
      if (next) next();
      else this.#freeTurns += 1;
    };
    const cancelLimit = this.#options.clock.after(LONGEST_TURN_MS, end);
    return end;
  }

  #newClient(): SdkClient {
    const api = newSdkClient(this.sdk, this.#options);
    const client = { api, eventsHeard: 0, terminals: new Map() };
    this.#clients.add(client);
    return client;
  }
}
