import { big, wholeSteps } from '../values';
import type { SizeCheck, TimingCheck, TimingContext } from './checks/check';
import { checkDrawdown } from './checks/drawdown';
import { checkGreen } from './checks/green';
import { checkLockout } from './checks/lockout';
import { checkMaxTrades } from './checks/max-trades';
import { checkNews } from './checks/news';
import { checkRewardToRisk, rewardToRisk } from './checks/reward-to-risk';
import { checkRisk } from './checks/risk';
import { checkSession } from './checks/session';
import { checkStopLoss } from './checks/stop-loss';
import { type Measures, measure } from './measure';
import type { Order, OrderContext } from './order';
import { orderProblem, volumeProblem } from './validity';
import { MONITOR_ONLY, type Refusal, type Verdict, invalid, noLivePrice, plainVerdict } from './verdict';
import { orderWarnings } from './warnings';

const TIMING_CHECKS: readonly TimingCheck[] = [
  checkLockout,
  checkSession,
  checkNews,
  checkMaxTrades,
  checkGreen,
];
const SIZE_CHECKS: readonly SizeCheck[] = [checkStopLoss, checkRewardToRisk, checkRisk, checkDrawdown];

/** The checks that also apply to a trade made elsewhere. */
export function timingRefusal(context: TimingContext): Refusal | null {
  for (const check of TIMING_CHECKS) {
    const refusal = check(context);
    if (refusal) return refusal;
  }
  return null;
}

function sizeRefusal(context: OrderContext, measures: Measures): Refusal | null {
  for (const check of SIZE_CHECKS) {
    const refusal = check(context, measures);
    if (refusal) return refusal;
  }
  return null;
}

/** On a netting account, an opposite market order up to the position's size only gets out. */
export function isNettingExit({ type, side, volume }: Order, netted: OrderContext['netted']): boolean {
  return netted !== null && type === 'market' && side !== netted.side && big(volume).lte(netted.volume);
}

/** The first check that fails gives the answer. A pass is `allowed`: nothing has been sent. */
export function judgeOrder(order: Order, context: OrderContext): Verdict {
  const { quote, symbol, rules } = context;
  if (context.mode === 'monitor') return MONITOR_ONLY;
  if (isNettingExit(order, context.netted)) {
    const problem = volumeProblem(order.volume, symbol);
    return problem ? invalid(problem) : plainVerdict('allowed', null, 'This order reduces your position.');
  }
  if (!quote || Number(context.tickValue) <= 0) return noLivePrice(symbol.name);
  const problem = orderProblem(order, quote, symbol);
  if (problem) return invalid(problem);

  const measures = measure(order, quote, context);
  const { risk, stopDistance, targetDistance } = measures;
  const refusal = rules.armed ? (timingRefusal(context) ?? sizeRefusal(context, measures)) : null;
  const verdict: Verdict = {
    result: refusal ? 'refused' : 'allowed',
    reason: refusal && refusal.reason,
    message:
      refusal?.message ??
      (rules.armed ? 'Within your rules.' : 'The guard is disarmed, so your rules were not applied.'),
    maxAllowedVolume: measures.largestSize && measures.largestSize.toFixed(),
    warnings: orderWarnings(context, measures.cost),
  };
  if (refusal?.lockout) verdict.lockout = refusal.lockout;
  if (refusal?.until !== undefined) verdict.until = refusal.until;
  if (stopDistance && targetDistance) verdict.rewardToRisk = rewardToRisk(targetDistance, stopDistance);
  if (risk && Number(context.equity) > 0) {
    const thousandthsOfPercent = wholeSteps(risk, big(context.equity), '0.00001');
    verdict.risk = { amount: risk.toFixed(), pct: big('0.001').times(thousandthsOfPercent).toFixed() };
  }
  return verdict;
}
