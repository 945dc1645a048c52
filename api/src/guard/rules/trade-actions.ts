import type { Terms } from '@risk-guardian/core/policies';
import { big } from '@risk-guardian/core/values';
import type { EditEffects } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { type Foresight, foresee } from '../protect/foresee';

type Stop = Foresight['stops'][number];

function isNearer({ position, sl }: Stop, other: Stop | undefined): boolean {
  return !other || (position.side === 'buy' ? big(sl).gt(other.sl) : big(sl).lt(other.sl));
}

/** What the guard would send to the broker under the new terms that it would not under those in force. */
export function tradeActionsOf(
  account: Account,
  inForce: Terms,
  proposed: Terms,
): Pick<EditEffects, 'closes' | 'cancels' | 'stops'> {
  const [before, after] = [foresee(account, inForce), foresee(account, proposed)];
  const closedAnyway = new Set(before.closes.map(({ position }) => position.id));
  const cancelledAnyway = new Set(before.cancels.map(({ id }) => id));
  const setAnyway = new Map(before.stops.map((stop) => [stop.position.id, stop]));
  return {
    closes: after.closes.map(({ position }) => position).filter(({ id }) => !closedAnyway.has(id)),
    cancels: after.cancels.filter(({ id }) => !cancelledAnyway.has(id)).length,
    stops: after.stops
      .filter(
        (stop) => !closedAnyway.has(stop.position.id) && isNearer(stop, setAnyway.get(stop.position.id)),
      )
      .map(({ position, sl }) => ({ ...position, newSl: sl })),
  };
}
