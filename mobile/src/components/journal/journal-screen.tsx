import { t } from '@lingui/core/macro';
import { listTrades } from '@risk-guardian/core/wire';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement } from 'react';

import { usePages, useRefreshOnChange } from '@/api';
import { AccountSwitcher, WithAccount } from '@/components/accounts';
import { EmptyStateCard, PagedList, Screen, Text } from '@/components/ui';

import { journalInput, journalItems, type JournalItem } from './journal-pages';
import { DayHeading, JournalListItem } from './journal-list-item';

export function JournalScreen(): ReactElement {
  return (
    <Screen title={t`Journal`} actions={<AccountSwitcher />} scroll={false}>
      <WithAccount>
        {({ id, currency, balance, positions, isLive, resetsAt }) => (
          <TradeList
            accountId={id}
            currency={currency}
            mark={[balance, positions.length, isLive, resetsAt].join()}
          />
        )}
      </WithAccount>
    </Screen>
  );
}

const itemKey = (item: JournalItem): string => (item.kind === 'day' ? item.day.date : item.trade.id);
const itemKind = (item: JournalItem): string => item.kind;

interface TradeListProps {
  accountId: string;
  currency: string;
  /** Changes when a trade may have closed or moved to another day. */
  mark: string;
}

function TradeList({ accountId, currency, mark }: TradeListProps): ReactElement {
  const pages = usePages(listTrades, journalInput(accountId));
  useRefreshOnChange(mark, listTrades);
  return (
    <PagedList
      testID="journal-list"
      pages={pages}
      items={pages.data && journalItems(pages.data.pages)}
      rowHeight={68}
      keyExtractor={itemKey}
      getItemType={itemKind}
      renderItem={({ item }) =>
        item.kind === 'day' ? (
          <DayHeading day={item.day} currency={currency} />
        ) : (
          <JournalListItem accountId={accountId} currency={currency} trade={item.trade} />
        )
      }
      empty={
        <EmptyStateCard
          icon={BookOpen}
          title={t`No closed trades yet`}
          message={t`Each trade appears here once it closes, wherever you placed it.`}
        />
      }
      ending={
        <Text variant="caption" className="text-center">
          {t`Amounts are net of commission and swap. Days follow the account’s daily reset, and times this phone’s clock.`}
        </Text>
      }
    />
  );
}
