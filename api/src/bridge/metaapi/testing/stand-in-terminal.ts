import { randomUUID } from 'node:crypto';
import type { Deal, Quote } from '@risk-guardian/core/market';
import type { BrokerAccount } from '../../simulated/broker-account';
import { REGION } from './loopback';
import { dealShape, orderShape, positionShape, priceShape, symbolShape } from './provider-shapes';

const DEALS_A_PACKET = 1000;
/** On MT5, over the stream and REST alike, as the provider confirmed in its SDK's issue tracker. */
const KEPT_DEALS = 5000;
let lastSequenceTimestamp = 0;

type Packet = { type: string } & Record<string, unknown>;

export interface Subscriber {
  id: string;
  emit(event: string, data: object): void;
}

export interface SyncRequest {
  requestId: string;
  startingDealTime: string;
  specificationsHashes?: string[];
  positionsHashes?: string[];
}

/** One of the two copies of a terminal, as one subscriber hears it. */
export class Instance {
  readonly symbols = new Set<string>();
  isSynced = false;
  /** While set, packets pile up here and are not sent. */
  held: object[] | null = null;
  sequenceNumber = 0;

  constructor(
    readonly accountId: string,
    readonly index: number,
    readonly session: Subscriber,
  ) {}

  push(packet: Packet): void {
    this.pushUnnumbered({
      ...packet,
      sequenceNumber: this.sequenceNumber++,
      sequenceTimestamp: ++lastSequenceTimestamp,
    });
  }

  pushUnnumbered(packet: Packet): void {
    const whole = {
      ...packet,
      accountId: this.accountId,
      instanceIndex: this.index,
      host: `ps-mpa-${this.index}`,
    };
    if (this.held) this.held.push(whole);
    else this.session.emit('synchronization', whole);
  }

  release(): void {
    for (const packet of this.held ?? []) this.session.emit('synchronization', packet);
    this.held = null;
  }
}

export class StandInTerminal {
  readonly id = randomUUID();
  readonly instances = new Map<number, Instance>();
  state = 'DEPLOYED';
  isLineUp = true;
  offsetMinutes = 120;
  sendsEquity = true;
  /** Whether a hash that the SDK offers is taken to match, so that its data is not sent. */
  acceptsHashes = false;
  /** Whether the broker refuses every trade from a program. */
  refusesAutomation = false;
  /** Runs after a sync has read the account and before it sends what it read. */
  duringSync: (() => void) | null = null;
  syncs = 0;
  /** The password it was last started with. */
  #runningHash: string;
  #positions = new Map<string, string>();
  #orders = new Map<string, string>();

