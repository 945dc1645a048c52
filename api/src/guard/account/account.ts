import { type Baseline, type Limits, type TradingDay, tradingDayAt } from '@risk-guardian/core/limits';
import type { AccountMode, PendingOrder, Position } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Big, type Decimal, type Instant, moneyText } from '@risk-guardian/core/values';
import type { GuardEvent } from '@risk-guardian/core/wire';
import type { BrokerLink } from '../../bridge/bridge';
import type { Alert, GuardServices, GuardedAccount } from '../ports';
import { Recorder } from '../records/recorder';
import type { GuardState } from '../records/state';
import { Amendments } from './amendments';
import { Ledger } from './ledger';
import { Prices } from './prices';
import { Subscriptions } from './subscriptions';

/** The account as the broker last showed it. */
export interface Holdings {
  mode: AccountMode;
  currency: string;
  isNetting: boolean;
  balance: Decimal;
  credit: Decimal;
  equity: Decimal;
  positions: readonly Position[];
  orders: readonly PendingOrder[];
  /** How much balance and credit have moved that no known deal accounts for. */
  unexplained: Big;
}

export const NO_LIMITS: Limits = { dailyLoss: null, drawdown: null };

const URGENT_ALERTS: ReadonlySet<Alert['kind']> = new Set([
  'autoClose',
  'closeFailing',
  'breach',
  'unprotected',
  'protectionRestored',
]);

/** What the parts of one account's guard share. */
export class Account {
  readonly recorder: Recorder;
  readonly ledger: Ledger;
  readonly prices = new Prices();
  readonly subscriptions = new Subscriptions(this.prices);
  readonly amendments = new Amendments();
  link: BrokerLink | null = null;
  /** Whether the stream is up and in sync. */
  isLive = false;
  /** When `isLive` last changed, or the link was opened. */
  linkChangedAt: Instant = 0;
  holdings: Holdings | null = null;
  today: TradingDay;
  /** Worked out again whenever what they rest on changes. Null and off while today's start is unknown. */
  baseline: Baseline | null = null;
  limits: Limits = NO_LIMITS;

  constructor(
    readonly services: GuardServices,
    readonly identity: GuardedAccount,
    public rules: RuleSet,
    readonly state: GuardState,
    onLogged: (event: GuardEvent) => void,
  ) {
    this.recorder = new Recorder(services, identity.id, state, onLogged);
    this.ledger = new Ledger(state, this.recorder);
    this.today = tradingDayAt(this.now(), rules);
    this.adoptRules(rules);
  }

  now(): Instant {
    return this.services.clock.now();
  }

  adoptRules(rules: RuleSet): void {
    this.rules = { ...rules, startBalance: rules.startBalance ?? this.state.firstDeposit };
  }

  money(amount: Big | Decimal): string {
    return moneyText(amount, this.holdings?.currency ?? '').trim();
  }

  newEvent(
    kind: GuardEvent['kind'],
    reason: string,
    message: string,
    detail: GuardEvent['detail'] = {},
  ): GuardEvent {
    this.state.lastEventSerial += 1;
    return { id: String(this.state.lastEventSerial), kind, reason, message, detail, at: this.now() };
  }

  log(...event: Parameters<Account['newEvent']>): void {
    this.recorder.saveEvent(this.newEvent(...event));
  }

  alert(kind: Alert['kind'], title: string, body: string): void {
    const { id, userId, label } = this.identity;
    const isUrgent = URGENT_ALERTS.has(kind);
    this.recorder.saveAlert({
      userId,
      accountId: id,
      kind,
      title: `${title} (${label})`,
      body,
      at: this.now(),
      isUrgent,
    });
  }

  hasToldToday(topic: string): boolean {
    return this.state.toldOn[topic] === this.today.startsAt;
  }

  /** True the first time it is asked about a topic on each trading day. */
  tellsToday(topic: string): boolean {
    if (this.hasToldToday(topic)) return false;
    this.state.toldOn[topic] = this.today.startsAt;
    return true;
  }
}
