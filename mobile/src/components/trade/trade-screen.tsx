import { t } from '@lingui/core/macro';
import { HOUR_MS } from '@risk-guardian/core/values';
import { listAccounts, listCandles, listSymbols } from '@risk-guardian/core/wire';
import type { ReactElement } from 'react';

import { useRead, useSocketEvent } from '@/api';
import { AccountSwitcher, WithAccount, type KnownAccount } from '@/components/accounts';
import { ChartPlaceholder } from '@/components/chart/candle-panel';
import { SymbolPicker } from '@/components/chart/symbol-picker';
import { Card, Screen } from '@/components/ui';
import { chooseSymbol, useChartChoices } from '@/storage/chart-choices';

import { GuardLine } from './guard-line';
import { OpenPositions } from './positions/open-positions';
import { SymbolPanel } from './symbol-panel';
import { TradeNotices } from './trade-notices';
import { UnderTicket } from './ticket/under-ticket';

const FIRST_SYMBOL = 'EURUSD';

export function TradeScreen(): ReactElement {
  return (
    <Screen title={t`Trade`} actions={<AccountSwitcher />} reads={[listAccounts, listCandles]}>
      <WithAccount>{(account) => <Trading key={account.id} account={account} />}</WithAccount>
    </Screen>
  );
}

function Trading({ account }: { account: KnownAccount }): ReactElement {
  const accountId = account.id;
  const { data, error, refetch } = useRead(
    listSymbols,
    { params: { accountId } },
    { staleTime: ({ state }) => (state.data?.symbols.length ? HOUR_MS : 0) },
  );
  useSocketEvent('account', () => {
    if (!data?.symbols.length) void refetch();
  });

  const symbols = data?.symbols ?? [];
  const names = symbols.map(({ name }) => name);
  const recents = (useChartChoices((choices) => choices.recents[accountId]) ?? []).filter((name) =>
    names.includes(name),
  );
  const symbol = recents[0] ?? names.find((name) => name.startsWith(FIRST_SYMBOL)) ?? names[0];
  const show = (chosen: string): void => chooseSymbol(accountId, chosen, symbol ?? chosen);

  return (
    <>
      <UnderTicket>
        <TradeNotices account={account} />
      </UnderTicket>
      {symbol === undefined ? (
        <Card>
          <ChartPlaceholder height={200} isLoading={!data} error={error} onRetry={() => void refetch()} />
        </Card>
      ) : (
        <SymbolPanel
          key={symbol}
          account={account}
          symbol={symbol}
          picker={<SymbolPicker symbols={symbols} recents={recents} value={symbol} onChange={show} />}
        />
      )}
      <UnderTicket>
        <OpenPositions account={account} />
        <GuardLine account={account} />
      </UnderTicket>
    </>
  );
}
