import { plural, t } from '@lingui/core/macro';
import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { CloseStep, Receipt } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Detail, Money, Text } from '@/components/ui';
import { formatDuration, formatMoney } from '@/lib/format';

function formatDelay(delayMs: number): string {
  if (delayMs >= MINUTE_MS) return formatDuration(delayMs);
  return delayMs < SECOND_MS ? `${Math.round(delayMs)} ms` : `${(delayMs / SECOND_MS).toFixed(1)} s`;
}

export function ReceiptCards({ receipt, currency }: { receipt: Receipt; currency: string }): ReactElement {
  const { equity, line, floor, closes, cancelledOrders, flatAfterMs, balanceAfter } = receipt;
  return (
    <>
      <Card label={t`Receipt`} className="gap-2 bg-well">
        <Detail label={t`Auto-protect line`}>{formatMoney(line, currency)}</Detail>
        <Detail label={t`Equity that tripped it`}>{formatMoney(equity, currency)}</Detail>
        <Detail label={t`Floor`}>{formatMoney(floor, currency)}</Detail>
        {cancelledOrders > 0 && (
          <Detail label={t`Pending orders cancelled`}>{String(cancelledOrders)}</Detail>
        )}
        <Detail label={t`All closed after`}>
          {flatAfterMs === null ? t`Still closing` : formatDelay(flatAfterMs)}
        </Detail>
        {balanceAfter !== null && (
          <Detail label={t`Balance after`}>{formatMoney(balanceAfter, currency)}</Detail>
        )}
      </Card>
      {closes.length > 0 && (
        <Card label={t`Closes`} className="bg-well">
          {closes.map((step) => (
            <Close key={step.positionId} step={step} currency={currency} />
          ))}
        </Card>
      )}
    </>
  );
}

function Close({ step, currency }: { step: CloseStep; currency: string }): ReactElement {
  const { symbol, volume, price, attempts, closedAfterMs, problem } = step;
  const isOpen = closedAfterMs === null;
  const sent = formatDelay(step.sentAfterMs);
  const closed = isOpen ? null : formatDelay(closedAfterMs);
  const facts = [
    price !== null && t`Filled at ${price}`,
    t`sent after ${sent}`,
    closed !== null && t`closed after ${closed}`,
    attempts > 1 && plural(attempts, { one: '# try', other: '# tries' }),
  ];
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" className="shrink font-semibold">
          {step.side === 'buy' ? t`Buy ${volume} ${symbol}` : t`Sell ${volume} ${symbol}`}
        </Text>
        {isOpen ? (
          <Badge label={t`Still open`} tone="danger" />
        ) : (
          <Money variant="small" pnl amount={step.net} currency={currency} className="font-semibold" />
        )}
      </View>
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      {isOpen && problem !== null && (
        <Text variant="caption" tone="danger">
          {problem}
        </Text>
      )}
    </View>
  );
}
