import { LIMIT_WORDS, type LimitName } from '@risk-guardian/core/limits';
import type { Big } from '@risk-guardian/core/values';
import type { Account } from '../account/account';

export type LossCap = 'ideaLoss' | 'floatingLoss';

export const breachTopic = (name: LimitName | LossCap): string => `breach ${name}`;

/** `at` dates a breach that is learnt of late. */
export function logBreach(
  account: Account,
  name: LimitName | LossCap,
  message: string,
  at = account.now(),
): void {
  account.recorder.saveEvent({ ...account.newEvent('breach', name, message), at });
  account.state.protection.noteBreach(message);
  account.alert('breach', 'A limit was breached', message);
}

export function logFloorBreach(account: Account, name: LimitName, floor: Big, equity: Big): void {
  const message = `Equity of ${account.money(equity)} touched the ${LIMIT_WORDS[name]} floor of ${account.money(floor)}.`;
  logBreach(account, name, message);
}

export function logCapBreach(account: Account, name: LossCap, cap: Big, loss: Big): void {
  const what = name === 'ideaLoss' ? 'One idea’s loss' : 'A floating loss';
  logBreach(account, name, `${what} of ${account.money(loss)} touched its cap of ${account.money(cap)}.`);
}
