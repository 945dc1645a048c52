import { t } from '@lingui/core/macro';
import { listIfThenPlans } from '@risk-guardian/core/wire';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useRead } from '@/api';
import { useCandles, useLiveContext } from '@/api/market';
import { useIsStale, type KnownAccount } from '@/components/accounts';
import { CandlePanel } from '@/components/chart/candle-panel';
import { Button, IconButton, Text } from '@/components/ui';
import { clamp } from '@/lib/chart/geometry';
import { hasLevels } from '@/lib/trade/draft';
import { marketPrice } from '@/lib/trade/levels';
import { useChartChoices } from '@/storage/chart-choices';

import { TicketSheet } from './ticket/ticket-sheet';
import {
  clearLevels,
  closeTicket,
  noteMarket,
  openTicket,
  resetTicket,
  useTicket,
} from './ticket/ticket-state';
import { UnderTicket } from './ticket/under-ticket';
import { ChartOrPlaceholder } from './trade-chart';

function DraftStrip(): ReactElement | null {
  if (!useTicket(({ isOpen, draft }) => !isOpen && hasLevels(draft))) return null;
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

interface SymbolPanelProps {
  account: KnownAccount;
  symbol: string;
  picker: ReactNode;
}

/** One symbol's chart, its two buttons and its ticket. Give it a `key` per symbol: a draft's prices fit no other. */
export function SymbolPanel({ account, symbol, picker }: SymbolPanelProps): ReactElement {
  const isFocused = useIsFocused();
  const isStale = useIsStale(account);
  const timeframe = useChartChoices((choices) => choices.timeframe);
  const draft = useTicket((ticket) => (ticket.isOpen ? null : ticket.draft));
  const reading = useLiveContext(account, symbol, isFocused);
  const { data: context, error } = reading;
  const candles = useCandles(account.id, symbol, timeframe, isFocused);
  const height = clamp(Math.round(useWindowDimensions().height * 0.3), 180, 320);
  // Read now, so that a refusal shows its plan at once.
  useRead(listIfThenPlans, {});
  useEffect(() => {
    resetTicket(symbol);
    return closeTicket;
  }, [symbol]);
  useEffect(() => {
    noteMarket({ account, context, candles: candles.data, error });
  }, [account, context, candles.data, error]);
  // An alert can lead to another screen, and this one then stops following the account.
  useEffect(() => {
    if (!isFocused) closeTicket();
  }, [isFocused]);

  return (
    <>
      <UnderTicket>
        <CandlePanel picker={picker} context={context} isStale={isStale}>
          <ChartOrPlaceholder
            account={account}
            context={reading}
            candles={candles}
            draft={draft}
            timeframe={timeframe}
            height={height}
          />
        </CandlePanel>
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
      </UnderTicket>
      <TicketSheet accountId={account.id} symbol={symbol} />
    </>
  );
}
