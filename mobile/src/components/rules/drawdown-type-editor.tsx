import { t } from '@lingui/core/macro';
import { applyPatch, RULES, type RuleSet } from '@risk-guardian/core/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, ChoiceBar, Text } from '@/components/ui';
import { estimateEffects } from '@/lib/rules/effects';
import { explainRule } from '@/lib/rules/explain';
import { choicesFor } from '@/lib/rules/fields';

import { EffectsView } from './effects-view';
import { SwitchRow } from './rule-row';
import { useEditor, type EditorProps } from './use-editor';

type Drawdown = Pick<RuleSet, 'drawdownType' | 'trailOn' | 'trailStopsAtStart'>;

/** The type and how it trails are saved together, since Trailing alone can lift the floor above equity. */
export function DrawdownTypeEditor(props: EditorProps): ReactElement {
  const { account } = props;
  const { draft, isSaving, whyNot, failure, clearFailure, submit } = useEditor(props);
  const [chosen, setChosen] = useState<Drawdown>(draft);
  const { drawdownType, trailOn, trailStopsAtStart } = chosen;
  const isTrailing = drawdownType === 'trailing';
  const patch = { drawdownType, ...(isTrailing && { trailOn, trailStopsAtStart }) };
  const next = applyPatch(account.rules, patch);
  const refusal = whyNot(patch);
  const problem = refusal ?? failure;
  const choose = (change: Partial<Drawdown>): void => {
    setChosen({ ...chosen, ...change });
    clearFailure();
  };

  return (
    <>
      <ChoiceBar
        label={RULES.drawdownType.label}
        value={drawdownType}
        options={choicesFor('drawdownType')}
        onChange={(value) => choose({ drawdownType: value })}
      />
      {isTrailing ? (
        <>
          <ChoiceBar
            showsLabel
            label={RULES.trailOn.label}
            value={trailOn}
            options={choicesFor('trailOn')}
            onChange={(value) => choose({ trailOn: value })}
          />
          <Text variant="caption">
            {choicesFor('trailOn').find(({ value }) => value === trailOn)?.description}
          </Text>
          <View className="-mx-4">
            <SwitchRow
              title={RULES.trailStopsAtStart.label}
              explanation={explainRule('trailStopsAtStart', next, account)}
              value={trailStopsAtStart}
              onChange={(isOn) => choose({ trailStopsAtStart: isOn })}
            />
          </View>
        </>
      ) : (
        <Text variant="caption">{explainRule('drawdownType', next, account)}</Text>
      )}
      {problem ? (
        <Banner tone="danger" message={problem} />
      ) : (
        <EffectsView isBrief account={account} effects={estimateEffects(account, next)} />
      )}
      <Button
        label={t`Save`}
        loading={isSaving}
        disabled={refusal !== null}
        onPress={() => submit(patch, true)}
      />
    </>
  );
}
