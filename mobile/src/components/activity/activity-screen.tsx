import { t } from '@lingui/core/macro';
import { eventKind, type EventKind } from '@risk-guardian/core/wire';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';

import { AccountSwitcher, WithAccount } from '@/components/accounts';
import { Chip, ChipBar, EmptyStateCard, IconButton, ChoiceSheet, Screen } from '@/components/ui';

import { useEventPages } from './event-pages';
import { EventSheet } from './event-sheet';
import { describeKind } from './kinds';
import { Timeline, TimelineEntry } from './timeline';

type Filter = EventKind | 'all';

const QUICK_FILTERS: Filter[] = ['all', 'blocked', 'lockout', 'autoClose'];

const filterLabel = (filter: Filter): string => (filter === 'all' ? t`All` : describeKind(filter).many);

export function ActivityScreen(): ReactElement {
  const [filter, setFilter] = useState<Filter>('all');
  const [choosing, setChoosing] = useState(false);
  const chips = QUICK_FILTERS.includes(filter) ? QUICK_FILTERS : (['all', filter] as const);
  return (
    <Screen
      title={t`Activity`}
      back
      scroll={false}
      actions={
        <>
          <AccountSwitcher />
          <IconButton icon={ListFilter} label={t`More filters`} onPress={() => setChoosing(true)} />
        </>
      }
    >
      <ChipBar>
        {chips.map((chip) => (
          <Chip
            key={chip}
            label={filterLabel(chip)}
            selected={chip === filter}
            onPress={() => setFilter(chip)}
          />
        ))}
      </ChipBar>
      <WithAccount>
        {({ id, currency }) => <Events key={filter} accountId={id} currency={currency} filter={filter} />}
      </WithAccount>
      <ChoiceSheet<Filter>
        title={t`Show`}
        open={choosing}
        onClose={() => setChoosing(false)}
        options={(['all', ...eventKind.options] as const).map((value) => ({
          value,
          label: filterLabel(value),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </Screen>
  );
}

interface EventsProps {
  accountId: string;
  currency: string;
  filter: Filter;
}

function Events({ accountId, currency, filter }: EventsProps): ReactElement {
  const [shown, setShown] = useState({ id: '', open: false });
  const kind = filter === 'all' ? undefined : filter;
  const pages = useEventPages(accountId, kind);
  const events = pages.data?.pages.flatMap((page) => page.events);
  // Looked up on each render, so that an open receipt fills in as its closes land.
  const event = events?.find(({ id }) => id === shown.id);
  return (
    <>
      <Timeline
        entries={events}
        pages={pages}
        renderEntry={({ id, kind, message, at }) => {
          const { icon, tone, title } = describeKind(kind);
          return (
            <TimelineEntry
              {...{ icon, tone, title, message, at }}
              onPress={() => setShown({ id, open: true })}
            />
          );
        }}
        empty={
          <EmptyStateCard
            icon={ScrollText}
            title={kind ? t`None of these` : t`Nothing logged yet`}
            message={
              kind
                ? t`Choose All to see the rest of the log.`
                : t`Every blocked order, lockout and auto-close appears here with its numbers.`
            }
          />
        }
      />
      {event && (
        <EventSheet
          event={event}
          currency={currency}
          open={shown.open}
          onClose={() => setShown({ ...shown, open: false })}
        />
      )}
    </>
  );
}
