import {
  type Baseline,
  type Limits,
  NO_LIMITS,
  type TradingDay,
  tradingDayAt,
} from '@risk-guardian/core/limits';
import type { AccountMode, PendingOrder, Position } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Big, type Decimal, type Instant, moneyText } from '@risk-guardian/core/values';
import type { GuardEvent } from '@risk-guardian/core/wire';
import type { BrokerLink } from '../../bridge/bridge';
import type { Alert, GuardServices, GuardedAccount } from '../ports';
import type { Gap } from '../storage/queries';
import { Recorder } from '../storage/recorder';
import { GuardState, type StoredState } from '../state/guard-state';
import { SteadyClock } from '../../time/steady-clock';
import { Amendments } from './amendments';
import { Ledger } from './ledger';
import { Prices } from './prices';
import { Watchlist } from './watchlist';

/** The account as the broker last showed it. */
export interface BrokerState {
  mode: AccountMode;
  currency: string;
  isNetting: boolean;
  balance: Decimal;
  credit: Decimal;
  /** The trader's own: the broker's figure less credit. */
  equity: Decimal;
  /** While a held symbol is quoted at zero, `equity` is our own guess, and this is the last that was not. */
  lastReported: { equity: Decimal; at: Instant } | null;
  usedMargin: Decimal | undefined;
  positions: readonly Position[];
  orders: readonly PendingOrder[];
  /** How much the balance has moved that no known deal accounts for. */
  unexplained: Big;
}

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
  readonly state: GuardState;
  readonly ledger: Ledger;
  readonly clock: SteadyClock;
  readonly prices: Prices;
  readonly watchlist: Watchlist;
  readonly amendments = new Amendments();
  link: BrokerLink | null = null;
  /** Whether the stream is up and in sync. */
  isLive = false;
  /** When `isLive` last changed, or the link was opened. */
  linkChangedAt: Instant = 0;
  /** The stretch of 30 s or more that was not watched before the last sync, or that is going on now. */
  lastGap: Gap | null = null;
  broker: BrokerState | null = null;
  today: TradingDay;
  /** Worked out again whenever what they rest on changes. Null and off until the broker has been read. */
  baseline: Baseline | null = null;
  limits: Limits = NO_LIMITS;

  constructor(
    readonly services: GuardServices,
    readonly identity: GuardedAccount,
    public rules: RuleSet,
    stored: StoredState,
    onLogged: (event: GuardEvent) => void,
  ) {
    this.clock = SteadyClock.of(services.clock);
    this.prices = new Prices(this.clock);
    this.watchlist = new Watchlist(this.prices);
    this.recorder = new Recorder(services, identity.id, stored, onLogged);
    this.state = new GuardState(stored, this.recorder);
    this.ledger = new Ledger(this.state, this.recorder);
    this.today = tradingDayAt(this.now(), rules);
    this.adoptRules(rules);
    if (this.state.day.opening) this.state.unwatched.resume(this.now());
  }

  now(): Instant {
    return this.clock.now();
  }

  /** What the broker's clock read at an instant of ours, for comparing it with a deal's stamp. */
  brokerTime(at: Instant): Instant {
    return at - this.clock.leadMs;
  }

  adoptRules(rules: RuleSet): void {
    this.rules = { ...rules, startBalance: rules.startBalance ?? this.state.peaks.firstDeposit };
  }

  money(amount: Big | Decimal): string {
    return moneyText(amount, this.broker?.currency ?? '').trim();
  }

  newEvent(
    kind: GuardEvent['kind'],
    reason: string,
    message: string,
    detail: GuardEvent['detail'] = {},
  ): GuardEvent {
    return { id: String(this.state.eventIds.take()), kind, reason, message, detail, at: this.now() };
  }

  log(...event: Parameters<Account['newEvent']>): void {
    this.recorder.saveEvent(this.newEvent(...event));
  }

  alert(kind: Alert['kind'], title: string, body: string, planTrigger?: string): void {
    const { id, userId, label } = this.identity;
    const isUrgent = URGENT_ALERTS.has(kind);
    this.recorder.saveAlert({
      userId,
      accountId: id,
      kind,
      title: `${title} (${label})`,
      body,
      planTrigger,
      at: this.now(),
      isUrgent,
    });
  }

  wasToldToday(topic: string): boolean {
    return this.state.notices.lastTold(topic) === this.today.startsAt;
  }

  markToldToday(topic: string): void {
    this.state.notices.markTold(topic, this.today.startsAt);
  }
}
