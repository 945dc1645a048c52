import { t } from '@lingui/core/macro';
import { MINUTE_MS } from '@risk-guardian/core/values';
import { getCoach, type CoachView } from '@risk-guardian/core/wire';
import { useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRead } from '@/api';
import {
  Card,
  CountdownRing,
  Detail,
  LoadFailure,
  IconDisc,
  Skeleton,
  Text,
  type Tone,
} from '@/components/ui';
import { formatTime } from '@/lib/format';

import { LockoutPlans } from './lockout-plans';

function signalText({ signals }: CoachView): string {
  switch ([...signals].sort((first, second) => second.score - first.score)[0]?.kind) {
    case 'tilt':
      return t`You have had losses in a row.`;
    case 'revenge':
      return t`You have just had a loss.`;
    default:
      return t`You are trading faster than usual.`;
  }
}

function describeState(coach: CoachView): { title: string; message: string; tone: Tone; icon: LucideIcon } {
  if (coach.coolOff) {
    const end = formatTime(coach.coolOff.until);
    return {
      title: t`Cooling off`,
      message: coach.isArmed
        ? t`No new trades until ${end}. You can still close.`
        : t`It runs until ${end}, but orders pass while the guard is disarmed.`,
      tone: 'warning',
      icon: Hourglass,
    };
  }
  if (coach.state === 'elevated')
    return { title: t`Elevated`, message: signalText(coach), tone: 'warning', icon: Activity };
  return {
    title: t`Calm`,
    message: t`The coach sees no sign of tilt, revenge trading or overtrading.`,
    tone: 'success',
    icon: Waves,
  };
}

export function TiltCard({ accountId }: { accountId: string }): ReactElement {
  // Signals fade with time, which no event announces.
  const refetchInterval = useIsFocused() && MINUTE_MS / 4;
  const { data: coach, error, refetch } = useRead(getCoach, { params: { accountId } }, { refetchInterval });
  if (!coach)
    return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton count={1} height={170} />;

  const { title, message, tone, icon } = describeState(coach);
  const { coolOff, tradesLastHour, hourlyThreshold } = coach;
  return (
    <Card label={t`Right now`}>
      <View className="flex-row items-center gap-3">
        {coolOff ? (
          <CountdownRing since={coolOff.since} until={coolOff.until} />
        ) : (
          <IconDisc icon={icon} tone={tone} size={48} />
        )}
        <View className="flex-1">
          <Text variant="figure" tone={tone}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {coolOff && <LockoutPlans lockouts={[coolOff]} />}
      <View className="gap-1.5">
        <Detail
          label={t`Trades in the last hour`}
        >{t`${tradesLastHour} (cool-off at ${hourlyThreshold})`}</Detail>
        <Detail label={t`Losses in a row`}>{String(coach.lossesInARow)}</Detail>
      </View>
      {!coach.isArmed && (
        <Text variant="caption">{t`The guard is disarmed, so the coach starts no cooling-off period.`}</Text>
      )}
    </Card>
  );
}
