import { t } from '@lingui/core/macro';
import { capsOf } from '@risk-guardian/core/caps';
import { blockingLockout } from '@risk-guardian/core/limits';
import { whyNoRoom } from '@risk-guardian/core/orders';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { closesAtLines, leftToLose, type KnownAccount, type Room } from '@/components/accounts';
import { Badge, Banner, Card, Detail, IconButton, Money, Text } from '@/components/ui';
import { formatMoney, formatTime } from '@/lib/format';
import { setPreferences, usePreferences } from '@/storage/preferences';

import { gaugeOf, LimitGauge } from './limit-gauge';

export function RoomCard({ account }: { account: KnownAccount }): ReactElement | null {
  const { limits, equity, currency, rules, isLive, lastTickAt } = account;
  // By the rules, since a floor is unknown for as long as the link is down over a reset.
  const gauges = [
    { isOn: rules.ownDailyLimit !== null, label: t`Your daily stop`, limit: limits.ownDaily, isOwn: true },
    { isOn: rules.dailyLossLimit !== null, label: t`Daily loss`, limit: limits.dailyLoss, isOwn: false },
    { isOn: rules.maxDrawdown !== null, label: t`Drawdown`, limit: limits.drawdown, isOwn: false },
  ].filter(({ isOn }) => isOn);
  if (gauges.length === 0) return null;

  const room = gauges.every(({ limit }) => limit) ? leftToLose(account) : null;
  const tone = room && equity !== null ? gaugeOf(room.limit, equity).tone : 'muted';
  const closes = closesAtLines(account);
  const isLockedOut = rules.armed && blockingLockout(account.lockouts, account.serverTime) !== undefined;
  const noSize = isLockedOut ? null : whyNoSize(account);
  const asOf = isLive || !room || lastTickAt === null ? null : formatTime(lastTickAt);
  const badge = asOf ? (
    <Badge label={t`As of ${asOf}`} />
  ) : (
    isLockedOut && <Badge label={t`Locked out`} tone="warning" icon={Lock} />
  );
  return (
    <Card
      label={t`Left to lose today`}
      accessory={
        <View className="flex-row items-center gap-1">
          {badge}
          <AmountsToggle />
        </View>
      }
    >
      <View className="-mt-1.5">
        <Money
          variant="hero"
          testID="left-today"
          amount={room?.amount ?? null}
          currency={currency}
          tone={!isLive ? 'muted' : tone === 'success' ? 'default' : tone}
        />
        <Text variant="caption">
          {room ? endOfRoom(room, currency) : t`Not known until the broker link is back.`}
        </Text>
      </View>
      {noSize !== null && <Banner tone="warning" message={noSize} />}
      {gauges.map(({ label, limit, isOwn }) => (
        <LimitGauge key={label} {...{ label, limit, isOwn, equity, currency }} showsLine={closes} />
      ))}
      {closes && <CapLines rules={rules} currency={currency} />}
    </Card>
  );
}

function AmountsToggle(): ReactElement {
  const hidesAmounts = usePreferences((preferences) => preferences.hidesAmounts);
  return (
    <IconButton
      icon={hidesAmounts ? EyeOff : Eye}
      label={hidesAmounts ? t`Show amounts` : t`Hide amounts`}
      tone="muted"
      className="z-10 -my-3.5 -mr-3 bg-transparent"
      onPress={() => setPreferences({ hidesAmounts: !hidesAmounts })}
    />
  );
}

function whyNoSize(account: KnownAccount): string | null {
  const { rules, mode, isLive, equity, equityAtStops } = account;
  const judgesOrders = rules.armed && mode === 'trade' && isLive;
  return judgesOrders && equity !== null && equityAtStops !== null
    ? whyNoRoom({ ...account, equity, equityAtStops })
    : null;
}

function endOfRoom({ limit, endsAtLine }: Room, currency: string): string {
  const line = formatMoney(limit.line, currency);
  if (limit.name === 'ownDaily') {
    return endsAtLine
      ? t`Auto-protect closes at your own stop, ${line}.`
      : t`To your own stop, ${line}. Nothing closes there.`;
  }
  const floor = formatMoney(limit.floor, currency);
  return endsAtLine
    ? t`Auto-protect closes at ${line} equity. The floor is ${floor}.`
    : t`To the floor, ${floor}. Nothing closes before it.`;
}

/** A cap can close a position long before the big number runs out. */
function CapLines({ rules, currency }: Pick<KnownAccount, 'rules' | 'currency'>): ReactElement | null {
  const { ideaLoss, floatingLoss } = capsOf(rules);
  if (!ideaLoss && !floatingLoss) return null;
  const ideaLabel = rules.ideaScope === 'symbol' ? t`One symbol is closed at` : t`One idea is closed at`;
  const loss = (line: string): string => formatMoney(`-${line}`, currency);
  return (
    <View className="gap-1.5 border-t border-separator pt-3">
      {ideaLoss && <Detail label={ideaLabel}>{loss(ideaLoss.line)}</Detail>}
      {floatingLoss && <Detail label={t`Losing positions are closed at`}>{loss(floatingLoss.line)}</Detail>}
    </View>
  );
}
