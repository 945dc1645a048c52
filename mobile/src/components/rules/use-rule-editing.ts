import { t } from '@lingui/core/macro';
import { loosenedFields } from '@risk-guardian/core/limits';
import {
  applyPatch,
  changedFields,
  isLocked,
  sessionZoneOf,
  type RuleField,
  type RulePatch,
  type RuleSet,
} from '@risk-guardian/core/rules';
import { editRules, listAccounts, previewRules, type RuleEdit } from '@risk-guardian/core/wire';
import { useState } from 'react';

import { call, failureMessage, hasErrorCode, patchAccount, refresh, useOnline } from '@/api';
import { isOutcomeUnknown } from '@/api/errors';
import { queueEdit, supersedeEdits, useDraftRules } from '@/api/rule-queue';
import type { KnownAccount } from '@/components/accounts';
import { toast } from '@/components/ui';
import { formatTime } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { patchText } from '@/lib/rules/describe';
import { consentsNeeded, estimateEffects } from '@/lib/rules/effects';
import { useServerNow } from '@/lib/server-clock';

import { offerSafeguards } from './arming-offer';
import { askAboutEffects, confirmAndSend } from './confirm-edit';

/** `problem` is null when the trader backed out. */
export type SaveOutcome = { isSaved: true } | { isSaved: false; problem: string | null; isUnknown?: boolean };

const SAVED: SaveOutcome = { isSaved: true };
const DECLINED: SaveOutcome = { isSaved: false, problem: null };

interface SaveOptions {
  /** Whether the screen already shows the floors that the edit gives. */
  isOnScreen?: boolean;
  /** The edit in words, if not its fields and values. */
  summary?: string;
  /** Sends it by a route of its own. Such an edit is never queued. */
  send?: () => Promise<{ rules: RuleSet }>;
}

interface RuleEditing {
  /** The rules in force, with the edits that wait for a connection. */
  draft: RuleSet;
  isLocked: boolean;
  isSaving: boolean;
  /** Why nothing may be loosened just now; null when anything may. */
  restriction: string | null;
  loosened: (patch: RulePatch) => RuleField[];
  /** The restriction, if this edit runs into it. */
  whyNot: (patch: RulePatch) => string | null;
  save: (edit: RuleEdit, options?: SaveOptions) => Promise<SaveOutcome>;
}

/** A write whose reply was lost may have been carried out, so the screen is read again and claims neither. */
export function editFailure(error: unknown, wasSent: boolean): string {
  if (!wasSent || !isOutcomeUnknown(error)) return failureMessage(error);
  void refresh(listAccounts);
  return t`No reply came, so this may or may not be saved. Check it once you are back online.`;
}

export function toastUnlessSaved(outcome: SaveOutcome): void {
  if (outcome.isSaved || !outcome.problem) return;
  toast({
    tone: 'danger',
    title: outcome.isUnknown ? t`Not confirmed` : t`Not saved`,
    message: outcome.problem,
  });
}

export function useRuleEditing(account: KnownAccount): RuleEditing {
  const { id: accountId, rules, baseline, currency, resetsAt } = account;
  const [isSaving, setSaving] = useState(false);
  const isOnline = useOnline();
  const draft = useDraftRules(accountId, rules);
  const locked = isLocked(rules, useServerNow());
  const lockEnd = formatTime(rules.lockedUntil ?? resetsAt);
  const lockWords = rules.lockDaily
    ? t`Locked every day: rules can only be tightened.`
    : t`Locked until ${lockEnd}: rules can only be tightened.`;
  const offline = isOnline ? null : t`Offline: rules can only be tightened.`;
  const restriction = locked ? lockWords : offline;
  const loosened = (patch: RulePatch): RuleField[] =>
    loosenedFields(rules, applyPatch(rules, patch), baseline);
  const canWait = (edit: RuleEdit): boolean =>
    edit.presetId === undefined &&
    loosened(edit).length === 0 &&
    !(rules.lockDaily && edit.lockDaily === false);

  const queue = async (patch: RulePatch, isAgreed: boolean): Promise<SaveOutcome> => {
    const text = patchText(patch, rules, currency);
    const effects = estimateEffects(account, applyPatch(rules, patch));
    if (effects.closes.length > 0)
      return { isSaved: false, problem: t`This would close your positions, which needs a connection.` };
    const isAsked = !isAgreed && consentsNeeded(effects, true).length > 0;
    if (isAsked && !(await askAboutEffects(text, [{ account, effects }]))) return DECLINED;
    queueEdit({ accountId, patch, text, sessionZone: patch.sessions && sessionZoneOf(rules) });
    toast({ tone: 'warning', title: t`Not yet in force`, message: t`It is sent when you are back online.` });
    return SAVED;
  };

  const sendNow = async (
    edit: RuleEdit,
    { isOnScreen = false, summary, send }: SaveOptions,
  ): Promise<SaveOutcome> => {
    const params = { accountId };
    let wasSent = false;
    try {
      const answer = await confirmAndSend({
        account,
        summary: summary ?? patchText(edit, rules, currency),
        isOnScreen,
        preview: () => call(previewRules, { params, body: edit }),
        send: (confirmClose) => {
          wasSent = true;
          return send?.() ?? call(editRules, { params, query: {}, body: { ...edit, confirmClose } });
        },
      });
      if (!answer) return DECLINED;
      const changed = changedFields(rules, answer.rules).map((field) => [field, answer.rules[field]]);
      supersedeEdits(accountId, { ...Object.fromEntries(changed), ...edit });
      patchAccount(accountId, answer);
      void refresh(listAccounts);
      haptics.success();
      return SAVED;
    } catch (error) {
      if (hasErrorCode(error, 'offline') && !send && canWait(edit)) return queue(edit, wasSent);
      return {
        isSaved: false,
        problem: editFailure(error, wasSent),
        isUnknown: wasSent && isOutcomeUnknown(error),
      };
    }
  };

  const save = async (asked: RuleEdit, options: SaveOptions = {}): Promise<SaveOutcome> => {
    // Going back to the value in force only takes back what waits.
    if (
      asked.presetId === undefined &&
      !options.send &&
      changedFields(rules, applyPatch(rules, asked)).length === 0
    ) {
      supersedeEdits(accountId, asked);
      return SAVED;
    }
    const safeguards = asked.armed && !rules.armed ? await offerSafeguards(account, draft) : {};
    if (!safeguards) return DECLINED;
    const edit = { ...asked, ...safeguards };
    if (!isOnline) {
      if (!options.send && canWait(edit)) return queue(edit, false);
      return { isSaved: false, problem: t`This change needs a connection.` };
    }
    setSaving(true);
    const outcome = await sendNow(edit, options);
    setSaving(false);
    return outcome;
  };

  const whyNot = (patch: RulePatch): string | null => {
    if (restriction === null) return null;
    if (loosened(patch).length > 0) return restriction;
    return isOnline || canWait(patch) ? null : offline;
  };
  return { draft, isLocked: locked, isSaving, restriction, loosened, whyNot, save };
}
