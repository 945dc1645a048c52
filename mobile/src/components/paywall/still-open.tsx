import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { accountLabel, selectAccount, useAccountId, useAccountList } from '@/api';
import { OpenPositions } from '@/components/trade';
import { Row, RowGroup } from '@/components/ui';

const holdsAnything = ({ positions, orders }: AccountView): boolean => positions.length + orders.length > 0;

/** Getting out needs no subscription. Only the selected account is live, so the others are a tap away. */
export function StillOpen(): ReactElement {
  const selectedId = useAccountId();
  const accounts = useAccountList().data?.filter(holdsAnything) ?? [];
  const selected = accounts.find(({ id }) => id === selectedId);
  const others = accounts.filter((account) => account !== selected);
  return (
    <>
      {selected?.currency && (
        <OpenPositions key={selected.id} closeOnly account={{ ...selected, currency: selected.currency }} />
      )}
      {others.length > 0 && (
        <RowGroup label={t`Accounts with open trades`}>
          {others.map((account) => (
            <Row key={account.id} title={accountLabel(account)} onPress={() => selectAccount(account.id)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
