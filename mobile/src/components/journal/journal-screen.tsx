import { t } from '@lingui/core/macro';
import { listTrades } from '@risk-guardian/core/wire';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { usePages, useRefreshOnChange } from '@/api';
import { AccountSwitcher, WithAccount } from '@/components/accounts';
import { EmptyStateCard, PagedList, Screen, Text } from '@/components/ui';

import { ClosedTrade, DayHeading, PartlyClosedTrade } from './journal-list-item';
import { journalItems, type JournalItem } from './journal-pages';
import { JournalSearch } from './journal-search';

export function JournalScreen(): ReactElement {
  return (
    <Screen title={t`Journal`} actions={<AccountSwitcher />} scroll={false}>
      <WithAccount>
        {({ id, currency, balance, positions, isLive, resetsAt }) => (
          <Journal
            accountId={id}
            currency={currency}
            mark={[balance, positions.length, isLive, resetsAt].join()}
          />
        )}
      </WithAccount>
    </Screen>
  );
}

interface JournalProps {
  accountId: string;
  currency: string;
  /** Changes when a trade may have closed or moved to another day. */
  mark: string;
}

function Journal({ mark, ...account }: JournalProps): ReactElement {
  const [search, setSearch] = useState('');
  useRefreshOnChange(mark, listTrades);
  return (
    <>
      <JournalSearch onSearch={setSearch} />
      <TradeList key={search} search={search} {...account} />
    </>
  );
}

const itemKey = (item: JournalItem): string => item.key;
const itemKind = (item: JournalItem): string => item.kind;

function TradeList({
  accountId,
  currency,
  search,
}: Omit<JournalProps, 'mark'> & { search: string }): ReactElement {
  const isSearch = search !== '';
  const pages = usePages(
    listTrades,
    { params: { accountId }, query: isSearch ? { search } : {} },
    { persist: !isSearch },
  );

  function renderItem({ item }: { item: JournalItem }): ReactElement {
    switch (item.kind) {
      case 'day':
        return <DayHeading day={item.day} currency={currency} />;
      case 'partialClose':
        return <PartlyClosedTrade close={item.close} currency={currency} />;
      case 'trade':
        return (
          <ClosedTrade accountId={accountId} currency={currency} trade={item.trade} isUnderDay={!isSearch} />
        );
    }
  }

  return (
    <PagedList
      testID="journal-list"
      pages={pages}
      items={pages.data && journalItems(pages.data.pages)}
      rowHeight={68}
      keyExtractor={itemKey}
      getItemType={itemKind}
      renderItem={renderItem}
      empty={
        isSearch ? (
          <EmptyStateCard
            icon={SearchX}
            title={t`No trade matches`}
            message={t`Try fewer words, or part of a symbol, tag or note.`}
          />
        ) : (
          <EmptyStateCard
            icon={BookOpen}
            title={t`No closed trades yet`}
            message={t`Each trade appears here once it closes, wherever you placed it.`}
          />
        )
      }
      ending={
        <Text variant="caption" className="text-center">
          {t`Amounts are net of commission and swap. Days follow the account’s daily reset, and times this phone’s clock.`}
        </Text>
      }
    />
  );
}
