import { fitStops } from '../stops';
import { type Action, NOTHING, type Policy, atNextTick, nextAfter } from './policy';

/** A stop at the broker is the only protection that outlasts an outage. */
export const protectiveStops: Policy = (situation) => {
  const { rules, now, equity } = situation;
  if (!rules.protectiveStops || !rules.autoProtect || !equity) return NOTHING;
  const { dueAt, unquoted, context } = situation.stops;
  const askAt = nextAfter(now, dueAt);
  if (!dueAt.some((at) => at <= now)) return { askAt };

  const { stops, pastRisk } = fitStops(context());
  const actions: Action[] = stops.map((stop) => ({ type: 'moveStop', ...stop }));
  const positions = situation.positions.filter(({ id }) => pastRisk.includes(id));
  const why = `A position had no stop within your ${rules.riskPerTradePct}% risk per trade, and had already lost more than that.`;
  actions.push({ type: 'close', reason: 'risk', why, positions, isAtLine: false });
  return { actions, askAt, askAtPrices: unquoted.map(atNextTick) };
};
