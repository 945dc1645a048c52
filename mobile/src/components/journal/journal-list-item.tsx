import { plural, t } from '@lingui/core/macro';
import type { JournalDay, JournalTrade } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SideBadge } from '@/components/trade';
import { Icon, Money, TapTarget, Text } from '@/components/ui';
import { formatDate, formatTime } from '@/lib/format';
import { formatLots } from '@/lib/trade/levels';

import { useUnsavedNote } from './note-drafts';
import { tradePrice } from './trade-prices';

export function DayHeading({ day, currency }: { day: JournalDay; currency: string }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-3 px-1 pt-3 pb-2">
      <Text variant="label" role="heading" className="flex-1">
        {`${formatDate(day.date)} · ${plural(day.trades, { one: '# trade', other: '# trades' })}`}
      </Text>
      <Money pnl amount={day.net} currency={currency} variant="small" className="font-semibold" />
    </View>
  );
}

interface JournalListItemProps {
  accountId: string;
  currency: string;
  trade: JournalTrade;
}

export function JournalListItem({ accountId, currency, trade }: JournalListItemProps): ReactElement {
  const hasDraft = useUnsavedNote(accountId, trade.id) !== undefined;
  const remarks = [...trade.tags, trade.note.trim()].filter(Boolean).join(' · ');
  return (
    <View className="pb-2">
      <TapTarget
        role="button"
        onPress={() => router.push({ pathname: '/journal/[tradeId]', params: { tradeId: trade.id } })}
        className="gap-1 rounded-card bg-surface px-4 py-3 active:opacity-70"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="shrink">
            {trade.symbol}
          </Text>
          <SideBadge side={trade.side} />
          <Money pnl amount={trade.net} currency={currency} variant="strong" className="grow text-right" />
        </View>
        <View className="flex-row gap-2">
          <Text variant="caption" className="flex-1 tabular-nums">
            {`${formatLots(trade.volume)} @ ${tradePrice(trade, 'openPrice')} → ${tradePrice(trade, 'closePrice') ?? '–'}`}
          </Text>
          <Text variant="caption" className="tabular-nums">
            {formatTime(trade.closeAt ?? trade.openAt)}
          </Text>
        </View>
        {(hasDraft || remarks !== '') && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={NotebookPen} tone={hasDraft ? 'warning' : 'muted'} size={13} />
            <Text
              variant="caption"
              tone={hasDraft ? 'warning' : 'muted'}
              numberOfLines={1}
              className="flex-1"
            >
              {hasDraft ? t`Note not saved yet` : remarks}
            </Text>
          </View>
        )}
      </TapTarget>
    </View>
  );
}
