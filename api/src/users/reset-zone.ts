import type { RuleSet } from '@risk-guardian/core/rules';
import { type AnswerOf, type editMe, RequestError, type RuleEdit } from '@risk-guardian/core/wire';

export interface ZonedGuard {
  readonly account: { id: string; label: string };
  readonly rules: RuleSet;
  readonly isLocked: boolean;
  editRules(edit: RuleEdit): Promise<unknown>;
}

type Unmoved = AnswerOf<typeof editMe>['unmovedAccounts'][number];

/** Moves the reset of each account that follows the user's zone, and returns the others. */
export async function moveResets(
  guards: readonly ZonedGuard[],
  from: string,
  to: string,
): Promise<Unmoved[]> {
  const unmoved: Unmoved[] = [];
  for (const guard of guards) {
    const reason = await moveReset(guard, from, to);
    if (reason) unmoved.push({ accountId: guard.account.id, label: guard.account.label, reason });
  }
  return unmoved;
}

async function moveReset(guard: ZonedGuard, from: string, to: string): Promise<Unmoved['reason'] | null> {
  const { presetId, resetTimezone, resetTime } = guard.rules;
  if (resetTimezone === to && resetTime === '00:00') return null;
  if (presetId !== null || resetTimezone !== from || resetTime !== '00:00') return 'ownClock';
  if (guard.isLocked) return 'locked';
  try {
    await guard.editRules({ resetTimezone: to });
    return null;
  } catch (error) {
    if (error instanceof RequestError && error.code === 'rulesLocked') return 'locked';
    if (error instanceof RequestError && error.code === 'confirmClose') return 'wouldClose';
    throw error;
  }
}
