import { type Habits, NO_HABITS } from '@risk-guardian/core/coach';
import type { Baseline, LimitName, Lockout } from '@risk-guardian/core/limits';
import type { Side } from '@risk-guardian/core/market';
import type { Order, Verdict } from '@risk-guardian/core/orders';
import type { Decimal, Instant } from '@risk-guardian/core/values';
import type { Receipt } from '@risk-guardian/core/wire';

/** Balance and equity at the reset, before any deposit or payout since. */
export interface DayOpening {
  startsAt: Instant;
  balance: Decimal;
  equity: Decimal;
  isEstimated: boolean;
  /** What it rests on, since the stream may have been behind. The trader's correction has none. */
  seen?: {
    /** How much of the hour before the reset had reached the balance. */
    lastHour: Decimal;
    /** The end-of-day peak before this balance raised it; null where that peak must not be taken back. */
    peakBefore: Decimal | null;
  };
}

/** What is kept of deals too old to be held in memory. */
interface Archive {
  /** Trades closed and entries made before this are counted in `habits`. */
  through: Instant;
  habits: Habits;
  /** Positions that began earlier and were not over by then, and the time of their first deal. */
  carriedPositionIds: string[];
  carriedFrom: Instant;
}

interface Sent {
  /** The client's id; null for a close that carried none. */
  id: string | null;
  request: unknown;
  sentAt: Instant;
  reply: 'awaited' | 'done' | 'unknown';
  /** The answer once it has gone through. */
  placed: Verdict;
}

export interface EntryIntent extends Sent {
  kind: 'entry';
  request: Order;
  clientId: string;
  /** The broker's ticket, once known. */
  orderId: string | null;
  /** The loss at the stop with commission; null without a stop. */
  costPerLot: Decimal | null;
  filled: Decimal;
}

export interface ExitIntent extends Sent {
  kind: 'exit';
  positionId: string;
  side: Side;
  /** What the position will hold once this and the exits before it are through. */
  volumeAfter: Decimal;
}

/** Something sent to the broker whose result the stream has not shown yet. */
export type Intent = EntryIntent | ExitIntent;

export type ClosingCause = LimitName | 'resetRisk';

/** One auto-close, from the trip until the account is flat. */
export interface Episode {
  serial: number;
  cause: ClosingCause;
  message: string;
  trippedAt: Instant;
  /** Positions opened after this are the next day's business. */
  until: Instant;
  hasToldOfFailure: boolean;
  receipt: Receipt;
}

/** All that a guard remembers besides its rules. It is stored as JSON, so a change here needs a migration. */
export interface GuardState {
  firstDeposit: Decimal | null;
  /** Null until the first sync is through. */
  day: DayOpening | null;
  /** History before `since` no longer counts: the trader corrected a peak then. */
  peaks: Baseline['peaks'] & { since: Instant };
  archive: Archive;
  lockouts: Lockout[];
  intents: Intent[];
  /** Tickets of orders sent through the app. */
  ownOrderIds: string[];
  /** Entries and closings already judged. */
  judged: Record<string, true>;
  /** Pending orders being cancelled, by ticket. */
  cancelling: Record<string, { reason: string; message: string }>;
  /** Ids of trades made elsewhere that are being closed. */
  closingTradeIds: string[];
  episode: Episode | null;
  /** For things said once a day: the start of the day on which each was last said. */
  toldOn: Record<string, Instant>;
  isInsideDrawdownBuffer: boolean;
  isUnprotected: boolean;
  /** What happened before a rule changed is not judged by it. */
  rulesChangedAt: Instant;
  /** The same for the rules on when to trade. Where it is missing, `rulesChangedAt` stands for it. */
  timingChangedAt?: Instant;
  lastEventSerial: number;
}

export function initialState(): GuardState {
  return {
    firstDeposit: null,
    day: null,
    peaks: { closedBalance: '0', endOfDayBalance: '0', equity: '0', since: 0 },
    archive: { through: 0, habits: NO_HABITS, carriedPositionIds: [], carriedFrom: 0 },
    lockouts: [],
    intents: [],
    ownOrderIds: [],
    judged: {},
    cancelling: {},
    closingTradeIds: [],
    episode: null,
    toldOn: {},
    isInsideDrawdownBuffer: false,
    isUnprotected: false,
    rulesChangedAt: 0,
    lastEventSerial: 0,
  };
}
