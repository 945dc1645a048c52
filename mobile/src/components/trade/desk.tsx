import { t } from '@lingui/core/macro';
import type { OrderContext } from '@risk-guardian/core/orders';
import { listIfThenPlans, type AccountView } from '@risk-guardian/core/wire';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useRead } from '@/api';
import { useCandles, useLiveContext } from '@/api/market';
import type { KnownAccount } from '@/components/accounts';
import { CandleChart, type Series } from '@/components/chart/candle-chart';
import { ChartCard, ChartStandIn } from '@/components/chart/chart-card';
import { Button, IconButton, Text } from '@/components/ui';
import { clamp } from '@/lib/chart/geometry';
import { priceLines } from '@/lib/chart/lines';
import { hasLevels, readDraft } from '@/lib/trade/draft';
import { useChartChoices } from '@/storage/chart-choices';

import { GuardLine } from './guard-line';
import { marketPrice } from './ticket-form';
import { TicketSheet } from './ticket-sheet';
import { clearLevels, openTicket, resetTicket, useTicket } from './ticket-state';

/** What the ticket needs of the window's height. Where enough is left, it shows the chart too. */
const TICKET_HEIGHT = 700;
const SMALLEST_TICKET_CHART = 120;

interface TradeChartProps extends Series {
  account: AccountView;
  context: OrderContext;
  height: number;
}

function TradeChart({ account, context, ...chart }: TradeChartProps): ReactElement {
  // The lines follow a keystroke once the ticket has answered it.
  const draft = useDeferredValue(useTicket((ticket) => ticket.draft));
  const lines = priceLines(account, hasLevels(draft) ? readDraft(draft, context) : null, context);
  return <CandleChart {...chart} symbol={context.symbol} lines={lines} />;
}

function DraftStrip(): ReactElement | null {
  if (!useTicket(({ draft }) => hasLevels(draft))) return null;
  return (
    <View className="flex-row items-center gap-1 rounded-card bg-accent-wash pl-4">
      <Text variant="small" className="flex-1 py-2">{t`Draft order, not sent`}</Text>
      <Button small variant="ghost" label={t`Resume`} onPress={() => openTicket()} />
      <IconButton
        icon={X}
        label={t`Discard the draft`}
        tone="muted"
        className="bg-transparent"
        onPress={clearLevels}
      />
    </View>
  );
}

interface DeskProps {
  account: KnownAccount;
  symbol: string;
  picker: ReactNode;
}

/** One symbol's chart, its two buttons and its ticket. Give it a `key` per symbol: a draft's prices fit no other. */
export function Desk({ account, symbol, picker }: DeskProps): ReactElement {
  const isFocused = useIsFocused();
  const timeframe = useChartChoices((choices) => choices.timeframe);
  const isTicketOpen = useTicket((ticket) => ticket.isOpen);
  const { data: context, error, refetch } = useLiveContext(account, symbol, isFocused);
  const candles = useCandles(account.id, symbol, timeframe, isFocused);
  // Read now, so that a refusal shows its plan at once.
  useRead(listIfThenPlans, {});
  useEffect(() => resetTicket, []);

  const windowHeight = useWindowDimensions().height;
  const cardChartHeight = clamp(Math.round(windowHeight * 0.3), 180, 320);
  const ticketChartHeight = Math.min(windowHeight - TICKET_HEIGHT, cardChartHeight);
  const chart = (height: number): ReactElement | null =>
    context && candles.data?.length ? (
      <TradeChart
        key={timeframe}
        account={account}
        context={context}
        candles={candles.data}
        timeframe={timeframe}
        height={height}
      />
    ) : null;

  return (
    <>
      <ChartCard picker={picker} context={context} timeframe={timeframe}>
        {/* Under the open ticket nobody sees the chart, and drawing it would slow typing. */}
        {isTicketOpen ? (
          <View style={{ height: cardChartHeight }} />
        ) : (
          (chart(cardChartHeight) ?? (
            <ChartStandIn
              height={cardChartHeight}
              isLoading={!context || !candles.data}
              error={candles.error ?? error}
              onRetry={() => {
                refetch();
                candles.refetch();
              }}
            />
          ))
        )}
      </ChartCard>
      <View className="flex-row gap-3">
        <Button
          className="flex-1 px-2"
          variant="dangerSoft"
          label={`${t`Sell`} ${marketPrice('sell', context)}`}
          onPress={() => openTicket('sell')}
        />
        <Button
          className="flex-1 px-2"
          variant="successSoft"
          label={`${t`Buy`} ${marketPrice('buy', context)}`}
          onPress={() => openTicket('buy')}
        />
      </View>
      <DraftStrip />
      <GuardLine isArmed={account.rules.armed} left={account.remainingDD} currency={account.currency} />
      <TicketSheet
        account={account}
        symbol={symbol}
        context={context}
        error={error}
        chart={ticketChartHeight >= SMALLEST_TICKET_CHART && chart(ticketChartHeight)}
      />
    </>
  );
}
