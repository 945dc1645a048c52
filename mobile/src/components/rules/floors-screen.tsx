import { t } from '@lingui/core/macro';
import type { LimitName } from '@risk-guardian/core/limits';
import { big, type Decimal } from '@risk-guardian/core/values';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOnline } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { UnknownReset } from '@/components/presets/unknown-reset';
import { usePresetInForce } from '@/components/presets/use-catalogue';
import { Banner, Button, Card, Detail, Money, Screen, Sheet, Text, toast } from '@/components/ui';
import { formatDay, formatMoney, formatTime, zoneLabel } from '@/lib/format';

import { AccountScreen } from './account-screen';
import { FloorCorrection } from './floor-correction';
import { RuleList } from './rule-list';
import { useRuleEditing } from './use-rule-editing';

const toRules = (): void => router.dismissTo('/rules');

export function FloorsScreen(): ReactElement {
  return (
    <AccountScreen title={t`Check your floors`}>{(account) => <Floors account={account} />}</AccountScreen>
  );
}

function Floors({ account }: { account: KnownAccount }): ReactElement {
  const { rules, limits, currency, dayStart, resetsAt, warnings } = account;
  const { dailyLoss, drawdown } = limits;
  const { isSaving, save } = useRuleEditing(account);
  const isOnline = useOnline();
  const [corrected, setCorrected] = useState<LimitName>('dailyLoss');
  const [isOpen, setOpen] = useState(false);
  const money = (amount: Decimal): string => formatMoney(amount, currency);
  const estimate = warnings.find(({ code }) => code === 'dayStartEstimated');
  const isTrailing = rules.drawdownType === 'trailing';
  const limit = limits[corrected];
  const firm = usePresetInForce(rules)?.firm;

  const correctButton = (name: LimitName, label: string): ReactNode => (
    <Button
      small
      variant="secondary"
      label={label}
      disabled={!isOnline}
      onPress={() => {
        setCorrected(name);
        setOpen(true);
      }}
    />
  );
  const arm = async (): Promise<void> => {
    const outcome = await save({ armed: true });
    if (outcome.isSaved) toRules();
    else if (outcome.problem) toast({ tone: 'danger', title: t`Not armed`, message: outcome.problem });
  };

  return (
    <Screen
      back
      title={t`Check your floors`}
      subtitle={t`Equity must stay above these. They should match your firm’s dashboard to the cent.`}
      footer={
        rules.armed ? (
          <Button label={t`They match`} onPress={toRules} />
        ) : (
          <Button label={t`They match: arm the guard`} loading={isSaving} onPress={() => void arm()} />
        )
      }
    >
      {firm && <UnknownReset firm={firm} rules={rules} />}
      {firm?.reset === null && (
        <RuleList account={account} groups={[{ fields: ['resetTime', 'resetTimezone'] }]} />
      )}
      {estimate && <Banner tone="warning" message={estimate.message} />}
      <Card label={t`Today’s floor`}>
        {dailyLoss && dayStart ? (
          <>
            <Money variant="hero" amount={dailyLoss.floor} currency={currency} />
            <View className="gap-1">
              <Detail label={t`Today’s start`}>{money(dayStart)}</Detail>
              <Detail label={t`Less the daily limit`}>{money(dailyLoss.amount)}</Detail>
            </View>
            {correctButton('dailyLoss', t`Correct today’s floor`)}
          </>
        ) : (
          <Text tone="muted">{t`There is no daily loss limit.`}</Text>
        )}
      </Card>
      <Card label={t`Overall floor`}>
        {drawdown ? (
          <>
            <Money variant="hero" amount={drawdown.floor} currency={currency} />
            <View className="gap-1">
              <Detail label={isTrailing ? t`Peak that it trails` : t`Start balance`}>
                {money(big(drawdown.floor).plus(drawdown.amount).toFixed())}
              </Detail>
              <Detail label={t`Less the maximum drawdown`}>{money(drawdown.amount)}</Detail>
            </View>
            {isTrailing && correctButton('drawdown', t`Correct the overall floor`)}
          </>
        ) : (
          <Text tone="muted">{t`There is no maximum drawdown.`}</Text>
        )}
      </Card>
      <Card label={t`Next reset, your time`}>
        <Text variant="hero">{formatTime(resetsAt)}</Text>
        <View className="gap-1">
          <Detail label={t`On`}>{formatDay(resetsAt)}</Detail>
          <Detail label={t`Set as`}>{`${rules.resetTime} ${zoneLabel(rules.resetTimezone)}`}</Detail>
        </View>
      </Card>
      <Button variant="ghost" label={t`Something differs: edit the rules`} onPress={toRules} />
      <Sheet
        title={corrected === 'dailyLoss' ? t`Correct today’s floor` : t`Correct the overall floor`}
        open={isOpen}
        onClose={() => setOpen(false)}
      >
        {limit && (
          <FloorCorrection account={account} name={corrected} limit={limit} onDone={() => setOpen(false)} />
        )}
      </Sheet>
    </Screen>
  );
}