  constructor(
    readonly account: BrokerAccount,
    public settings: { name: string; server: string; passwordHash: string } & Record<string, unknown>,
  ) {
    this.#runningHash = settings.passwordHash;
    this.#changes();
    account.on('changed', (deals) => this.#update(deals));
    account.on('ticked', (quotes) => this.tick(quotes));
    account.on('passwordChanged', () => this.review());
  }

  get mode() {
    return this.state === 'DEPLOYED' && this.isLineUp ? this.account.modeFor(this.#runningHash) : null;
  }

  get platform() {
    return this.account.record.platform.toLowerCase();
  }

  record() {
    const { name, server, resourceSlots = 1 } = this.settings;
    const away = this.state === 'DEPLOYED' ? 'DISCONNECTED_FROM_BROKER' : 'DISCONNECTED';
    const connectionStatus = this.mode ? 'CONNECTED' : away;
    const kind = { type: 'cloud-g2', reliability: 'high', region: REGION };
    return { _id: this.id, name, server, resourceSlots, state: this.state, connectionStatus, ...kind };
  }

  setState(state: string): void {
    if (state === 'DEPLOYED') this.#runningHash = this.settings.passwordHash;
    this.state = state;
    this.review();
  }

  /** Tells subscribers that the broker has gone or come back. */
  review(): void {
    for (const instance of this.instances.values()) {
      instance.isSynced = false;
      if (this.mode) this.authenticate(instance);
      else instance.pushUnnumbered({ type: 'disconnected' });
    }
  }

  authenticate(instance: Instance): void {
    if (this.mode)
      instance.pushUnnumbered({ type: 'authenticated', sessionId: instance.session.id, replicas: 2 });
  }

  sendStatus(connected = true): void {
    if (!this.mode) return;
    for (const instance of this.instances.values()) {
      instance.pushUnnumbered({ type: 'status', authenticated: true, connected });
    }
  }

  synchronize(instance: Instance, request: SyncRequest): void {
    const synchronizationId = request.requestId;
    const push = (packet: Packet) => instance.push({ ...packet, synchronizationId });
    const matches = (hashes?: string[]) => (this.acceptsHashes && hashes?.length ? 0 : undefined);
    const specificationsHashIndex = matches(request.specificationsHashes);
    const positionsHashIndex = matches(request.positionsHashes);
    const [accountInformation, positions, orders] = [this.information(), this.positions(), this.orders()];
    const deals = this.deals(Date.parse(request.startingDealTime));

    this.syncs += 1;
    instance.sequenceNumber = 0;
    instance.isSynced = true;
    push({ type: 'synchronizationStarted', specificationsHashIndex, positionsHashIndex });
    this.duringSync?.();
    if (specificationsHashIndex === undefined)
      push({ type: 'specifications', specifications: this.symbols() });
    push({ type: 'accountInformation', accountInformation });
    if (positionsHashIndex === undefined) push({ type: 'positions', positions });
    push({ type: 'orders', orders });
    push({ type: 'orderSynchronizationFinished' });
    for (let sent = 0; sent < deals.length; sent += DEALS_A_PACKET) {
      push({ type: 'deals', deals: deals.slice(sent, sent + DEALS_A_PACKET) });
    }
    push({ type: 'dealSynchronizationFinished' });
  }

  quote(instance: Instance, symbols: string[]): void {
    for (const symbol of symbols) instance.symbols.add(symbol);
    this.tick(
      symbols.map((symbol) => this.account.market.listing(symbol).quote),
      [instance],
    );
  }

  /** To every instance that is in sync. */
  push(packet: Packet): void {
    if (!this.mode) return;
    for (const instance of this.instances.values()) if (instance.isSynced) instance.push(packet);
  }

  tick(quotes: readonly Quote[], instances: Iterable<Instance> = this.instances.values()): void {
    if (!this.mode) return;
    const equity = this.sendsEquity ? Number(this.account.equity()) : undefined;
    const all = quotes.map((quote) => priceShape(quote, this.offsetMinutes));
    for (const instance of instances) {
      const prices = all.filter(({ symbol }) => instance.symbols.has(symbol));
      if (instance.isSynced && prices.length > 0) instance.push({ type: 'prices', prices, equity });
    }
  }

  information() {
    const { balance, credit, currency, isNetting } = this.account.record;
    return {
      platform: this.platform,
      currency,
      currencyDigits: 2,
      balance: Number(balance),
      credit: Number(credit),
      equity: Number(this.account.equity()),
      margin: Number(this.account.margin()),
      freeMargin: Number(this.account.equity()) - Number(this.account.margin()),
      tradeAllowed: this.mode === 'trade',
      investorMode: this.mode === 'monitor',
      marginMode: `ACCOUNT_MARGIN_MODE_RETAIL_${isNetting ? 'NETTING' : 'HEDGING'}`,
      type: `ACCOUNT_TRADE_MODE_${this.account.record.login.startsWith('0') ? 'REAL' : 'DEMO'}`,
    };
  }

  symbols() {
    return [...this.account.market.specs.values()].map((spec) => symbolShape(spec, this.offsetMinutes));
  }

  positions() {
    return this.account.positions().map((position) => positionShape(position, this.offsetMinutes));
  }

  orders() {
    return this.account.orders().map((order) => orderShape(order, this.offsetMinutes));
  }

  deals(from: number) {
    const all = this.account.dealsFrom(from);
    return (this.platform === 'mt5' ? all.slice(-KEPT_DEALS) : all).map((deal) =>
      dealShape(deal, this.platform, this.offsetMinutes),
    );
  }

  #update(deals: readonly Deal[]): void {
    const shapes = deals.map((deal) => dealShape(deal, this.platform, this.offsetMinutes));
    this.push({ type: 'update', accountInformation: this.information(), ...this.#changes(), deals: shapes });
  }

  /** An update names only what a price cannot have changed. */
  #changes() {
    const { holdings, orders } = this.account.record;
    const terms = (all: readonly { id: string }[]) =>
      new Map(all.map((one) => [one.id, JSON.stringify(one)]));
    const [positionsThen, ordersThen] = [this.#positions, this.#orders];
    [this.#positions, this.#orders] = [terms(holdings), terms(orders)];
    return {
      updatedPositions: this.positions().filter(
        ({ id }) => positionsThen.get(id) !== this.#positions.get(id),
      ),
      removedPositionIds: [...positionsThen.keys()].filter((id) => !this.#positions.has(id)),
      updatedOrders: this.orders().filter(({ id }) => ordersThen.get(id) !== this.#orders.get(id)),
      completedOrderIds: [...ordersThen.keys()].filter((id) => !this.#orders.has(id)),
    };
  }
}
