import { t } from '@lingui/core/macro';
import type { RuleSet } from '@risk-guardian/core/rules';
import { big, type Decimal } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Money, Text } from '@/components/ui';

interface PayoutCardProps {
  amount: Decimal;
  afterPayout: RuleSet['afterPayout'];
  currency: string;
}

export function PayoutCard({ amount, afterPayout, currency }: PayoutCardProps): ReactElement {
  const effect = {
    floorStays: t`The floor stays where it is, so a payout uses up room.`,
    floorToStart: t`After a payout the floor is at least the start balance.`,
    trailRestarts: t`After a payout the floor trails from the balance left.`,
  }[afterPayout];
  const meaning = big(amount).isZero()
    ? t`No closed profit can be taken out yet.`
    : t`The most you can take out with equity staying above the auto-protect line.`;
  return (
    <Card label={t`Safe to pay out`}>
      <View className="-mt-1.5 gap-0.5">
        <Money variant="figure" testID="safe-payout" amount={amount} currency={currency} />
        <Text variant="caption">{`${meaning} ${effect} ${t`Your firm’s payout terms still apply.`}`}</Text>
      </View>
    </Card>
  );
}
