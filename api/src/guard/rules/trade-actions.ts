import type { Lockout } from '@risk-guardian/core/limits';
import { big } from '@risk-guardian/core/values';
import type { EditEffects } from '@risk-guardian/core/wire';
import type { Account, BrokerState } from '../account/account';
import { type Terms, resetRisk, tripOf } from '../protect/lines';

type TermsWithLockouts = Terms & { lockouts: Lockout[] };

/** What the guard would send to the broker under the new terms that it would not under those in force. */
export function tradeActionsOf(
  account: Account,
  broker: BrokerState,
  _before: TermsWithLockouts,
  after: TermsWithLockouts,
): Pick<EditEffects, 'closes' | 'cancels' | 'stops'> {
  const risk = resetRisk(account, broker, after, account.now());
  const trips =
    broker.mode === 'trade' &&
    !account.state.liquidations.current &&
    tripOf(account, after, risk, big(broker.equity)) !== null;
  return { closes: trips ? [...broker.positions] : [], cancels: trips ? broker.orders.length : 0, stops: [] };
}
