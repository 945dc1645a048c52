import { SECOND_MS } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import type { Cancel } from '../../time/clock';
import type { Bridge, BrokerLink, BrokerListener, Credentials, Provisioned } from '../bridge';
import { BrokerServer } from './broker-server';
import { MetaApiLink } from './metaapi-link';
import type { ProviderOptions } from './options';
import { ProviderApi, type RegionHosts } from './rest/provider-api';
import { Provisioning } from './rest/provisioning';
import { TerminalApi } from './rest/terminal-api';
import { SdkPool } from './stream/sdk-pool';
import { ROUND_MS } from './stream/watchdog';

/** Well inside the minute after which an idle connection is closed. */
const WARM_EVERY_MS = 30 * SECOND_MS;
const WARM_CONNECTIONS = { least: 4, most: 192, accountsEach: 5 };

/** Real MT4 and MT5 accounts, through MetaApi: its SDK for the stream, and REST for everything else. */
export class MetaApiBridge implements Bridge {
  readonly #options: ProviderOptions;
  readonly #api: ProviderApi;
  readonly #provisioning: Provisioning;
  readonly #pool: SdkPool;
  readonly #links = new Map<MetaApiLink, TerminalApi>();
  readonly #servers = new Map<string, BrokerServer>();
  #cancelRound: Cancel;
  #warmAt = Infinity;

  constructor(options: ProviderOptions) {
    this.#options = options;
    this.#api = new ProviderApi(options, () => this.#links.size);
    this.#provisioning = new Provisioning(this.#api, options);
    this.#pool = new SdkPool(options);
    this.#cancelRound = options.clock.after(ROUND_MS, () => this.#round());
  }

  provision(transactionId: string, credentials: Credentials): Promise<Provisioned> {
    return this.#provisioning.provision(transactionId, credentials);
  }

  deploy(terminalId: string): Promise<ConnectionFailure | null> {
    return this.#provisioning.deploy(terminalId);
  }

  changePassword(terminalId: string, password: string): Promise<ConnectionFailure | null> {
    return this.#provisioning.changePassword(terminalId, password);
  }

  undeploy(terminalId: string): Promise<void> {
    return this.#provisioning.undeploy(terminalId);
  }

  remove(terminalId: string): Promise<void> {
    this.#api.credits.forget(terminalId);
    return this.#provisioning.remove(terminalId);
  }

  connect(terminalId: string, listener: BrokerListener): BrokerLink {
    const { clock, log } = this.#options;
    const api = this.terminal(terminalId);
    const link: MetaApiLink = new MetaApiLink(terminalId, listener, {
      clock,
      log: log.child({ terminalId }),
      pool: this.#pool,
      api,
      serverNamed: (name) => this.#serverNamed(name),
      opened: () => (this.#warmAt = Math.min(this.#warmAt, clock.stopwatchMs() + SECOND_MS)),
      closed: () => this.#links.delete(link),
    });
    this.#links.set(link, api);
    return link;
  }

  /** A terminal's REST side alone, which is what `bridge check` tests apart from the stream. */
  terminal(terminalId: string): TerminalApi {
    return new TerminalApi(this.#api, terminalId);
  }

  /** The SDK leaves timers running after this, so the process has to be ended outright. */
  async close(): Promise<void> {
    this.#cancelRound();
    for (const link of this.#links.keys()) link.close();
    this.#pool.close();
    this.#api.close();
  }

  #serverNamed(name: string): BrokerServer {
    const server = this.#servers.get(name) ?? new BrokerServer(this.#options.clock);
    this.#servers.set(name, server);
    return server;
  }

  #round(): void {
    const { clock } = this.#options;
    this.#cancelRound = clock.after(ROUND_MS, () => this.#round());
    for (const link of this.#links.keys()) link.round();
    if (clock.stopwatchMs() >= this.#warmAt) this.#warm();
  }

  #warm(): void {
    this.#warmAt = this.#options.clock.stopwatchMs() + WARM_EVERY_MS;
    const accounts = new Map<RegionHosts, number>();
    for (const { hosts } of this.#links.values())
      if (hosts) accounts.set(hosts, (accounts.get(hosts) ?? 0) + 1);
    const { least, most, accountsEach } = WARM_CONNECTIONS;
    for (const [{ client }, count] of accounts) {
      this.#api.warm(client, Math.min(most, least + Math.floor(count / accountsEach)));
    }
  }
}
