import type { Entry, TracedTrade } from '@risk-guardian/core/market';
import { coolOffTriggeredBy, timingRefusal } from '@risk-guardian/core/orders';
import { HOUR_MS, type Instant, MINUTE_MS, countText } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { reviewDayLockouts } from '../limits/day-lockouts';
import { lookBackAt } from '../limits/hindsight';
import { startLockout } from '../limits/lockouts';
import { coolOffTriggers, startCoolOff } from '../orders/cool-off';
import { slotsHeld } from '../orders/in-flight';
import { couldBeOurs } from '../orders/matching';
import { timingContext } from '../orders/timing';
import { entryKey } from '../state/conduct';
import { judgeDueActs } from './outside-acts';
import { type OutsideFill, noteOpenings } from './outside-openings';
import { watchStops } from './outside-stops';
import { isJudgedSince, reportRuleBreak } from './rule-breaks';

/** An entry or, without one, the trade's closing. */
interface TradeEvent {
  key: string;
  at: Instant;
  dealId: string;
  trade: TracedTrade;
  entry: Entry | null;
}

function eventsOf(trade: TracedTrade): TradeEvent[] {
  const { entries, closeAt, id, dealIds } = trade;
  const events = entries.map((entry): TradeEvent => ({
    key: entryKey(entry.orderId),
    at: entry.at,
    dealId: entry.dealId,
    trade,
    entry,
  }));
  if (closeAt !== null)
    events.push({ key: `out:${id}`, at: closeAt, dealId: dealIds.at(-1) ?? '', trade, entry: null });
  return events;
}

/** Of one instant, by the broker's rising deal numbers. A reversal's entry comes before the closing that it brings about. */
function inOrderOfBooking(first: TradeEvent, second: TradeEvent): number {
  const byNumber = Number.parseInt(first.dealId, 10) - Number.parseInt(second.dealId, 10);
  return first.at - second.at || byNumber || Number(!first.entry) - Number(!second.entry);
}

/** What happened before the account was connected is not ours to judge. */
export function excuseHistory(account: Account): void {
  const { conduct } = account.state;
  for (const { key, at } of account.ledger.trades.flatMap(eventsOf)) conduct.markJudged(key, at);
  conduct.saveJudged(account.now());
}

function judgedEntries({ ledger, state }: Account, from: Instant, until: Instant): Entry[] {
  return ledger
    .entriesSince(from)
    .filter(({ orderId, at }) => at <= until && state.conduct.isJudged(entryKey(orderId), at))
    .sort((first, second) => first.at - second.at);
}

function coachOutsideEntry(account: Account, { symbol }: TracedTrade, { volume }: Entry, at: Instant): void {
  const { rules, state } = account;
  if (!rules.coolOffs) return;
  const trigger = coolOffTriggeredBy(volume, {
    now: at,
    rules,
    lockouts: [...state.lockouts.all],
    coolOffTriggers: coolOffTriggers(account, symbol, at, judgedEntries(account, at - HOUR_MS, at)),
  });
  if (trigger) startCoolOff(account, trigger, volume, at);
}

/** Steps 2 to 6, as they stood at the fill. */
function judgeTiming(account: Account, broker: BrokerState, trade: TracedTrade, entry: Entry): void {
  const { rules, state, today } = account;
  if (!isJudgedSince(account, entry.at, state.ruleChanges.timingAt)) return;
  const at = Math.min(entry.at, account.now());
  coachOutsideEntry(account, trade, entry, at);

  const trades = rules.maxTradesPerDay === null ? 0 : judgedEntries(account, today.startsAt, entry.at).length;
  const slotsPending = rules.maxTradesPerDay === null ? 0 : slotsHeld(account);
  const refusal = timingRefusal({
    ...timingContext(account, trade.symbol, at, trades + slotsPending),
    slotsPending,
  });
  if (!refusal) return;
  const closes = rules.closeOutsideTrades && broker.mode === 'trade' && trade.closeAt === null;
  if (closes) state.conduct.setClosingTradeIds([...state.conduct.closingTradeIds, trade.id]);
  const what = `A ${trade.side} of ${entry.volume} ${trade.symbol} was opened outside the app.`;
  reportRuleBreak(account, what, refusal, closes ? 'The guard is closing it.' : null);
}

function judgeClosing(account: Account, { net, symbol }: TracedTrade, at: Instant): void {
  const { cooldownMinutes } = account.rules;
  if (cooldownMinutes && Number(net) < 0) {
    const lockout = {
      cause: 'cooldown',
      since: Math.min(at, account.now()),
      until: at + cooldownMinutes * MINUTE_MS,
    } as const;
    const detail = `${symbol} closed at ${account.money(net)}; the cooldown is ${countText(cooldownMinutes, 'minute')}.`;
    startLockout(account, lockout, detail);
  }
  lookBackAt(account, at);
}

/** Judges each entry and closing once, in the order they happened, and starts the lockouts that they call for. Returns when to look again. */
export function reviewTrades(account: Account, now: Instant): Instant {
  const { ledger, broker, today } = account;
  const { conduct, intents } = account.state;
  if (!broker) return Infinity;
  const events = ledger.trades.flatMap(eventsOf);
  for (const { key, at } of events) if (conduct.isUndated(key)) conduct.markJudged(key, at);

  const outsideFills: OutsideFill[] = [];
  const unclaimed = new Set<string>();
  for (const event of events.filter(({ key, at }) => !conduct.isJudged(key, at)).sort(inOrderOfBooking)) {
    const { key, at, trade, entry } = event;
    // One order may have made entries in two trades.
    if (conduct.isJudged(key, at)) continue;
    if (!entry) judgeClosing(account, trade, at);
    else if (intents.isOwnOrder(entry.orderId)) {
      if (conduct.isAltered(entry.orderId)) outsideFills.push({ trade, entry });
    } else if (couldBeOurs(account, { symbol: trade.symbol, side: trade.side, ...entry })) {
      if (at >= today.startsAt) unclaimed.add(key);
      continue;
    } else {
      judgeTiming(account, broker, trade, entry);
      outsideFills.push({ trade, entry });
    }
    conduct.markJudged(key, at);
  }
  conduct.saveJudged(now);
  reviewDayLockouts(account, ledger.entriesSince(today.startsAt).length - unclaimed.size);

  noteOpenings(account, broker, outsideFills);
  watchStops(account, broker, now);
  return judgeDueActs(account, broker, now);
}
