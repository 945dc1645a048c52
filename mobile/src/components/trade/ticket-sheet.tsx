import { t } from '@lingui/core/macro';
import type { OrderContext } from '@risk-guardian/core/orders';
import type { AccountView } from '@risk-guardian/core/wire';
import Eye from 'lucide-react-native/icons/eye';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { describeError, useOnline } from '@/api';
import { useIsSending, useOrderInDoubt } from '@/api/orders';
import { Banner, Button, Sheet, Skeleton } from '@/components/ui';

import { TicketFooter } from './ticket-footer';
import { TicketForm } from './ticket-form';
import { Refusal, RefusalFooter, Unsettled, UnsettledFooter } from './ticket-outcome';
import { closeTicket, useTicket } from './ticket-state';

interface TicketSheetProps {
  account: AccountView;
  symbol: string;
  context: OrderContext | undefined;
  error: Error | null;
  /** Drawn above the fields. */
  chart: ReactNode;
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

export function TicketSheet({ account, symbol, context, error, chart }: TicketSheetProps): ReactElement {
  const accountId = account.id;
  const isOpen = useTicket((ticket) => ticket.isOpen);
  const refused = useTicket((ticket) => ticket.refused);
  const unsettled = useOrderInDoubt(accountId);
  const isSending = useIsSending(accountId);
  const obstacle = obstacleOf(account, useOnline());
  const notice = obstacle && <Banner tone="warning" {...obstacle} />;

  let body: ReactNode;
  let footer: ReactNode;
  if (unsettled) {
    body = <Unsettled order={unsettled} />;
    footer = <UnsettledFooter accountId={accountId} order={unsettled} isSending={isSending} />;
  } else if (refused) {
    body = <Refusal {...refused} />;
    footer = <RefusalFooter verdict={refused.verdict} />;
  } else if (context) {
    const disabled = obstacle !== null || isSending;
    body = (
      <>
        {notice ?? chart}
        <TicketForm context={context} disabled={disabled} />
      </>
    );
    footer = (
      <TicketFooter accountId={accountId} context={context} disabled={disabled} isSending={isSending} />
    );
  } else {
    const waiting = error ? (
      <Banner tone="warning" message={describeError(error)} />
    ) : (
      <Skeleton height={48} />
    );
    body = notice ?? waiting;
    footer = <Button disabled label={t`Place order`} onPress={closeTicket} />;
  }

  return (
    <Sheet tall title={t`${symbol} order`} open={isOpen} onClose={closeTicket} footer={footer}>
      {body}
    </Sheet>
  );
}
