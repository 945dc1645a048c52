import { plural, t } from '@lingui/core/macro';
import type { Decimal } from '@risk-guardian/core/values';
import type { JournalDay, JournalTrade, PartialClose } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SideBadge } from '@/components/trade/side-badge';
import { Icon, Money, TapTarget, Text } from '@/components/ui';
import { formatDate, formatInstant, formatMoney, formatTime } from '@/lib/format';
import { formatLots } from '@/lib/trade/levels';

import { useUnsavedNote } from './note-drafts';
import { tradePrice } from './trade-prices';

export function DayHeading({ day, currency }: { day: JournalDay; currency: string }): ReactElement {
  const date = formatDate(day.date);
  return (
    <View className="flex-row items-baseline gap-3 px-1 pt-3 pb-2">
      <Text variant="label" role="heading" className="flex-1">
        {day.trades === 0 ? date : `${date} · ${plural(day.trades, { one: '# trade', other: '# trades' })}`}
      </Text>
      <Money pnl amount={day.net} currency={currency} variant="small" className="font-semibold" />
    </View>
  );
}

interface ClosedTradeProps {
  accountId: string;
  currency: string;
  trade: JournalTrade;
  /** Under a day's heading it shows that day's part of its net. Elsewhere it shows all of it, and its date. */
  isUnderDay: boolean;
}

export function ClosedTrade({ accountId, currency, trade, isUnderDay }: ClosedTradeProps): ReactElement {
  const hasDraft = useUnsavedNote(accountId, trade.id) !== undefined;
  const remarks = [...trade.tags, trade.note.trim()].filter(Boolean).join(' · ');
  const at = trade.closeAt ?? trade.openAt;
  const dayNet = isUnderDay ? trade.dayNet : undefined;
  const total = formatMoney(trade.net, currency, { signed: true });
  const tone = hasDraft ? 'warning' : 'muted';
  return (
    <EntryCard
      tradeId={trade.id}
      symbol={trade.symbol}
      side={trade.side}
      net={dayNet ?? trade.net}
      currency={currency}
      execution={`${formatLots(trade.volume)} @ ${tradePrice(trade, trade.openPrice)} → ${tradePrice(trade, trade.closePrice) ?? '–'}`}
      when={isUnderDay ? formatTime(at) : formatInstant(at, 'd MMM yyyy')}
    >
      {dayNet !== undefined && <Text variant="caption">{t`${total} with its earlier partial closes`}</Text>}
      {(hasDraft || remarks !== '') && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={NotebookPen} tone={tone} size={13} />
          <Text variant="caption" tone={tone} numberOfLines={1} className="flex-1">
            {hasDraft ? t`Note not saved yet` : remarks}
          </Text>
        </View>
      )}
    </EntryCard>
  );
}

export function PartlyClosedTrade({
  close,
  currency,
}: {
  close: PartialClose;
  currency: string;
}): ReactElement {
  const { tradeId, symbol, side, net, price } = close;
  const volume = formatLots(close.volume);
  return (
    <EntryCard
      {...{ tradeId, symbol, side, net, currency }}
      execution={t`Partial close, ${volume} @ ${price}`}
      when={formatTime(close.at)}
    />
  );
}

interface EntryCardProps extends Pick<PartialClose, 'tradeId' | 'symbol' | 'side'> {
  net: Decimal;
  currency: string;
  execution: string;
  when: string;
  children?: ReactNode;
}

function EntryCard({
  tradeId,
  symbol,
  side,
  net,
  currency,
  execution,
  when,
  children,
}: EntryCardProps): ReactElement {
  return (
    <TapTarget
      role="button"
      onPress={() => router.push({ pathname: '/journal/[tradeId]', params: { tradeId } })}
      className="mb-2 gap-1 rounded-card bg-surface px-4 py-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="strong" numberOfLines={1} className="shrink">
          {symbol}
        </Text>
        <SideBadge side={side} />
        <Money pnl amount={net} currency={currency} variant="strong" className="grow text-right" />
      </View>
      <View className="flex-row gap-2">
        <Text variant="caption" className="flex-1 tabular-nums">
          {execution}
        </Text>
        <Text variant="caption" className="tabular-nums">
          {when}
        </Text>
      </View>
      {children}
    </TapTarget>
  );
}
