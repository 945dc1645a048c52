import type { MetatraderAccount, StreamingMetaApiConnectionInstance } from 'metaapi.cloud-sdk';
import type { ProviderSymbol } from '../translate/provider-types';
import type { Replica } from './replica';
import { type ReplicaEvents, ReplicaSet } from './replica-set';
import type { SdkModule } from './sdk';
import type { Lease } from './sdk-pool';
import { StreamedSymbols } from './streamed-symbols';

export const RAISED_BY_SDK =
  /^(MetaApi (websocket client|connection)|Timed out waiting for MetaApi|This connection)/;

interface SdkInternals {
  _websocketClient: { _synchronizationListeners: Record<string, unknown[] | undefined> };
}

/** One SDK connection to one terminal. It is never mended: the link closes it and opens another. */
export class Stream {
  readonly lease: Lease;
  readonly streamed: StreamedSymbols;
  readonly #replicas: ReplicaSet;
  readonly #connection: StreamingMetaApiConnectionInstance;

  constructor(sdk: SdkModule, lease: Lease, account: MetatraderAccount, events: ReplicaEvents) {
    this.lease = lease;
    this.#replicas = new ReplicaSet(events);
    const connection = account.getStreamingConnection(
      this.#replicas.listener(sdk, () => connection.terminalState),
    );
    // Together these two cost most of the SDK's time on a tick, for figures that we do not use.
    connection.removeSynchronizationListener(connection.terminalState);
    connection.removeSynchronizationListener(connection.healthMonitor);
    this.#connection = connection;
    this.streamed = new StreamedSymbols(connection);
    connection.connect().catch(events.failed);
  }

  replicas(): Iterable<Replica> {
    return this.#replicas.byName.values();
  }

  symbols(): readonly ProviderSymbol[] {
    return this.#connection.terminalState.specifications;
  }

  /**
   * After an authorization error the SDK drops every account's listeners and tells nobody, while requests go on
   * working over new sockets. Only its private state shows that, which is one reason why its version is pinned.
   */
  get isForgotten(): boolean {
    const { _websocketClient, account } = this.#connection as SdkInternals &
      StreamingMetaApiConnectionInstance;
    return !_websocketClient._synchronizationListeners[account.id]?.length;
  }

  /** Whether the replica's socket still answers, be it with an error. */
  async answers({ name }: Replica): Promise<boolean> {
    try {
      // The SDK's typings call this index a number, but it compares it with the name it gave us.
      await this.#connection.waitSynchronized({
        instanceIndex: name as unknown as number,
        timeoutInSeconds: 1,
      });
      return true;
    } catch (error) {
      return !RAISED_BY_SDK.test((error as Error).message);
    }
  }

  close(): void {
    this.#replicas.close();
    this.lease.endTurn();
    this.#connection.close().then(this.lease.release, this.lease.release);
  }
}
