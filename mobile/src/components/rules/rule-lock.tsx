import { t } from '@lingui/core/macro';
import { isLocked } from '@risk-guardian/core/rules';
import { DAY_MS } from '@risk-guardian/core/values';
import { listAccounts, lockRules } from '@risk-guardian/core/wire';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, useOnline, useWrite } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { Button, Card, confirm, CountdownRing, Text, toast } from '@/components/ui';
import { formatDateTime, formatDuration } from '@/lib/format';
import { serverNow, useServerNow } from '@/lib/server-clock';

export function RuleLock({
  account: { id: accountId, rules, resetsAt },
}: {
  account: KnownAccount;
}): ReactElement {
  const isOnline = useOnline();
  const locked = isLocked(rules, useServerNow());
  const lock = useWrite(lockRules, {
    refreshes: [listAccounts],
    onError: (error) => toast({ tone: 'danger', title: t`Not locked`, message: failureMessage(error) }),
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
    const terms = t`For the next ${left}, until ${end}, you can only tighten rules. You cannot raise a limit, disarm the guard or remove this account, and the lock cannot be undone.`;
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
