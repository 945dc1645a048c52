import { t } from '@lingui/core/macro';
import type { OrderContext } from '@risk-guardian/core/orders';
import type { Decimal } from '@risk-guardian/core/values';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { DOUBLE_TAP_MS } from '@/api/orders';
import { Button } from '@/components/ui';
import { readDraft, sizeOnOffer, whatIsMissing } from '@/lib/trade/draft';
import { orderLabel, sideLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';

import { OrderFigures } from './order-figures';
import { editDraft, submitOrder, useTicket } from './ticket-state';
import { useKeyboardUp } from './use-keyboard-up';
import { Remark, VerdictNotice } from './verdict-notice';

/** Past this share of the window's height the verdict scrolls, so that large text leaves room for the fields. */
const VERDICT_SHARE = 0.22;

export function OfferButton({ volume, small }: { volume: Decimal; small?: boolean }): ReactElement {
  const lots = formatLots(volume);
  return (
    <Button
      small={small}
      label={t`Use ${lots} lots`}
      onPress={() => editDraft({ size: { by: 'lots', text: lots } })}
    />
  );
}

interface TicketFooterProps {
  accountId: string;
  context: OrderContext;
  disabled: boolean;
  isSending: boolean;
}

/** An order that would be refused can still be sent: the server decides, and logs it. */
export function TicketFooter({ accountId, context, disabled, isSending }: TicketFooterProps): ReactElement {
  const draft = useTicket((ticket) => ticket.draft);
  const reading = readDraft(draft, context);
  const { order, verdict } = reading;
  const offered = verdict && sizeOnOffer(verdict);
  const isKeyboardUp = useKeyboardUp();
  const maxHeight = useWindowDimensions().height * VERDICT_SHARE;

  // This button takes the place of others, and a double tap on one of those must not send an order.
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  // One handler for good, or the button would be drawn again with each keystroke and price.
  const shownOrder = useRef(order);
  useLayoutEffect(() => {
    shownOrder.current = order;
  });
  const submit = (): void => {
    if (shownOrder.current) void submitOrder(accountId, shownOrder.current);
  };

  return (
    <>
      {!disabled && (
        <ScrollView style={{ maxHeight, flexGrow: 0 }} contentContainerClassName="gap-2">
          {verdict && !isSending ? (
            <VerdictNotice verdict={verdict} isArmed={context.rules.armed} isBrief={isKeyboardUp} />
          ) : (
            <Remark tone="muted" message={isSending ? t`Checking and sending…` : whatIsMissing(draft, reading)} />
          )}
        </ScrollView>
      )}
      <OrderFigures
        verdict={verdict}
        currency={context.currency}
        offer={offered && <OfferButton small volume={offered} />}
      />
      <Button
        label={order ? orderLabel(order) : `${sideLabel(draft.side, draft.type)} ${context.symbol.name}`}
        variant={verdict?.reason ? 'secondary' : 'primary'}
        loading={isSending}
        disabled={disabled || !order || !isReady}
        onPress={submit}
      />
    </>
  );
}
