import {
  isChoiceField,
  isNumberField,
  keepingSessionHours,
  RULES,
  type RuleField,
  type RulePatch,
} from '@risk-guardian/core/rules';
import type { ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { AmountsShown, ChoiceSheet, Sheet, ZoneSheet } from '@/components/ui';
import { choicesFor } from '@/lib/rules/fields';

import { DrawdownTypeEditor } from './drawdown-type-editor';
import { useRuleEditing } from './use-rule-editing';
import { NumberEditor, ResetTimeEditor } from './value-editors';

interface RuleSheetProps {
  account: KnownAccount;
  field: RuleField;
  open: boolean;
  onClose: () => void;
  /** For a list, whose sheet closes as soon as one is picked. */
  onPick: (patch: RulePatch) => void;
}

/** The editor that suits a rule's unit. */
export function RuleSheet({ account, field, open, onClose, onPick }: RuleSheetProps): ReactElement {
  const { draft, whyNot } = useRuleEditing(account);
  const sheet = { title: RULES[field].label, open, onClose };
  const editor = { account, onDone: onClose };

  if (field === 'resetTimezone') {
    const move = (resetTimezone: string): void =>
      onPick(keepingSessionHours(account.rules, { resetTimezone }));
    return <ZoneSheet {...sheet} value={draft.resetTimezone} onChange={move} />;
  }
  if (isChoiceField(field) && field !== 'drawdownType') {
    const options = choicesFor(field).map((choice) => {
      const refusal = whyNot({ [field]: choice.value });
      return refusal ? { ...choice, description: refusal, disabled: true } : choice;
    });
    return (
      <ChoiceSheet
        {...sheet}
        value={draft[field]}
        options={options}
        onChange={(value) => onPick({ [field]: value })}
      />
    );
  }
  return (
    <Sheet {...sheet}>
      <AmountsShown>
        {isNumberField(field) && <NumberEditor field={field} {...editor} />}
        {field === 'resetTime' && <ResetTimeEditor {...editor} />}
        {field === 'drawdownType' && <DrawdownTypeEditor {...editor} />}
      </AmountsShown>
    </Sheet>
  );
}
