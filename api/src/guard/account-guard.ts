import type { Candle, SymbolSpec, Timeframe } from '@risk-guardian/core/market';
import type { Order, OrderContext, Verdict, Warning } from '@risk-guardian/core/orders';
import { type RuleSet, isLocked } from '@risk-guardian/core/rules';
import type { StopContext } from '@risk-guardian/core/stops';
import type { Decimal, Instant } from '@risk-guardian/core/values';
import {
  type BalanceCurve,
  type CurveRange,
  type Figures,
  type GuardEvent,
  type GuardView,
  RequestError,
  type RuleEdit,
} from '@risk-guardian/core/wire';
import { Account } from './account/account';
import { balanceCurveOf } from './account/balance-curve';
import { type CoachState, coachState } from './orders/cool-off';
import { type StopsChange, editOrder, moveStops } from './orders/changes';
import { closeAll } from './orders/close-all';
import { orderContext, quoteSymbol } from './orders/context';
import { cancelOrder, closePosition, previewClose } from './orders/exits';
import { isVerdict } from './orders/outcomes';
import { type Placement, isExitOrder, placeOrder, previewOrder } from './orders/place-order';
import type { OrderDependencies } from './orders/requests';
import type { GuardServices, GuardedAccount } from './ports';
import { presentSituation } from './protect/situation';
import { stopContextOf } from './protect/stop-situation';
import type { StoredState } from './state/guard-state';
import { RuleEditor } from './rules/rule-editor';
import type { EditOptions } from './rules/rule-edits';
import { figuresOf, viewOf } from './view';
import { Reconciler, type ReconcilerEvents } from './reconciler';

export interface GuardEvents extends ReconcilerEvents {
  /** After it is stored. An auto-close comes again, under the same id, as its receipt fills. */
  logged: [event: GuardEvent];
  judged: [verdict: Verdict];
}

type Announce = (guard: AccountGuard, name: keyof GuardEvents, ...details: unknown[]) => void;

/** One account's guard, as the rest of the server sees it. Only it sends trades to the bridge. */
export class AccountGuard {
  readonly ruleEditor: RuleEditor;
  readonly #account: Account;
  readonly #reconciler: Reconciler;
  readonly #orders: OrderDependencies;

  constructor(
    services: GuardServices,
    readonly account: GuardedAccount,
    { rules, state }: { rules: RuleSet; state: StoredState },
    private readonly announce: Announce,
  ) {
    this.#account = new Account(services, account, rules, state, (event) => announce(this, 'logged', event));
    this.#reconciler = new Reconciler(this.#account, (name, ...details) => {
      if (name === 'reset' || name === 'synced') this.ruleEditor.followAwaitedZone();
      announce(this, name, ...details);
    });
    this.ruleEditor = new RuleEditor(this.#account, this.#reconciler.reconcile);
    this.#orders = { account: this.#account, reconcile: this.#reconciler.reconcile, underWay: new Map() };
  }

  get rules(): RuleSet {
    return this.#account.rules;
  }

  get isLocked(): boolean {
    return isLocked(this.rules, this.#account.now());
  }

  get isLive(): boolean {
    return this.#account.isLive;
  }

  get isUnprotected(): boolean {
    return this.#account.state.protection.isUnprotected;
  }

  get clockSkewMs(): number | null {
    return this.#account.clock.systemSkewMs;
  }

  /** Whether records are waiting for a database that has refused them. */
  get isBehind(): boolean {
    return this.#account.recorder.isBehind;
  }

  get requestsToday(): number {
    const { state, today } = this.#account;
    return state.requests.countOn(today.startsAt, 'trades');
  }

  attach(terminalId: string): void {
    this.#account.state.protection.setLapsed(false);
    this.#reconciler.attach(terminalId);
  }

  detach(reason?: 'lapsed'): void {
    this.#account.state.protection.setLapsed(reason === 'lapsed');
    this.#reconciler.detach();
  }

  reconcile(): void {
    this.#reconciler.reconcile();
  }

  /** For a removed account, what is not yet written is dropped. */
  async stop(keepsRecords: boolean): Promise<void> {
    this.#reconciler.stop();
    if (keepsRecords) await this.flush();
    this.#account.recorder.stop();
  }

  /** Resolves once all that has been shown is durable, or its write has failed. */
  async flush(): Promise<void> {
    await this.#account.recorder.flush();
  }

  view(): GuardView {
    return viewOf(this.#account);
  }

  figures(): Figures {
    return figuresOf(this.#account);
  }

  balanceCurve(range: CurveRange): BalanceCurve {
    return balanceCurveOf(this.#account, range);
  }

  stopContext(): StopContext {
    const situation = this.isLive ? presentSituation(this.#account) : null;
    if (!situation) throw new RequestError('unavailable', 'The link to your broker is down.');
    return stopContextOf(this.#account, situation);
  }

  async dismissBreach(): Promise<void> {
    this.#account.state.protection.dismissBreach();
    this.reconcile();
    await this.flush();
  }

  coachState(): CoachState {
    return coachState(this.#account);
  }

  symbols(): SymbolSpec[] {
    return [...this.#account.prices.symbols.values()];
  }

  async orderContext(symbol: string, exceptOrderId?: string): Promise<OrderContext> {
    await quoteSymbol(this.#account, symbol);
    const context = orderContext(this.#account, symbol, exceptOrderId);
    if (isVerdict(context))
      throw new RequestError(context.reason === 'invalid' ? 'notFound' : 'unavailable', context.message);
    return context;
  }

  async candles(
    symbol: string,
    timeframe: Timeframe,
    before: Instant | undefined,
    limit: number,
  ): Promise<Candle[]> {
    const { link, prices, broker } = this.#account;
    if (broker && !prices.symbols.has(symbol))
      throw new RequestError('notFound', `Your broker has no symbol named ${symbol}.`);
    const candles =
      broker &&
      (await link?.candles(symbol, timeframe, before ?? this.#account.now() + 1, limit).catch(() => null));
    if (!candles) throw new RequestError('unavailable', 'Candles cannot be read from your broker just now.');
    return candles;
  }

  isExit(order: Order): boolean {
    return isExitOrder(this.#account, order);
  }

  previewOrder(order: Placement): Promise<Verdict> {
    return previewOrder(this.#account, order);
  }

  async placeOrder(id: string, order: Placement): Promise<Verdict> {
    const verdict = await placeOrder(this.#orders, id, order);
    this.announce(this, 'judged', verdict);
    return verdict;
  }

  editOrder(orderId: string, change: StopsChange & { price?: Decimal }): Promise<Verdict> {
    return editOrder(this.#account, orderId, change);
  }

  cancelOrder(orderId: string, id?: string): Promise<Verdict> {
    return cancelOrder(this.#orders, orderId, id);
  }

  moveStops(positionId: string, change: StopsChange): Promise<Verdict> {
    return moveStops(this.#account, positionId, change);
  }

  closePosition(positionId: string, volume: Decimal | null, id?: string): Promise<Verdict> {
    return closePosition(this.#orders, positionId, volume, id);
  }

  previewClose(positionId?: string): Warning[] {
    return previewClose(this.#account, positionId);
  }

  closeAll(id?: string, cancelsOrders = false): Promise<Verdict> {
    return closeAll(this.#orders, id, cancelsOrders);
  }

  editRules(edit: RuleEdit, options?: EditOptions): Promise<RuleSet> {
    return this.ruleEditor.edit(edit, options);
  }

  lockRules(): Promise<RuleSet> {
    return this.ruleEditor.lock();
  }
}
