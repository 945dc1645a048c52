import { t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button, LoadFailure, IconDisc, Skeleton, Text, type Tone } from '@/components/ui';
import { formatDay, formatTime } from '@/lib/format';

interface TimelineProps<Entry> {
  /** Newest first; undefined until the first page is in. */
  entries: Entry[] | undefined;
  pages: UseInfiniteQueryResult;
  renderEntry: (entry: Entry) => ReactElement;
  empty: ReactElement;
}

/** A paged list under day headings. */
export function Timeline<Entry extends { id: string; at: number }>({
  entries,
  pages: { error, refetch, hasNextPage, fetchNextPage, isFetchNextPageError },
  renderEntry,
  empty,
}: TimelineProps<Entry>): ReactElement {
  if (!entries && error) return <LoadFailure error={error} onRetry={refetch} />;
  if (!entries) {
    return (
      <View className="p-4">
        <Skeleton count={5} />
      </View>
    );
  }
  if (entries.length === 0) return empty;

  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      renderItem={({ item, index }) => {
        const day = formatDay(item.at);
        const newer = entries[index - 1];
        return (
          <View className="gap-2 pb-2">
            {(!newer || formatDay(newer.at) !== day) && (
              <Text variant="label" role="heading" className="px-1 pt-3">
                {day}
              </Text>
            )}
            {renderEntry(item)}
          </View>
        );
      }}
      onEndReached={hasNextPage ? loadMore : undefined}
      onEndReachedThreshold={1}
      ListFooterComponent={
        isFetchNextPageError ? (
          <Button label={t`Load older entries`} variant="secondary" onPress={loadMore} />
        ) : hasNextPage ? (
          <Skeleton isStill count={1} />
        ) : null
      }
    />
  );
}

interface TimelineEntryProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  at: number;
  onPress?: () => void;
}

export function TimelineEntry({ icon, tone, title, message, at, onPress }: TimelineEntryProps): ReactElement {
  const layout = 'flex-row gap-3 rounded-card bg-surface p-3.5';
  const content = (
    <>
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          <Text variant="caption" className="tabular-nums">
            {formatTime(at)}
          </Text>
        </View>
        <Text variant="small" tone="muted" numberOfLines={onPress && 4}>
          {message}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${layout} active:opacity-70`}>
      {content}
    </Pressable>
  );
}
