import { t } from '@lingui/core/macro';
import { RULES, type RuleField, type RulePatch } from '@risk-guardian/core/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { RowGroup } from '@/components/ui';
import { ruleValue } from '@/lib/rules/describe';
import { explainRule } from '@/lib/rules/explain';
import type { RowsOfGroup } from '@/lib/rules/groups';

import { confirmDailyLock } from './rule-lock';
import { RuleRow, SwitchRow } from './rule-row';
import { RuleSheet } from './rule-sheet';
import { toastUnlessSaved, useRuleEditing } from './use-rule-editing';

interface RuleRows {
  row: (field: RuleField) => ReactElement;
  group: (rows: RowsOfGroup) => ReactElement;
  /** The editor of the row last tapped. It goes anywhere on the screen. */
  sheet: ReactElement | null;
}

export function useRuleRows(account: KnownAccount): RuleRows {
  const { rules, currency } = account;
  const { draft, isLocked, restriction, whyNot, save } = useRuleEditing(account);
  // The field outlasts `isOpen`, so that its sheet keeps its content while it slides away.
  const [edited, setEdited] = useState<{ field: RuleField; isOpen: boolean } | null>(null);
  const [saving, setSaving] = useState<RuleField | null>(null);
  const barred =
    isLocked && !rules.lockDaily ? t`Locked until the reset` : isLocked ? t`Locked` : t`Needs a connection`;

  const saveRow = async (field: RuleField, patch: RulePatch): Promise<void> => {
    if (saving || (patch.lockDaily && !(await confirmDailyLock(account)))) return;
    setSaving(field);
    toastUnlessSaved(await save(patch));
    setSaving(null);
  };

  const row = (field: RuleField): ReactElement => {
    const { label, looserWhen } = RULES[field];
    const [value, drafted] = [rules[field], draft[field]];
    const [text, draftText] = [ruleValue(field, rules, currency), ruleValue(field, draft, currency)];
    const shared = {
      title: label,
      isSaving: saving === field,
      queued: draftText === text ? undefined : draftText,
    };
    if (typeof drafted === 'boolean') {
      const refusal = whyNot({ [field]: !drafted });
      return (
        <SwitchRow
          key={field}
          {...shared}
          explanation={explainRule(field, rules, account)}
          value={drafted}
          barred={refusal && (field === 'lockDaily' ? t`Needs a connection` : barred)}
          onChange={(isOn) => saveRow(field, { [field]: isOn })}
        />
      );
    }
    const isOff = value === null || (Array.isArray(value) && value.length === 0);
    return (
      <RuleRow
        key={field}
        {...shared}
        explanation={isOff ? undefined : explainRule(field, rules, account)}
        value={Array.isArray(value) && !isOff ? t`On` : text}
        isOff={isOff}
        barred={restriction && looserWhen === 'changed' ? barred : null}
        onPress={() =>
          field === 'sessions' ? router.push('/rules/sessions') : setEdited({ field, isOpen: true })
        }
      />
    );
  };

  return {
    row,
    group: ({ label, footnote, fields }) => (
      <RowGroup key={fields[0]} label={label} footnote={footnote}>
        {fields.map(row)}
      </RowGroup>
    ),
    sheet: edited && (
      <RuleSheet
        key={edited.field}
        account={account}
        field={edited.field}
        open={edited.isOpen}
        onPick={(patch) => void saveRow(edited.field, patch)}
        onClose={() =>
          setEdited((last) => (last?.field === edited.field ? { ...last, isOpen: false } : last))
        }
      />
    ),
  };
}
