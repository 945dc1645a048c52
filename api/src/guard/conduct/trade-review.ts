import type { Entry, TracedTrade } from '@risk-guardian/core/market';
import { coolOffTriggeredBy, mayStartCoolOff, timingRefusal } from '@risk-guardian/core/orders';
import { HOUR_MS, type Instant, MINUTE_MS, countText } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';
import { reviewDayLockouts } from '../limits/day-lockouts';
import { lookBackAt } from '../limits/hindsight';
import { startLockout } from '../limits/lockouts';
import { coolOffTriggers, startCoolOff } from '../orders/cool-off';
import { slotsHeld } from '../orders/in-flight';
import { couldBeOurs } from '../orders/matching';
import { timingContext, warningsForClosing } from '../orders/timing';
import { entryKey } from '../state/conduct';
import { lookBackAtCaps } from './closed-losses';
import { judgeDueActs } from './outside-acts';
import { type OutsideFill, noteOpenings } from './outside-openings';
import { followActs, watchOwnOrders } from './outside-stops';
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
  for (const { key, at } of account.ledger.takeChangedTrades().flatMap(eventsOf)) conduct.markJudged(key, at);
  conduct.saveJudged(account.now());
}

/** How many of the entries from `from` on came before this one, or with it and have been judged. */
function countEarlier({ ledger, state }: Account, from: Instant, { at }: Entry): number {
  const [before, through] = [ledger.countEntries(0, at), ledger.countEntries(0, at + 1)];
  const together = ledger.entries
    .slice(before, through)
    .filter(({ orderId }) => state.conduct.isJudged(entryKey(orderId), at));
  return ledger.countEntries(from, at) + together.length;
}

function coachOutsideEntry(account: Account, { symbol }: TracedTrade, entry: Entry, at: Instant): void {
  const { rules, state, ledger } = account;
  const lockouts = [...state.lockouts.all];
  if (!mayStartCoolOff({ now: at, rules, lockouts })) return;
  const from = entry.at - HOUR_MS;
  const first = ledger.countEntries(0, from);
  const lastHour = ledger.entries.slice(first, first + countEarlier(account, from, entry));
  const trigger = coolOffTriggeredBy(entry.volume, {
    now: at,
    rules,
    lockouts,
    coolOffTriggers: coolOffTriggers(account, symbol, at, lastHour),
  });
  if (trigger) startCoolOff(account, trigger, entry.volume, at);
}

function closingText(account: Account, trade: TracedTrade): string {
  const isHeldByNews = account.rules.flatBeforeNews && warningsForClosing(account, [trade]).length > 0;
  return isHeldByNews ? 'The guard will close it after the blackout.' : 'The guard is closing it.';
}

/** Steps 2 to 6, as they stood at the fill. */
function judgeTiming(account: Account, broker: BrokerState, trade: TracedTrade, entry: Entry): void {
  const { rules, state, today } = account;
  if (!isJudgedSince(account, entry.at, state.ruleChanges.timingAt)) return;
  const at = Math.min(entry.at, account.now());
  coachOutsideEntry(account, trade, entry, at);

  const trades = rules.maxTradesPerDay === null ? 0 : countEarlier(account, today.startsAt, entry);
  const slotsPending = rules.maxTradesPerDay === null ? 0 : slotsHeld(account);
  const context = timingContext(account, trade.symbol, at, trades + slotsPending);
  const refusal = timingRefusal({ ...context, slotsPending });
  if (!refusal) return;
  const closes = rules.closeOutsideTrades && broker.mode === 'trade' && trade.closeAt === null;
  if (closes) state.conduct.setClosingTradeIds([...state.conduct.closingTradeIds, trade.id]);
  const what = `A ${trade.side} of ${entry.volume} ${trade.symbol} was opened outside the app.`;
  reportRuleBreak(account, what, refusal, closes ? closingText(account, trade) : null);
}

function judgeClosing(account: Account, trade: TracedTrade, at: Instant): void {
  const { net, symbol } = trade;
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
  lookBackAtCaps(account, trade, at);
}

/** Judges each entry and closing once, in the order they happened, and starts the lockouts that they call for. Returns when to look again. */
export function reviewTrades(account: Account, now: Instant): Instant {
  const { ledger, broker, today } = account;
  const { conduct, intents } = account.state;
  if (!broker) return Infinity;
  for (const trade of ledger.takeChangedTrades()) conduct.unreviewed.set(trade.id, trade);
  const events = [...conduct.unreviewed.values()].flatMap(eventsOf);
  for (const { key, at } of events) if (conduct.isUndated(key)) conduct.markJudged(key, at);

  const outsideFills: OutsideFill[] = [];
  const unclaimed: TradeEvent[] = [];
  for (const event of events.filter(({ key, at }) => !conduct.isJudged(key, at)).sort(inOrderOfBooking)) {
    const { key, at, trade, entry } = event;
    // One order may have made entries in two trades.
    if (conduct.isJudged(key, at)) continue;
    if (!entry) judgeClosing(account, trade, at);
    else if (intents.isOwnOrder(entry.orderId)) {
      if (conduct.isAltered(entry.orderId)) outsideFills.push({ trade, entry });
    } else if (couldBeOurs(account, { symbol: trade.symbol, side: trade.side, ...entry })) {
      unclaimed.push(event);
      continue;
    } else {
      judgeTiming(account, broker, trade, entry);
      outsideFills.push({ trade, entry });
    }
    conduct.markJudged(key, at);
  }
  conduct.saveJudged(now);
  conduct.unreviewed.clear();
  for (const { trade } of unclaimed) conduct.unreviewed.set(trade.id, trade);
  reviewDayLockouts(
    account,
    ledger.countEntries(today.startsAt) - unclaimed.filter(({ at }) => at >= today.startsAt).length,
  );

  noteOpenings(account, broker, outsideFills);
  followActs(account, broker);
  watchOwnOrders(account, broker);
  return judgeDueActs(account, broker, now);
}
