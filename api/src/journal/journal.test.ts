import { editTradeNotes, getTrade, listTrades } from '@risk-guardian/core/wire';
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
