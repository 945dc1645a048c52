import type { LimitName } from '@risk-guardian/core/limits';
import type { Big } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { LIMIT_WORDS } from './lines';

export const breachTopic = (name: LimitName): string => `breach ${name}`;

export function logBreach(account: Account, name: LimitName, floor: Big, equity: Big): void {
  const message = `Equity of ${account.money(equity)} touched the ${LIMIT_WORDS[name]} floor of ${account.money(floor)}.`;
  account.log('breach', name, message);
  account.alert('breach', 'A limit was breached', message);
}
