import type { Idea } from '../caps';
import type { Baseline, LimitName, Limits, LineName, Lockout, NamedLimit, TradingDay } from '../limits';
import type { NewsEvent, PendingOrder, Position, Side, SymbolSpec } from '../market';
import type { RuleSet } from '../rules';
import type { FittedStop, StopContext } from '../stops';
import type { Big, Decimal, Instant } from '../values';

/** The rules to judge by: those in force, or those about to be. */
export interface Terms {
  rules: RuleSet;
  baseline: Baseline | null;
  limits: Limits;
  today: TradingDay;
  lockouts: readonly Lockout[];
}

/** An account at one moment, as a policy sees it. */
export interface Situation extends Terms {
  readonly now: Instant;
  /** False with an investor password. */
  readonly canClose: boolean;
  readonly balance: Decimal;
  /** Null while the broker's readings cannot be trusted. */
  readonly equity: Big | null;
  /** At the latest prices. */
  readonly positions: readonly Position[];
  readonly orders: readonly PendingOrder[];
  readonly ideas: readonly Idea[];
  /** High-impact events from a day ago to three days ahead, oldest first. */
  readonly news: readonly NewsEvent[];
  /** Positions that were opened elsewhere against the rules, where the trader has asked for those to be closed. */
  readonly outsidePositions: readonly Position[];
  readonly stops: StopSituation;
  symbol(name: string): SymbolSpec | undefined;
  tickValue(symbol: SymbolSpec): Decimal;
  isOwnOrder(orderId: string): boolean;
  money(amount: Big | Decimal): string;
}

export interface StopSituation {
  /** When each stop that is missing or too wide has had its 30 seconds. */
  dueAt: readonly Instant[];
  /** Held symbols without a live price, whose stops wait for one. */
  unquoted: readonly Position[];
  context(): StopContext;
}

export type CloseReason =
  | LineName
  | 'resetRisk'
  | 'ideaLoss'
  | 'floatingLoss'
  | 'risk'
  | 'news'
  | 'marketBreak'
  | 'outsideTrade';

export interface Close {
  type: 'close';
  reason: CloseReason;
  why: string;
  positions: readonly Position[];
  /** Whether a line has been reached. Nothing else may close inside a blackout that the account must sit out. */
  isAtLine: boolean;
  /** Where the whole account is closed, with whatever else opens meanwhile: the cause of the day's lockout. */
  endsDay?: LimitName;
  /** The line whose lockout this starts. */
  endsDayAt?: NamedLimit;
}

export interface Cancel {
  type: 'cancel';
  reason: string;
  why: string;
  orders: readonly PendingOrder[];
  isAtLine: boolean;
}

export interface MoveStop extends FittedStop {
  type: 'moveStop';
}

export interface Notify {
  type: 'notify';
  kind: 'flatSoon' | 'notFlat' | 'resetRisk' | 'limitNear';
  title: string;
  body: string;
  /** A topic is told once until then. */
  topic: string;
  until: Instant;
}

export type Action = Close | Cancel | MoveStop | Notify;

/** A bid at or under `price` for a buy, an ask at or over it for a sell. */
export interface PriceTrigger {
  symbol: string;
  side: Side;
  price: number;
}

export function atNextTick({ symbol }: { symbol: string }): PriceTrigger {
  return { symbol, side: 'buy', price: Infinity };
}

/** What to do, and when to be asked again. Triggers are plain numbers, since ticks compare them. */
export interface Decision {
  actions?: readonly Action[];
  askAt?: Instant;
  askAtEquity?: number;
  askAtPrices?: readonly PriceTrigger[];
}

/** One reason to close, cancel or move a stop. It only decides: the guard's executor does the rest. */
export type Policy = (situation: Situation) => Decision;

export const NOTHING: Decision = {};

export function nextAfter(now: Instant, moments: readonly Instant[]): Instant {
  return Math.min(...moments.filter((at) => at > now));
}

export function symbolsOf(held: readonly { symbol: string }[]): string[] {
  return [...new Set(held.map(({ symbol }) => symbol))];
}
