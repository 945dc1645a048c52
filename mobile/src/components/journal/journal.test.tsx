import { editTradeNotes, getTrade, listTrades, RequestError } from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { endSession, refresh } from '@/api';
import { deviceStorage } from '@/storage';
import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { aDay, aPage, aTrade } from '@/testing/journal-fixtures';
import { renderApp, settle, tap } from '@/testing/render-app';

import { journalItems } from './journal-pages';
import { draftTags, withTypedTags } from './note-drafts';
import { tradePrice } from './trade-prices';

beforeEach(() => {
  fakeServer.on(listTrades, () => aPage([aTrade('a')]));
  fakeServer.on(getTrade, () => ({ trade: aTrade('a') }));
  fakeServer.on(editTradeNotes, ({ body }) => ({
    trade: aTrade('a', { note: body.note ?? '', tags: body.addTags }),
  }));
});

it('heads a day once, though it runs over two pages', () => {
  const items = journalItems([
    aPage([aTrade('a')]),
    aPage([aTrade('b'), aTrade('c', { date: '2026-03-03' })], null, [aDay(), aDay('2026-03-03')]),
  ]);
  const names = items.map((item) => item.key);
  expect(names).toEqual(['2026-03-04', 'a', 'b', '2026-03-03', 'c']);
});

it('splits typed tags at commas, and adds none twice', () => {
  expect(
    draftTags(aTrade('a', { tags: ['FOMO'] }), withTypedTags({ typedTag: ' fomo, early exit,, ' })),
  ).toEqual(['FOMO', 'early exit']);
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
  expect(screen.getByText(/The server did not answer/)).toBeOnTheScreen();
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

it('sends only the tags that changed, so that what another device saved stays', async () => {
  fakeServer.on(getTrade, () => ({ trade: aTrade('a', { note: 'Old', tags: ['late', 'news'] }) }));
  await renderApp('/journal/a');
  fireEvent.changeText(screen.getByLabelText('Tags'), 'fomo');
  await tap('Remove tag late');
  await tap('Save');
  expect(fakeServer.received(editTradeNotes)[0].body).toEqual({ addTags: ['fomo'], removeTags: ['late'] });
});

it('lists a partial close under its own day, and the rest of the trade under the next', async () => {
  const close = { at: NOW - 86_400_000, date: '2026-03-03', volume: '0.5', price: '1.108', net: '400' };
  fakeServer.on(listTrades, () => ({
    ...aPage([aTrade('a', { net: '301', dayNet: '-99' })]),
    partialCloses: [{ ...close, tradeId: 'a', symbol: 'EURUSD', side: 'buy' }],
    days: [
      { date: '2026-03-04', net: '-99', trades: 1 },
      { date: '2026-03-03', net: '400', trades: 0 },
    ],
  }));
  await renderApp('/journal');
  expect(screen.getByTestId('journal-list')).toHaveTextContent(
    /4 Mar 2026 · 1 trade-\$99.00.*-\$99.00.*\+\$301.00 with its.*3 Mar 2026\+\$400.00.*\+\$400.00Partial close/,
  );
});

it.each([
  ['1.10033333', '1.101', '1.10033'],
  ['2000.33333333', '2001.5', '2000.33'],
  ['150.12333333', '150.2', '150.123'],
  ['0.00001233', '0.00001301', '0.00001233'],
])('shows an entry averaged to %s, closed at %s, as %s', (openPrice, price, shown) => {
  const trade = aTrade('a', { openPrice, closePrice: price, closes: [{ price }] });
  expect(tradePrice(trade, openPrice)).toBe(shown);
});

it('says when a refresh has failed, and keeps the rows', async () => {
  await renderApp('/journal');
  fakeServer.on(listTrades, () => {
    throw new RequestError('unavailable', 'The database is down.');
  });
  await act(() => refresh(listTrades));
  await settle();
  expect(screen.getByText('The database is down.')).toBeOnTheScreen();
  expect(screen.getByText('+$91.50')).toBeOnTheScreen();

  fakeServer.on(listTrades, () => aPage([aTrade('a')]));
  await tap('Try again');
  expect(screen.queryByText('This may be out of date')).toBeNull();
});

it('reads on by itself when the page that it wanted offline can be had', async () => {
  fakeServer.on(listTrades, ({ query }) => {
    fakeServer.isReachable = query.cursor !== undefined;
    return query.cursor ? aPage([aTrade('b', { symbol: 'XAUUSD' })]) : aPage([aTrade('a')], 'next');
  });
  await renderApp('/journal');
  await settle(1000);
  expect(screen.getByText('Load older entries')).toBeOnTheScreen();

  fakeServer.on(listTrades, ({ query }) =>
    query.cursor ? aPage([aTrade('b', { symbol: 'XAUUSD' })]) : aPage([aTrade('a')], 'next'),
  );
  fakeServer.isReachable = true;
  await settle(8000);
  expect(screen.getByText('XAUUSD')).toBeOnTheScreen();
});
