import { SECOND_MS } from '@risk-guardian/core/values';
import type MetaApi from 'metaapi.cloud-sdk';
import { withDeadline } from '../../../time/clock';
import type { ProviderOptions } from '../options';
import { type SdkModule, loadSdk, sdkOptions } from './sdk';

/** Unsubscribing is answered by the provider's front server, so a slow answer means a dead socket. */
const LONGEST_RELEASE_MS = 2 * SECOND_MS;

export interface SdkClient {
  readonly api: MetaApi;
  /** Counts the events of all its accounts. */
  eventsHeard: number;
  /** Each settles when its terminal's connection has been closed. */
  readonly terminals: Map<string, Promise<void>>;
}

export interface Lease {
  readonly client: SdkClient;
  release(): void;
}

/**
 * An SDK client cannot be made to drop a dead socket, and after one authorization error it closes all of them for good.
 * So a doubtful client is retired: new connections get a fresh one, and the old is closed when its last account leaves.
 */
export class SdkPool {
  readonly sdk: SdkModule = loadSdk();
  readonly #options: ProviderOptions;
  #current: SdkClient | null = null;

  constructor(options: ProviderOptions) {
    this.#options = options;
  }

  /** A client holds one connection to a terminal at a time, so this waits for the last one to be released. */
  async lease(terminalId: string): Promise<Lease> {
    const former = this.#current;
    const releasing = former?.terminals.get(terminalId);
    if (former && releasing) {
      await withDeadline(this.#options.clock, LONGEST_RELEASE_MS, releasing, undefined);
      if (former.terminals.has(terminalId)) this.retire(former);
    }
    const client = (this.#current ??= this.#newClient());
    let released = (): void => {};
    client.terminals.set(terminalId, new Promise((resolve) => (released = resolve)));
    return {
      client,
      release: () => {
        client.terminals.delete(terminalId);
        released();
        if (client !== this.#current && client.terminals.size === 0) client.api.close();
      },
    };
  }

  retire(client: SdkClient | null = this.#current): void {
    if (!client || client !== this.#current) return;
    this.#current = null;
    if (client.terminals.size === 0) client.api.close();
  }

  #newClient(): SdkClient {
    const api = new this.sdk.default(this.#options.token, sdkOptions(this.#options));
    return { api, eventsHeard: 0, terminals: new Map() };
  }
}
