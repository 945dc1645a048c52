import { t } from '@lingui/core/macro';
import { loosenedFields } from '@risk-guardian/core/limits';
import {
  applyPatch,
  isLocked,
  sessionZoneOf,
  type RuleField,
  type RulePatch,
} from '@risk-guardian/core/rules';
import { editRules, listAccounts } from '@risk-guardian/core/wire';
import { useState } from 'react';

import { call, failureMessage, hasErrorCode, patchAccount, refresh, useOnline } from '@/api';
import { queueEdit, supersedeEdits } from '@/api/rule-queue';
import type { KnownAccount } from '@/components/accounts';
import { confirm, toast } from '@/components/ui';
import { formatTime } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { patchText } from '@/lib/rules/describe';
import { useServerNow } from '@/lib/server-clock';

/** `problem` is null when the trader backed out. */
type SaveOutcome = { isSaved: true } | { isSaved: false; problem: string | null };

interface RuleEditing {
  isLocked: boolean;
  isSaving: boolean;
  /** Why nothing may be loosened just now; null when anything may. */
  restriction: string | null;
  loosened: (patch: RulePatch) => RuleField[];
  /** The restriction, if this edit runs into it. */
  whyNot: (patch: RulePatch) => string | null;
  save: (patch: RulePatch) => Promise<SaveOutcome>;
}

/** Sends a change, and asks first if the server says that it would close positions at once. Null if the trader declines. */
export async function withCloseQuestion<Answer>(
  send: (confirmClose?: true) => Promise<Answer>,
): Promise<Answer | null> {
  try {
    return await send();
  } catch (error) {
    if (!hasErrorCode(error, 'confirmClose')) throw error;
    const isSure = await confirm({
      title: t`Close your positions now?`,
      message: error.message,
      confirmLabel: t`Save and close them`,
      cancelLabel: t`Keep things as they are`,
      destructive: true,
    });
    return isSure ? send(true) : null;
  }
}

export function useRuleEditing({ id: accountId, rules, baseline, currency }: KnownAccount): RuleEditing {
  const [isSaving, setSaving] = useState(false);
  const isOnline = useOnline();
  const locked = isLocked(rules, useServerNow());
  const lockEnd = locked && rules.lockedUntil !== null ? formatTime(rules.lockedUntil) : null;
  const offline = isOnline ? null : t`Offline: rules can only be tightened.`;
  const restriction = lockEnd === null ? offline : t`Locked until ${lockEnd}: rules can only be tightened.`;
  const loosened = (patch: RulePatch): RuleField[] =>
    loosenedFields(rules, applyPatch(rules, patch), baseline);
  const loosens = (patch: RulePatch): boolean => loosened(patch).length > 0;

  const queue = (patch: RulePatch): SaveOutcome => {
    const text = patchText(patch, rules, currency);
    queueEdit({ accountId, patch, text, sessionZone: patch.sessions && sessionZoneOf(rules) });
    toast({ tone: 'warning', title: t`Not yet in force`, message: t`It is sent when you are back online.` });
    return { isSaved: true };
  };

  const send = async (patch: RulePatch): Promise<SaveOutcome> => {
    const answer = await withCloseQuestion((confirmClose) =>
      call(editRules, { params: { accountId }, query: {}, body: { ...patch, confirmClose } }),
    );
    if (!answer) return { isSaved: false, problem: null };
    supersedeEdits(accountId, patch);
    patchAccount(accountId, answer);
    void refresh(listAccounts);
    haptics.success();
    return { isSaved: true };
  };

  const save = async (patch: RulePatch): Promise<SaveOutcome> => {
    if (!isOnline) return loosens(patch) ? { isSaved: false, problem: restriction } : queue(patch);
    setSaving(true);
    const outcome = await send(patch).catch((error: unknown) =>
      hasErrorCode(error, 'offline') && !loosens(patch)
        ? queue(patch)
        : { isSaved: false as const, problem: failureMessage(error) },
    );
    setSaving(false);
    return outcome;
  };

  return {
    isLocked: locked,
    isSaving,
    restriction,
    loosened,
    whyNot: (patch) => (restriction !== null && loosens(patch) ? restriction : null),
    save,
  };
}
