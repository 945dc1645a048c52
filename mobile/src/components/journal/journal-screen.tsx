import { t } from '@lingui/core/macro';
import { listTrades } from '@risk-guardian/core/wire';
import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { failureMessage, usePages, useRefreshOnChange } from '@/api';
import { AccountSwitcher, WithAccount } from '@/components/accounts';
import { Banner, Button, EmptyStateCard, LoadFailure, Screen, Skeleton, Text } from '@/components/ui';

import { forgetLaterPages, journalInput, journalItems, type JournalItem } from './journal-pages';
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
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchNextPageError } = usePages(
    listTrades,
    journalInput(accountId),
  );
  const [isPulled, setPulled] = useState(false);
  useRefreshOnChange(mark, listTrades);

  // Asking for a page during a refresh would cancel the refresh, so it waits for that first.
  async function loadOlder(): Promise<void> {
    const { data: after, isError } = await fetchNextPage({ cancelRefetch: false });
    if (!isError && after?.pages.length === data?.pages.length) await fetchNextPage({ cancelRefetch: false });
  }

  if (!data) {
    if (error) return <LoadFailure error={error} onRetry={refetch} />;
    return (
      <View className="px-4">
        <Skeleton count={6} height={68} />
      </View>
    );
  }
  const items = journalItems(data.pages);
  if (items.length === 0) {
    return (
      <EmptyStateCard
        icon={BookOpen}
        title={t`No closed trades yet`}
        message={t`Each trade appears here once it closes, wherever you placed it.`}
      />
    );
  }

  const footer = (
    <View className="px-4 pt-1 pb-4">
      {isFetchNextPageError ? (
        <Banner tone="warning" message={failureMessage(error)}>
          <Button
            small
            variant="secondary"
            label={t`Load older trades`}
            onPress={() => void fetchNextPage()}
          />
        </Banner>
      ) : hasNextPage ? (
        <Skeleton isStill count={1} height={68} />
      ) : (
        <Text variant="caption" className="text-center">
          {t`Amounts are net of commission and swap. Days follow the account’s daily reset, and times this phone’s clock.`}
        </Text>
      )}
    </View>
  );

  return (
    <FlashList
      testID="journal-list"
      data={items}
      keyExtractor={itemKey}
      getItemType={itemKind}
      renderItem={({ item }) =>
        item.kind === 'day' ? (
          <DayHeading day={item.day} currency={currency} />
        ) : (
          <JournalListItem accountId={accountId} currency={currency} trade={item.trade} />
        )
      }
      // A trade that has just closed must appear at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && void loadOlder()}
      refreshing={isPulled}
      onRefresh={async () => {
        setPulled(true);
        forgetLaterPages(accountId);
        await refetch();
        setPulled(false);
      }}
      ListFooterComponent={footer}
    />
  );
}
