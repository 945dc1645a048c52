import { t } from '@lingui/core/macro';
import { getTrade, type JournalTrade } from '@risk-guardian/core/wire';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRead } from '@/api';
import { WithAccount } from '@/components/accounts';
import { SideBadge } from '@/components/trade/side-badge';
import { Card, Detail, LoadFailure, Money, Screen, Skeleton, Text } from '@/components/ui';
import { formatDate, formatDuration, formatInstant, formatMoney } from '@/lib/format';
import { formatLots } from '@/lib/trade/levels';

import { listedTrade } from './journal-pages';
import { NotesCard } from './notes-card';
import { tradePrice } from './trade-prices';

const WHEN = 'd MMM yyyy, HH:mm';

export function JournalTradeScreen(): ReactElement {
  const { tradeId } = useLocalSearchParams<{ tradeId: string }>();
  return (
    <Screen back reads={[getTrade]}>
      <WithAccount>
        {({ id, currency }) => <Entry accountId={id} currency={currency} tradeId={tradeId} />}
      </WithAccount>
    </Screen>
  );
}

function Entry({
  accountId,
  tradeId,
  currency,
}: Record<'accountId' | 'tradeId' | 'currency', string>): ReactElement {
  const { data, error, refetch } = useRead(
    getTrade,
    { params: { accountId, tradeId } },
    { persist: false, staleTime: 0 },
  );
  const trade = data?.trade ?? listedTrade(accountId, tradeId);
  if (!trade) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton height={160} />;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text variant="title" role="heading" className="shrink">
          {trade.symbol}
        </Text>
        <SideBadge side={trade.side} />
      </View>
      <Card label={trade.closeAt === null ? t`Closed so far, net` : t`Net P&L`} className="gap-2">
        <Money pnl variant="hero" amount={trade.net} currency={currency} />
        <Detail label={t`Gross`}>{formatMoney(trade.profit, currency)}</Detail>
        <Detail label={t`Commission`}>{formatMoney(trade.commission, currency)}</Detail>
        <Detail label={t`Swap`}>{formatMoney(trade.swap, currency)}</Detail>
      </Card>
      <Execution trade={trade} />
      <Closes trade={trade} currency={currency} />
      <NotesCard accountId={accountId} trade={trade} />
    </>
  );
}

function Execution({ trade }: { trade: JournalTrade }): ReactElement {
  const { openAt, closeAt } = trade;
  const volume = formatLots(trade.volume);
  return (
    <Card label={t`Execution`} className="gap-2">
      <Detail label={t`Size`}>{t`${volume} lots`}</Detail>
      <Detail
        label={t`Opened`}
      >{`${tradePrice(trade, trade.openPrice)} · ${formatInstant(openAt, WHEN)}`}</Detail>
      {closeAt !== null && (
        <>
          <Detail
            label={t`Closed`}
          >{`${tradePrice(trade, trade.closePrice)} · ${formatInstant(closeAt, WHEN)}`}</Detail>
          <Detail label={t`Held for`}>{formatDuration(closeAt - openAt)}</Detail>
        </>
      )}
      <Detail label={t`Stop-loss`}>{tradePrice(trade, trade.sl) ?? t`None`}</Detail>
      <Detail label={t`Take-profit`}>{tradePrice(trade, trade.tp) ?? t`None`}</Detail>
      <Detail label={t`Ticket`}>{trade.ticket}</Detail>
    </Card>
  );
}

/** Each close counts on its own day, so a trade closed in parts lists them. */
function Closes({ trade, currency }: { trade: JournalTrade; currency: string }): ReactElement | null {
  if (trade.closes.length < (trade.closeAt === null ? 1 : 2)) return null;
  return (
    <Card label={t`Closes`} className="gap-2">
      {trade.closes.map(({ date, volume, price, net }, index) => (
        <Detail
          key={index}
          label={`${formatDate(date, 'EEE d MMM')} · ${formatLots(volume)} @ ${tradePrice(trade, price)}`}
        >
          <Money pnl variant="small" amount={net} currency={currency} className="font-medium" />
        </Detail>
      ))}
    </Card>
  );
}
