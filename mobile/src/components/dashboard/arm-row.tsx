import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { KnownAccount } from '@/components/accounts';
import { toastUnlessSaved, useRuleEditing } from '@/components/rules/use-rule-editing';
import { confirm, Row, Switch } from '@/components/ui';

export function ArmRow({ account }: { account: KnownAccount }): ReactElement {
  const { armed } = account.rules;
  const { save, isSaving, whyNot } = useRuleEditing(account);
  const restriction = whyNot({ armed: !armed });
  // In a lockout, saving asks a question of its own, about the rule break.
  const asksFirst = armed && account.lockouts.length === 0;

  const change = async (arm: boolean): Promise<void> => {
    if (asksFirst && !(await confirmDisarm())) return;
    toastUnlessSaved(await save({ armed: arm }));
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

function confirmDisarm(): Promise<boolean> {
  return confirm({
    title: t`Disarm the guard?`,
    message: t`Orders will go to the broker unchecked. Auto-protect has its own switch in Rules.`,
    confirmLabel: t`Disarm`,
    cancelLabel: t`Stay armed`,
    destructive: true,
  });
}
