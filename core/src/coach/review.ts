import type { Conduct } from '../discipline';
import { type RuleSet, ruleValues } from '../rules';
import { type Big, type Instant, MINUTE_MS, ZERO, countText, moneyText, sum } from '../values';
import { type ClosedTrade, type TradeDayResult, isLoss, openedSoonAfterLoss } from './closed-trades';
import type { SessionReview } from './findings';
import { REVENGE_WINDOW_MS } from './tilt';

/** A lower cap would be a verdict on one day's luck. */
const LOWEST_TRADE_CAP = 3;
const SUGGESTED_COOLDOWN_MINUTES = 30;
const SOON = `within ${REVENGE_WINDOW_MS / MINUTE_MS} minutes of a loss`;

interface TradingSession {
  date: string;
  isOngoing: boolean;
  startsAt: Instant;
  /** In order of closing. */
  results: readonly TradeDayResult[];
  conduct: Conduct;
}

type Suggestion = NonNullable<SessionReview['suggestion']>;
type Money = (amount: Big | string) => string;

const netOf = (trades: readonly ClosedTrade[]): Big => sum(trades.map(({ net }) => net));

/** The highest running total after `least` trades or more, and how many trades it took. */
function highPoint(trades: readonly ClosedTrade[], least: number): { count: number; net: Big } {
  let running = netOf(trades.slice(0, least));
  let best = { count: least, net: running };
  trades.slice(least).forEach(({ net }, index) => {
    running = running.plus(net);
    if (running.gt(best.net)) best = { count: least + index + 1, net: running };
  });
  return best;
}

function tradeCap(trades: readonly ClosedTrade[], rules: RuleSet, money: Money): Suggestion | null {
  const inOrderOfEntry = [...trades].sort((first, second) => first.openAt - second.openAt);
  const { count } = highPoint(inOrderOfEntry, LOWEST_TRADE_CAP);
  const later = inOrderOfEntry.slice(count);
  const cost = netOf(later).negated();
  if (!cost.gt(0) || !ruleValues.shape.maxTradesPerDay.safeParse(count).success) return null;
  return {
    title: `Max ${count} trades a day`,
    why: `The ${countText(later.length, 'trade')} after your first ${count} lost ${money(cost)}.`,
    rule: { maxTradesPerDay: count },
    isInForce: rules.maxTradesPerDay !== null && rules.maxTradesPerDay <= count,
  };
}

function cooldown(rushed: readonly ClosedTrade[], rules: RuleSet, money: Money): Suggestion | null {
  const cost = netOf(rushed).negated();
  if (!cost.gt(0)) return null;
  return {
    title: `Wait ${SUGGESTED_COOLDOWN_MINUTES} minutes after a loss`,
    why: `${countText(rushed.length, 'trade')} opened ${SOON} lost ${money(cost)}.`,
    rule: { cooldownMinutes: SUGGESTED_COOLDOWN_MINUTES },
    isInForce: (rules.cooldownMinutes ?? 0) >= SUGGESTED_COOLDOWN_MINUTES,
  };
}

function stopRequired(trades: readonly ClosedTrade[], rules: RuleSet, money: Money): Suggestion | null {
  const unstopped = trades.filter((trade) => trade.sl === null && isLoss(trade));
  if (unstopped.length === 0) return null;
  return {
    title: 'Require a stop-loss',
    why: `${countText(unstopped.length, 'trade')} with no stop-loss on record lost ${money(netOf(unstopped).negated())}.`,
    rule: { requireSL: true },
    isInForce: rules.requireSL,
  };
}

function closedText(results: readonly TradeDayResult[]): string {
  const partly = results.filter(({ isPartial }) => isPartial).length;
  if (partly === results.length) return `${countText(partly, 'trade')} partly closed`;
  return `${countText(results.length - partly, 'trade')} closed${partly > 0 ? ` and ${partly} partly closed` : ''}`;
}

function tradeHighlights(
  trades: readonly TradeDayResult[],
  rushed: number,
  money: Money,
): (string | false)[] {
  const net = netOf(trades);
  const losses = trades.filter(isLoss).sort((first, second) => Number(first.net) - Number(second.net));
  const [worst] = losses;
  const peak = highPoint(trades, 0);
  return [
    `${closedText(trades)}, ${losses.length === 0 ? 'none' : losses.length} at a loss, for ${money(net)} after costs.`,
    peak.net.gt(0) &&
      peak.net.gt(net) &&
      `You were up ${money(peak.net)} after trade ${peak.count}, then lost ${money(peak.net.minus(net))}.`,
    worst !== undefined &&
      trades.length > 1 &&
      `The largest loss was ${money(ZERO.minus(worst.net))}, on ${worst.symbol}.`,
    rushed > 0 && `You opened ${countText(rushed, 'trade')} ${SOON}.`,
  ];
}

function conductHighlights(conduct: Conduct): (string | false)[] {
  const { blocks, ruleBreaks, coolOffs, autoCloses, limitsBreached } = conduct;
  return [
    limitsBreached > 0 && 'Equity reached one of your loss limits.',
    autoCloses > 0 && 'Auto-protect closed positions.',
    blocks > 0 && `The guard refused ${countText(blocks, 'order')}.`,
    ruleBreaks > 0 && `You went round your rules ${ruleBreaks === 1 ? 'once' : `${ruleBreaks} times`}.`,
    coolOffs > 0 && `The coach started ${countText(coolOffs, 'cooling-off period')}.`,
  ];
}

/**
 * What happened, and at most one rule that would have saved money that day. The suggestion depends on the day alone,
 * so it stays the same once it has been added.
 */
export function reviewSession(session: TradingSession, rules: RuleSet, currency: string): SessionReview {
  const { date, isOngoing, startsAt, results: trades, conduct } = session;
  const money: Money = (amount) => moneyText(amount, currency).trim();
  // A rule on entries would have stopped only the trades that were opened that day.
  const opened = trades.filter(({ openAt }) => openAt >= startsAt);
  const rushed = opened.filter(openedSoonAfterLoss(trades));
  return {
    date,
    isOngoing,
    trades: trades.filter(({ isPartial }) => !isPartial).length,
    net: netOf(trades).toFixed(),
    highlights: [...tradeHighlights(trades, rushed.length, money), ...conductHighlights(conduct)].filter(
      (line) => line !== false,
    ),
    suggestion:
      tradeCap(opened, rules, money) ?? cooldown(rushed, rules, money) ?? stopRequired(trades, rules, money),
  };
}
