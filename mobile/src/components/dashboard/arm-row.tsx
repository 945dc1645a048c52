import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { useRuleEditing } from '@/components/rules/use-rule-editing';
import { confirm, Row, Switch, toast } from '@/components/ui';

export function ArmRow({ account }: { account: KnownAccount }): ReactElement {
  const { armed } = account.rules;
  const { save, isSaving, whyNot } = useRuleEditing(account);
  const restriction = whyNot({ armed: !armed });

  const change = async (arm: boolean): Promise<void> => {
    if (!arm && !(await confirmDisarm(account))) return;
    const outcome = await save({ armed: arm });
    if (!outcome.isSaved && outcome.problem !== null) {
      toast({ tone: 'danger', title: t`The guard was not changed`, message: outcome.problem });
    }
  };

  const effect = armed ? t`Checks orders placed in this app` : t`Orders go out unchecked`;
  return (
    <Row
      title={armed ? t`Guard armed` : t`Guard disarmed`}
      tone={armed ? 'default' : 'warning'}
      subtitle={restriction ?? effect}
      trailing={
        <Switch
          label={t`Guard armed`}
          value={armed}
          disabled={isSaving || restriction !== null}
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
