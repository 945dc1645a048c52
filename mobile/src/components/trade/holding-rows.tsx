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

interface HoldingProps {
  held: Position | PendingOrder;
  digits: number | undefined;
  prices: string;
  figure?: ReactNode;
  /** The buttons; none in monitor mode. */
  children: ReactNode;
}

function Holding({ held, digits, prices, figure, children }: HoldingProps): ReactElement {
  const { symbol, side, sl, tp } = held;
  const [stop, target] = [sl && formatPrice(sl, digits), tp && formatPrice(tp, digits)];
  return (
    <Card role="group" aria-label={orderLabel(held)}>
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong">{symbol}</Text>
            <SideBadge side={side} type={'type' in held ? held.type : 'market'} />
          </View>
          {figure}
        </View>
        <Text variant="small" tone="muted" className="tabular-nums">
          {`${formatLots(held.volume)} @ ${prices}`}
        </Text>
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
  digits: number | undefined;
  canAct: boolean;
  /** Left out where only getting out is offered. */
  onEdit: (() => void) | undefined;
}

type PositionRowProps = RowProps & { position: Position; currency: string; onClose: () => void };

export function PositionRow({
  position,
  currency,
  digits,
  canAct,
  onEdit,
  onClose,
}: PositionRowProps): ReactElement {
  return (
    <Holding
      held={position}
      digits={digits}
      prices={`${formatPrice(position.openPrice, digits)} → ${formatPrice(position.currentPrice, digits)}`}
      figure={<Money pnl variant="figure" amount={position.profit} currency={currency} />}
    >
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

export function OrderRow({ accountId, order, digits, canAct, onEdit }: OrderRowProps): ReactElement {
  const { isBusy, run } = useTradeAction();
  const cancel = async (): Promise<void> => {
    const params = { accountId, orderId: order.id };
    const failure = await run(() => call(cancelOrder, { params, body: {} }), t`Order cancelled`);
    if (failure) toast({ tone: 'danger', title: failure.title, message: failure.message });
  };
  return (
    <Holding held={order} digits={digits} prices={formatPrice(order.price, digits)}>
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
