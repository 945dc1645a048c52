import { t } from '@lingui/core/macro';
import { trailingPeakOf, type Limit, type LimitName } from '@risk-guardian/core/limits';
import { big, type Decimal } from '@risk-guardian/core/values';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOnline } from '@/api';
import { AmountsToggle, type KnownAccount } from '@/components/accounts';
import { UnknownReset } from '@/components/presets/unknown-reset';
import { usePresetInForce } from '@/components/presets/use-catalogue';
import { Banner, Button, Card, Detail, Money, Screen, Sheet, Text } from '@/components/ui';
import { formatDay, formatMoney, formatTime, zoneLabel } from '@/lib/format';

import { AccountScreen } from './account-screen';
import { FloorCorrection } from './floor-correction';
import { toastUnlessSaved, useRuleEditing } from './use-rule-editing';
import { useRuleRows } from './use-rule-rows';

const toRules = (): void => router.dismissTo('/rules');

export function FloorsScreen(): ReactElement {
  return (
    <AccountScreen title={t`Check your floors`}>{(account) => <Floors account={account} />}</AccountScreen>
  );
}

/** How the overall floor comes about. */
function OverallFloorSum({ account, drawdown }: { account: KnownAccount; drawdown: Limit }): ReactElement {
  const { rules, baseline, currency } = account;
  const top = big(drawdown.floor).plus(drawdown.amount);
  const start = rules.startBalance ? big(rules.startBalance) : top;
  const isTrailing = rules.drawdownType === 'trailing';
  const peak = baseline ? big(trailingPeakOf(rules, baseline)) : top;
  const from = isTrailing ? peak : start;
  return (
    <View className="gap-1">
      <Detail label={isTrailing ? t`Peak that it trails` : t`Start balance`}>
        {formatMoney(from, currency)}
      </Detail>
      <Detail label={t`Maximum drawdown`}>{formatMoney(drawdown.amount, currency)}</Detail>
      {from.gt(top) && <Text variant="caption">{t`The floor has stopped at the start balance.`}</Text>}
      {from.lt(top) && (
        <Text variant="caption">{t`A payout has lifted the floor to the start balance.`}</Text>
      )}
    </View>
  );
}

function Floors({ account }: { account: KnownAccount }): ReactElement {
  const { rules, limits, baseline, currency, dayStart, resetsAt, warnings } = account;
  const { dailyLoss, drawdown } = limits;
  const { isSaving, save } = useRuleEditing(account);
  const { group, sheet } = useRuleRows(account);
  const isOnline = useOnline();
  const [corrected, setCorrected] = useState<LimitName>('dailyLoss');
  const [isOpen, setOpen] = useState(false);
  const money = (amount: Decimal): string => formatMoney(amount, currency);
  const estimate = warnings.find(({ code }) => code === 'dayStartEstimated');
  const isTrailing = rules.drawdownType === 'trailing';
  const limit = limits[corrected];
  const firm = usePresetInForce(rules)?.firm;

  const unknown = t`Not known until the link to your broker is back. The limit itself still stands.`;
  const isUnknown = baseline === null;

  const correctButton = (name: LimitName, label: string): ReactNode => (
    <Button
      small
      variant="secondary"
      label={label}
      disabled={!isOnline || isUnknown}
      onPress={() => {
        setCorrected(name);
        setOpen(true);
      }}
    />
  );
  const arm = async (): Promise<void> => {
    const outcome = await save({ armed: true });
    if (outcome.isSaved) toRules();
    else toastUnlessSaved(outcome);
  };

  return (
    <Screen
      back
      title={t`Check your floors`}
      subtitle={t`Equity must stay above these. They should match your firm’s dashboard to the cent.`}
      actions={<AmountsToggle />}
      footer={
        rules.armed ? (
          <Button label={isUnknown ? t`Back to the rules` : t`They match`} onPress={toRules} />
        ) : (
          <Button
            label={isUnknown ? t`Arm the guard` : t`They match: arm the guard`}
            loading={isSaving}
            onPress={arm}
          />
        )
      }
    >
      {firm && <UnknownReset firm={firm} rules={rules} />}
      {firm?.reset === null && group({ fields: ['resetTime', 'resetTimezone'] })}
      {sheet}
      {!account.isLive && !isUnknown && (
        <Banner
          tone="warning"
          message={t`The link to your broker is down, so these floors rest on the last reading.`}
        />
      )}
      {estimate && <Banner tone="warning" message={estimate.message} />}
      <Card label={t`Today’s floor`}>
        {dailyLoss && dayStart ? (
          <>
            <Money variant="hero" amount={dailyLoss.floor} currency={currency} />
            <View className="gap-1">
              <Detail label={t`Today’s start`}>{money(dayStart)}</Detail>
              <Detail label={t`Daily loss limit`}>{money(dailyLoss.amount)}</Detail>
            </View>
            {correctButton('dailyLoss', t`Correct today’s floor`)}
          </>
        ) : (
          <Text tone="muted">
            {rules.dailyLossLimit === null ? t`There is no daily loss limit.` : unknown}
          </Text>
        )}
      </Card>
      <Card label={t`Overall floor`}>
        {drawdown ? (
          <>
            <Money variant="hero" amount={drawdown.floor} currency={currency} />
            <OverallFloorSum account={account} drawdown={drawdown} />
            {isTrailing && correctButton('drawdown', t`Correct the overall floor`)}
          </>
        ) : (
          <Text tone="muted">{rules.maxDrawdown === null ? t`There is no maximum drawdown.` : unknown}</Text>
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
