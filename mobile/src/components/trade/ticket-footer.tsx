import { t } from '@lingui/core/macro';
import type { Decimal } from '@risk-guardian/core/values';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { DOUBLE_TAP_MS } from '@/api/orders';
import { Button } from '@/components/ui';
import { sizeOnOffer, whatIsMissing } from '@/lib/trade/draft';
import { orderLabel, sideLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';

import { OrderFigures } from './order-figures';
import { chooseLots, submitOrder, useTicket } from './ticket-state';
import { LiveWords, useTicketView, viewOf, type TicketView } from './ticket-view';
import { useKeyboardUp } from './use-keyboard-up';
import { Remark, VerdictNotice } from './verdict-notice';

/** Past this share of the window's height the verdict scrolls, so that large text leaves room for the fields. */
const VERDICT_SHARE = 0.22;

export function OfferButton({ volume, small }: { volume: Decimal; small?: boolean }): ReactElement {
  const lots = formatLots(volume);
  return <Button small={small} label={t`Use ${lots} lots`} onPress={() => chooseLots(volume)} />;
}

function DraftVerdict(): ReactElement | null {
  const view = useTicketView((whole) => whole);
  const isKeyboardUp = useKeyboardUp();
  if (!view) return null;
  if (!view.verdict) return <Remark tone="muted" message={whatIsMissing(view.draft, view)} />;
  return <VerdictNotice verdict={view.verdict} isArmed={view.context.rules.armed} isBrief={isKeyboardUp} />;
}

function sendLabel({ order, draft, context }: TicketView): string {
  return order ? orderLabel(order) : `${sideLabel(draft.side, draft.type)} ${context.symbol.name}`;
}

function submitDraft(accountId: string): void {
  const { draft, market } = useTicket.getState();
  const order = market?.context && viewOf(draft, market.context).order;
  if (order) void submitOrder(accountId, order);
}

interface TicketFooterProps {
  accountId: string;
  disabled: boolean;
  isSending: boolean;
}

/** An order that would be refused can still be sent: the server decides, and logs it. */
export function TicketFooter({ accountId, disabled, isSending }: TicketFooterProps): ReactElement {
  const isComplete = useTicketView(({ order }) => order !== null);
  const reason = useTicketView(({ verdict }) => verdict?.reason);
  const offered = useTicketView(({ verdict }) => verdict && sizeOnOffer(verdict));
  const maxHeight = useWindowDimensions().height * VERDICT_SHARE;

  // This button takes the place of others, and a double tap on one of those must not send an order.
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {!disabled && (
        <ScrollView style={{ maxHeight, flexGrow: 0 }} contentContainerClassName="gap-2">
          {isSending ? <Remark tone="muted" message={t`Checking and sending…`} /> : <DraftVerdict />}
        </ScrollView>
      )}
      <OrderFigures
        word={(wording) => <LiveWords of={({ verdict, context }) => wording(verdict, context.currency)} />}
        reason={reason}
        offer={offered && <OfferButton small volume={offered} />}
      />
      <Button
        label={<LiveWords of={sendLabel} />}
        variant={reason ? 'secondary' : 'primary'}
        loading={isSending}
        disabled={disabled || !isComplete || !isReady}
        onPress={() => submitDraft(accountId)}
      />
    </>
  );
}
