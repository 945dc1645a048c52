import { t } from '@lingui/core/macro';
import { lockoutReason } from '@risk-guardian/core/limits';
import { listAccounts } from '@risk-guardian/core/wire';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent, type ReactElement } from 'react';

import { AccountSwitcher, MonitorBanner, WithAccount, type KnownAccount } from '@/components/accounts';
import { openPresets } from '@/components/presets/open-presets';
import { PresetNotices } from '@/components/presets/preset-notices';
import { PresetRow } from '@/components/presets/preset-row';
import { Banner, Row, RowGroup, Screen } from '@/components/ui';
import { firmRulesSummary, groupsOf, rowsOf } from '@/lib/rules/groups';

import { QueueNotices } from './queue-notices';
import { RuleLock } from './rule-lock';
import { useRuleRows } from './use-rule-rows';

export function RulesScreen(): ReactElement {
  return (
    <Screen back title={t`Rules`} actions={<AccountSwitcher />} reads={[listAccounts]}>
      <WithAccount>{(account) => <Rules account={account} />}</WithAccount>
    </Screen>
  );
}

function Rules({ account }: { account: KnownAccount }): ReactElement {
  const { rules, currency } = account;
  const { row, group, sheet } = useRuleRows(account);
  // The trader's own groups start below the first screenful, so they follow the first paint.
  const isPainted = useDeferredValue(true, false);
  const ownGroups = groupsOf('trader').filter((name) => name !== 'guard');
  const mendable = account.lockouts.find(({ causedBy }) => causedBy === 'edit');
  const [armed, ...locks] = rowsOf('guard', rules).fields.map(row);
  return (
    <>
      {isPainted && <PresetLink account={account} />}
      <MonitorBanner />
      <QueueNotices accountId={account.id} />
      {mendable && <Banner tone="warning" message={lockoutReason(mendable)} />}
      <PresetNotices account={account} />
      <RowGroup>
        {armed}
        <RuleLock account={account} />
        {locks}
      </RowGroup>
      <RowGroup label={t`Your firm’s rules`}>
        <PresetRow account={account} />
        {row('dailyLossLimit')}
        {row('maxDrawdown')}
        <Row
          title={t`All firm rules`}
          subtitle={firmRulesSummary(rules, currency)}
          onPress={() => router.push('/rules/firm')}
        />
        {(rules.dailyLossLimit ?? rules.maxDrawdown) !== null && (
          <Row title={t`Check your floors`} onPress={() => router.push('/rules/floors')} />
        )}
      </RowGroup>
      {isPainted && ownGroups.map((name) => group(rowsOf(name, rules)))}
      {sheet}
    </>
  );
}

/**
 * `/rules?preset=1` goes straight on to the presets, and leaves this screen to come back to. It must not be in the
 * first paint: on a launch from the saved cache, the router is not ready until after that.
 */
function PresetLink({ account }: { account: KnownAccount }): null {
  const isAsked = useLocalSearchParams().preset !== undefined;
  const follow = useEffectEvent(() => {
    router.setParams({ preset: undefined });
    openPresets(account);
  });
  useEffect(() => {
    if (isAsked) follow();
  }, [isAsked]);
  return null;
}
