import { t } from '@lingui/core/macro';
import { blockingLockout, firstLine, type Limit, type LimitName } from '@risk-guardian/core/limits';
import type { Decimal } from '@risk-guardian/core/values';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KnownAccount } from '@/components/accounts';
import { Badge, Card, Gauge, Money, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';

import { roomUnder } from './room';

export function RoomCard({ account }: { account: KnownAccount }): ReactElement | null {
  const { limits, equity, currency, rules } = account;
  const nearest = firstLine(limits);
  if (!nearest || equity === null) return null;

  const { tone } = roomUnder(nearest.name, nearest, equity);
  const line = formatMoney(nearest.line, currency);
  const closes = rules.autoProtect && account.mode === 'trade';
  const isLockedOut = blockingLockout(account.lockouts, account.serverTime) !== undefined;
  const gauge = { equity, currency, showsLine: closes };
  return (
    <Card
      label={t`Left to lose today`}
      accessory={isLockedOut && <Badge label={t`Locked out`} tone="warning" icon={Lock} />}
    >
      <View className="-mt-1.5">
        <Money
          variant="hero"
          testID="left-today"
          amount={account.remainingDD}
          currency={currency}
          tone={tone === 'success' ? 'default' : tone}
        />
        {closes && (
          <View className="flex-row items-center gap-2">
            <View className="h-3.5 w-0.5 rounded-full bg-foreground" />
            <Text variant="caption" className="flex-1">{t`Auto-protect closes at ${line} equity`}</Text>
          </View>
        )}
      </View>
      <LimitGauge name="dailyLoss" label={t`Daily loss`} limit={limits.dailyLoss} {...gauge} />
      <LimitGauge name="drawdown" label={t`Drawdown`} limit={limits.drawdown} {...gauge} />
    </Card>
  );
}

interface LimitGaugeProps {
  name: LimitName;
  label: string;
  limit: Limit | null;
  equity: Decimal;
  currency: string;
  showsLine: boolean;
}

function LimitGauge({
  name,
  label,
  limit,
  equity,
  currency,
  showsLine,
}: LimitGaugeProps): ReactElement | null {
  if (!limit) return null;
  const room = roomUnder(name, limit, equity);
  const left = formatMoney(room.left, currency);
  const floor = formatMoney(limit.floor, currency);
  const amount = formatMoney(limit.amount, currency);
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" className="font-medium">
          {label}
        </Text>
        <Text variant="small" className="font-semibold tabular-nums">{t`${left} left`}</Text>
      </View>
      <Gauge label={label} share={room.share} mark={showsLine ? room.lineShare : null} tone={room.tone} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" className="tabular-nums">{t`Floor ${floor}`}</Text>
        <Text variant="caption" className="tabular-nums">{t`Limit ${amount}`}</Text>
      </View>
    </View>
  );
}
