import { type Position, favourableMove, isSameLevel } from '@risk-guardian/core/market';
import { widensStop } from '@risk-guardian/core/orders';
import type { Situation } from '@risk-guardian/core/policies';
import { STOP_GRACE_MS } from '@risk-guardian/core/stops';
import {
  type Decimal,
  HOUR_MS,
  type Instant,
  SECOND_MS,
  ZERO,
  big,
  percentOf,
} from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { noteWidening } from '../conduct/outside-stops';
import type { StopRecord } from '../state/stops';
import { markedEquity } from './stop-situation';

const UNDONE_TIMES = 3;
/** No two clocks agree, and the trader's 30 seconds must not be cut short. */
const CLOCK_SLACK_MS = 2 * SECOND_MS;

/** A position that the trader has opened or added to, or whose stop they have moved. */
export interface TraderMove {
  position: Position;
  before: StopRecord | undefined;
  isOpening: boolean;
}

export interface StopRoom {
  /** Whether all stops together call for fitting. */
  isTooWide: boolean;
  /** Whether the room and the caps would have let this position's new stop through. */
  holds(positionId: string): boolean;
}

function isWidened({ position, before }: TraderMove): boolean {
  return before !== undefined && widensStop(position.side, before.sl, position.sl);
}

/** Of a netted position that has grown under a stop that passed, only the addition is a new risk. */
function partAtRisk({ ledger }: Account, move: TraderMove): Position {
  const { position, before, isOpening } = move;
  if (!isOpening || !before || before.fault || isWidened(move)) return position;
  const added = big(position.volume).minus(before.volume);
  const entry = ledger.tradeOf(position.id)?.entries.slice(1).at(-1);
  const deal = entry && added.eq(entry.volume) ? ledger.deal(entry.dealId) : undefined;
  const openPrice = deal?.kind === 'trade' ? deal.price : position.currentPrice;
  return { ...position, volume: added.toFixed(), openPrice };
}

function failsRiskRule(account: Account, move: TraderMove, equityBefore: Decimal): boolean {
  const { armed, riskPerTradePct } = account.rules;
  const { sl, side } = move.position;
  if (!armed || riskPerTradePct === null || sl === null) return false;
  const part = partAtRisk(account, move);
  if (favourableMove(side, part.openPrice, sl).gte(ZERO)) return false;
  return account.prices.gain(part, sl, part.openPrice)?.gt(percentOf(riskPerTradePct, equityBefore)) ?? false;
}

/** An order from the app passed when it was sent, whatever the price that it got. */
export function wasCheckedOnEntry({ rules, ledger, state }: Account, { id, sl }: Position): boolean {
  const entry = sl !== null && rules.armed ? ledger.tradeOf(id)?.entries.at(-1) : undefined;
  if (!entry || state.conduct.isAltered(entry.orderId)) return false;
  const deal = ledger.deal(entry.dealId);
  // The stop may have been moved unseen since. Some brokers leave it out of a deal.
  if (deal?.kind === 'trade' && !isSameLevel(deal.sl ?? sl, sl)) return false;
  const { intents } = state;
  return (
    intents.isOwnOrder(entry.orderId) || intents.entries.some(({ clientId }) => clientId === entry.clientId)
  );
}

/** Counts a fitted stop's undoing, as by a copier. After the third in an hour the guard leaves that stop alone. */
function countUndoing(account: Account, { position, before }: TraderMove, now: Instant): Partial<StopRecord> {
  const undoneAt = [...(before?.undoneAt ?? []).filter((at) => now - at < HOUR_MS), now];
  if (undoneAt.length < UNDONE_TIMES) return { undoneAt };
  const body = `The stop that the guard set on ${position.symbol} was undone three times in an hour, perhaps by a copier or an expert adviser. The guard leaves that position’s stop alone until the reset.`;
  account.alert('stopOverridden', 'A protective stop keeps being undone', body);
  return { undoneAt: [], leftAloneUntil: account.today.resetsAt };
}

function equityBeforeMove({ ledger }: Account, move: TraderMove, situation: Situation): Decimal {
  const { position, before, isOpening } = move;
  if (before) return isOpening || isWidened(move) ? markedEquity(situation).toFixed() : before.equityBefore;
  const commission = ledger.tradeOf(position.id)?.commission ?? 0;
  return markedEquity(situation).minus(position.profit).minus(commission).toFixed();
}

/** Why the stop would have been refused, and since when; undefined for one that passes. */
function faultOf(
  account: Account,
  move: TraderMove,
  equityBefore: Decimal,
  room: StopRoom,
  now: Instant,
): StopRecord['fault'] {
  const { position, before, isOpening } = move;
  const { id, sl, openAt } = position;
  const onlyTightens = !isOpening && !before?.fault && !isWidened(move);
  const isApproved = account.rules.armed && account.state.conduct.isApproved(id, { sl });
  if (sl !== null && (onlyTightens || isApproved || (isOpening && wasCheckedOnEntry(account, position))))
    return undefined;
  const failsRisk = failsRiskRule(account, move, equityBefore);
  if (sl !== null && !failsRisk && room.holds(id)) return undefined;
  // Moving a faulty stop does not start its 30 seconds again.
  const running = before?.fault && now < before.fault.since + STOP_GRACE_MS ? before.fault.since : null;
  return { failsRisk, isOpening, since: running ?? (before ? now : Math.min(now, openAt + CLOCK_SLACK_MS)) };
}

/** Judges the stop that the trader's move leaves, and returns the position's new record. */
export function takeTraderMove(
  account: Account,
  move: TraderMove,
  room: StopRoom,
  situation: Situation,
): StopRecord {
  const { position, before, isOpening } = move;
  const { symbol, side, openAt, volume, sl } = position;
  const { undoneAt, leftAloneUntil, requested } = before ?? {};
  const equityBefore = equityBeforeMove(account, move, situation);
  const fault = faultOf(account, move, equityBefore, room, situation.now);
  const fitted = isSameLevel(before?.sl, sl) ? before?.fitted : undefined;
  const record = {
    symbol,
    side,
    openAt,
    volume,
    sl,
    equityBefore,
    fault,
    fitted,
    undoneAt,
    leftAloneUntil,
    requested,
  };
  if (before?.sl && isWidened(move))
    noteWidening(account, position, { sl: before.sl, volume: before.volume });
  // An order added to a netted position replaces its stop, which is no undoing.
  const isUndone = before?.fitted && !isOpening && isWidened(move) && (fault || room.isTooWide);
  return isUndone ? { ...record, ...countUndoing(account, move, situation.now) } : record;
}
