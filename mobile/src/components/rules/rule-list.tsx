import { t } from '@lingui/core/macro';
import {
  applyPatch,
  keepingSessionHours,
  RULE_LABELS,
  type RuleField,
  type RulePatch,
} from '@risk-guardian/core/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useQueuedEdits } from '@/api/rule-queue';
import type { KnownAccount } from '@/components/accounts';
import { ChoiceSheet, RowGroup, Sheet, toast, ZoneSheet } from '@/components/ui';
import { explainRule, ruleValue } from '@/lib/rules/describe';
import { choicesFor, isChoiceField, isNumberField, type RuleGroup } from '@/lib/rules/fields';

import { RuleRow, SwitchRow } from './rule-row';
import { useRuleEditing } from './use-rule-editing';
import { NumberEditor, ResetTimeEditor } from './value-editors';

/** Any change to these could move a floor or the end of the day, so none counts as tighter. */
const NEVER_TIGHTER: readonly RuleField[] = ['startBalance', 'resetTime', 'resetTimezone'];

export function RuleList({ account, groups }: { account: KnownAccount; groups: RuleGroup[] }): ReactElement {
  const { rules, currency } = account;
  const { isLocked, isSaving, restriction, whyNot, save } = useRuleEditing(account);
  const waiting = useQueuedEdits((queue) => queue.waiting);
  // The field outlasts `isOpen`, so that its sheet keeps its content while it slides away.
  const [edited, setEdited] = useState<RuleField>('dailyLossLimit');
  const [isOpen, setOpen] = useState(false);
  const sheet = { title: RULE_LABELS[edited], onClose: () => setOpen(false) };

  const saveNow = async (patch: RulePatch): Promise<void> => {
    const outcome = await save(patch);
    if (!outcome.isSaved && outcome.problem)
      toast({ tone: 'danger', title: t`Not saved`, message: outcome.problem });
  };

  const edit = (field: RuleField): void => {
    if (field === 'sessions') return router.push('/rules/sessions');
    setEdited(field);
    setOpen(true);
  };

  const row = (field: RuleField): ReactElement => {
    const value = rules[field];
    const queued = waiting.find(({ accountId, patch }) => accountId === account.id && field in patch);
    const shared = {
      title: RULE_LABELS[field],
      explanation: explainRule(field, rules, account),
      queued: queued && ruleValue(field, applyPatch(rules, queued.patch), currency),
    };
    const barred = isLocked ? t`Locked until the reset` : t`Needs a connection`;
    if (typeof value === 'boolean') {
      return (
        <SwitchRow
          key={field}
          {...shared}
          value={value}
          barred={whyNot({ [field]: !value }) && barred}
          onChange={(isOn) => !isSaving && void saveNow({ [field]: isOn })}
        />
      );
    }
    return (
      <RuleRow
        key={field}
        {...shared}
        value={Array.isArray(value) && value.length > 0 ? t`On` : ruleValue(field, rules, currency)}
        isOff={value === null || (Array.isArray(value) && value.length === 0)}
        barred={restriction && NEVER_TIGHTER.includes(field) ? barred : null}
        onPress={() => edit(field)}
      />
    );
  };

  return (
    <>
      {groups.map(({ label, footnote, fields }) => (
        <RowGroup key={fields[0]} label={label} footnote={footnote}>
          {fields.map(row)}
        </RowGroup>
      ))}
      <Sheet {...sheet} open={isOpen && (isNumberField(edited) || edited === 'resetTime')}>
        {isNumberField(edited) ? (
          <NumberEditor key={edited} field={edited} account={account} onDone={sheet.onClose} />
        ) : (
          <ResetTimeEditor account={account} onDone={sheet.onClose} />
        )}
      </Sheet>
      <ChoiceSheet
        {...sheet}
        open={isOpen && isChoiceField(edited)}
        value={String(rules[edited])}
        options={(isChoiceField(edited) ? choicesFor(edited) : []).map((choice) => {
          const refusal = whyNot({ [edited]: choice.value });
          return refusal ? { ...choice, description: refusal, disabled: true } : choice;
        })}
        onChange={(value) => value !== rules[edited] && void saveNow({ [edited]: value })}
      />
      <ZoneSheet
        {...sheet}
        open={isOpen && edited === 'resetTimezone'}
        value={rules.resetTimezone}
        onChange={(resetTimezone) =>
          resetTimezone !== rules.resetTimezone && void saveNow(keepingSessionHours(rules, { resetTimezone }))
        }
      />
    </>
  );
}
