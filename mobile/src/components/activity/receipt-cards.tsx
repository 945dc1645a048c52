import { plural, t } from '@lingui/core/macro';
import { MINUTE_MS, SECOND_MS, type Decimal } from '@risk-guardian/core/values';
import type { CloseStep, Receipt } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Detail, Money, Text } from '@/components/ui';
import { formatDuration, formatMoney } from '@/lib/format';

function formatDelay(delayMs: number): string {
  if (delayMs >= MINUTE_MS) return formatDuration(delayMs);
  return delayMs < SECOND_MS ? `${Math.round(delayMs)} ms` : `${(delayMs / SECOND_MS).toFixed(1)} s`;
}

function Outcome({ receipt }: { receipt: Receipt }): ReactElement {
  const { flatAfterMs, gaveUpAfterMs, isFittedStop } = receipt;
  if (isFittedStop) return <Detail label={t`Closed by`}>{t`The guard’s stop at the broker`}</Detail>;
  if (flatAfterMs !== null) return <Detail label={t`All closed after`}>{formatDelay(flatAfterMs)}</Detail>;
  if (gaveUpAfterMs !== null)
    return <Detail label={t`Stopped trying after`}>{formatDelay(gaveUpAfterMs)}</Detail>;
  return <Detail label={t`Status`}>{t`Still closing`}</Detail>;
}

export function ReceiptCards({ receipt, currency }: { receipt: Receipt; currency: string }): ReactElement {
  const { equity, line, floor, closes, cancelledOrders, balanceBefore, balanceAfter } = receipt;
  const amount = (label: string, value: Decimal | null): ReactElement | null =>
    value === null ? null : <Detail label={label}>{formatMoney(value, currency)}</Detail>;
  const hasLine = line !== null && !receipt.isFittedStop;
  return (
    <>
      <Card label={t`Receipt`} className="gap-2 bg-well">
        {amount(t`Auto-protect line`, line)}
        {amount(hasLine ? t`Equity that tripped it` : t`Equity at the time`, equity)}
        {amount(t`Floor`, floor === line ? null : floor)}
        {cancelledOrders > 0 && (
          <Detail label={t`Pending orders cancelled`}>{String(cancelledOrders)}</Detail>
        )}
        <Outcome receipt={receipt} />
      </Card>
      {closes.length > 0 && (
        <Card label={t`Closes`} className="bg-well">
          {amount(t`Balance before`, balanceBefore)}
          {closes.map((step) => (
            <Close key={step.positionId} step={step} receipt={receipt} currency={currency} />
          ))}
          {amount(t`Balance after`, balanceAfter)}
        </Card>
      )}
    </>
  );
}

interface CloseProps {
  step: CloseStep;
  receipt: Receipt;
  currency: string;
}

function Close({ step, receipt, currency }: CloseProps): ReactElement {
  const { symbol, volume, price, attempts, closedAfterMs, problem } = step;
  const isOpen = closedAfterMs === null && receipt.flatAfterMs === null;
  const sent = formatDelay(step.sentAfterMs);
  const closed = closedAfterMs === null ? null : formatDelay(closedAfterMs);
  const timing = [
    attempts > 0 && t`sent after ${sent}`,
    closed !== null && t`closed after ${closed}`,
    attempts > 1 && plural(attempts, { one: '# try', other: '# tries' }),
  ];
  const facts = [price !== null && t`Filled at ${price}`, ...(receipt.isFittedStop ? [] : timing)];
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" className="shrink font-semibold">
          {step.side === 'buy' ? t`Buy ${volume} ${symbol}` : t`Sell ${volume} ${symbol}`}
        </Text>
        {isOpen ? (
          <Badge label={receipt.gaveUpAfterMs === null ? t`Still open` : t`Left open`} tone="danger" />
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
