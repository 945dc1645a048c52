import { t } from '@lingui/core/macro';
import { big, DAY_MS, type Decimal } from '@risk-guardian/core/values';
import { getBalanceCurve, type BalanceCurve, type CurveRange } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, useRead, useRefreshOnChange } from '@/api';
import { Banner, Card, ChoiceBar, Money, Skeleton, Text } from '@/components/ui';
import { formatInstant, formatMoney } from '@/lib/format';

import { BalanceChart, CHART_HEIGHT } from './balance-chart';

/** The chart with its dates and legend. */
const CURVE_HEIGHT = CHART_HEIGHT + 52;

interface BalanceCardProps {
  accountId: string;
  currency: string;
  balance: Decimal | null;
  /** Changes whenever the curve does. */
  mark: string;
}

export function BalanceCard({ accountId, currency, balance, mark }: BalanceCardProps): ReactElement {
  const [range, setRange] = useState<CurveRange>('all');
  const {
    data: curve,
    error,
    refetch,
  } = useRead(getBalanceCurve, { params: { accountId }, query: { range } });
  useRefreshOnChange(mark, getBalanceCurve);

  const [first, last] = [curve?.points[0], curve?.points.at(-1)];
  const change = first && last ? big(last.balance).minus(first.balance).toFixed() : null;
  return (
    <Card label={t`Balance`}>
      <View className="-mt-1.5 flex-row flex-wrap items-baseline gap-x-3">
        <Money variant="figure" amount={balance} currency={currency} />
        {change !== null && (
          <Money variant="small" pnl className="font-medium" amount={change} currency={currency} />
        )}
      </View>
      {curve ? (
        <Curve curve={curve} range={range} currency={currency} isDown={big(change ?? 0).lt(0)} />
      ) : error ? (
        <Banner
          tone="muted"
          message={failureMessage(error)}
          action={{ label: t`Try again`, onPress: refetch }}
        />
      ) : (
        <Skeleton count={1} height={CURVE_HEIGHT} />
      )}
      <ChoiceBar
        label={t`Range`}
        value={range}
        onChange={setRange}
        options={[
          { value: 'today', label: t`Today` },
          { value: 'month', label: t`30 days` },
          { value: 'all', label: t`All` },
        ]}
      />
    </Card>
  );
}

interface CurveProps {
  curve: BalanceCurve;
  range: CurveRange;
  currency: string;
  isDown: boolean;
}

function Curve({
  curve: { points, floor, target, isEstimated },
  range,
  currency,
  isDown,
}: CurveProps): ReactElement {
  const isOneDay = range === 'today';
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last)
    return <Text variant="caption">{t`The curve is drawn once the broker’s history has been read.`}</Text>;

  const pattern = isOneDay ? 'EEE HH:mm' : 'd MMM';
  const from = formatInstant(first.at, pattern);
  const to = formatInstant(last.at, pattern);
  const [floorText, targetText] = [floor, target].map((level) => level && formatMoney(level, currency));
  return (
    <View className="gap-2">
      <BalanceChart
        label={t`Balance from ${from} to ${to}`}
        points={points.map(({ at, balance }) => ({ at, value: Number(balance) }))}
        floor={floor === null ? null : Number(floor)}
        target={target === null ? null : Number(target)}
        tone={isDown ? 'danger' : 'success'}
        rampMs={isOneDay ? 0 : DAY_MS}
      />
      <View className="flex-row justify-between">
        <Text variant="caption">{from}</Text>
        <Text variant="caption">{to}</Text>
      </View>
      <View className="min-h-4.5 flex-row flex-wrap gap-x-4">
        {floorText && <LegendEntry className="bg-danger" text={t`Floor ${floorText}`} />}
        {targetText && <LegendEntry className="bg-accent" text={t`Target ${targetText}`} />}
      </View>
      {isEstimated && !isOneDay && (
        <Text variant="caption">{t`The broker’s history does not reach back to the start.`}</Text>
      )}
    </View>
  );
}

function LegendEntry({ className, text }: { className: string; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-0.5">
      <View className={`h-0.5 w-1.5 ${className}`} />
      <View className={`mr-1 h-0.5 w-1.5 ${className}`} />
      <Text variant="caption" className="tabular-nums">
        {text}
      </Text>
    </View>
  );
}
