import { dayStartOf, remainingDD } from '@risk-guardian/core/limits';
import { protectionOf } from '@risk-guardian/core/protection';
import { type Blackout, upcomingBlackouts } from '@risk-guardian/core/schedule';
import { CENTS, DAY_MS, type Instant, WEEK_MS, ZERO, big, greatest } from '@risk-guardian/core/values';
import type { Figures, GuardView } from '@risk-guardian/core/wire';
import type { Account } from './account/account';
import { challengeNow, safePayoutNow } from './account/progress';
import { openRisk } from './orders/open-risk';
import { nextCloseOf } from './protect/coming-closes';
import { presentSituation } from './protect/situation';
import { protectionReasons, standingOf } from './protect/status';
import { stopStatuses } from './protect/stop-situation';
import { rulesInView } from './rules/rule-edits';
import { warningsOf } from './warnings';

export function figuresOf(account: Account): Figures {
  const { broker, baseline, limits, prices, rules, ledger, today } = account;
  const equity = broker && big(broker.equity);
  const dayStart = baseline && dayStartOf(rules, baseline);
  const risk = broker && openRisk(account, broker);
  return {
    serverTime: account.now(),
    lastTickAt: Number.isFinite(prices.lastTickAt) ? prices.lastTickAt : null,
    balance: broker && broker.balance,
    equity: broker && broker.equity,
    equityAtStops: risk && !risk.unpriced ? risk.equityAtStops.toFixed() : null,
    dayStart,
    todayPnl: equity && baseline && equity.minus(baseline.dayEquity).toFixed(),
    closedToday: baseline && ledger.closedPnl(today.startsAt).toFixed(),
    dailyUsed: equity && dayStart ? greatest(ZERO, big(dayStart).minus(equity)).toFixed() : null,
    dailyFloor: limits.dailyLoss && limits.dailyLoss.floor,
    drawdownFloor: limits.drawdown && limits.drawdown.floor,
    remainingDD: (equity && remainingDD(limits, equity)?.toFixed()) ?? null,
    limits,
    positions: (broker?.positions ?? []).map((position) => {
      const { price, profit } = prices.mark(position);
      return { ...position, currentPrice: price, profit: profit.decimalPlaces(CENTS).toFixed() };
    }),
  };
}

function blackoutsAhead({ rules, services }: Account, now: Instant): Blackout[] {
  if (rules.newsBlackoutMinutes === null) return [];
  const events = services.calendar.highImpactBetween(now - DAY_MS, now + WEEK_MS);
  return upcomingBlackouts(events, rules.newsBlackoutMinutes, now, Infinity);
}

export function viewOf(account: Account): GuardView {
  const { broker, baseline, state, today, ledger } = account;
  const now = account.now();
  const situation = presentSituation(account);
  const reasons = protectionReasons(account);
  const blackouts = blackoutsAhead(account, now);
  const [next] = blackouts;
  const event = next && (next.events.find(({ at }) => at >= now) ?? next.events.at(-1));
  const { rulesLeftToTrader, nextPresetId } = standingOf(account.rules);
  return {
    ...figuresOf(account),
    isLive: account.isLive,
    protection: protectionOf(reasons),
    protectionReasons: reasons,
    mode: broker && broker.mode,
    currency: broker && broker.currency,
    isNetting: broker?.isNetting ?? false,
    rules: rulesInView(account),
    baseline,
    tradesToday: ledger.countEntries(today.startsAt),
    resetsAt: today.resetsAt,
    orders: [...(broker?.orders ?? [])],
    lockouts: state.lockouts.activeAt(now),
    nextBlackout: next && event ? { event, from: next.from, until: next.until } : null,
    blackouts: blackouts.filter(({ from }) => from < today.resetsAt + DAY_MS),
    ideas: [...(situation?.ideas ?? [])],
    challenge: challengeNow(account),
    safePayout: safePayoutNow(account),
    rulesLeftToTrader,
    nextPresetId,
    stops: stopStatuses(account),
    nextClose: situation && nextCloseOf(situation),
    requestsToday: state.requests.countOn(today.startsAt, 'trades'),
    warnings: warningsOf(account, situation, reasons),
  };
}
