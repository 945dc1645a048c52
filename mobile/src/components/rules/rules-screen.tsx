import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { AccountSwitcher, MonitorBanner, WithAccount, type KnownAccount } from '@/components/accounts';
import { openPresets } from '@/components/presets/open-presets';
import { PresetSummary } from '@/components/presets/preset-summary';
import { Screen } from '@/components/ui';
import { ruleGroups } from '@/lib/rules/fields';

import { QueueNotices } from './queue-notices';
import { RuleList } from './rule-list';
import { RuleLock } from './rule-lock';

export function RulesScreen(): ReactElement {
  return (
    <Screen back title={t`Rules`} actions={<AccountSwitcher />}>
      <WithAccount>
        {(account) => (
          <>
            <PresetLink account={account} />
            <MonitorBanner />
            <QueueNotices accountId={account.id} />
            <PresetSummary account={account} />
            <RuleLock account={account} />
            <RuleList account={account} groups={ruleGroups(account.rules)} />
          </>
        )}
      </WithAccount>
    </Screen>
  );
}

/** `/rules?preset=1` goes straight on to the presets, and leaves this screen to come back to. */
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
