import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { accountLabel, failureMessage, selectAccount, useAccountList } from '@/api';
import { describeStatus, useProtectionStatus } from '@/components/accounts';
import { Row, RowGroup } from '@/components/ui';

export function AccountRows(): ReactElement {
  const { data: accounts, error, refetch } = useAccountList();
  return (
    <RowGroup label={t`Broker accounts`}>
      {!accounts && error && (
        <Row title={t`Try again`} subtitle={failureMessage(error)} onPress={() => void refetch()} />
      )}
      {accounts?.map((account) => (
        <AccountRow key={account.id} account={account} />
      ))}
      <Row
        icon={Plus}
        tone="accent"
        title={t`Add an account`}
        trailing={null}
        onPress={() => router.push('/connect')}
      />
    </RowGroup>
  );
}

function AccountRow({ account }: { account: AccountView }): ReactElement {
  const protection = useProtectionStatus(account);
  return (
    <Row
      title={accountLabel(account)}
      subtitle={account.connectedAt === null ? describeStatus(account.status).label : protection.title}
      onPress={() => {
        selectAccount(account.id);
        router.push('/connection');
      }}
    />
  );
}
