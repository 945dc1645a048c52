import { t } from '@lingui/core/macro';
import { applyPatch, RULES, unitOf, type NumberField, type NumberUnit } from '@risk-guardian/core/rules';
import { useState, type ReactElement } from 'react';

import { Button, ChoiceBar, DecimalField, Text } from '@/components/ui';
import { zoneLabel } from '@/lib/format';
import { ruleValue } from '@/lib/rules/describe';
import { estimateEffects } from '@/lib/rules/effects';
import { explainRule } from '@/lib/rules/explain';
import { canBeOff, choicesFor, readRuleNumber, unitSuffix } from '@/lib/rules/fields';
import { parseTime } from '@/lib/typed-time';

import { EffectsView } from './effects-view';
import { useEditor, type EditorProps } from './use-editor';

const UNIT_OF_BASIS = { amount: 'money', percent: 'percent' } as const;

export function NumberEditor({ field, ...props }: EditorProps & { field: NumberField }): ReactElement {
  const { account } = props;
  const { rules, currency } = account;
  const { draft, isSaving, whyNot, failure, clearFailure, submit } = useEditor(props);
  const [savedUnit, savedText] = [unitOf(field, draft), String(draft[field] ?? '')];
  const [chosenUnit, setUnit] = useState<NumberUnit>(savedUnit);
  const [text, setText] = useState(savedText);

  const { patch, problem } = readRuleNumber(field, chosenUnit, text, account);
  const off = canBeOff(field) ? { [field]: null } : null;
  const next = applyPatch(rules, patch ?? off ?? {});
  // A sign typed into the daily limit changes its unit.
  const unit = patch ? unitOf(field, next) : chosenUnit;
  const refusal = patch && whyNot(patch);
  const offRefusal = off && draft[field] !== null ? whyNot(off) : null;
  const amount = patch && unit === 'money' && text.includes('%') && ruleValue(field, next, currency);
  const explanation = explainRule(field, next, account);

  return (
    <>
      {field === 'dailyLossLimit' && (
        <ChoiceBar<NumberUnit>
          label={RULES.dailyLossBasis.label}
          value={unit}
          options={choicesFor('dailyLossBasis').map(({ value, label }) => ({
            value: UNIT_OF_BASIS[value],
            label,
          }))}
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
        suffix={amount ? `= ${amount}` : unitSuffix(unit, currency)}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          clearFailure();
        }}
        onSubmitEditing={() => void submit(patch, true)}
        error={problem ?? failure ?? refusal}
        hint={amount ? `${t`That share of the start balance.`} ${explanation}` : explanation}
      />
      {patch && !refusal && (
        <EffectsView isBrief account={account} effects={estimateEffects(account, next)} />
      )}
      <Button
        label={t`Save`}
        loading={isSaving}
        disabled={!patch || refusal !== null}
        onPress={() => submit(patch, true)}
      />
      {off && draft[field] !== null && (
        <Button
          label={t`Turn this rule off`}
          variant="secondary"
          disabled={isSaving || offRefusal !== null}
          onPress={() => submit(off)}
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
        onPress={() => submit(patch)}
      />
    </>
  );
}
