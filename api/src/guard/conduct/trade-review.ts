import type { Entry, TracedTrade } from '@risk-guardian/core/market';
import { timingRefusal } from '@risk-guardian/core/orders';
import { type Instant, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { couldBeOurs, slotsHeld } from '../orders/intents';
import { coachEntry } from '../orders/cool-off';
import { lookBackAt, noteProfitTarget } from '../limits/hindsight';
import { hasLockout, startLockout } from '../limits/lockouts';
import { timingContext } from '../orders/timing';

/** MT4 stamps deals to the second, and no two clocks agree. */
const CLOCK_SLACK_MS = 2 * SECOND_MS;

/** An entry or, without one, the trade's closing. */
interface TradeEvent {
  key: string;
  at: Instant;
  dealId: string | undefined;
  trade: TracedTrade;
  entry: Entry | null;
}

const entryKey = ({ orderId }: Entry): string => `in:${orderId}`;

function tradeEvents(trades: readonly TracedTrade[]): TradeEvent[] {
  return trades.flatMap((trade): TradeEvent[] => [
    ...trade.entries.map((entry) => ({
      key: entryKey(entry),
      at: entry.at,
      dealId: entry.dealId,
      trade,
      entry,
    })),
    ...(trade.closeAt === null
      ? []
      : [{ key: `out:${trade.id}`, at: trade.closeAt, dealId: trade.dealIds.at(-1), trade, entry: null }]),
  ]);
}

/** What happened before the account was connected is not ours to judge. */
export function excuseHistory({ ledger, state }: Account): void {
  state.conduct.setJudged(tradeEvents(ledger.trades).map(({ key }) => key));
}

function judgedEntries({ ledger, state }: Account, from: Instant): Entry[] {
  return ledger.entriesSince(from).filter((entry) => state.conduct.isJudged(entryKey(entry)));
}

function judgeOutsideEntry(account: Account, trade: TracedTrade, entry: Entry): void {
  const { rules, state, today, broker } = account;
  const inForceSince = state.ruleChanges.timingAt;
  if (!rules.armed || entry.at < today.startsAt || entry.at < inForceSince - CLOCK_SLACK_MS) return;
  const at = Math.min(entry.at, account.now());
  const earlier = judgedEntries(account, 0);
  coachEntry(account, { symbol: trade.symbol, volume: entry.volume, at }, earlier);

  const slotsUsed =
    earlier.filter((other) => other.at >= today.startsAt && other.at <= entry.at).length + slotsHeld(account);
  const refusal = timingRefusal(timingContext(account, trade.symbol, at, slotsUsed));
  if (!refusal) return;
  const closes = rules.closeOutsideTrades && broker?.mode === 'trade' && trade.closeAt === null;
  if (closes) state.conduct.setClosingTradeIds([...state.conduct.closingTradeIds, trade.id]);
  const what = `A ${trade.side} of ${entry.volume} ${trade.symbol} was opened outside the app.`;
  const message = `${what} ${refusal.message}${closes ? ' The guard is closing it.' : ''}`;
  account.log('ruleBreak', refusal.reason, message);
  account.alert('ruleBreak', 'A trade broke your rules', message);
}

function judgeClosing(account: Account, { net, symbol }: TracedTrade, at: Instant): void {
  const { cooldownMinutes } = account.rules;
  if (!cooldownMinutes || Number(net) >= 0) return;
  const lockout = {
    cause: 'cooldown',
    since: Math.min(at, account.now()),
    until: at + cooldownMinutes * MINUTE_MS,
  } as const;
  startLockout(
    account,
    lockout,
    `${symbol} closed at ${account.money(net)}; the cooldown is ${cooldownMinutes} minutes.`,
  );
}

function lockOutForTheDay(account: Account, now: Instant): void {
  const { rules, today } = account;
  const untilReset = { since: now, until: today.resetsAt };
  if (rules.maxTradesPerDay !== null && !hasLockout(account, 'maxTrades')) {
    const trades = judgedEntries(account, today.startsAt).length;
    if (trades >= rules.maxTradesPerDay)
      startLockout(
        account,
        { cause: 'maxTrades', ...untilReset },
        `That is ${trades} of ${rules.maxTradesPerDay}.`,
      );
  }
  noteProfitTarget(account, Infinity);
}

/** Judges each entry and closing once, in the order they happened, and starts the lockouts that they call for. */
export function reviewTrades(account: Account, now: Instant): void {
  const { ledger, state } = account;
  const all = tradeEvents(ledger.trades);
  const unjudged = all.filter(({ key }) => !state.conduct.isJudged(key));
  if (unjudged.length > 1) {
    const arrival = new Map(ledger.dealsSince(0).map(({ id }, index) => [id as string | undefined, index]));
    // A reversal's entry comes before the closing that it brings about.
    const rank = ({ dealId, entry }: TradeEvent): number => 2 * (arrival.get(dealId) ?? 0) + (entry ? 0 : 1);
    unjudged.sort((first, second) => first.at - second.at || rank(first) - rank(second));
  }
  for (const { key, at, trade, entry } of unjudged) {
    if (state.conduct.isJudged(key)) continue;
    if (!entry) {
      judgeClosing(account, trade, at);
      lookBackAt(account, at);
    } else if (!state.intents.isOwnOrder(entry.orderId)) {
      if (couldBeOurs(account, { symbol: trade.symbol, side: trade.side, ...entry })) continue;
      judgeOutsideEntry(account, trade, entry);
    }
    state.conduct.markJudged(key);
  }
  if (unjudged.length > 0)
    state.conduct.setJudged(all.map(({ key }) => key).filter((key) => state.conduct.isJudged(key)));
  lockOutForTheDay(account, now);
}
