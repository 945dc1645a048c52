import { plural, t } from '@lingui/core/macro';
import type { Stops } from '@risk-guardian/core/orders';
import type { AccountView } from '@risk-guardian/core/wire';

const countStopless = (held: readonly Stops[]): number => held.filter(({ sl }) => sl === null).length;

/** Why equity at the stops cannot be told; null when everything has a stop. */
export function stoplessNote({
  positions,
  orders,
}: Pick<AccountView, 'positions' | 'orders'>): string | null {
  const [openCount, pendingCount] = [countStopless(positions), countStopless(orders)];
  if (openCount + pendingCount === 0) return null;
  const open = plural(openCount, { one: '# position', other: '# positions' });
  const pending = plural(pendingCount, { one: '# pending order', other: '# pending orders' });
  const stopless = pendingCount === 0 ? open : openCount === 0 ? pending : t`${open} and ${pending}`;
  return t`No stop-loss on ${stopless}.`;
}
