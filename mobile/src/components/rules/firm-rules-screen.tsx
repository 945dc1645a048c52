import { t } from '@lingui/core/macro';
import { listAccounts } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { WithAccount, type KnownAccount } from '@/components/accounts';
import { Screen } from '@/components/ui';
import { groupsOf, rowsOf } from '@/lib/rules/groups';

import { QueueNotices } from './queue-notices';
import { useRuleRows } from './use-rule-rows';

export function FirmRulesScreen(): ReactElement {
  return (
    <Screen
      back
      title={t`Firm rules`}
      subtitle={t`A preset fills these in. They should match your firm’s terms.`}
      reads={[listAccounts]}
    >
      <WithAccount>{(account) => <FirmRules account={account} />}</WithAccount>
    </Screen>
  );
}

function FirmRules({ account }: { account: KnownAccount }): ReactElement {
  const { group, sheet } = useRuleRows(account);
  return (
    <>
      <QueueNotices accountId={account.id} />
      {groupsOf('firm').map((name) => group(rowsOf(name, account.rules)))}
      {sheet}
    </>
  );
}
