import { t } from '@lingui/core/macro';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { Row } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { ruleChanges } from '@/lib/rules/describe';
import { rulesWithPreset } from '@/lib/rules/preset-fit';

import { openPresets } from './open-presets';
import { usePresetInForce } from './use-catalogue';

/** Which preset the rules came from, and the way to another. */
export function PresetRow({ account }: { account: KnownAccount }): ReactElement {
  const { rules, currency } = account;
  const choice = usePresetInForce(rules);
  const details = choice && [
    choice.phase.name,
    formatMoney(choice.size, currency, { whole: true }),
    ...(ruleChanges(rules, rulesWithPreset(rules, choice), currency).length > 0 ? [t`with differences`] : []),
  ];
  return (
    <Row
      icon={Building}
      tone={rules.presetId ? undefined : 'accent'}
      title={
        choice
          ? `${choice.firm.name} ${choice.programme.name}`
          : rules.presetId
            ? t`Your preset`
            : t`Pick a preset`
      }
      subtitle={rules.presetId ? details?.join(' · ') : t`Fills in your firm’s rules in one tap.`}
      onPress={() => openPresets(account, choice?.firm.id)}
    />
  );
}
