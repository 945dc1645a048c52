import { t } from '@lingui/core/macro';
import { capsOf } from '@risk-guardian/core/caps';
import { blockingLockout, type Limits } from '@risk-guardian/core/limits';
import { whyNoRoom } from '@risk-guardian/core/orders';
import { big, greatest, type Decimal } from '@risk-guardian/core/values';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AmountsToggle,
  closesAtLines,
  leftToLose,
  useIsStale,
  type KnownAccount,
} from '@/components/accounts';
import { Badge, Banner, Card, Detail, Money, Text } from '@/components/ui';
import { formatInstant, formatMoney } from '@/lib/format';

import { gaugeOf, LimitGauge } from './limit-gauge';

export function RoomCard({ account }: { account: KnownAccount }): ReactElement | null {
  const { limits, equity, currency, rules, lastTickAt } = account;
  const isStale = useIsStale(account);
  // By the rules, since a floor is unknown for as long as the link is down over a reset.
  const gauges = [
    { isOn: rules.ownDailyLimit !== null, label: t`Your daily stop`, limit: limits.ownDaily, isOwn: true },
    { isOn: rules.dailyLossLimit !== null, label: t`Daily loss`, limit: limits.dailyLoss, isOwn: false },
    { isOn: rules.maxDrawdown !== null, label: t`Drawdown`, limit: limits.drawdown, isOwn: false },
  ].filter(({ isOn }) => isOn);
  const closes = closesAtLines(account);
  const caps = closes ? capLines(rules, currency) : [];
  if (gauges.length === 0) return caps.length > 0 ? <Card label={t`Caps`}>{caps}</Card> : null;

  const room = gauges.every(({ limit }) => limit) ? leftToLose(account) : null;
  const tone = room && equity !== null && !isStale ? gaugeOf(room.limit, equity).tone : 'muted';
  const isLockedOut = rules.armed && blockingLockout(account.lockouts, account.serverTime) !== undefined;
  const noSize = isLockedOut ? null : whyNoSize(account);
  const asOf = isStale && room ? formatInstant(lastTickAt ?? account.serverTime, 'EEE HH:mm') : null;
  return (
    <Card
      label={t`Left to lose today`}
      accessory={<AmountsToggle className="z-10 -my-3.5 -mr-3 bg-transparent" />}
    >
      <View className="-mt-1.5 gap-0.5 border-b border-separator pb-3">
        <View className="flex-row flex-wrap items-center gap-x-3 pb-0.5">
          <Money
            variant="hero"
            testID="left-today"
            amount={room?.amount ?? null}
            currency={currency}
            tone={tone === 'success' ? 'default' : tone}
          />
          {asOf !== null && <Badge label={t`As of ${asOf}`} />}
          {isLockedOut && <Badge label={t`Locked out`} tone="warning" icon={Lock} />}
        </View>
        {room ? (
          <Levels
            line={room.endsAtLine ? room.limit.line : null}
            floor={nearestFloor(limits)}
            currency={currency}
          />
        ) : (
          <Text variant="caption">{t`Not known until the broker link is back.`}</Text>
        )}
        {caps}
      </View>
      {noSize !== null && <Banner tone="warning" message={noSize} />}
      {gauges.map(({ label, limit, isOwn }) => (
        <LimitGauge key={label} {...{ label, limit, isOwn, isStale, equity, currency }} showsLine={closes} />
      ))}
    </Card>
  );
}

function nearestFloor({ dailyLoss, drawdown }: Limits): Decimal | null {
  if (!dailyLoss || !drawdown) return (dailyLoss ?? drawdown)?.floor ?? null;
  return greatest(big(dailyLoss.floor), big(drawdown.floor)).toFixed();
}

interface LevelsProps {
  /** Null where auto-protect will not fire. */
  line: Decimal | null;
  floor: Decimal | null;
  currency: string;
}

function Levels({ line, floor, currency }: LevelsProps): ReactElement {
  return (
    <>
      {line === null ? (
        <Detail label={t`Auto-protect`}>{t`Closes nothing`}</Detail>
      ) : (
        <Detail label={t`Auto-protect closes at`}>{formatMoney(line, currency)}</Detail>
      )}
      {floor !== null && <Detail label={t`Firm’s floor`}>{formatMoney(floor, currency)}</Detail>}
    </>
  );
}

function whyNoSize(account: KnownAccount): string | null {
  const { rules, mode, isLive, equity, equityAtStops } = account;
  const judgesOrders = rules.armed && mode === 'trade' && isLive;
  return judgesOrders && equity !== null && equityAtStops !== null
    ? whyNoRoom({ ...account, equity, equityAtStops })
    : null;
}

/** A cap can close a position long before the big number runs out. */
function capLines(rules: KnownAccount['rules'], currency: string): ReactElement[] {
  const { ideaLoss, floatingLoss } = capsOf(rules);
  const caps = [
    {
      cap: ideaLoss,
      label: rules.ideaScope === 'symbol' ? t`One symbol closes at` : t`One idea closes at`,
    },
    { cap: floatingLoss, label: t`Losing positions close at` },
  ];
  return caps.flatMap(({ cap, label }) =>
    cap ? (
      <Detail key={label} label={label}>
        {formatMoney(big(cap.line).negated().toFixed(), currency)}
      </Detail>
    ) : (
      []
    ),
  );
}
