import type { RuleSet } from '@risk-guardian/core/rules';
import { type AnswerOf, RequestError, type editMe, type previewResetZone } from '@risk-guardian/core/wire';
import type { RuleEditor } from '../guard/rules/rule-editor';

export interface ZonedGuard {
  readonly account: { id: string; label: string };
  readonly rules: RuleSet;
  readonly isLocked: boolean;
  readonly ruleEditor: RuleEditor;
}

type Unmoved = AnswerOf<typeof editMe>['unmovedAccounts'][number];

/** An account follows the user's zone while it resets at midnight there, or is waiting to. */
function follows({ rules, ruleEditor }: ZonedGuard, zone: string): boolean {
  const { presetId, resetTimezone, resetTime } = rules;
  return presetId === null && resetTime === '00:00' && (ruleEditor.awaitedZone ?? resetTimezone) === zone;
}

function resetsIn({ rules }: ZonedGuard, zone: string): boolean {
  return rules.resetTimezone === zone && rules.resetTime === '00:00';
}

/** Moves the reset of each account that follows the user's zone, and returns the others. */
export async function moveResets(
  guards: readonly ZonedGuard[],
  from: string,
  to: string,
): Promise<Unmoved[]> {
  const unmoved: Unmoved[] = [];
  for (const guard of guards) {
    const reason = await moveReset(guard, from, to);
    await guard.ruleEditor.awaitZone(reason === null || reason === 'ownClock' ? null : to);
    if (reason) unmoved.push({ accountId: guard.account.id, label: guard.account.label, reason });
  }
  return unmoved;
}

async function moveReset(guard: ZonedGuard, from: string, to: string): Promise<Unmoved['reason'] | null> {
  if (resetsIn(guard, to)) return null;
  // A request that failed halfway may be sent again.
  if (!follows(guard, from) && !follows(guard, to)) return 'ownClock';
  try {
    await guard.ruleEditor.edit(guard.ruleEditor.zoneEdit(to), { source: 'settings' });
    return null;
  } catch (error) {
    if (error instanceof RequestError && error.code === 'rulesLocked') return 'locked';
    if (error instanceof RequestError && error.code === 'confirmClose') return 'wouldClose';
    throw error;
  }
}

/** What `moveResets` would do to the accounts that it moves at once. */
export async function previewResets(
  guards: readonly ZonedGuard[],
  from: string,
  to: string,
): Promise<AnswerOf<typeof previewResetZone>> {
  const movable = guards.filter((guard) => follows(guard, from) && !resetsIn(guard, to) && !guard.isLocked);
  const accounts = await Promise.all(
    movable.map(async ({ account, ruleEditor }) => ({
      accountId: account.id,
      effects: await ruleEditor.preview(ruleEditor.zoneEdit(to)),
    })),
  );
  return { accounts: accounts.filter(({ effects }) => effects.closes.length + effects.stops.length === 0) };
}
