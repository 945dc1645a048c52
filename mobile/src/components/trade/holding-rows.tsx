import { t } from '@lingui/core/macro';
import type { PendingOrder, Position } from '@risk-guardian/core/market';
import { cancelOrder } from '@risk-guardian/core/wire';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { call } from '@/api';
import { Button, Card, Money, Text, toast } from '@/components/ui';
import { orderLabel } from '@/lib/trade/labels';
import { formatLots, formatPrice } from '@/lib/trade/levels';

import { SideBadge } from './side-badge';
import { useTradeAction } from './use-trade-action';

interface SummaryProps {
  held: Position | PendingOrder;
  digits: number | undefined;
  currency: string;
}

/** Which position or order this is, and how it stands. */
export function HoldingSummary({ held, digits, currency }: SummaryProps): ReactElement {
  const isPosition = 'openPrice' in held;
  const prices = isPosition ? [held.openPrice, held.currentPrice] : [held.price];
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong">{held.symbol}</Text>
          <SideBadge side={held.side} type={isPosition ? 'market' : held.type} />
        </View>
        {isPosition && <Money pnl variant="figure" amount={held.profit} currency={currency} />}
      </View>
      <Text variant="small" tone="muted" className="tabular-nums">
        {`${formatLots(held.volume)} @ ${prices.map((price) => formatPrice(price, digits)).join(' → ')}`}
      </Text>
    </View>
  );
}

/** `children` are the buttons; there are none in monitor mode. */
function Holding({ children, ...summary }: SummaryProps & { children: ReactNode }): ReactElement {
  const { held, digits } = summary;
  const [stop, target] = [held.sl, held.tp].map((level) => level && formatPrice(level, digits));
  return (
    <Card role="group" aria-label={orderLabel(held)}>
      <View className="gap-1">
        <HoldingSummary {...summary} />
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="small" tone={stop ? 'muted' : 'warning'} className="tabular-nums">
            {stop ? t`SL ${stop}` : t`No stop-loss`}
          </Text>
          {target && <Text variant="small" tone="muted" className="tabular-nums">{t`TP ${target}`}</Text>}
        </View>
      </View>
      {children && <View className="flex-row gap-2">{children}</View>}
    </Card>
  );
}

interface RowProps {
  currency: string;
  digits: number | undefined;
  canAct: boolean;
  /** Left out where only getting out is offered. */
  onEdit: (() => void) | undefined;
}

type PositionRowProps = RowProps & { position: Position; onClose: () => void };

export function PositionRow({
  position,
  currency,
  digits,
  canAct,
  onEdit,
  onClose,
}: PositionRowProps): ReactElement {
  return (
    <Holding held={position} digits={digits} currency={currency}>
      {canAct && (
        <>
          {onEdit && (
            <Button small className="flex-1" variant="secondary" label={t`Move SL/TP`} onPress={onEdit} />
          )}
          <Button small className="flex-1" variant="secondary" label={t`Close`} onPress={onClose} />
        </>
      )}
    </Holding>
  );
}

type OrderRowProps = RowProps & { accountId: string; order: PendingOrder };

export function OrderRow({
  accountId,
  order,
  currency,
  digits,
  canAct,
  onEdit,
}: OrderRowProps): ReactElement {
  const { isBusy, run } = useTradeAction();
  const cancel = async (): Promise<void> => {
    const params = { accountId, orderId: order.id };
    const failure = await run(() => call(cancelOrder, { params, body: {} }), t`Order cancelled`);
    if (failure) toast({ tone: 'danger', title: failure.title, message: failure.message });
  };
  return (
    <Holding held={order} digits={digits} currency={currency}>
      {canAct && (
        <>
          {onEdit && <Button small className="flex-1" variant="secondary" label={t`Edit`} onPress={onEdit} />}
          <Button
            small
            className="flex-1"
            variant="secondary"
            label={t`Cancel order`}
            loading={isBusy}
            onPress={() => void cancel()}
          />
        </>
      )}
    </Holding>
  );
}
