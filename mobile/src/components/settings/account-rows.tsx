import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { accountLabel, describeError, useAccounts } from '@/api';
import { describeStatus } from '@/components/accounts';
import { Badge, Row, RowGroup, Sheet } from '@/components/ui';

import { AccountActions } from './account-actions';

export function AccountRows(): ReactElement {
  const { data: accounts, error, refetch } = useAccounts();
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = accounts?.find(({ id }) => id === openId);
  const close = (): void => setOpenId(null);

  return (
    <>
      <RowGroup label={t`Broker accounts`}>
        {!accounts && error && (
          <Row title={t`Try again`} subtitle={describeError(error)} onPress={() => void refetch()} />
        )}
        {accounts?.map((account) => (
          <Row
            key={account.id}
            title={accountLabel(account)}
            subtitle={`${account.platform} · ${describeStatus(account.status).label}`}
            trailing={
              account.mode === 'monitor' ? <Badge label={t`Monitor only`} tone="warning" /> : undefined
            }
            onPress={() => setOpenId(account.id)}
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
      <Sheet open={opened !== undefined} onClose={close} title={opened ? accountLabel(opened) : ''}>
        {opened && <AccountActions account={opened} onDone={close} />}
      </Sheet>
    </>
  );
}
