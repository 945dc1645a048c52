import { LOCKOUT_REASONS, activeLockouts } from '../limits';
import type { PendingOrder } from '../market';
import { sessionEndsAt } from '../rules';
import { FLAT_LEAD_MS, blackoutsOf, eventsAffecting, eventsText } from '../schedule';
import type { Instant } from '../values';
import { type Cancel, NOTHING, type Policy, type Situation, nextAfter, symbolsOf } from './policy';

/** A time from which an order must not fill. */
interface Bar {
  from: Instant;
  reason: string;
  why: string;
  orders: readonly PendingOrder[];
}

function newsBars(situation: Situation, orders: readonly PendingOrder[]): Bar[] {
  const { rules, now } = situation;
  if (rules.newsBlackoutMinutes === null) return [];
  // Inside a blackout that must be sat out, it would be too late.
  const leadMs = rules.flatBeforeNews ? FLAT_LEAD_MS.news : 0;
  return symbolsOf(orders).flatMap((name) => {
    const symbol = situation.symbol(name);
    const events = symbol ? eventsAffecting(symbol, situation.news) : [];
    const next = blackoutsOf(events, rules.newsBlackoutMinutes).find(({ until }) => until >= now);
    if (!next) return [];
    const why = `It could have filled in the news blackout for ${eventsText(next.events)}.`;
    return [
      {
        from: next.from - leadMs,
        reason: 'news',
        why,
        orders: orders.filter(({ symbol }) => symbol === name),
      },
    ];
  });
}

/** While armed, a pending order must not fill in a lockout, in a blackout, or after the session. */
export const pendingOrders: Policy = (situation) => {
  const { rules, now, lockouts } = situation;
  const orders = situation.orders.filter(({ id }) => rules.closeOutsideTrades || situation.isOwnOrder(id));
  if (!rules.armed || orders.length === 0) return NOTHING;
  const bars: Bar[] = [
    ...activeLockouts(lockouts, now).map(({ cause }) => ({
      from: now,
      reason: cause,
      why: LOCKOUT_REASONS[cause],
      orders,
    })),
    ...newsBars(situation, orders),
    { from: sessionEndsAt(now, rules), reason: 'session', why: 'Your trading session has ended.', orders },
  ];
  return {
    actions: bars
      .filter(({ from }) => from <= now)
      .map(({ from: _, ...bar }): Cancel => ({ type: 'cancel', isAtLine: false, ...bar })),
    askAt: nextAfter(
      now,
      bars.map(({ from }) => from),
    ),
  };
};
