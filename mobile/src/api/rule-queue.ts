import { t } from '@lingui/core/macro';
import { applyPatch, sessionZoneOf, type RulePatch, type RuleSet } from '@risk-guardian/core/rules';
import { editRules, getAccount } from '@risk-guardian/core/wire';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from '@/storage';

import { patchAccount } from './accounts';
import { call } from './call';
import { CallFailure, failureMessage, hasErrorCode, isOutcomeUnknown } from './errors';
import { onSessionEnd } from './sign-in-state';

const REFUSALS_KEPT = 10;

interface QueuedEdit {
  accountId: string;
  patch: RulePatch;
  /** The edit in words. */
  text: string;
  /** For an edit of the sessions: the zone that its hours were typed in. */
  sessionZone?: string;
}

type RefusedEdit = QueuedEdit & { why: string };

interface RuleQueue {
  /** Tightening edits made offline, oldest first. A newer edit of a field replaces the older, which bounds the list. */
  waiting: QueuedEdit[];
  /** Kept until the trader has seen them. */
  refused: RefusedEdit[];
}

const EMPTY: RuleQueue = { waiting: [], refused: [] };

export const useQueuedEdits = create(persist(() => EMPTY, { name: 'rule-queue', storage: storeStorage() }));

onSessionEnd(() => useQueuedEdits.setState(EMPTY));

function dropWaiting(isDropped: (edit: QueuedEdit) => boolean): void {
  useQueuedEdits.setState(({ waiting }) => ({ waiting: waiting.filter((edit) => !isDropped(edit)) }));
}

/** Drops what a later edit of the same fields has overtaken. */
export function supersedeEdits(accountId: string, patch: RulePatch): void {
  dropWaiting(
    (edit) => edit.accountId === accountId && Object.keys(edit.patch).some((field) => field in patch),
  );
}

export function queueEdit(edit: QueuedEdit): void {
  supersedeEdits(edit.accountId, edit.patch);
  useQueuedEdits.setState(({ waiting }) => ({ waiting: [...waiting, edit] }));
}

/** The rules as they will be once what waits has been sent. */
export function useDraftRules(accountId: string, rules: RuleSet): RuleSet {
  return useQueuedEdits(({ waiting }) => waiting)
    .filter((edit) => edit.accountId === accountId)
    .reduce((draft, { patch }) => applyPatch(draft, patch), rules);
}

export function discardWaitingEdits(accountId: string): void {
  dropWaiting((edit) => edit.accountId === accountId);
}

export function dismissRefusedEdits(accountId: string): void {
  useQueuedEdits.setState(({ refused }) => ({
    refused: refused.filter((edit) => edit.accountId !== accountId),
  }));
}

/** Another phone may have moved the zone meanwhile, by a preset or by hand, and the hours would then be other hours. */
async function checkSessionZone({ accountId, sessionZone }: QueuedEdit): Promise<void> {
  if (sessionZone === undefined) return;
  const { rules } = await call(getAccount, { params: { accountId } });
  if (sessionZoneOf(rules) !== sessionZone)
    throw new CallFailure(
      'invalid',
      t`The account’s time zone has changed since, so enter these hours again.`,
    );
}

let isSending = false;

/** Sends what waits, in order, for the server to judge against the rules then in force. It stops at the first silence. */
export async function sendQueuedEdits(): Promise<{ saved: QueuedEdit[]; refused: RefusedEdit[] }> {
  const outcome = { saved: [] as QueuedEdit[], refused: [] as RefusedEdit[] };
  if (isSending) return outcome;
  isSending = true;
  for (const edit of useQueuedEdits.getState().waiting) {
    if (!useQueuedEdits.getState().waiting.includes(edit)) continue;
    const { accountId, patch } = edit;
    try {
      await checkSessionZone(edit);
      const { rules } = await call(editRules, {
        params: { accountId },
        query: { only: 'tighten' },
        body: patch,
      });
      patchAccount(accountId, { rules });
      outcome.saved.push(edit);
    } catch (error) {
      const codes = ['rateLimited', 'unavailable', 'unauthorized'] as const;
      if (isOutcomeUnknown(error) || codes.some((code) => hasErrorCode(error, code))) break;
      const refusal = { ...edit, why: failureMessage(error) };
      outcome.refused.push(refusal);
      useQueuedEdits.setState(({ refused }) => ({ refused: [...refused, refusal].slice(-REFUSALS_KEPT) }));
    }
    dropWaiting((waiting) => waiting === edit);
  }
  isSending = false;
  return outcome;
}
