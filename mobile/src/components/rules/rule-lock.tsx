import { t } from '@lingui/core/macro';
import { isLocked } from '@risk-guardian/core/rules';
import { DAY_MS } from '@risk-guardian/core/values';
import { listAccounts, lockRules } from '@risk-guardian/core/wire';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { call, failureMessage, patchAccount, refresh, useOnline } from '@/api';
import { isOutcomeUnknown } from '@/api/errors';
import type { KnownAccount } from '@/components/accounts';
import { confirm, CountdownRing, Row, Text, toast } from '@/components/ui';
import { formatDateTime, formatDuration } from '@/lib/format';
import { serverNow, useServerNow } from '@/lib/server-clock';

function tellOfFailure(error: Error): void {
  if (!isOutcomeUnknown(error))
    return toast({ tone: 'danger', title: t`Not locked`, message: failureMessage(error) });
  void refresh(listAccounts);
  const message = t`No reply came, so your rules may be locked already. This screen will show it once you are back online.`;
  toast({ tone: 'warning', title: t`Lock not confirmed`, message });
}

function withArmingNote(terms: string, { rules }: KnownAccount): string {
  return rules.armed ? terms : `${terms} ${t`The order guard is off, and locking does not arm it.`}`;
}

export function confirmDailyLock(account: KnownAccount): Promise<boolean> {
  const terms = t`From now on you can only tighten rules. To loosen one, you switch this off and wait for the next reset.`;
  return confirm({
    title: t`Lock your rules every day?`,
    message: withArmingNote(terms, account),
    confirmLabel: t`Lock every day`,
  });
}

/** The lock that is running, or the way to start one. */
export function RuleLock({ account }: { account: KnownAccount }): ReactElement {
  const { id: accountId, rules, resetsAt } = account;
  const isOnline = useOnline();
  const locked = isLocked(rules, useServerNow());
  const lock = useMutation({
    mutationFn: () => call(lockRules, { params: { accountId } }),
    // Locking twice does no harm, so a lost reply is asked for again.
    retry: (failures, error) => failures < 1 && isOutcomeUnknown(error),
    onSuccess: (answer) => patchAccount(accountId, answer),
    onError: tellOfFailure,
  });
  const until = rules.lockedUntil !== null && locked ? rules.lockedUntil : resetsAt;
  const end = formatDateTime(until);

  if (locked) {
    return (
      <View className="flex-row items-center gap-4 px-4 py-3">
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{t`Rules are locked`}</Text>
          <Text variant="caption">
            {rules.lockDaily
              ? t`You can tighten a rule but not loosen one. The lock renews on ${end}.`
              : t`Until ${end}, you can tighten a rule but not loosen one.`}
          </Text>
        </View>
        <CountdownRing until={until} since={until - DAY_MS} tone="accent" size={80} />
      </View>
    );
  }

  const ask = async (): Promise<void> => {
    const left = formatDuration(resetsAt - serverNow());
    const terms = t`For the next ${left}, until ${end}, you can only tighten rules. You cannot raise a limit, disarm the guard or remove this account, and the lock cannot be undone.`;
    const message = withArmingNote(terms, account);
    if (await confirm({ title: t`Lock your rules?`, message, confirmLabel: t`Lock` })) lock.mutate();
  };
  return (
    <Row
      icon={Lock}
      tone="accent"
      title={t`Lock until reset`}
      trailing={null}
      disabled={!isOnline || lock.isPending}
      onPress={ask}
    />
  );
}
