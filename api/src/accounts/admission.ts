import { firmById, needsAcknowledgement } from '@risk-guardian/core/presets';
import { type AccountChange, RequestError } from '@risk-guardian/core/wire';
import type { AccountGuard } from '../guard/account-guard';
import { type AccountRow, yieldsClaim } from './account-row';
import { failureSentences } from './failure-text';

export function checkFirm({ firmId, acknowledgesHostedAccess }: AccountChange): void {
  if (!firmId) return;
  const firm = firmById(firmId);
  if (!firm) throw new RequestError('invalid', 'That firm is not in our list.', ['firmId']);
  if (needsAcknowledgement(firm) && !acknowledgesHostedAccess) {
    throw new RequestError(
      'invalid',
      `Connecting could break ${firm.name}’s rule on hosted access and cost you the account. Read the rule and acknowledge it first.`,
      ['acknowledgesHostedAccess'],
    );
  }
}

/** Only the broker can tell whether a password outranks a holder that yields, so such an attempt goes ahead. */
export function checkUnclaimed(holder: AccountRow | undefined, userId: string): void {
  if (holder && holder.user_id !== userId && !yieldsClaim(holder)) {
    throw new RequestError('alreadyConnected', failureSentences('alreadyConnected'));
  }
}

export function checkRemovable(guard: AccountGuard | undefined): void {
  if (!guard?.isLocked) return;
  throw new RequestError(
    'rulesLocked',
    'This account’s rules are locked. It can be removed after the next reset.',
  );
}

/** A short outage is no sign that it has stopped working. */
export function passwordMayStillWork(row: AccountRow, guard: AccountGuard): boolean {
  return guard.isLive || (row.phase === 'running' && !guard.isUnprotected);
}

/** A change restarts the terminal, so under a lock a new password is taken only once the old has stopped working. */
export function lockKeepsPassword(row: AccountRow, guard: AccountGuard): boolean {
  return guard.isLocked && row.mode === 'trade' && passwordMayStillWork(row, guard);
}

export function checkPasswordMayChange(row: AccountRow, guard: AccountGuard): void {
  if (lockKeepsPassword(row, guard)) {
    throw new RequestError(
      'rulesLocked',
      'This account’s rules are locked and its password still works, so it can be changed after the next reset. If you have just changed it at the broker, enter it once the account shows as unprotected.',
    );
  }
}
