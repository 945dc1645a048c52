import { t } from '@lingui/core/macro';
import type { Limit } from '@risk-guardian/core/limits';
import { big, type Decimal } from '@risk-guardian/core/values';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { distanceTo } from '@/components/accounts';
import { Gauge, Text, type Tone } from '@/components/ui';
import { formatMoney } from '@/lib/format';

const DANGER_SHARE = 0.25;
const WARNING_SHARE = 0.5;

/** What is left above the floor, and where auto-protect acts, as shares of the limit. */
export function gaugeOf(limit: Limit, equity: Decimal): { share: number; lineShare: number; tone: Tone } {
  const shareOf = (level: Decimal): number =>
    big(distanceTo(limit.floor, level)).div(limit.amount).toNumber();
  const [share, lineShare] = [Math.min(1, shareOf(equity)), shareOf(limit.line)];
  const isNear = share <= Math.max(DANGER_SHARE, lineShare);
  return { share, lineShare, tone: isNear ? 'danger' : share <= WARNING_SHARE ? 'warning' : 'success' };
}

interface LimitGaugeProps {
  label: string;
  /** Null for a limit that is on, while its floor cannot be worked out. */
  limit: Limit | null;
  /** The trader's own stop is no floor of the firm's. */
  isOwn: boolean;
  isStale: boolean;
  equity: Decimal | null;
  currency: string;
  showsLine: boolean;
}

export function LimitGauge({
  label,
  limit,
  isOwn,
  isStale,
  equity,
  currency,
  showsLine,
}: LimitGaugeProps): ReactElement {
  if (!limit || equity === null) {
    return (
      <View className="gap-0.5">
        <Ends variant="small" start={label} end="–" />
        <Gauge label={label} share={0} />
        <Text variant="caption">{t`Worked out once the broker has been read again.`}</Text>
      </View>
    );
  }
  const { share, lineShare, tone } = gaugeOf(limit, equity);
  const left = formatMoney(distanceTo(limit.floor, equity), currency);
  const floor = formatMoney(limit.floor, currency);
  const amount = formatMoney(limit.amount, currency);
  return (
    <View className="gap-0.5">
      <Ends variant="small" start={label} end={isOwn ? t`${left} to your stop` : t`${left} to the floor`} />
      <Gauge
        label={label}
        share={share}
        mark={showsLine && !isOwn ? lineShare : null}
        tone={isStale ? 'muted' : tone}
      />
      <Ends variant="caption" start={isOwn ? t`Stop ${floor}` : t`Floor ${floor}`} end={t`Limit ${amount}`} />
    </View>
  );
}

function Ends({
  variant,
  start,
  end,
}: {
  variant: 'small' | 'caption';
  start: string;
  end: string;
}): ReactElement {
  const className = variant === 'small' ? 'font-medium tabular-nums' : 'tabular-nums';
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={variant} className={className}>
        {start}
      </Text>
      <Text variant={variant} className={className}>
        {end}
      </Text>
    </View>
  );
}
