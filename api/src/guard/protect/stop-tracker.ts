import { type Position, isSameLevel } from '@risk-guardian/core/market';
import { heldByNewsUntil, nextAfter } from '@risk-guardian/core/policies';
import { FIT_WORDS, areStopsTooWide, stopsWithinRoom } from '@risk-guardian/core/stops';
import type { Decimal, Instant } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import type { Fitting, StopRecord } from '../state/stops';
import { noteFittedFills } from './fitted-fills';
import { positionFinder } from './lineage';
import type { AccountSituation } from './situation';
import { graceEndOf, riskPctFor, stopContextOf } from './stop-situation';
import { type StopRoom, type TraderMove, takeTraderMove, wasCheckedOnEntry } from './trader-stops';

type Changes = Record<string, StopRecord | undefined>;

function logFitting(
  account: Account,
  { id, side, volume, symbol }: Position,
  from: string | null,
  { sl, reason }: Fitting,
): void {
  const what =
    from === null
      ? `had no stop. The guard set one at ${sl}`
      : `had its stop at ${from}. The guard moved it to ${sl}`;
  const message = `Your ${side} of ${volume} ${symbol} ${what}, so that ${FIT_WORDS[reason]}.`;
  account.log('stopSet', reason, message, { stop: { positionId: id, symbol, from, to: sl } });
  account.alert('stopSet', from === null ? 'A stop was set' : 'A stop was tightened', message);
}

/** The records of the positions that are still open, under the tickets that those have now. */
function carryOver(account: Account, situation: AccountSituation, changes: Changes): Map<string, StopRecord> {
  const find = positionFinder(account, account.broker?.positions ?? []);
  const open = new Map<string, StopRecord>();
  const gone: [string, StopRecord][] = [];
  for (const [id, record] of Object.entries(account.state.stops.all)) {
    const position = find(id, record);
    if (position) open.set(position.id, record);
    else gone.push([id, record]);
    if (position && position.id !== id) Object.assign(changes, { [id]: undefined, [position.id]: record });
  }
  const awaited = noteFittedFills(account, gone, situation);
  for (const [id, record] of gone)
    changes[id] = awaited.has(id) ? { goneAt: situation.now, ...record } : undefined;
  return open;
}

function fittedRecord(
  situation: AccountSituation,
  before: StopRecord,
  sl: Decimal | null,
  fitted: Fitting,
): StopRecord {
  const requested = before.requested?.slice(before.requested.indexOf(fitted) + 1);
  // A stop fitted inside a blackout has not been held to the risk rule yet.
  const isProvisional = riskPctFor(situation, before.sl, before) && heldByNewsUntil(situation, before.symbol);
  const fault =
    isProvisional && before.fault
      ? { since: before.fault.since, failsRisk: true, isOpening: false }
      : undefined;
  return { ...before, sl, fitted, requested, fault };
}

/** It values the stops only when asked to, which most orders from the app never do. */
function stopRoomOf(account: Account, situation: AccountSituation, moves: readonly TraderMove[]): StopRoom {
  const { protectiveStops, keepBuffer } = situation.rules;
  const isClosingAll = account.state.liquidations.all.some(({ until }) => until !== null);
  let within: Set<string> | undefined;
  return {
    isTooWide:
      protectiveStops &&
      !isClosingAll &&
      situation.positions.length > 0 &&
      areStopsTooWide(stopContextOf(account, situation)),
    holds(positionId) {
      within ??= stopsWithinRoom(
        stopContextOf(account, situation),
        moves.map(({ position }) => position.id),
        keepBuffer,
      );
      return within.has(positionId);
    },
  };
}

/** Follows each position's stop: who set it, and whether it passed then. Returns when to look again. */
export function trackStops(account: Account, situation: AccountSituation): Instant {
  const { stops } = account.state;
  const { now } = situation;
  const held = account.broker?.positions ?? [];
  const changes: Changes = {};
  const earlier = carryOver(account, situation, changes);

  const moves: TraderMove[] = [];
  for (const position of held) {
    const { id, sl, volume } = position;
    const before = earlier.get(id);
    const isOpening = !before || Number(volume) > Number(before.volume);
    const isMoved = !isSameLevel(before?.sl, sl);
    const fitted = isMoved && before?.requested?.find((asked) => isSameLevel(asked.sl, sl));
    if (before && fitted) {
      logFitting(account, position, before.sl, fitted);
      changes[id] = fittedRecord(situation, before, sl, fitted);
    } else if (isOpening || isMoved) {
      // A stop is judged once its symbol has a price.
      if (account.prices.latest(position.symbol))
        moves.push({ position: situation.marked(position), before, isOpening });
    } else if (before.fault?.isOpening && wasCheckedOnEntry(account, position))
      changes[id] = { ...before, fault: undefined };
    else if (volume !== before.volume) changes[id] = { ...before, volume };
  }

  const room = stopRoomOf(account, situation, moves);
  for (const move of moves) changes[move.position.id] = takeTraderMove(account, move, room, situation);
  if (Object.keys(changes).length > 0) stops.put(changes);
  stops.setTooWideSince(room.isTooWide ? (stops.tooWideSince ?? now) : null);
  return nextAfter(
    now,
    Object.values(stops.all).flatMap((record) => graceEndOf(record) ?? []),
  );
}
