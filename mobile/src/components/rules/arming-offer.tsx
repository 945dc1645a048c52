import { t } from '@lingui/core/macro';
import { RULES, type RulePatch, type RuleSet } from '@risk-guardian/core/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Button, Text } from '@/components/ui';
import { explainRule } from '@/lib/rules/explain';

import { askInSheet } from './rule-edit-host';
import { SwitchRow } from './rule-row';

/** What every preset switches on. */
const SAFEGUARDS = ['requireSL', 'protectiveStops', 'keepBuffer'] as const;
type Safeguard = (typeof SAFEGUARDS)[number];

interface OfferProps {
  account: KnownAccount;
  offered: Safeguard[];
  onArm: (patch: RulePatch) => void;
}

function Offer({ account, offered, onArm }: OfferProps): ReactElement {
  const [chosen, setChosen] = useState(offered);
  return (
    <>
      <Text tone="muted">{t`Limits alone cannot stop a position that falls during an outage. Every preset adds these too.`}</Text>
      <View className="-mx-4">
        {offered.map((field) => (
          <SwitchRow
            key={field}
            title={RULES[field].label}
            explanation={explainRule(field, account.rules, account)}
            value={chosen.includes(field)}
            onChange={(isOn) =>
              setChosen(offered.filter((one) => (one === field ? isOn : chosen.includes(one))))
            }
          />
        ))}
      </View>
      <Button
        label={t`Arm the guard`}
        onPress={() => onArm(Object.fromEntries(chosen.map((field) => [field, true])))}
      />
    </>
  );
}

/** Before hand-set rules are armed, offers the safeguards that they lack. Null if the trader backs out of arming. */
export async function offerSafeguards(account: KnownAccount, rules: RuleSet): Promise<RulePatch | null> {
  const offered = rules.presetId === null ? SAFEGUARDS.filter((field) => !rules[field]) : [];
  if (offered.length === 0) return {};
  return askInSheet<RulePatch>(t`Arm with these too?`, (answer) => (
    <Offer account={account} offered={offered} onArm={answer} />
  ));
}
