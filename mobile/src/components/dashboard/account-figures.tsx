import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Card, Detail, Money, Stat, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';

export function AccountFigures({ account }: { account: KnownAccount }): ReactElement {
  const { currency, positions, orders, equityAtStops } = account;
  const stopless = [...positions, ...orders].filter(({ sl }) => sl === null).length;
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
      {positions.length + orders.length > 0 && equityAtStops !== null && (
        <View className="gap-1.5 border-t border-separator pt-3">
          <Detail label={t`Open positions`}>{String(positions.length)}</Detail>
          <Detail label={t`Equity if every stop is hit`}>
            {stopless > 0 ? t`Not known` : formatMoney(equityAtStops, currency)}
          </Detail>
          {stopless > 0 && (
            <Text variant="caption" tone="warning">
              {plural(stopless, {
                one: '# trade has no stop, so its loss has no limit.',
                other: '# trades have no stop, so their loss has no limit.',
              })}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
