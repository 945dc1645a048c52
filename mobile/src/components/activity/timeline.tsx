import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Pages } from '@/api';
import { IconDisc, PagedList, TapTarget, Text, type Tone } from '@/components/ui';
import { formatDay, formatTime } from '@/lib/format';

interface TimelineProps<Entry> {
  /** Newest first; undefined until the first page is in. */
  entries: Entry[] | undefined;
  pages: Pages<unknown>;
  renderEntry: (entry: Entry) => ReactElement;
  empty: ReactElement;
  /** Called with the entries that are in sight, whenever those change. */
  onShown?: (entries: Entry[]) => void;
}

/** A paged list under day headings. */
export function Timeline<Entry extends { id: string; at: number }>({
  entries,
  renderEntry,
  onShown,
  ...list
}: TimelineProps<Entry>): ReactElement {
  const renderRow = ({ item, index }: { item: Entry; index: number }): ReactElement => {
    const day = formatDay(item.at);
    const newer = entries?.[index - 1];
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
  };

  return (
    <PagedList
      {...list}
      items={entries}
      keyExtractor={({ id }) => id}
      onViewableItemsChanged={
        onShown && (({ viewableItems }) => onShown(viewableItems.map(({ item }) => item)))
      }
      renderItem={renderRow}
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
    <TapTarget role="button" onPress={onPress} className={`${layout} active:opacity-70`}>
      {content}
    </TapTarget>
  );
}
