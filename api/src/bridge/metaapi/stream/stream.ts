import type { MetatraderAccount, StreamingMetaApiConnectionInstance } from 'metaapi.cloud-sdk';
import type { ProviderSymbol } from '../translate/provider-types';
import type { Replica } from './replica';
import { type ReplicaEvents, ReplicaSet } from './replica-set';
import type { SdkModule } from './sdk';
import type { Lease } from './sdk-pool';
import { Subscriptions } from './subscriptions';

/** One SDK connection to one terminal. It is never mended: the link closes it and opens another. */
export class Stream {
  readonly lease: Lease;
  readonly subscriptions: Subscriptions;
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
    this.subscriptions = new Subscriptions(connection);
    connection.connect().catch(events.failed);
  }

  replicas(): Iterable<Replica> {
    return this.#replicas.byName.values();
  }

  symbols(): readonly ProviderSymbol[] {
    return this.#connection.terminalState.specifications;
  }

  /** Whether the replica's socket still answers. */
  async answers({ name }: Replica): Promise<boolean> {
    try {
      // The SDK's typings call this index a number, but it compares it with the name it gave us.
      await this.#connection.waitSynchronized({
        instanceIndex: name as unknown as number,
        timeoutInSeconds: 1,
      });
      return true;
    } catch (error) {
      return (error as Error).name === 'TooManyRequestsError';
    }
  }

  close(): void {
    this.#replicas.close();
    this.#connection.close().then(this.lease.release, this.lease.release);
  }
}
