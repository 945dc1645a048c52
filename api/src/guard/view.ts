import { activeLockouts, dayStartOf, netOfKind, remainingDD } from '@risk-guardian/core/limits';
import { NEWS_UNKNOWN, POSITION_WITHOUT_STOP, type Warning } from '@risk-guardian/core/orders';
import { ZERO, big, greatest } from '@risk-guardian/core/values';
import type { Figures, GuardView } from '@risk-guardian/core/wire';
import type { Account } from './account/account';
import { nextBlackout } from './orders/timing';
import { openRisk } from './orders/context';
import { LIMIT_WORDS, linesReached } from './limits/lines';
import { stillOpenText } from './protect/liquidation';
import { resetRisk } from './protect/lines';
import { resetRiskWarning } from './protect/protector';
import { rulesInView } from './rules/rule-edits';

const CENTS = 2;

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
    closedToday: baseline && netOfKind('trade', ledger.dealsSince(today.startsAt)).toFixed(),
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

function protectionOf({ isLive, state, broker, rules }: Account): GuardView['protection'] {
  if (!isLive || state.protection.isUnprotected) return 'unprotected';
  if (broker?.mode === 'monitor') return 'monitorOnly';
  if (rules.dailyLossLimit === null && rules.maxDrawdown === null) return 'noLimits';
  return rules.autoProtect ? 'protected' : 'autoProtectOff';
}

function warningsOf(account: Account): Warning[] {
  const { broker, baseline, limits, rules, state, today, services } = account;
  const now = account.now();
  const warnings: Warning[] = [];
  if (state.protection.isUnprotected) {
    const cause = account.isLive
      ? 'Prices have stopped for a symbol you hold'
      : 'The link to your broker is down';
    warnings.push({
      code: 'unprotected',
      message: `${cause}, so the guard cannot close in time. Watch your positions in MetaTrader.`,
    });
  }
  if (state.liquidations.current?.hasToldOfFailure)
    warnings.push({
      code: 'stillClosing',
      message: `Still closing: ${stillOpenText(state.liquidations.current)}.`,
    });
  if (rules.newsBlackoutMinutes !== null && !services.calendar.isKnownAt(now)) warnings.push(NEWS_UNKNOWN);
  if (!broker || !baseline) return warnings;

  const equity = big(broker.equity);
  const { tomorrow } = resetRisk(account, broker, { rules, baseline, limits, today }, now);
  if (tomorrow && equity.lte(tomorrow.line)) warnings.push(resetRiskWarning(account, tomorrow));
  const [near] = broker.mode === 'monitor' ? linesReached(limits, equity) : [];
  if (near)
    warnings.push({
      code: 'limitNear',
      message: `Equity is near the ${LIMIT_WORDS[near.name]} floor of ${account.money(near.floor)}.`,
    });
  if (state.day.opening?.isEstimated && rules.dayStartBasis !== 'balance') {
    const message =
      'Positions were open at the last reset, so today’s start is estimated from the balance. Compare it with your firm’s dashboard.';
    warnings.push({ code: 'dayStartEstimated', message });
  }
  if ([...broker.positions, ...broker.orders].some(({ sl }) => sl === null))
    warnings.push(POSITION_WITHOUT_STOP);
  return warnings;
}

export function viewOf(account: Account): GuardView {
  const { broker, baseline, state, today, ledger } = account;
  const now = account.now();
  const { since: _, ...peaks } = state.peaks.current;
  return {
    ...figuresOf(account),
    isLive: account.isLive,
    protection: protectionOf(account),
    protectionReasons: [],
    stops: [],
    blackouts: [],
    ideas: [],
    challenge: null,
    safePayout: null,
    rulesLeftToTrader: 0,
    nextPresetId: null,
    nextClose: null,
    requestsToday: 0,
    mode: broker && broker.mode,
    currency: broker && broker.currency,
    isNetting: broker?.isNetting ?? false,
    rules: rulesInView(account),
    baseline: baseline && { ...baseline, peaks },
    tradesToday: ledger.entriesSince(today.startsAt).length,
    resetsAt: today.resetsAt,
    orders: [...(broker?.orders ?? [])],
    lockouts: activeLockouts(state.lockouts.all, now),
    nextBlackout: nextBlackout(account, now),
    warnings: warningsOf(account),
  };
}
