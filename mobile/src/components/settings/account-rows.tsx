import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { accountLabel, failureMessage, selectAccount, useAccountList } from '@/api';
import { describeStatus } from '@/components/accounts';
import { Row, RowGroup } from '@/components/ui';

export function AccountRows(): ReactElement {
  const { data: accounts, error, refetch } = useAccountList();
  return (
    <RowGroup label={t`Broker accounts`}>
      {!accounts && error && (
        <Row title={t`Try again`} subtitle={failureMessage(error)} onPress={() => void refetch()} />
      )}
      {accounts?.map((account) => (
        <Row
          key={account.id}
          title={accountLabel(account)}
          subtitle={[
            `${account.platform} ${account.login}`,
            describeStatus(account.status).label,
            account.mode === 'monitor' && t`Monitor only`,
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => {
            selectAccount(account.id);
            router.push('/connection');
          }}
        />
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
