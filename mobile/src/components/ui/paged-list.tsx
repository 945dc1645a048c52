import { t } from '@lingui/core/macro';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import {
  Fragment,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { failureMessage } from '@/api/errors';
import type { Pages } from '@/api/hooks';

import { Banner } from './banner';
import { RefreshFailure, usePullToRefresh } from './refresh';
import { LoadFailure, Skeleton } from './states';

const FIRST_SCREENFUL = 8;

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'testID' | 'onViewableItemsChanged'
>;

interface PagedListProps<Item> extends ListProps<Item> {
  /** From `usePages`. */
  pages: Pages<unknown>;
  /** The rows of the pages read so far; undefined until the first is in. */
  items: readonly Item[] | undefined;
  empty: ReactElement;
  /** Follows the last row of the last page. */
  ending?: ReactNode;
  /** Of the grey cards that stand for rows on their way. */
  rowHeight?: number;
}

/** A list read in pages, with its loading, empty and failed states and pull to refresh. It pads its own sides. */
export function PagedList<Item>({
  pages,
  items,
  empty,
  ending,
  rowHeight = 88,
  ...list
}: PagedListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(pages.restart);
  const onEndReached = useNextPage(pages, items?.length);
  const isPainted = useDeferredValue(items !== undefined, false);

  if (!items) {
    if (pages.error) return <LoadFailure error={pages.error} onRetry={pages.restart} />;
    return (
      <View className="p-4">
        <Skeleton count={5} height={rowHeight} />
      </View>
    );
  }

  // The list measures itself several times before it shows a row, so plain rows stand in for the first frame.
  if (!isPainted && items.length > 0) {
    return (
      <View className="flex-1 overflow-hidden px-4">
        {items.slice(0, FIRST_SCREENFUL).map((item, index) => (
          <Fragment key={index}>{list.renderItem?.({ item, index, target: 'Cell' })}</Fragment>
        ))}
      </View>
    );
  }

  const footer = pages.isFetchNextPageError ? (
    <Banner
      tone="warning"
      message={failureMessage(pages.error)}
      action={{ label: t`Load older entries`, onPress: () => pages.fetchNextPage() }}
    />
  ) : pages.hasNextPage ? (
    <Skeleton count={1} height={rowHeight} />
  ) : (
    items.length > 0 && ending
  );

  return (
    <>
      <RefreshFailure
        error={pages.isRefetchError ? pages.error : null}
        onRetry={pages.restart}
        className="mx-4 my-2"
      />
      <FlashList
        {...list}
        data={items}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16 }}
        // A new row must appear at the top, not above it.
        maintainVisibleContentPosition={{ disabled: true }}
        // The first screenful in a few passes: each one lays the page out again.
        overrideProps={{ initialDrawBatchSize: 10 }}
        onEndReachedThreshold={2}
        onEndReached={onEndReached}
        ListEmptyComponent={empty}
        ListFooterComponent={<View className="pt-1 pb-4">{footer}</View>}
      />
    </>
  );
}

/** The list reports its end only once, so the wish for more is kept until a refresh or an outage is over. */
function useNextPage(pages: Pages<unknown>, itemCount: number | undefined): () => void {
  const [endCount, setEndCount] = useState<number>();
  const isDue = endCount === itemCount && pages.hasNextPage && !pages.isFetching && !pages.error;
  const readNext = useEffectEvent(() => void pages.fetchNextPage({ cancelRefetch: false }));
  useEffect(() => {
    if (isDue) readNext();
  }, [isDue]);
  return () => setEndCount(itemCount);
}
