import { plural, t } from '@lingui/core/macro';
import { listInsights, type Insight } from '@risk-guardian/core/wire';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useRead } from '@/api';
import { Badge, Card, EmptyStateCard, LoadFailure, Money, Skeleton, Text } from '@/components/ui';

export function Insights({ accountId, currency }: { accountId: string; currency: string }): ReactElement {
  const { data, error, refetch } = useRead(listInsights, { params: { accountId } });
  if (!data)
    return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton count={2} height={160} />;

  const { insights, tradesRead, tradesNeeded } = data;
  if (insights.length === 0) {
    return (
      <EmptyStateCard
        icon={ChartColumn}
        title={t`No patterns yet`}
        message={
          tradesRead < tradesNeeded
            ? t`Patterns need at least ${tradesNeeded} closed trades. You have ${tradesRead}.`
            : t`Your ${tradesRead} trades are too spread out to compare yet.`
        }
      />
    );
  }
  return (
    <>
      {insights.map((insight) => (
        <InsightCard key={insight.kind} insight={insight} currency={currency} />
      ))}
      <Text variant="caption" className="px-4 text-center">
        {t`These describe your past trades. They are not advice or a forecast.`}
      </Text>
    </>
  );
}

function InsightCard({ insight, currency }: { insight: Insight; currency: string }): ReactElement {
  return (
    <Card
      label={insight.title}
      accessory={<Badge label={plural(insight.sampleSize, { one: '# trade', other: '# trades' })} />}
    >
      <Text variant="small">{insight.text}</Text>
      <View className="gap-2">
        <Line isHeading label="" trades={t`Trades`} won={t`Won`}>
          <Text variant="caption">{t`Average`}</Text>
        </Line>
        {insight.groups.map(({ label, trades, winPct, averageNet }) => (
          <Line key={label} label={label} trades={String(trades)} won={`${Math.round(winPct)}%`}>
            <Money pnl variant="small" amount={averageNet} currency={currency} />
          </Line>
        ))}
      </View>
    </Card>
  );
}

interface LineProps {
  label: string;
  trades: string;
  won: string;
  isHeading?: boolean;
  children: ReactNode;
}

function Line({ label, trades, won, isHeading, children }: LineProps): ReactElement {
  const variant = isHeading ? 'caption' : 'small';
  return (
    <View className="flex-row items-center gap-1">
      <Text variant={variant} className="flex-8 tabular-nums">
        {label}
      </Text>
      <Text variant={variant} className="flex-4 text-right tabular-nums">
        {trades}
      </Text>
      <Text variant={variant} className="flex-4 text-right tabular-nums">
        {won}
      </Text>
      <View className="flex-7 items-end">{children}</View>
    </View>
  );
}
