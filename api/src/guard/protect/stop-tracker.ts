import { type Position, favourableMove } from '@risk-guardian/core/market';
import { widensStop } from '@risk-guardian/core/orders';
import { FIT_WORDS, STOP_GRACE_MS, areStopsTooWide, stopsWithinRoom } from '@risk-guardian/core/stops';
import { HOUR_MS, type Instant, SECOND_MS, ZERO, big, percentOf } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import type { Fitting, StopRecord } from '../state/stops';
import { noteFittedFills } from './fitted-fills';
import { positionFinder } from './lineage';
import type { AccountSituation } from './situation';
import { stopContextOf } from './stop-situation';

const UNDONE_TIMES = 3;
/** No two clocks agree, and the trader's 30 seconds must not be cut short. */
const CLOCK_SLACK_MS = 2 * SECOND_MS;

type Changes = Record<string, StopRecord | undefined>;

/** A position that the trader has opened or added to, or whose stop they have moved. */
interface Act {
  position: Position;
  before: StopRecord | undefined;
  isOpening: boolean;
}

const isSame = (first: string | null | undefined, second: string | null): boolean =>
  Number(first ?? 0) === Number(second ?? 0);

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

function failsRiskRule({ rules, prices }: Account, position: Position, equityBefore: string): boolean {
  const { sl, side, openPrice } = position;
  if (
    !rules.armed ||
    rules.riskPerTradePct === null ||
    sl === null ||
    favourableMove(side, openPrice, sl).gte(ZERO)
  )
    return false;
  return prices.gain(position, sl, openPrice)?.gt(percentOf(rules.riskPerTradePct, equityBefore)) ?? false;
}

/** Counts a fitted stop's undoing, as by a copier. The third in an hour ends the contest. */
function undone(account: Account, { position, before }: Act, now: Instant): Partial<StopRecord> {
  const undoneAt = [...(before?.undoneAt ?? []).filter((at) => now - at < HOUR_MS), now];
  if (undoneAt.length < UNDONE_TIMES) return { undoneAt };
  const body = `The stop that the guard set on ${position.symbol} was undone three times in an hour, perhaps by a copier or an expert adviser. The guard leaves that position’s stop alone until the reset.`;
  account.alert('stopOverridden', 'A protective stop keeps being undone', body);
  return { undoneAt: [], leftAloneUntil: account.today.resetsAt };
}

function recordOf(
  account: Account,
  act: Act,
  isWithinRoom: boolean,
  situation: AccountSituation,
): StopRecord {
  const { position, before, isOpening } = act;
  const { symbol, side, openAt, volume, sl, profit } = position;
  const { now } = situation;
  const equity = situation.equity ?? big(situation.balance);
  const isNearer = before && !isOpening && !widensStop(side, before.sl, sl);
  const opening = equity.minus(profit).minus(account.ledger.tradeOf(position.id)?.commission ?? 0);
  const equityBefore = isNearer ? before.equityBefore : (before ? equity : opening).toFixed();
  const kept = {
    undoneAt: before?.undoneAt,
    leftAloneUntil: before?.leftAloneUntil,
    requested: before?.requested,
  };
  const fitted = isSame(before?.sl, sl) ? before?.fitted : undefined;
  const record = { symbol, side, openAt, volume, sl, equityBefore, fitted, ...kept };

  const hasPassed =
    sl !== null &&
    ((isNearer && !before.fault) ||
      (account.rules.armed && account.state.conduct.isApproved(position.id, { sl })));
  const failsRisk = failsRiskRule(account, position, equityBefore);
  if (hasPassed || (sl !== null && isWithinRoom && !failsRisk)) return record;
  // Moving a faulty stop about buys no more time.
  const running = before?.fault && now < before.fault.since + STOP_GRACE_MS ? before.fault.since : null;
  const since = running ?? (before ? now : Math.min(now, openAt + CLOCK_SLACK_MS));
  const isUndone = before?.fitted && !fitted;
  return { ...record, fault: { failsRisk, since, isOpening }, ...(isUndone && undone(account, act, now)) };
}

/** An order from the app passed when it was sent, whatever the price that it got. */
function wasCheckedOnEntry(
  { rules, ledger, state }: Account,
  { id, sl }: Position,
  { fault }: StopRecord,
): boolean {
  const entry =
    fault?.isOpening && sl !== null && rules.armed ? ledger.tradeOf(id)?.entries.at(-1) : undefined;
  return entry !== undefined && state.intents.isOwnOrder(entry.orderId);
}

/** Follows each position's stop: who set it, and whether it passed then. Returns when to look again. */
export function trackStops(account: Account, situation: AccountSituation): Instant {
  const { stops } = account.state;
  const { now, rules } = situation;
  const held = account.broker?.positions ?? [];
  const find = positionFinder(account, held);
  const changes: Changes = {};
  const earlier = new Map<string, StopRecord>();
  const gone: [string, StopRecord][] = [];
  for (const [id, record] of Object.entries(stops.all)) {
    const position = find({ id, ...record });
    if (position) earlier.set(position.id, record);
    else gone.push([id, record]);
    if (position && position.id !== id) Object.assign(changes, { [id]: undefined, [position.id]: record });
  }
  const awaited = noteFittedFills(account, gone, situation);
  for (const [id, record] of gone) changes[id] = awaited.has(id) ? { goneAt: now, ...record } : undefined;

  const acts: Act[] = [];
  for (const position of held) {
    const { id, sl, volume } = position;
    const before = earlier.get(id);
    const fitted = before?.requested?.find((asked) => isSame(asked.sl, sl));
    if (before && fitted && !isSame(before.sl, sl)) {
      logFitting(account, position, before.sl, fitted);
      const requested = before.requested?.slice(before.requested.indexOf(fitted) + 1);
      changes[id] = { ...before, sl, fitted, requested, fault: undefined };
    } else if (!before || Number(volume) > Number(before.volume) || !isSame(before.sl, sl)) {
      const isOpening = !before || Number(volume) > Number(before.volume);
      // A stop is judged once its symbol has a price.
      if (account.prices.latest(position.symbol))
        acts.push({ position: situation.marked(position), before, isOpening });
    } else if (wasCheckedOnEntry(account, position, before)) changes[id] = { ...before, fault: undefined };
    else if (volume !== before.volume) changes[id] = { ...before, volume };
  }
  if (acts.length > 0) {
    const ids = acts.map(({ position }) => position.id);
    const within = stopsWithinRoom(stopContextOf(account, situation), ids, rules.keepBuffer);
    for (const act of acts)
      changes[act.position.id] = recordOf(account, act, within.has(act.position.id), situation);
  }
  if (Object.keys(changes).length > 0) stops.put(changes);

  const isTooWide =
    rules.protectiveStops &&
    account.state.liquidations.all.every(({ until }) => until === null) &&
    held.length > 0 &&
    areStopsTooWide(stopContextOf(account, situation));
  stops.setTooWideSince(isTooWide ? (stops.tooWideSince ?? now) : null);
  const graceEnds = Object.values(stops.all).flatMap(({ fault }) =>
    fault ? [fault.since + STOP_GRACE_MS] : [],
  );
  return Math.min(...graceEnds.filter((at) => at > now));
}
