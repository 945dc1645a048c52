import { t } from '@lingui/core/macro';
import { editRules, listAccounts, type AccountView } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { describeError, useOnline, useWrite } from '@/api';
import { enableSystemAlerts } from '@/components/alerts/device';
import { confirm, Row, Switch, toast } from '@/components/ui';
import { formatTime } from '@/lib/format';

export function ArmRow({ account }: { account: AccountView }): ReactElement {
  const { armed, lockedUntil } = account.rules;
  const online = useOnline();
  const edit = useWrite(editRules, {
    refreshes: [listAccounts],
    onError: (error) =>
      toast({ tone: 'danger', title: t`The guard was not changed`, message: describeError(error) }),
  });
  const lockEnd =
    armed && lockedUntil !== null && lockedUntil > account.serverTime && formatTime(lockedUntil);

  const change = async (arm: boolean): Promise<void> => {
    if (arm) void enableSystemAlerts();
    else if (!(await confirmDisarm(account))) return;
    edit.mutate({ params: { accountId: account.id }, query: {}, body: { armed: arm } });
  };

  const checking = lockEnd ? t`Locked on until ${lockEnd}` : t`Checks each order placed in this app`;
  return (
    <Row
      title={armed ? t`Guard armed` : t`Guard disarmed`}
      tone={armed ? 'default' : 'warning'}
      subtitle={armed ? checking : t`Orders go to the broker unchecked`}
      trailing={
        <Switch
          label={t`Guard armed`}
          value={armed}
          disabled={!online || edit.isPending || Boolean(lockEnd)}
          onChange={change}
        />
      }
    />
  );
}

function confirmDisarm({ lockouts }: AccountView): Promise<boolean> {
  return confirm({
    title: t`Disarm the guard?`,
    message:
      lockouts.length > 0
        ? t`You are in a lockout. Disarming now is logged as a rule break, and orders will go to the broker unchecked.`
        : t`Orders will go to the broker unchecked. Auto-protect has its own switch in Rules.`,
    confirmLabel: t`Disarm`,
    cancelLabel: t`Stay armed`,
    destructive: true,
  });
}
