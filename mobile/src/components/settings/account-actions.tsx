import { plural, t } from '@lingui/core/macro';
import { isLocked } from '@risk-guardian/core/rules';
import { listAccounts, removeAccount, type AccountView } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { accountLabel, describeError, selectAccount, useWrite } from '@/api';
import { describeStatus } from '@/components/accounts';
import { Banner, Button, confirm, Detail, toast, zoneLabel } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

function confirmRemoval(account: AccountView): Promise<boolean> {
  const name = accountLabel(account);
  const open = account.positions.length;
  const consequence = t`The guard stops watching it, and its rules, notes and log are deleted.`;
  const leftOpen = plural(open, {
    one: 'Its open position stays open, unprotected.',
    other: 'Its # open positions stay open, unprotected.',
  });
  return confirm({
    title: t`Remove ${name}?`,
    message: open > 0 ? `${consequence} ${leftOpen}` : consequence,
    confirmLabel: t`Remove`,
    destructive: true,
  });
}

export function AccountActions({
  account,
  onDone,
}: {
  account: AccountView;
  onDone: () => void;
}): ReactElement {
  const { id, rules } = account;
  const locked = isLocked(rules, useServerNow());
  const lockEnd = formatDateTime(rules.lockedUntil ?? 0);
  const removal = useWrite(removeAccount, {
    refreshes: [listAccounts],
    onSuccess: () => toast({ title: t`Account removed` }),
  });

  return (
    <>
      <Detail label={t`Server`}>{`${account.platform} · ${account.server}`}</Detail>
      <Detail label={t`Status`}>{describeStatus(account.status).label}</Detail>
      {account.mode !== null && (
        <Detail label={t`Password`}>
          {account.mode === 'monitor' ? t`Investor (monitor only)` : t`Master (can trade and close)`}
        </Detail>
      )}
      <Detail label={t`Daily reset`}>{`${rules.resetTime} ${zoneLabel(rules.resetTimezone)}`}</Detail>
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t`Enter a new password`}
        className="mt-2"
        onPress={() => {
          onDone();
          selectAccount(id);
          router.push('/connection');
        }}
      />
      {locked && (
        <Banner icon={Lock} message={t`Its rules are locked, so it cannot be removed before ${lockEnd}.`} />
      )}
      {removal.error && <Banner tone="danger" message={describeError(removal.error)} />}
      <Button
        variant="dangerSoft"
        label={t`Remove account`}
        disabled={locked}
        loading={removal.isPending}
        onPress={async () => {
          if (await confirmRemoval(account)) removal.mutate({ params: { accountId: id } });
        }}
      />
    </>
  );
}
