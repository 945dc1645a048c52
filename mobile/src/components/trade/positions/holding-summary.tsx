import { t } from '@lingui/core/macro';
import type { PendingOrder, Position } from '@risk-guardian/core/market';
import { HOUR_MS } from '@risk-guardian/core/values';
import { listSymbols } from '@risk-guardian/core/wire';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEntitled, useRead } from '@/api';
import { Icon, Money, Text } from '@/components/ui';
import { formatLots, formatPrice } from '@/lib/trade/levels';

import { SideBadge } from '../side-badge';

interface SummaryProps {
  held: Position | PendingOrder;
  digits: number | undefined;
  currency: string;
  /** Without the link, the last price and result that we saw are history. */
  isLive: boolean;
  /** Shows that a tap leads to its chart. */
  hasChart?: boolean;
}

/** Which position or order this is, and how it stands. */
export function HoldingSummary({ held, digits, currency, isLive, hasChart }: SummaryProps): ReactElement {
  const isPosition = 'openPrice' in held;
  const prices = isPosition ? [held.openPrice, ...(isLive ? [held.currentPrice] : [])] : [held.price];
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong">{held.symbol}</Text>
          <SideBadge side={held.side} type={isPosition ? 'market' : held.type} />
          {hasChart && <Icon icon={ChartCandlestick} tone="accent" size={16} />}
        </View>
        {isPosition && (
          <Money pnl variant="figure" amount={isLive ? held.profit : null} currency={currency} />
        )}
      </View>
      <Text variant="small" tone="muted" className="tabular-nums">
        {`${formatLots(held.volume)} @ ${prices.map((price) => formatPrice(price, digits)).join(' → ')}`}
      </Text>
    </View>
  );
}

type LevelsProps = Pick<SummaryProps, 'held' | 'digits'> & { stopNote?: string };

export function HoldingLevels({ held, digits, stopNote }: LevelsProps): ReactElement {
  const [stop, target] = [held.sl, held.tp].map((level) => level && formatPrice(level, digits));
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Text variant="small" tone={stop ? 'muted' : 'warning'} className="tabular-nums">
        {stop ? [t`SL ${stop}`, stopNote].filter(Boolean).join(' · ') : t`No stop-loss`}
      </Text>
      {target && <Text variant="small" tone="muted" className="tabular-nums">{t`TP ${target}`}</Text>}
    </View>
  );
}

/** How many decimals a symbol's prices have, once that is known. */
export function useDigits(accountId: string, symbol: string | undefined): number | undefined {
  const symbols = useRead(
    listSymbols,
    { params: { accountId } },
    { enabled: useEntitled(), staleTime: HOUR_MS },
  ).data?.symbols;
  return symbols?.find(({ name }) => name === symbol)?.digits;
}
