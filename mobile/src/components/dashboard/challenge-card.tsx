import { t } from '@lingui/core/macro';
import { meetsEveryTerm, type Challenge } from '@risk-guardian/core/progress';
import type { RuleSet } from '@risk-guardian/core/rules';
import { big, greatest, ZERO } from '@risk-guardian/core/values';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Gauge, Icon, IconDisc, Money, Text } from '@/components/ui';
import { formatMoney } from '@/lib/format';

interface ChallengeCardProps {
  challenge: Challenge;
  rules: RuleSet;
  currency: string;
}

export function ChallengeCard({ challenge, rules, currency }: ChallengeCardProps): ReactElement {
  const { profit, tradingDays, bestDayShare, isTargetMet, isPassed } = challenge;
  const { minTradingDays, minDayProfit, bestDayPct } = rules;
  const target = formatMoney(challenge.target, currency);
  const missing = formatMoney(greatest(ZERO, big(challenge.target).minus(profit)).toFixed(), currency);
  const bestDay = formatMoney(challenge.bestDay, currency);
  const dayProfit = minDayProfit && formatMoney(minDayProfit, currency);
  return (
    <Card label={t`Challenge`}>
      <View className="-mt-1.5 gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Money variant="figure" pnl testID="challenge-profit" amount={profit} currency={currency} />
          <Text variant="small" tone="muted">{t`of ${target}`}</Text>
        </View>
        <Gauge
          label={t`Profit target`}
          share={big(profit).div(challenge.target).toNumber()}
          tone={isTargetMet ? 'success' : 'accent'}
        />
      </View>
      <Term
        isMet={isTargetMet}
        name={t`Closed profit`}
        value={isTargetMet ? t`Target met` : t`${missing} to go`}
      />
      {minTradingDays !== null && (
        <Term
          isMet={challenge.areDaysMet}
          name={dayProfit ? t`Days of ${dayProfit} or more` : t`Trading days`}
          value={t`${tradingDays} of ${minTradingDays}`}
        />
      )}
      {bestDayPct !== null && (
        <Term
          isMet={challenge.isBestDayMet && bestDayShare !== null}
          name={t`Best day, ${bestDay}`}
          value={
            bestDayShare === null ? t`At most ${bestDayPct}%` : t`${bestDayShare}%, at most ${bestDayPct}%`
          }
        />
      )}
      {meetsEveryTerm(challenge) && !isPassed && (
        <Text variant="caption">{t`Every term is met. The phase counts as passed once nothing is open.`}</Text>
      )}
    </Card>
  );
}

function Term({ isMet, name, value }: { isMet: boolean; name: string; value: string }): ReactElement {
  return (
    <View
      accessible
      aria-label={isMet ? t`${name}: ${value}. Met.` : t`${name}: ${value}. Not met yet.`}
      className="flex-row items-center gap-2"
    >
      <Icon icon={isMet ? CircleCheck : Circle} tone={isMet ? 'success' : 'muted'} size={18} />
      <Text variant="small" className="flex-1">
        {name}
      </Text>
      <Text variant="small" tone="muted" className="max-w-[55%] text-right tabular-nums">
        {value}
      </Text>
    </View>
  );
}

export function PassedCard({
  isArmed,
  hasNextPhase,
}: {
  isArmed: boolean;
  hasNextPhase: boolean;
}): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={Trophy} tone="success" size={44} />
        <View className="flex-1">
          <Text variant="heading" role="heading">{t`Passed, by our count`}</Text>
          <Text variant="caption">
            {isArmed
              ? t`Your firm decides who has passed. New orders are refused, so that the result is not given back.`
              : t`Your firm decides who has passed. Arm the guard, so that the result is not given back.`}
          </Text>
        </View>
      </View>
      <Button
        small
        label={hasNextPhase ? t`Start the next phase` : t`Open rules`}
        onPress={() => router.push(hasNextPhase ? '/rules/presets/next' : '/rules')}
      />
    </Card>
  );
}
