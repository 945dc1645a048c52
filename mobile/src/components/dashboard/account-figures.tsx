import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Card, Money, Stat } from '@/components/ui';

export function AccountFigures({ account }: { account: KnownAccount }): ReactElement {
  const { currency } = account;
  return (
    <Card>
      <View className="flex-row gap-3">
        <Stat label={t`Equity`}>
          <Money variant="figure" testID="equity" amount={account.equity} currency={currency} />
        </Stat>
        <Stat label={t`Today’s P&L`}>
          <Money variant="figure" testID="today-pnl" pnl amount={account.todayPnl} currency={currency} />
        </Stat>
      </View>
      <View className="flex-row gap-3">
        <Stat label={t`Balance`}>
          <Money variant="strong" amount={account.balance} currency={currency} />
        </Stat>
        <Stat label={t`Open positions`}>{String(account.positions.length)}</Stat>
      </View>
    </Card>
  );
}
