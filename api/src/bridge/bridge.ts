import type {
  AccountMode,
  Candle,
  Deal,
  OrderType,
  PendingOrder,
  Platform,
  Position,
  Quote,
  Side,
  SymbolSpec,
  Timeframe,
} from '@risk-guardian/core/market';
import type { Decimal, Instant } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';

/** The way to traders' brokers: the provider in live mode, the simulated broker otherwise. */
export interface Bridge {
  /** Called again with the same `transactionId`, as after a restart, it resumes and makes no second terminal. */
  provision(transactionId: string, credentials: Credentials): Promise<Provisioned>;
  /** Starts the terminal if it is stopped, and waits until the broker has accepted or refused it. */
  deploy(terminalId: string): Promise<ConnectionFailure | null>;
  /** Follow it with `deploy` to learn whether the broker accepts the password. */
  changePassword(terminalId: string, password: string): Promise<ConnectionFailure | null>;
  /** This and `remove` reject when they should be tried again. A terminal that is already gone counts as done. */
  undeploy(terminalId: string): Promise<void>;
  /** Also takes the `transactionId` of a provisioning whose answer never came. */
  remove(terminalId: string): Promise<void>;
  /** The link reconnects by itself until it is closed. The listener is never called before this returns. */
  connect(terminalId: string, listener: BrokerListener): BrokerLink;
  close(): Promise<void>;
}

export interface Credentials {
  platform: Platform;
  server: string;
  login: string;
  password: string;
}

export type Provisioned = { terminalId: string } | { failure: ConnectionFailure };

/** The account as it stood at one moment: balance, positions, orders and deals agree with each other. */
export interface AccountReading {
  /** Rises with each reading and tick for the life of a link. A `read` is numbered when it is asked for. */
  sequence: number;
  balance: Decimal;
  credit: Decimal;
  /** The broker's figure, which includes credit. */
  equity: Decimal;
  /** What the open positions tie up: free margin is the broker's equity less this. Left out where it is not told. */
  usedMargin?: Decimal | undefined;
  /** All of them, not only those that changed. */
  positions: readonly Position[];
  orders: readonly PendingOrder[];
  /** In an update, the new ones; otherwise all since the instant asked for. Oldest first. */
  deals: readonly Deal[];
}

export interface Snapshot extends AccountReading {
  mode: AccountMode;
  currency: string;
  isNetting: boolean;
  /** The provider stopped at its limit, so deals between the instant asked for and the first one may be missing. */
  isHistoryCutShort?: boolean;
  symbols: ReadonlyMap<string, SymbolSpec>;
  /** The latest known for the held and the watched symbols. */
  quotes: readonly Quote[];
}

export interface Tick {
  sequence: number;
  quotes: readonly Quote[];
  /** The broker's equity at these prices; null when it cannot be told. */
  equity: Decimal | null;
}

/** Called synchronously; a listener never awaits anything. */
export interface BrokerListener {
  /** Asked before each sync: its snapshot holds every deal from this instant on. */
  historyFrom(): Instant;
  /** After connecting, after each reconnection, and when the symbols change. Nothing else is reported before it. */
  synced(snapshot: Snapshot): void;
  updated(reading: AccountReading): void;
  ticked(tick: Tick): void;
  /** The stream is down or silent. A failure says that it will stay down until the trader acts. */
  lost(failure: ConnectionFailure | null): void;
}

export interface BrokerLink {
  /**
   * Goes out now or not at all, once, and is tried even while the stream is down. Closes and cancels go ahead of
   * everything else. It never rejects, and settles within `TRADE_DEADLINE_MS`.
   */
  send(command: TradeCommand): Promise<TradeOutcome>;
  /** Asks the broker afresh, apart from the stream. Rejects when it cannot be reached. */
  read(dealsFrom: Instant): Promise<AccountReading>;
  /**
   * Sets the symbols to quote besides the held ones, which are always quoted; it holds across reconnections.
   * Resolves once the new ones have ticked, or after a short wait. It never rejects.
   */
  watch(symbols: readonly string[]): Promise<void>;
  /**
   * Has a quoted symbol's quotes carry `marginPerLot`, which costs credits: call it whenever an order is sized or judged.
   * Resolves once that is known, or after a short wait. It never rejects. A link whose quotes always carry it has none.
   */
  loadMargin?(symbol: string): Promise<void>;
  /** The last `limit` candles that start before `before`, oldest first. */
  candles(symbol: string, timeframe: Timeframe, before: Instant, limit: number): Promise<Candle[]>;
  close(): void;
}

export const TRADE_DEADLINE_MS = 5000;

interface Stops {
  sl: Decimal | null;
  tp: Decimal | null;
}

/** A `clientId` is 16 letters and digits. It comes back unchanged, or as null where the broker overwrote it. */
export type TradeCommand =
  | ({
      type: 'open';
      clientId: string;
      symbol: string;
      side: Side;
      orderType: OrderType;
      volume: Decimal;
      price: Decimal | null;
    } & Stops)
  | ({ type: 'modifyPosition'; positionId: string } & Stops)
  | ({ type: 'modifyOrder'; orderId: string; price: Decimal } & Stops)
  | {
      type: 'close';
      positionId: string;
      /** Null closes all of it. Either way, the broker refuses more than the symbol's `maxVolume`. */
      volume: Decimal | null;
      /** The share of its nearest limit that the account has used: 1 at the floor. Where closes queue, the highest goes first. */
      urgency?: number;
    }
  | { type: 'cancel'; orderId: string };

export type RefusalCause =
  | 'marketClosed'
  /** No such position or order. */
  | 'gone'
  /** The broker's FIFO rule. */
  | 'oldestFirst'
  /** The broker takes no trades from programs. */
  | 'automationRefused'
  /** The link is down, so the broker never saw it. */
  | 'unreachable'
  /** The provider's quota is used up, so the broker never saw it. */
  | 'rateLimited'
  | 'other';

export type TradeOutcome =
  /** Perhaps only in part: the stream shows how much. `orderId` is that of the pending order or of the deals. */
  | { status: 'done'; orderId: string | null }
  /** It certainly did not execute. */
  | { status: 'refused'; cause: RefusalCause; message: string }
  | { status: 'unknown' };
