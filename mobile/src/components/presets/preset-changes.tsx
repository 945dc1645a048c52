import { t } from '@lingui/core/macro';
import { RULES, type RuleSet } from '@risk-guardian/core/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { ChangeLine } from '@/components/rules/effects-view';
import { Card, Text } from '@/components/ui';
import { ruleChanges } from '@/lib/rules/describe';

export function PresetChanges({ account, next }: { account: KnownAccount; next: RuleSet }): ReactElement {
  const changes = ruleChanges(account.rules, next, account.currency).filter(
    ({ field }) => field !== 'sessionTimezone',
  );
  return (
    <Card label={t`What will change`}>
      <View className="gap-2">
        {changes.map(({ field, from, to }) => (
          <ChangeLine key={field} label={RULES[field].label} from={from} to={to} />
        ))}
        <Text variant="caption">
          {changes.length > 0 ? t`Your other rules stay as they are.` : t`Nothing: your rules already match.`}
        </Text>
      </View>
    </Card>
  );
}
