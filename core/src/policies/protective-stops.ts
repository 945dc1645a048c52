import { STOP_GRACE_MS, type StopContext, fitStops } from '../stops';
import { heldByNewsUntil } from './flat-before-news';
import { type Action, NOTHING, type Policy, type Situation, atNextTick, nextAfter } from './policy';

/** Only a line may close anything inside a blackout that must be sat out, so the risk rule waits for its end. */
function withoutRiskRuleInBlackouts(situation: Situation, context: StopContext): StopContext {
  const legs = context.legs.map((leg) =>
    heldByNewsUntil(situation, leg.symbol) === null ? leg : { ...leg, riskBudget: null },
  );
  return { ...context, legs };
}

/** A stop at the broker is the only protection that outlasts an outage. */
export const protectiveStops: Policy = (situation) => {
  const { rules, now, equity } = situation;
  if (!rules.protectiveStops || !rules.autoProtect || !equity) return NOTHING;
  const { dueAt, unquoted, context } = situation.stops;
  const askAt = nextAfter(now, dueAt);
  if (!dueAt.some((at) => at <= now)) return { askAt };

  const { stops, pastRisk } = fitStops(withoutRiskRuleInBlackouts(situation, context()));
  const actions: Action[] = stops.map((stop) => ({ type: 'moveStop', ...stop }));
  const positions = situation.positions.filter(({ id }) => pastRisk.includes(id));
  const why = `A position had no stop within your ${rules.riskPerTradePct}% risk per trade, and had already lost more than that.`;
  actions.push({ type: 'close', reason: 'risk', why, positions, isAtLine: false });
  // A stop at the nearest that the broker allows can be tightened once the price has moved away.
  const againAt = unquoted.length > 0 ? askAt : Math.min(askAt, now + STOP_GRACE_MS);
  return { actions, askAt: againAt, askAtPrices: unquoted.map(atNextTick) };
};
