import type { RulePatch, RuleSet } from '@risk-guardian/core/rules';
import { useState } from 'react';

import type { KnownAccount } from '@/components/accounts';

import { useRuleEditing } from './use-rule-editing';

export interface EditorProps {
  account: KnownAccount;
  onDone: () => void;
}

interface Editor {
  draft: RuleSet;
  isSaving: boolean;
  whyNot: (patch: RulePatch) => string | null;
  failure: string | null;
  clearFailure: () => void;
  submit: (patch: RulePatch | null, isOnScreen?: boolean) => Promise<void>;
}

/** Saves an edit and closes the sheet, or keeps the server's reason for the field to show. */
export function useEditor({ account, onDone }: EditorProps): Editor {
  const { draft, isSaving, whyNot, save } = useRuleEditing(account);
  const [failure, setFailure] = useState<string | null>(null);
  const submit: Editor['submit'] = async (patch, isOnScreen) => {
    if (!patch || isSaving || whyNot(patch)) return;
    const outcome = await save(patch, { isOnScreen });
    if (outcome.isSaved) onDone();
    else setFailure(outcome.problem);
  };
  return { draft, isSaving, whyNot, failure, clearFailure: () => setFailure(null), submit };
}
