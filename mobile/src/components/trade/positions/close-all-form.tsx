import { plural, t } from '@lingui/core/macro';
import { sum } from '@risk-guardian/core/values';
import { closeAll } from '@risk-guardian/core/wire';
import { useState, type ReactElement } from 'react';

import { call } from '@/api';
import type { KnownAccount } from '@/components/accounts';
import { Banner, Button, Checkbox, Detail, Money } from '@/components/ui';

import { useTradeAction, type FormHost } from './actions';
import { CloseWarnings } from './close-warnings';

export function CloseAllForm({ account, host }: { account: KnownAccount; host: FormHost }): ReactElement {
  const { id: accountId, positions, orders, currency } = account;
  // A pending order that is left would open a position again, so they go unless the trader keeps them.
  const [isCancelChosen, setCancelChosen] = useState(true);
  const { isBusy, failure, run } = useTradeAction({ accountId, kind: 'closeAll' }, host);
  const cancelOrders = orders.length > 0 && (isCancelChosen || positions.length === 0);

  const close = plural(positions.length, { one: 'Close # position', other: 'Close # positions' });
  const cancel = plural(orders.length, { one: 'Cancel # order', other: 'Cancel # orders' });
  const alsoCancel = plural(orders.length, { one: 'cancel # order', other: 'cancel # orders' });
  const label = positions.length === 0 ? cancel : cancelOrders ? t`${close}, ${alsoCancel}` : close;
  const submit = (): Promise<void> =>
    run({
      send: () => call(closeAll, { params: { accountId }, body: { cancelOrders } }),
      done: cancelOrders ? t`Everything is closed and cancelled` : t`All positions closed`,
      about: t`Close all`,
    });

  return (
    <>
      {positions.length > 0 && (
        <Detail label={t`Result at these prices`}>
          <Money
            pnl
            variant="strong"
            currency={currency}
            amount={account.isLive ? sum(positions.map(({ profit }) => profit)).toFixed() : null}
          />
        </Detail>
      )}
      {positions.length > 0 && orders.length > 0 && (
        <Checkbox
          label={plural(orders.length, {
            one: 'Cancel the pending order too',
            other: 'Cancel the # pending orders too',
          })}
          value={isCancelChosen}
          onChange={setCancelChosen}
          disabled={isBusy}
        />
      )}
      <CloseWarnings account={account} />
      {failure && <Banner tone="danger" title={failure.title} message={failure.message} />}
      <Button variant="danger" label={isBusy ? t`Closing…` : label} loading={isBusy} onPress={submit} />
    </>
  );
}
