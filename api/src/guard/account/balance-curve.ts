import { dealNet, isPnl } from '@risk-guardian/core/market';
import { type AccountHistory, type BalanceStep, curveThrough, joinDays } from '@risk-guardian/core/progress';
import { DAY_MS, type Instant, big } from '@risk-guardian/core/values';
import type { BalanceCurve, CurveRange } from '@risk-guardian/core/wire';
import type { Account } from './account';
import { phaseProfit, phaseTransfers, recentDays, recentFrom } from './progress';

const MONTH_MS = 30 * DAY_MS;

/** Each transfer and each of today's deals is a step of its own; an earlier day's P&L is one step at its end. */
function stepsOf(account: Account, history: AccountHistory): BalanceStep[] {
  const { ledger, today } = account;
  const days = joinDays(history.days, recentDays(account, history)).filter(
    ({ startsAt }) => startsAt < today.startsAt,
  );
  const deals = ledger.dealsSince(Math.max(today.startsAt, recentFrom(account, history))).filter(isPnl);
  return [
    ...phaseTransfers(account, history).map(({ at, amount }) => ({ at, change: amount })),
    ...days.map(({ resetsAt, net }) => ({ at: Math.min(resetsAt, today.startsAt) - 1, change: net })),
    ...deals.map((deal) => ({ at: deal.at, change: dealNet(deal) })),
  ].sort((first, second) => first.at - second.at);
}

export function balanceCurveOf(account: Account, range: CurveRange): BalanceCurve {
  const { broker, rules, limits, today } = account;
  const { history } = account.state.archive;
  const profit = phaseProfit(account);
  const levels = {
    startBalance: rules.startBalance,
    floor: limits.drawdown?.floor ?? null,
    target:
      broker &&
      profit &&
      rules.phaseTarget &&
      big(broker.balance).minus(profit).plus(rules.phaseTarget).toFixed(),
    isEstimated: history?.isCutShort ?? false,
  };
  if (!broker || !history) return { points: [], ...levels };

  const now = account.now();
  const steps = stepsOf(account, history);
  const began = history.phaseStartedAt ?? Math.min(steps[0]?.at ?? now, history.days[0]?.startsAt ?? now);
  const rangeStarts: Record<CurveRange, Instant> = { today: today.startsAt, month: now - MONTH_MS, all: 0 };
  const from = Math.max(began, rangeStarts[range]);
  const shown = steps.filter(({ at }) => at >= from);
  return { points: curveThrough(shown, from, { at: now, balance: broker.balance }), ...levels };
}
