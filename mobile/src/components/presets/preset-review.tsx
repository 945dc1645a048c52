import { t } from '@lingui/core/macro';
import { ruleLabels, type RulePatch } from '@risk-guardian/core/rules';
import { presetFor, previewRules, type PresetChoice } from '@risk-guardian/core/wire';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOnline, useRead } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { EffectsView } from '@/components/rules/effects-view';
import { useRuleEditing } from '@/components/rules/use-rule-editing';
import { Banner, Button, Card, confirm, Money, Stat } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { limitsUnder } from '@/lib/rules/describe';
import { estimateEffects } from '@/lib/rules/effects';
import { presetDoubts, rulesWithPreset } from '@/lib/rules/preset-fit';

import { PresetChanges } from './preset-changes';
import { PresetDuties } from './preset-duties';
import { PresetNotes } from './preset-notes';
import { UnknownReset } from './unknown-reset';

interface PresetReviewProps {
  account: KnownAccount;
  choice: PresetChoice;
  /** For the preset in force, brought up to date: the trader's own values that stay. */
  kept?: RulePatch;
  /** Where the rules change little, that is the news. */
  leadsWithChanges?: boolean;
  applyLabel: string;
  onApplied: () => void;
  /** Other ways on, shown under the Apply button. */
  children?: ReactNode;
}

/** All that a preset would do, and only then the button that applies it. */
export function PresetReview({
  account,
  choice,
  kept,
  leadsWithChanges,
  applyLabel,
  onApplied,
  children,
}: PresetReviewProps): ReactElement {
  const { rules, currency } = account;
  const isOnline = useOnline();
  const { isSaving, restriction, loosened, save } = useRuleEditing(account);
  const [failure, setFailure] = useState<string | null>(null);
  const { id: presetId, values } = presetFor(choice);
  const edit = { presetId, ...kept };
  const next = rulesWithPreset(rules, choice, kept);
  const doubts = kept ? [] : presetDoubts(choice, account);

  const looser = ruleLabels(loosened({ ...values, ...kept })).join(', ');
  const lockRefusal =
    restriction && looser ? `${restriction} ${t`This preset would loosen: ${looser}.`}` : null;
  const refusal = isOnline ? lockRefusal : t`Applying a preset needs a connection.`;
  const problem = refusal ?? failure;
  const preview = useRead(
    previewRules,
    { params: { accountId: account.id }, body: edit },
    { persist: false, staleTime: 0, enabled: refusal === null },
  );
  const effects = preview.data ?? estimateEffects(account, next);
  const limits = effects.figures?.after.limits ?? limitsUnder(next, account);

  const apply = async (): Promise<void> => {
    const question = {
      title: t`Is this the right preset?`,
      message: doubts.join(' '),
      confirmLabel: t`Apply anyway`,
    };
    if (doubts.length > 0 && !(await confirm(question))) return;
    const { firm, programme, phase, size } = choice;
    const summary = `${firm.name} ${programme.name}, ${phase.name}, ${formatMoney(size, currency, { whole: true })}`;
    const outcome = await save(edit, { summary, isOnScreen: true });
    if (outcome.isSaved) onApplied();
    else setFailure(outcome.problem);
  };

  const changes = <PresetChanges account={account} next={next} />;
  return (
    <>
      {doubts.map((doubt) => (
        <Banner key={doubt} tone="warning" message={doubt} />
      ))}
      <UnknownReset firm={choice.firm} rules={rules} />
      {leadsWithChanges && changes}
      <Card>
        <View className="flex-row gap-3">
          <Stat label={t`Daily loss limit`}>
            <Money
              variant="figure"
              amount={limits.dailyLoss && limits.dailyLoss.amount}
              currency={currency}
            />
          </Stat>
          <Stat label={t`Maximum drawdown`}>
            <Money variant="figure" amount={next.maxDrawdown} currency={currency} />
          </Stat>
        </View>
        <EffectsView account={account} effects={effects} />
      </Card>
      <PresetDuties account={account} choice={choice} next={next} limits={limits} />
      {problem && <Banner tone={refusal ? 'warning' : 'danger'} message={problem} />}
      <Button label={applyLabel} loading={isSaving} disabled={refusal !== null} onPress={apply} />
      {children}
      {!leadsWithChanges && changes}
      <PresetNotes {...choice} />
    </>
  );
}
