import { editTradeNotes, getTrade, listTrades, type JournalTrade } from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { endSession } from '@/api';
import { deviceStorage } from '@/storage';
import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { renderApp, settle, tap } from '@/testing/render-app';

import { journalItems } from './journal-pages';
import { allTags } from './note-drafts';

const aTrade = (id: string, changes: Partial<JournalTrade> = {}): JournalTrade => ({
  id,
  ticket: id,
  symbol: 'EURUSD',
  side: 'buy',
  volume: '1',
  openAt: NOW - 600_000,
  closeAt: NOW,
  openPrice: '1.1',
  closePrice: '1.101',
  sl: null,
  tp: null,
  profit: '100',
  commission: '-7',
  swap: '-1.5',
  net: '91.5',
  date: '2026-03-04',
  note: '',
  tags: [],
  ...changes,
});
const aDay = (date = '2026-03-04') => ({ date, net: '-20', trades: 2 });
const aPage = (trades, nextCursor = null, days = [aDay()]) => ({ trades, days, nextCursor });

beforeEach(() => {
  fakeServer.on(listTrades, () => aPage([aTrade('a')]));
  fakeServer.on(getTrade, () => ({ trade: aTrade('a') }));
  fakeServer.on(editTradeNotes, ({ body }) => ({ trade: aTrade('a', body) }));
});

it('heads a day once, though it runs over two pages', () => {
  const items = journalItems([
    aPage([aTrade('a')]),
    aPage([aTrade('b'), aTrade('c', { date: '2026-03-03' })], null, [aDay(), aDay('2026-03-03')]),
  ]);
  const names = items.map((item) => (item.kind === 'day' ? item.day.date : item.trade.id));
  expect(names).toEqual(['2026-03-04', 'a', 'b', '2026-03-03', 'c']);
});

it('splits typed tags at commas, and adds none twice', () => {
  expect(allTags({ note: '', tags: ['FOMO'], typedTag: ' fomo, early exit,, ' })).toEqual([
    'FOMO',
    'early exit',
  ]);
});

it('shows the day’s net, reads on at the end, and keeps only the first page on the phone', async () => {
  fakeServer.on(listTrades, ({ query }) =>
    query.cursor ? aPage([aTrade('b', { symbol: 'XAUUSD' })]) : aPage([aTrade('a')], 'next'),
  );
  await renderApp('/journal');
  await settle(5000);
  expect(screen.getByText('Wed 4 Mar 2026 · 2 trades')).toBeOnTheScreen();
  expect(screen.getByText('-$20.00')).toBeOnTheScreen();
  expect(screen.getByText('XAUUSD')).toBeOnTheScreen();
  expect(deviceStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain('EURUSD');
  expect(deviceStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).not.toContain('XAUUSD');
});

it('shows a trade as soon as it closes', async () => {
  fakeServer.on(listTrades, () => aPage([], null, []));
  await renderApp('/journal');
  expect(screen.getByText('No closed trades yet')).toBeOnTheScreen();
  fakeServer.on(listTrades, () => aPage([aTrade('a')]));
  act(() =>
    fakeSocket().deliver('account', { accountId: 'account-1', account: anAccount({ balance: '10091.5' }) }),
  );
  await settle();
  expect(screen.getByText('+$91.50')).toBeOnTheScreen();
});

it('keeps a note through a failed save and going back, then saves it with a tag still being typed', async () => {
  await renderApp('/journal');
  await tap(/EURUSD/);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Chased it');
  fireEvent.changeText(screen.getByLabelText('Tags'), 'fomo');
  fakeServer.isReachable = false;
  await tap('Save');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await tap('Back');
  await tap(/Note not saved yet/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Chased it');

  fakeServer.isReachable = true;
  await tap('Save');
  await tap('Back');
  expect(screen.getByText('fomo · Chased it')).toBeOnTheScreen();
});

it('explains a tag that is too long, and forgets drafts at sign-out', async () => {
  await renderApp('/journal/a');
  fireEvent.changeText(screen.getByLabelText('Tags'), 'x'.repeat(33));
  expect(screen.getByText('Tags must be at most 32 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(deviceStorage.getItem('note-drafts')).toContain('xxx');
  act(() => endSession());
  expect(deviceStorage.getItem('note-drafts')).not.toContain('xxx');
});
