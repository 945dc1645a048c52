import { t } from '@lingui/core/macro';
import { applyPatch, changedFields, RULE_LABELS, type RulePatch } from '@risk-guardian/core/rules';
import { useState, type ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { Button, DecimalField, ChoiceBar, Text } from '@/components/ui';
import { zoneLabel } from '@/lib/format';
import { explainRule } from '@/lib/rules/describe';
import { canBeOff, NUMBER_UNITS, readRuleNumber, type NumberField, type Unit } from '@/lib/rules/fields';
import { parseTime } from '@/lib/typed-time';

import { useRuleEditing } from './use-rule-editing';

interface EditorProps {
  account: KnownAccount;
  onDone: () => void;
}

/** Saves an edit and closes the sheet, or keeps the server's reason for the field to show. */
function useEditor({ account, onDone }: EditorProps) {
  const { isSaving, whyNot, save } = useRuleEditing(account);
  const [failure, setFailure] = useState<string | null>(null);
  const submit = async (patch: RulePatch | null): Promise<void> => {
    if (!patch || isSaving || whyNot(patch)) return;
    if (changedFields(account.rules, applyPatch(account.rules, patch)).length === 0) return onDone();
    const outcome = await save(patch);
    if (outcome.isSaved) onDone();
    else setFailure(outcome.problem);
  };
  return { isSaving, whyNot, failure, clearFailure: () => setFailure(null), submit };
}

export function NumberEditor({ field, ...props }: EditorProps & { field: NumberField }): ReactElement {
  const { account } = props;
  const { rules, currency } = account;
  const { isSaving, whyNot, failure, clearFailure, submit } = useEditor(props);
  const isDaily = field === 'dailyLossLimit';
  const savedUnit = isDaily && rules.dailyLossBasis === 'percent' ? 'percent' : NUMBER_UNITS[field];
  const savedText = String(rules[field] ?? '');
  const [unit, setUnit] = useState<Unit>(savedUnit);
  const [text, setText] = useState(savedText);

  const { patch, problem } = readRuleNumber(field, unit, text, rules);
  const refusal = patch && whyNot(patch);
  const off = { [field]: null };
  const offRefusal = whyNot(off);
  const suffixes = { money: currency, percent: '%', ratio: ': 1', trades: t`trades`, minutes: t`minutes` };

  return (
    <>
      {isDaily && (
        <ChoiceBar<Unit>
          label={RULE_LABELS.dailyLossBasis}
          value={unit}
          options={[
            { value: 'money', label: t`Amount` },
            { value: 'percent', label: t`Percent` },
          ]}
          onChange={(chosen) => {
            setUnit(chosen);
            clearFailure();
            // 500 dollars must not turn into 500 percent, nor 5 percent into 5 dollars.
            setText(chosen === savedUnit ? savedText : '');
          }}
        />
      )}
      <DecimalField
        label={t`New value`}
        suffix={suffixes[unit]}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          clearFailure();
        }}
        onSubmitEditing={() => void submit(patch)}
        error={problem ?? failure ?? refusal}
        hint={explainRule(field, applyPatch(rules, patch ?? (canBeOff(field) ? off : {})), account)}
      />
      <Button
        label={t`Save`}
        loading={isSaving}
        disabled={!patch || refusal !== null}
        onPress={() => void submit(patch)}
      />
      {canBeOff(field) && rules[field] !== null && (
        <Button
          label={t`Turn this rule off`}
          variant="secondary"
          disabled={isSaving || offRefusal !== null}
          onPress={() => void submit(off)}
        />
      )}
      {offRefusal && !refusal && (
        <Text variant="caption" className="text-center">
          {offRefusal}
        </Text>
      )}
    </>
  );
}

export function ResetTimeEditor(props: EditorProps): ReactElement {
  const { account } = props;
  const { rules } = account;
  const { isSaving, whyNot, failure, clearFailure, submit } = useEditor(props);
  const [text, setText] = useState(rules.resetTime);
  const resetTime = parseTime(text);
  const patch = resetTime ? { resetTime } : null;
  const refusal = patch && whyNot(patch);
  return (
    <>
      <DecimalField
        label={t`New value`}
        suffix={zoneLabel(rules.resetTimezone)}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          clearFailure();
        }}
        onSubmitEditing={() => void submit(patch)}
        error={patch ? (failure ?? refusal) : t`Enter a time, such as 17:00 or 1700.`}
        hint={explainRule('resetTime', applyPatch(rules, patch ?? {}), account)}
      />
      <Button
        label={t`Save`}
        loading={isSaving}
        disabled={!patch || refusal !== null}
        onPress={() => void submit(patch)}
      />
    </>
  );
}
