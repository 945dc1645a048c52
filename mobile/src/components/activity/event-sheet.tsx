import { t } from '@lingui/core/macro';
import { isSizeRefusal, type VerdictReason } from '@risk-guardian/core/orders';
import type { GuardEvent } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { Card, Detail, Sheet, Text } from '@/components/ui';
import { formatDateTime, formatInstant } from '@/lib/format';

import { describeKind } from './kinds';
import { ReceiptCards } from './receipt-cards';

interface EventSheetProps {
  event: GuardEvent;
  currency: string;
  open: boolean;
  onClose: () => void;
}

export function EventSheet({ event, currency, ...sheet }: EventSheetProps): ReactElement {
  const { order, maxAllowedVolume, until, receipt, stop } = event.detail;
  return (
    <Sheet title={describeKind(event.kind).title} {...sheet}>
      <Text>{event.message}</Text>
      <Detail label={t`When`}>{formatInstant(event.at, 'EEE d MMM yyyy, HH:mm:ss')}</Detail>
      {until !== undefined && <Detail label={t`Until`}>{formatDateTime(until)}</Detail>}
      {order && (
        <Card label={t`The order`} className="gap-2 bg-well">
          <Detail label={order.side === 'buy' ? t`Buy` : t`Sell`}>{`${order.volume} ${order.symbol}`}</Detail>
          <Detail label={t`Price`}>{order.price ?? t`Market`}</Detail>
          <Detail label={t`Stop-loss`}>{order.sl ?? t`None`}</Detail>
          <Detail label={t`Take-profit`}>{order.tp ?? t`None`}</Detail>
          {maxAllowedVolume && isSizeRefusal(event.reason as VerdictReason) && (
            <Detail label={t`Largest size, in lots`}>{maxAllowedVolume}</Detail>
          )}
        </Card>
      )}
      {stop && (
        <Card label={stop.symbol} className="gap-2 bg-well">
          <Detail label={t`Stop before`}>{stop.from ?? t`None`}</Detail>
          <Detail label={t`Stop set to`}>{stop.to}</Detail>
        </Card>
      )}
      {receipt && <ReceiptCards receipt={receipt} currency={currency} />}
    </Sheet>
  );
}
