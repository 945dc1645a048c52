import { big, lotsText } from '../values';
import { checkCaps } from './checks/cap';
import type { SizeCheck, TimingCheck, TimingContext } from './checks/check';
import { checkCoolOff } from './checks/cool-off';
import { checkDrawdown } from './checks/drawdown';
import { checkGreen } from './checks/green';
import { checkLockout } from './checks/lockout';
import { checkMargin } from './checks/margin';
import { checkMarketBreak } from './checks/market-break';
import { checkMaxTrades } from './checks/max-trades';
import { checkNews } from './checks/news';
import { checkPassed } from './checks/passed';
import { checkRewardToRisk, rewardToRisk } from './checks/reward-to-risk';
import { checkRisk } from './checks/risk';
import { checkSession } from './checks/session';
import { checkStopLoss } from './checks/stop-loss';
import { type Measures, measure } from './measure';
import type { Order, OrderContext } from './order';
import { shownRatio } from './ratio';
import { orderProblem, volumeProblem } from './validity';
import {
  MONITOR_ONLY,
  type Refusal,
  type Verdict,
  invalid,
  isSizeRefusal,
  noLivePrice,
  allowed,
  plainVerdict,
} from './verdict';
import { closeWarnings, orderWarnings } from './warnings';

/** Steps 2 to 6. */
const TIMING_CHECKS: readonly TimingCheck[] = [
  checkLockout,
  checkSession,
  checkNews,
  checkMarketBreak,
  checkMaxTrades,
  checkPassed,
  checkGreen,
];
/** Steps 7 to 11, and margin. */
const SIZE_CHECKS: readonly SizeCheck[] = [
  checkStopLoss,
  checkRewardToRisk,
  checkRisk,
  checkDrawdown,
  checkCaps,
  checkMargin,
];

/** The checks that also apply to a trade made elsewhere, at the moment of its fill. */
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

function judgeNettingExit({ volume }: Order, context: OrderContext): Verdict {
  const problem = volumeProblem(volume, context.symbol, 'close');
  if (problem) return invalid(problem);
  return {
    ...plainVerdict('allowed', null, 'This order reduces your position.'),
    volume,
    warnings: closeWarnings(context),
  };
}

function verdictOn(measures: Measures, refusal: Refusal | null, context: OrderContext): Verdict {
  const { volume, risk, cost, stopDistance, targetDistance, largest, margin } = measures;
  const warnings = orderWarnings(context, cost, measures.caps);
  const verdict: Verdict = refusal
    ? { result: 'refused', maxAllowedVolume: null, warnings, ...refusal }
    : allowed(context.rules.armed, warnings);
  if (!refusal) verdict.volume = volume.toFixed();
  if (largest) {
    verdict.maxAllowedVolume = largest.size.toFixed();
    verdict.limitedBy = largest.limitedBy?.name ?? 'broker';
  }
  if (margin?.perLot)
    verdict.margin = { needed: margin.perLot.times(volume).toFixed(), free: margin.left.toFixed() };
  if (stopDistance && targetDistance) verdict.rewardToRisk = rewardToRisk(targetDistance, stopDistance);
  if (risk && Number(context.equity) > 0) {
    const amount = risk.toFixed();
    verdict.risk = { amount, pct: shownRatio(100 * Number(amount), Number(context.equity), 3) };
  }
  return verdict;
}

/** The first check that fails gives the answer. A pass is `allowed`: nothing has been sent. */
export function judgeOrder(order: Order, context: OrderContext): Verdict {
  const { quote, symbol, rules } = context;
  if (context.mode === 'monitor') return MONITOR_ONLY;
  if (isNettingExit(order, context.netted)) return judgeNettingExit(order, context);
  if (!quote || Number(context.tickValue) <= 0) return noLivePrice(symbol.name);
  const problem = orderProblem(order, quote, symbol);
  if (problem) return invalid(problem);

  const asked = measure(order, quote, context);
  if (!rules.armed) return verdictOn(asked, null, context);
  const untimely = checkCoolOff(order.volume, context) ?? timingRefusal(context);
  if (untimely) return verdictOn(asked, untimely, context);

  const refusal = sizeRefusal(context, asked);
  const largest = asked.largest?.size;
  if (
    !refusal ||
    !isSizeRefusal(refusal.reason) ||
    !order.shrinkToFit ||
    !largest?.gt(0) ||
    largest.gte(asked.volume)
  )
    return verdictOn(asked, refusal, context);

  const smaller = { ...order, volume: largest.toFixed() };
  const shrunk = measure(smaller, quote, context);
  // A reversal cut down to the position's size would be a close, which is not what was asked for.
  if (sizeRefusal(context, shrunk) || isNettingExit(smaller, context.netted))
    return verdictOn(asked, refusal, context);
  const verdict = verdictOn(shrunk, null, context);
  return {
    ...verdict,
    message: `Cut to ${lotsText(smaller.volume)}, the largest size allowed. ${verdict.message}`,
  };
}
