import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsStale, type KnownAccount } from '@/components/accounts';
import { Card, Detail, Money, Stat, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { stoplessNote } from '@/lib/trade/stopless';

export function AccountFigures({ account }: { account: KnownAccount }): ReactElement {
  const { currency, positions, orders, equityAtStops } = account;
  const isStale = useIsStale(account);
  const figure = { variant: 'figure', currency, ...(isStale && { tone: 'muted' as const }) } as const;
  const stopless = stoplessNote(account);
  return (
    <Card>
      <View className="flex-row gap-3">
        <Stat label={isStale ? t`Equity, last known` : t`Equity`}>
          <Money {...figure} testID="equity" amount={account.equity} />
        </Stat>
        <Stat label={t`Today’s P&L`}>
          <Money {...figure} testID="today-pnl" pnl amount={account.todayPnl} />
        </Stat>
      </View>
      {positions.length + orders.length > 0 && equityAtStops !== null && (
        <View className="gap-1.5 border-t border-separator pt-3">
          <Detail label={t`Open positions`}>{String(positions.length)}</Detail>
          <Detail label={t`Equity if every stop is hit`}>
            {stopless ? t`Not known` : formatMoney(equityAtStops, currency)}
          </Detail>
          {stopless && (
            <Text variant="caption" tone="warning">
              {stopless}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
