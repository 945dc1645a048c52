import { t } from '@lingui/core/macro';
import type { OrderContext } from '@risk-guardian/core/orders';
import type { AccountView } from '@risk-guardian/core/wire';
import Eye from 'lucide-react-native/icons/eye';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue, type ComponentProps, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError, useAccount, useOnline } from '@/api';
import { useCandles, useLiveContext } from '@/api/market';
import { useIsSending, useOrderInDoubt } from '@/api/orders';
import { Banner, Button, Sheet, Skeleton } from '@/components/ui';
import { useChartChoices } from '@/storage/chart-choices';

import { TicketFooter } from './ticket-footer';
import { TicketForm } from './ticket-form';
import { Refusal, RefusalFooter, Unsettled, UnsettledFooter } from './ticket-outcome';
import { closeTicket, useTicket } from './ticket-state';
import { DeskChart } from './desk-chart';

/** What the fields and the verdict need of the window's height. Where enough is left, the chart is shown too. */
const TICKET_HEIGHT = 720;
const CHART_ROOM = { least: 120, most: 240 };

interface TicketProps {
  accountId: string;
  symbol: string;
}

/** Its two parts follow prices themselves, since drawing the sheet again on each one is slow. */
export function TicketSheet({ accountId, symbol }: TicketProps): ReactElement {
  const isOpen = useTicket((ticket) => ticket.isOpen);
  return (
    <Sheet
      tall
      title={t`${symbol} order`}
      open={isOpen}
      onClose={closeTicket}
      footer={<Foot accountId={accountId} symbol={symbol} />}
    >
      <Body accountId={accountId} symbol={symbol} />
    </Sheet>
  );
}

function obstacleOf({ mode, isLive }: AccountView, isOnline: boolean): ComponentProps<typeof Banner> | null {
  if (!isOnline) {
    const message = t`These prices are stale, so no order can be checked. None is kept to be sent later.`;
    return { icon: WifiOff, title: t`The ticket is disabled while offline`, message };
  }
  if (mode === 'monitor') {
    const message = t`This account is connected with its investor password, which can only watch.`;
    return { icon: Eye, title: t`The ticket is disabled in monitor mode`, message };
  }
  const message = t`The link to your broker is down. No order passes unchecked, so the ticket waits for it.`;
  return isLive ? null : { title: t`Guard unavailable`, message };
}

/** The screen under the ticket does the reading. New prices are drawn in the gaps between keystrokes. */
function useTicketView({ accountId, symbol }: TicketProps) {
  const account = useAccount();
  const { data, error } = useLiveContext(account, symbol, false);
  const isOnline = useOnline();
  return {
    account: useDeferredValue(account),
    context: useDeferredValue(data),
    error,
    obstacle: account ? obstacleOf(account, isOnline) : null,
    refused: useTicket((ticket) => ticket.refused),
    unsettled: useOrderInDoubt(accountId),
    isSending: useIsSending(accountId),
  };
}

function Body(props: TicketProps): ReactElement {
  const { account, context, error, obstacle, refused, unsettled, isSending } = useTicketView(props);
  const { top, bottom } = useSafeAreaInsets();
  const chartHeight = Math.min(useWindowDimensions().height - top - bottom - TICKET_HEIGHT, CHART_ROOM.most);
  const notice = obstacle && <Banner tone="warning" {...obstacle} />;

  if (unsettled) return <Unsettled order={unsettled} />;
  if (refused) return <Refusal {...refused} context={context} />;
  if (!account || !context) {
    return (
      notice ?? (error ? <Banner tone="warning" message={describeError(error)} /> : <Skeleton height={48} />)
    );
  }
  return (
    <>
      {notice ??
        (chartHeight >= CHART_ROOM.least && (
          <DraftChart account={account} context={context} height={chartHeight} />
        ))}
      <TicketForm context={context} disabled={obstacle !== null || isSending} />
    </>
  );
}

function DraftChart(props: {
  account: AccountView;
  context: OrderContext;
  height: number;
}): ReactElement | null {
  const timeframe = useChartChoices((choices) => choices.timeframe);
  const candles = useDeferredValue(
    useCandles(props.account.id, props.context.symbol.name, timeframe, false).data,
  );
  const draft = useDeferredValue(useTicket((ticket) => ticket.draft));
  return candles?.length ? (
    <DeskChart {...props} draft={draft} candles={candles} timeframe={timeframe} />
  ) : null;
}

function Foot(props: TicketProps): ReactElement {
  const { accountId } = props;
  const { context, obstacle, refused, unsettled, isSending } = useTicketView(props);
  if (unsettled) return <UnsettledFooter accountId={accountId} order={unsettled} isSending={isSending} />;
  if (refused) return <RefusalFooter verdict={refused.verdict} />;
  if (!context) return <Button disabled label={t`Place order`} onPress={closeTicket} />;
  return (
    <TicketFooter
      accountId={accountId}
      context={context}
      disabled={obstacle !== null}
      isSending={isSending}
    />
  );
}
