import { editTradeNotes, getDiscipline, getTrade, listReviews, listTrades } from '@risk-guardian/core/wire';
import { expect, test } from 'vitest';
import { pastTrade, tradeElsewhere } from '../testing/past-trades';
import { startTestServer } from '../testing/test-server';

async function journalOf(history, rules) {
  const server = await startTestServer();
  const trader = await server.signUp();
  const account = await trader.connect({ history, rules });
  const page = (query = {}) => trader.call(listTrades, { params: account.params, query });
  return { server, trader, account, page };
}

test('trades are dated by the account’s clock, and a day’s total covers it all, after costs', async () => {
  const { account, page } = await journalOf(
    [
      pastTrade('2027-01-07T12:00Z', '0.1'),
      pastTrade('2027-01-07T21:59Z', '100.2', { commission: '-7', swap: '-1.5' }),
      pastTrade('2027-01-07T22:00Z', '-20'),
    ],
    { resetTimezone: 'America/New_York', resetTime: '17:00' },
  );
  await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1' });
  expect(await page({ limit: 2 })).toMatchObject({
    trades: [
      { date: '2027-01-08', net: '-20' },
      { date: '2027-01-07', net: '91.7' },
    ],
    days: [
      { date: '2027-01-08', net: '-20', trades: 1 },
      { date: '2027-01-07', net: '91.8', trades: 2 },
    ],
  });
});

test('paging misses and repeats nothing, with equal close times and a trade that closes meanwhile', async () => {
  const history = Array.from({ length: 450 }, (_, index) => pastTrade(`2027-01-08T1${index % 2}:00Z`, 1));
  const { account, page } = await journalOf(history);
  const first = await page({ limit: 150 });
  await tradeElsewhere(account);
  const second = await page({ limit: 150, cursor: first.nextCursor });
  const third = await page({ limit: 150, cursor: second.nextCursor });
  expect(new Set([first, second, third].flatMap(({ trades }) => trades.map(({ id }) => id))).size).toBe(450);
  expect(third).toMatchObject({ nextCursor: null, days: [{ date: '2027-01-08', net: '450', trades: 450 }] });
  expect((await page()).days[0]).toMatchObject({ date: '2027-01-12', trades: 1 });
  await expect(page({ cursor: 'page-2' })).rejects.toMatchObject({ code: 'invalid' });
});

test('notes and tags are edited apart, outlast a resync, and are the owner’s alone', async () => {
  const { server, trader, account, page } = await journalOf([pastTrade('2027-01-08T12:00Z', 5)]);
  const params = { ...account.params, tradeId: (await page()).trades[0].id };
  const note = `<b>Late</b>'; drop table trades; --\nsecond line`;
  await trader.call(editTradeNotes, { params, body: { note } });
  await trader.call(editTradeNotes, { params, body: { tags: [' FOMO ', 'fomo', 'news'] } });
  await server.restart();
  await account.act('link', { up: false });
  await account.act('link', { up: true });

  const saved = { note, tags: ['FOMO', 'news'] };
  expect((await page()).trades).toMatchObject([saved]);
  expect(await trader.call(getTrade, { params })).toMatchObject({ trade: saved });
  const notFound = { code: 'notFound' };
  await expect((await server.signUp()).call(getTrade, { params })).rejects.toMatchObject(notFound);
  await expect(
    trader.call(editTradeNotes, { params: { ...params, tradeId: '0' }, body: { note } }),
  ).rejects.toMatchObject(notFound);
});

test('a partial close belongs to the day of its deal in the journal, the reviews and the wall of days', async () => {
  const { server, trader, account, page } = await journalOf([]);
  const { params } = account;
  await account.order({ volume: '2' });
  const [{ id }] = (await account.view()).positions;
  const close = (volume) => trader.ok('POST', `${account.path}/positions/${id}/close`, { volume });
  await account.quote('1.104');
  await close('1');
  expect(await page()).toMatchObject({
    trades: [],
    partialCloses: [{ symbol: 'EURUSD', date: '2027-01-12', volume: '1', net: '400' }],
    days: [{ date: '2027-01-12', net: '400', trades: 0 }],
  });

  await server.moveTo('2027-01-13T10:00Z');
  await account.quote('1.09901');
  await close('0.5');
  await close('0.5');
  const first = await page({ limit: 1 });
  expect(first).toMatchObject({
    trades: [{ date: '2027-01-13', net: '301', dayNet: '-99', closes: { length: 3 } }],
    partialCloses: [],
    days: [{ date: '2027-01-13', net: '-99', trades: 1 }],
  });
  expect(await page({ limit: 1, cursor: first.nextCursor })).toMatchObject({
    trades: [],
    partialCloses: [{ tradeId: first.trades[0].id, net: '400' }],
    nextCursor: null,
  });
  expect((await trader.call(listReviews, { params })).reviews).toMatchObject([
    { net: '-99', trades: 1 },
    {
      net: '400',
      trades: 0,
      highlights: ['1 trade partly closed, none at a loss, for $400.00 after costs.'],
    },
  ]);
  expect((await trader.call(getDiscipline, { params })).days).toMatchObject([
    { netPnl: '400', trades: 0 },
    { netPnl: '-99', trades: 1 },
  ]);
});

test('a tag from one device keeps the note and the tags from another', async () => {
  const { trader, account, page } = await journalOf([pastTrade('2027-01-08T12:00Z', 5)]);
  const params = { ...account.params, tradeId: (await page()).trades[0].id };
  const edit = (body) => trader.call(editTradeNotes, { params, body });
  await edit({ note: 'From the phone', tags: ['late', 'News'] });
  expect((await edit({ addTags: ['fomo', 'LATE'], removeTags: ['news'] })).trade).toMatchObject({
    note: 'From the phone',
    tags: ['late', 'fomo'],
  });
  await expect(edit({ addTags: [...'abcdefghijk'] })).rejects.toThrow('12 tags at most');
});

test('a search finds every word in the symbol, a tag or the note, in any case, a page at a time', async () => {
  const history = Array.from({ length: 250 }, (_, index) =>
    pastTrade(Date.parse('2027-01-08') + index * 1000, index),
  );
  const { trader, account, page } = await journalOf(history);
  const newest = await page({ limit: 200 });
  const oldest = (await page({ cursor: newest.nextCursor })).trades.at(-1);
  const edit = ({ id }, body) =>
    trader.call(editTradeNotes, { params: { ...account.params, tradeId: id }, body });
  await edit(newest.trades[0], { note: 'ÜBERMUT, 100% sure' });
  await edit(oldest, { tags: ['Übermut', 'late'] });
  const nets = async (search, query) => (await page({ search, ...query })).trades.map(({ net }) => net);

  expect(await nets('überm')).toEqual(['249', '0']);
  expect(await nets(' eur  LATE ')).toEqual(['0']);
  expect([await nets('%'), await nets('"'), await nets('gbp')]).toEqual([['249'], [], []]);
  const { nextCursor } = await page({ search: 'übermut', limit: 1 });
  expect(await nets('übermut', { cursor: nextCursor })).toEqual(['0']);
});
