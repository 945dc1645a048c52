import { t } from '@lingui/core/macro';
import { applyPatch, keepingSessionHours, RULE_LABELS } from '@risk-guardian/core/rules';
import { presetFor, type PresetChoice } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Card, Money, Stat, Text } from '@/components/ui';
import { zoneLabel } from '@/lib/format';
import { limitsUnder } from '@/lib/rules/describe';
import { presetChanges } from '@/lib/rules/preset-fit';

export function PresetChanges({
  choice,
  account,
}: {
  choice: PresetChoice;
  account: KnownAccount;
}): ReactElement {
  const preset = presetFor(choice);
  const changes = presetChanges(preset, account);
  const { dailyLoss, drawdown } = limitsUnder(applyPatch(account.rules, preset.values), account);
  const { sessionTimezone } = keepingSessionHours(account.rules, preset.values);
  const sessionZone = sessionTimezone && zoneLabel(sessionTimezone);
  return (
    <Card label={t`What will change`}>
      <View className="flex-row gap-3">
        <Stat label={t`Daily loss limit`}>
          <Money variant="figure" amount={dailyLoss && dailyLoss.amount} currency={account.currency} />
        </Stat>
        <Stat label={t`Maximum drawdown`}>
          <Money variant="figure" amount={drawdown && drawdown.amount} currency={account.currency} />
        </Stat>
      </View>
      <View className="gap-2 border-t border-separator pt-3">
        {changes.map(({ field, from, to }) => (
          <View key={field} className="flex-row gap-3">
            <Text variant="small" tone="muted" className="max-w-[55%]">
              {RULE_LABELS[field]}
            </Text>
            <Text variant="small" tone="muted" className="flex-1 text-right tabular-nums">
              {`${from} → `}
              <Text variant="small" className="font-semibold">
                {to}
              </Text>
            </Text>
          </View>
        ))}
        {sessionZone && (
          <Text variant="caption">{t`Your trading sessions keep their hours, in ${sessionZone} time.`}</Text>
        )}
        <Text variant="caption">
          {changes.length > 0 ? t`Your other rules stay as they are.` : t`Nothing: your rules already match.`}
        </Text>
      </View>
    </Card>
  );
}
