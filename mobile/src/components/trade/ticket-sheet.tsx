import { t } from '@lingui/core/macro';
import type { OrderContext } from '@risk-guardian/core/orders';
import Eye from 'lucide-react-native/icons/eye';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';

import { describeError, useOnline } from '@/api';
import { useIsSending, useOrderInDoubt } from '@/api/orders';
import { Banner, Button, Sheet, Skeleton } from '@/components/ui';

import { TicketFooter, TicketForm } from './ticket-form';
import { Refusal, RefusalFooter, Unsettled, UnsettledFooter } from './ticket-outcome';
import { closeTicket, useTicket } from './ticket-state';

interface TicketSheetProps {
  accountId: string;
  currency: string;
  symbol: string;
  context: OrderContext | undefined;
  error: Error | null;
  /** Drawn above the fields. */
  chart: ReactNode;
}

function Obstacle({ isOnline, isMonitor }: { isOnline: boolean; isMonitor: boolean }): ReactElement | null {
  if (!isOnline) {
    const message = t`These prices are stale, and an order cannot be checked. Nothing is kept to be sent later.`;
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t`The ticket is disabled while offline`}
        message={message}
      />
    );
  }
  if (!isMonitor) return null;
  const message = t`This account is connected with its investor password, which can only watch.`;
  return (
    <Banner tone="warning" icon={Eye} title={t`The ticket is disabled in monitor mode`} message={message} />
  );
}

export function TicketSheet({
  accountId,
  currency,
  symbol,
  context,
  error,
  chart,
}: TicketSheetProps): ReactElement {
  const isOpen = useTicket((ticket) => ticket.isOpen);
  const refused = useTicket((ticket) => ticket.refused);
  const unsettled = useOrderInDoubt(accountId);
  const isSending = useIsSending(accountId);
  const isOnline = useOnline();
  const isMonitor = context?.mode === 'monitor';
  const isUsable = isOnline && !isMonitor;
  const obstacle = <Obstacle isOnline={isOnline} isMonitor={isMonitor} />;

  let body: ReactNode;
  let footer: ReactNode;
  if (unsettled) {
    body = <Unsettled order={unsettled} />;
    footer = <UnsettledFooter accountId={accountId} order={unsettled} isSending={isSending} />;
  } else if (refused) {
    body = <Refusal {...refused} currency={currency} />;
    footer = <RefusalFooter verdict={refused.verdict} />;
  } else if (context) {
    const disabled = !isUsable || isSending;
    body = (
      <>
        {isUsable ? chart : obstacle}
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
    body = isUsable ? waiting : obstacle;
    footer = <Button disabled label={t`Place order`} onPress={closeTicket} />;
  }

  return (
    <Sheet tall title={t`${symbol} order`} open={isOpen} onClose={closeTicket} footer={footer}>
      {body}
    </Sheet>
  );
}
