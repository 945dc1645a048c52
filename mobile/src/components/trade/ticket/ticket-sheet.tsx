import { t } from '@lingui/core/macro';
import Eye from 'lucide-react-native/icons/eye';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue, type ComponentProps, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { failureMessage, useOnline } from '@/api';
import { useIsSending, useOrderInDoubt } from '@/api/orders';
import { LockoutPlans } from '@/components/coach/lockout-plans';
import { Banner, Button, Sheet, Skeleton } from '@/components/ui';
import { useServerNow } from '@/lib/server-clock';
import { useChartChoices } from '@/storage/chart-choices';

import { TradeChart } from '../trade-chart';
import { TicketFooter } from './ticket-footer';
import { TicketForm } from './ticket-form';
import { Refusal, RefusalFooter, Unsettled, UnsettledFooter } from './ticket-outcome';
import { closeTicket, useTicket } from './ticket-state';

/** What the fields and the verdict need of the window's height. Where enough is left, the chart is shown too. */
const TICKET_HEIGHT = 770;
const CHART_ROOM = { least: 120, most: 240 };

interface TicketProps {
  accountId: string;
  symbol: string;
}

/** Its parts follow the ticket's store themselves, since drawing the sheet again is slow. */
export function TicketSheet({ accountId, symbol }: TicketProps): ReactElement {
  const isOpen = useTicket((ticket) => ticket.isOpen);
  return (
    <Sheet
      tall
      title={t`${symbol} order`}
      open={isOpen}
      onClose={closeTicket}
      footer={<Foot accountId={accountId} />}
    >
      <Body accountId={accountId} />
    </Sheet>
  );
}

/** What keeps the ticket from being used, if anything does. */
function useObstacle(): ComponentProps<typeof Banner> | null {
  const isOnline = useOnline();
  const isWatchOnly = useTicket(({ market }) => market?.account.mode === 'monitor');
  const isLinkDown = useTicket(({ market }) => market?.account.isLive === false);
  if (!isOnline) {
    const message = t`These prices are stale, so no order can be checked. None is kept to be sent later.`;
    return { icon: WifiOff, title: t`The ticket is disabled while offline`, message };
  }
  if (isWatchOnly) {
    const message = t`This account is connected with its investor password, which can only watch.`;
    return { icon: Eye, title: t`The ticket is disabled in monitor mode`, message };
  }
  const message = t`The link to your broker is down. No order passes unchecked, so the ticket waits for it.`;
  return isLinkDown ? { title: t`Guard unavailable`, message } : null;
}

function useStanding(accountId: string) {
  return {
    obstacle: useObstacle(),
    canJudge: useTicket(({ market }) => market?.context !== undefined),
    refused: useTicket((ticket) => ticket.refused),
    unsettled: useOrderInDoubt(accountId),
    isSending: useIsSending(accountId),
  };
}

function Body({ accountId }: { accountId: string }): ReactElement {
  const { obstacle, canJudge, refused, unsettled, isSending } = useStanding(accountId);
  const error = useTicket(({ market }) => market?.error);
  const isLockedOut = useTicket(
    ({ market }) => market?.account.rules.armed && market.account.lockouts.length > 0,
  );
  const { top, bottom } = useSafeAreaInsets();
  const chartHeight = Math.min(useWindowDimensions().height - top - bottom - TICKET_HEIGHT, CHART_ROOM.most);
  const notice = obstacle && <Banner tone="warning" {...obstacle} />;

  if (unsettled) return <Unsettled order={unsettled} />;
  if (refused) return <Refusal {...refused} />;
  if (!canJudge) {
    return (
      notice ?? (error ? <Banner tone="warning" message={failureMessage(error)} /> : <Skeleton height={48} />)
    );
  }
  return (
    <>
      {notice ??
        (isLockedOut ? <Plans /> : chartHeight >= CHART_ROOM.least && <DraftChart height={chartHeight} />)}
      <TicketForm disabled={obstacle !== null || isSending} />
    </>
  );
}

function Plans(): ReactElement {
  const lockouts = useTicket(({ market }) => market?.account.lockouts) ?? [];
  const now = useServerNow();
  return <LockoutPlans lockouts={lockouts.filter(({ until }) => now < until)} />;
}

/** Drawn in the gaps between keystrokes. Its place is kept, so that late candles move no field under a finger. */
function DraftChart({ height }: { height: number }): ReactElement {
  const timeframe = useChartChoices((choices) => choices.timeframe);
  const { draft, market } = useDeferredValue(useTicket((ticket) => ticket.drawn));
  if (!market?.context || !market.candles?.length) return <Skeleton count={1} height={height} />;
  const { account, context, candles } = market;
  return (
    <TradeChart
      account={account}
      context={context}
      draft={draft}
      candles={candles}
      timeframe={timeframe}
      height={height}
    />
  );
}

function Foot({ accountId }: { accountId: string }): ReactElement {
  const { obstacle, canJudge, refused, unsettled, isSending } = useStanding(accountId);
  if (unsettled) return <UnsettledFooter accountId={accountId} order={unsettled} isSending={isSending} />;
  if (refused)
    return (
      <RefusalFooter accountId={accountId} refused={refused} canSend={!obstacle} isSending={isSending} />
    );
  if (!canJudge) return <Button disabled label={t`Place order`} onPress={closeTicket} />;
  return <TicketFooter accountId={accountId} disabled={obstacle !== null} isSending={isSending} />;
}
