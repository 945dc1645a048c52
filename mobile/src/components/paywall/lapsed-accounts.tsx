import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { accountLabel, selectAccount, useAccountId, useAccountList } from '@/api';
import { useProtectionStatus } from '@/components/accounts';
import { OpenPositions } from '@/components/trade';
import { Badge, Banner, Row, RowGroup, Text } from '@/components/ui';

const holdsAnything = ({ positions, orders }: AccountView): boolean => positions.length + orders.length > 0;

/** Getting out needs no subscription. Only the selected account is live, so the others are a tap away. */
export function LapsedAccounts(): ReactElement | null {
  const selectedId = useAccountId();
  const accounts = useAccountList().data ?? [];
  const selected = accounts.find(({ id }) => id === selectedId);
  if (!selected) return null;
  return (
    <>
      <RowGroup label={t`Your accounts`}>
        {accounts.map((account) => (
          <AccountStatusRow key={account.id} account={account} isSelected={account === selected} />
        ))}
      </RowGroup>
      {holdsAnything(selected) && <OpenTrades key={selected.id} account={selected} />}
    </>
  );
}

function AccountStatusRow({
  account,
  isSelected,
}: {
  account: AccountView;
  isSelected: boolean;
}): ReactElement {
  const { title, tone, detail, isCurrent } = useProtectionStatus(account);
  const hidesTrades = !isSelected && holdsAnything(account);
  const status = isCurrent && tone === 'success' ? undefined : detail;
  return (
    <Row
      title={accountLabel(account)}
      subtitle={hidesTrades ? t`Has open trades. Tap to see them.` : status}
      trailing={<Badge label={title} tone={tone} />}
      onPress={hidesTrades ? () => selectAccount(account.id) : undefined}
    />
  );
}

function OpenTrades({ account }: { account: AccountView }): ReactElement | null {
  const { currency } = account;
  const name = accountLabel(account);
  if (currency === null) return null;
  return (
    <>
      <Text variant="label" role="heading" className="px-1 pt-2">{t`Open on ${name}`}</Text>
      {!account.isLive && (
        <Banner
          tone="danger"
          title={t`These trades are not being watched`}
          message={t`This is what was open when the broker was last read. See MetaTrader for what they stand at now.`}
        />
      )}
      <OpenPositions closeOnly account={{ ...account, currency }} />
    </>
  );
}
