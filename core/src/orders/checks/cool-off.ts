import { blockingLockout } from '../../limits';
import { type Decimal, MINUTE_MS, big } from '../../values';
import type { CoolOffTrigger, OrderContext } from '../order';
import type { Refusal } from '../verdict';

export const COOL_OFF_MS = 30 * MINUTE_MS;

type CoachContext = Pick<OrderContext, 'now' | 'rules' | 'lockouts' | 'coolOffTriggers'>;

/** A cool-off that is running is never extended. */
export function mayStartCoolOff({ now, rules, lockouts }: CoachContext): boolean {
  return (
    rules.armed && rules.coolOffs && !lockouts.some(({ cause, until }) => cause === 'coolOff' && now < until)
  );
}

/** What makes the coach start a cool-off for an entry of `volume`. */
export function coolOffTriggeredBy(volume: Decimal, context: CoachContext): CoolOffTrigger | undefined {
  const { now, coolOffTriggers } = context;
  if (!coolOffTriggers?.length || !mayStartCoolOff(context)) return undefined;
  return coolOffTriggers.find(
    ({ from, until, minVolume }) => from <= now && now <= until && big(volume).gte(big(minVolume)),
  );
}

/** The cool-off that sending would start, unless a lockout that ends later answers for it. */
export function checkCoolOff(volume: Decimal, context: CoachContext): Refusal | null {
  const trigger = coolOffTriggeredBy(volume, context);
  if (!trigger) return null;
  const { now, lockouts } = context;
  const lockout = { cause: 'coolOff', since: now, until: now + COOL_OFF_MS } as const;
  if (blockingLockout([...lockouts, lockout], now) !== lockout) return null;
  const message = `Sending this would start a ${COOL_OFF_MS / MINUTE_MS}-minute cooling-off period. ${trigger.message}`;
  return { reason: 'lockout', message, lockout, startsCoolOff: true };
}
