import { t } from '@lingui/core/macro';
import type { PresetChoice } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { toastUnlessSaved, useRuleEditing } from '@/components/rules/use-rule-editing';
import { Button, confirm, goBack, Text, toast } from '@/components/ui';
import { ownValuesToKeep } from '@/lib/rules/preset-fit';

import { PresetInForceScreen } from './preset-in-force-screen';
import { PresetReview } from './preset-review';

export function PresetUpdateScreen(): ReactElement {
  return (
    <PresetInForceScreen title={t`Update your preset`}>
      {(account, choice) => <PresetUpdate account={account} choice={choice} />}
    </PresetInForceScreen>
  );
}

function PresetUpdate({ account, choice }: { account: KnownAccount; choice: PresetChoice }): ReactElement {
  const { isSaving, save } = useRuleEditing(account);
  const name = `${choice.firm.name} ${choice.programme.name}`;

  const leavePreset = async (): Promise<void> => {
    const isSure = await confirm({
      title: t`Keep your own rules?`,
      message: t`They stay as they are and are no longer compared with ${name}. Keeping the rest of the firm’s rules is then up to you.`,
      confirmLabel: t`Keep them`,
    });
    if (!isSure) return;
    const outcome = await save({ presetId: null });
    if (outcome.isSaved) goBack();
    else toastUnlessSaved(outcome);
  };

  return (
    <>
      <Text tone="muted">{t`The ${name} preset keeps more than your rules do. Whatever you have set tighter stays.`}</Text>
      <PresetReview
        account={account}
        choice={choice}
        kept={ownValuesToKeep(choice, account.rules)}
        leadsWithChanges
        applyLabel={t`Update my rules`}
        onApplied={() => {
          toast({ title: t`Your rules are up to date` });
          goBack();
        }}
      >
        <Button variant="ghost" label={t`Keep my own rules`} loading={isSaving} onPress={leavePreset} />
      </PresetReview>
    </>
  );
}
