import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { accountLabel, hasLapsed, selectAccount, useAccountId, useAccountList } from '@/api';
import { useProtectionStatus } from '@/components/accounts';
import { OpenPositions } from '@/components/trade';
import { Badge, Row, RowGroup, Text } from '@/components/ui';
import { orderLabel } from '@/lib/trade/labels';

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
  const { currency, positions, orders } = account;
  const name = accountLabel(account);
  if (currency === null) return null;
  if (hasLapsed(account)) {
    return (
      <RowGroup
        label={t`Last seen open on ${name}`}
        footnote={t`The app can no longer watch or close these. Manage them in MetaTrader.`}
      >
        {[...positions, ...orders].map((held) => (
          <Row key={held.id} title={orderLabel(held)} />
        ))}
      </RowGroup>
    );
  }
  return (
    <>
      <Text variant="label" role="heading" className="px-1 pt-2">{t`Open on ${name}`}</Text>
      <OpenPositions closeOnly account={{ ...account, currency }} />
    </>
  );
}
