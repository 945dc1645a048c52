import { t } from '@lingui/core/macro';
import { isBlock, type OrderContext, type Verdict } from '@risk-guardian/core/orders';
import { big, type Decimal } from '@risk-guardian/core/values';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_MS } from '@/api/orders';
import { Button, Stat, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { readDraft, sizeOnOffer } from '@/lib/trade/draft';
import { orderLabel, sideLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';

import { editDraft, submitOrder, useTicket } from './ticket-state';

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

function Figure({
  label,
  value,
  isAtFault,
}: {
  label: string;
  value: string;
  isAtFault?: boolean;
}): ReactElement {
  return (
    <Stat label={label} className="gap-0">
      <Text variant="strong" tone={isAtFault ? 'danger' : 'default'} className="tabular-nums">
        {value}
      </Text>
    </Stat>
  );
}

function largestText(largest: Decimal | null): string {
  if (largest === null) return '–';
  const lots = formatLots(largest);
  return big(largest).isZero() ? t`None` : t`${lots} lots`;
}

function OrderFigures({ verdict, currency }: { verdict: Verdict | null; currency: string }): ReactElement {
  const { risk, rewardToRisk, reason = null, maxAllowedVolume = null } = verdict ?? {};
  const percent = risk && big(risk.pct).toFixed(2);
  const offered = verdict && sizeOnOffer(verdict);
  return (
    <View role="group" aria-label={t`Order figures`} className="min-h-11 flex-row items-center gap-2">
      <Figure
        label={percent ? t`Risk ${percent}%` : t`Risk`}
        value={risk ? formatMoney(risk.amount, currency) : '–'}
        isAtFault={reason === 'risk' || reason === 'drawdown'}
      />
      <Figure label={t`Reward:risk`} value={rewardToRisk ?? '–'} isAtFault={reason === 'rr'} />
      {offered ? (
        <OfferButton small volume={offered} />
      ) : (
        <Figure label={t`Largest size`} value={largestText(maxAllowedVolume)} />
      )}
    </View>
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
  const { order, verdict } = readDraft(draft, context);

  // This button takes the place of others, and a double tap on one of those must not send an order.
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  // The button is slow to draw, so it is given one handler and not a new one with each keystroke and price.
  const shownOrder = useRef(order);
  useLayoutEffect(() => {
    shownOrder.current = order;
  });
  const submit = (): void => {
    if (shownOrder.current) void submitOrder(accountId, shownOrder.current);
  };

  return (
    <>
      <OrderFigures verdict={verdict} currency={context.currency} />
      <Button
        label={order ? orderLabel(order) : `${sideLabel(draft.side, draft.type)} ${context.symbol.name}`}
        variant={isBlock(verdict?.reason ?? null) ? 'secondary' : 'primary'}
        loading={isSending}
        disabled={disabled || !order || !isReady}
        onPress={submit}
      />
    </>
  );
}
