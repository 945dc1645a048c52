import { t } from '@lingui/core/macro';
import { isLocked } from '@risk-guardian/core/rules';
import { DAY_MS } from '@risk-guardian/core/values';
import { listAccounts, lockRules } from '@risk-guardian/core/wire';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeError, useOnline, useWrite } from '@/api';
import { discardWaitingEdits, dismissRefusedEdits, useQueuedEdits } from '@/api/rule-queue';
import { AccountSwitcher, MonitorBanner, WithAccount, type KnownAccount } from '@/components/accounts';
import { openPresets } from '@/components/presets/open-presets';
import { PresetSummary } from '@/components/presets/preset-summary';
import { Banner, Button, Card, confirm, CountdownRing, Screen, Text, toast } from '@/components/ui';
import { formatDateTime, formatDuration } from '@/lib/format';
import { ruleGroups } from '@/lib/rules/fields';
import { serverNow, useServerNow } from '@/lib/server-clock';

import { RuleList } from './rule-list';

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

function QueueNotices({ accountId }: { accountId: string }): ReactElement {
  const queue = useQueuedEdits();
  const waiting = queue.waiting.filter((edit) => edit.accountId === accountId);
  const refused = queue.refused.filter((edit) => edit.accountId === accountId);
  return (
    <>
      {refused.length > 0 && (
        <Banner
          tone="danger"
          title={t`Refused when it reached the server`}
          message={refused.map(({ text, why }) => `${text}. ${why}`).join('\n')}
        >
          <Button
            small
            variant="secondary"
            label={t`Got it`}
            onPress={() => dismissRefusedEdits(accountId)}
          />
        </Banner>
      )}
      {waiting.length > 0 && (
        <Banner
          tone="warning"
          icon={Clock}
          title={t`Waiting for a connection, not yet in force`}
          message={waiting.map(({ text }) => text).join('\n')}
        >
          <Button
            small
            variant="secondary"
            label={t`Discard`}
            onPress={() => discardWaitingEdits(accountId)}
          />
        </Banner>
      )}
    </>
  );
}

function RuleLock({ account: { id: accountId, rules, resetsAt } }: { account: KnownAccount }): ReactElement {
  const isOnline = useOnline();
  const locked = isLocked(rules, useServerNow());
  const lock = useWrite(lockRules, {
    refreshes: [listAccounts],
    onError: (error) => toast({ tone: 'danger', title: t`Not locked`, message: describeError(error) }),
  });
  const until = rules.lockedUntil !== null && locked ? rules.lockedUntil : resetsAt;
  const end = formatDateTime(until);

  if (locked) {
    return (
      <Card className="flex-row items-center gap-4">
        <CountdownRing until={until} since={until - DAY_MS} tone="accent" size={80} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{t`Rules are locked`}</Text>
          <Text variant="caption">{t`Until ${end}, you can tighten a rule but not loosen one.`}</Text>
        </View>
      </Card>
    );
  }

  const ask = async (): Promise<void> => {
    const left = formatDuration(resetsAt - serverNow());
    const terms = t`Until ${end}, ${left} from now, you can only tighten rules. You cannot raise a limit, disarm the guard or remove this account, and the lock cannot be undone.`;
    const isSure = await confirm({
      title: t`Lock your rules?`,
      message: rules.armed ? terms : `${terms} ${t`The order guard is off, and locking does not arm it.`}`,
      confirmLabel: t`Lock`,
    });
    if (isSure) lock.mutate({ params: { accountId } });
  };
  return (
    <Button
      variant="secondary"
      icon={Lock}
      label={t`Lock until reset`}
      loading={lock.isPending}
      disabled={!isOnline}
      onPress={() => void ask()}
    />
  );
}
