import type { EditEffects, GuardEvent } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';

export interface Change {
  field: string;
  label: string;
  from: unknown;
  to: unknown;
  fromText: string;
  toText: string;
}

/** The events that record a change. Loosening anything during a lockout is allowed without a lock, and logged. */
export function changeEvents(
  account: Account,
  source: string,
  changes: readonly Change[],
  loosened: readonly string[],
  { endsLockouts, isRuleBreak }: EditEffects,
): GuardEvent[] {
  if (changes.length === 0) return [];
  const lines = changes.map(({ label, fromText, toText }) => `${label}: ${fromText} → ${toText}.`);
  if (endsLockouts.length > 0) lines.push('This ended a lockout that trading had not caused.');
  const detail = { changes: changes.map(({ field, from, to }) => ({ field, from, to })) };
  const events = [account.newEvent('ruleChange', source, lines.join('\n'), detail)];
  if (isRuleBreak)
    events.push(
      account.newEvent('ruleBreak', 'loosened', `Loosened during a lockout: ${loosened.join(', ')}.`),
    );
  return events;
}
