import { expect, pullDown, START, test, testEachLaunch } from './support';

const HOUR_MS = 3_600_000;

const history = Array.from({ length: 120 }, (_, index) => {
  const closeAt = Date.parse(START) - (120 - index) * HOUR_MS;
  return {
    symbol: 'EURUSD',
    side: 'sell',
    volume: '1',
    openAt: new Date(closeAt - HOUR_MS / 2).toISOString(),
    closeAt: new Date(closeAt).toISOString(),
    profit: String(index + 10),
    commission: '-7',
    swap: '-0.5',
  };
});

testEachLaunch(
  'the journal nets each day, takes in a new trade and scrolls to the first',
  async ({ page, world }) => {
    await world.trader({ broker: { history } });
    await world.open('/journal');
    await expect(page.getByText('Wed 4 Mar 2026 · 10 trades')).toBeVisible();
    await expect(page.getByText('+$1,170.00')).toBeVisible();

    await world.order({ sl: '1.09900' });
    await world.quote('1.09900');
    await expect(page.getByText('Wed 4 Mar 2026 · 11 trades')).toBeInViewport();
    await expect(page.getByText('+$1,070.00')).toBeVisible();

    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByText('+$2.50', { exact: true })).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [100] });
  },
);

test('a note outlasts a reload before it is saved, and reaches the list after', async ({ page, world }) => {
  await world.trader({ broker: { history: history.slice(-1) } });
  await world.open('/journal');
  await page.getByRole('button', { name: /EURUSD/ }).tap();
  await page.getByLabel('Note', { exact: true }).fill('Chased the move');
  await page.getByLabel('Tags').fill('fomo, late');
  await page.getByRole('button', { name: 'Add tag' }).tap();
  await page.getByRole('button', { name: 'Remove tag late' }).tap();

  await page.goto('/journal');
  await page.getByRole('button', { name: /Note not saved yet/ }).tap();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue('Chased the move');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText('Note saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('fomo · Chased the move')).toBeVisible();

  const { trades } = await world.request('GET', `/accounts/${world.accountId}/trades`);
  expect(trades).toMatchObject([{ note: 'Chased the move', tags: ['fomo'] }]);
});

test('a trade made while the app was closed is in the Journal and the log', async ({ page, world }) => {
  await world.trader({ broker: { history: history.slice(-1) }, rules: { armed: true, requireSL: true } });
  await world.open('/activity');
  await world.relaunch(() => world.order());
  await expect(page.getByText('Buy 1 EURUSD was refused. Stop-loss required')).toBeVisible();

  await page.goto('/journal');
  await world.relaunch(async () => {
    await world.order({ sl: '1.09900' });
    await world.quote('1.09900');
  });
  await expect(page.getByText('-$100.00')).toBeVisible();
});

test('a refresh that fails is shown, and a pull mends it', async ({ page, world }) => {
  await world.trader({ broker: { history: history.slice(-1) } });
  await world.open('/journal');
  await expect(page.getByRole('button', { name: /EURUSD/ })).toBeVisible();

  const error = { code: 'unavailable', message: 'The database is down.' };
  await page.route('**/trades', (route) => route.fulfill({ status: 503, json: { error } }), { times: 1 });
  await pullDown(page);
  await expect(page.getByText('This may be out of date')).toBeVisible();
  await expect(page.getByRole('button', { name: /EURUSD/ })).toBeVisible();
  await pullDown(page);
  await expect(page.getByText('This may be out of date')).toBeHidden();
});

test('the journal keeps its place on Back, and finds a trade by its tag', async ({ page, world }) => {
  await world.trader({ broker: { history } });
  await world.open('/journal');
  const trade = page.getByRole('button', { name: /\+\$62\.50/ });
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(trade).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await trade.tap();
  await page.getByLabel('Tags').fill('breakout');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText('Note saved')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(trade).toBeInViewport();

  await page.getByLabel('Search the journal').fill('BREAK eur');
  await expect(page.getByRole('button', { name: /EURUSD/ })).toHaveText([/\+\$62\.50.*breakout/]);
  await page.getByLabel('Search the journal').fill('gold');
  await expect(page.getByText('No trade matches')).toBeVisible();
});
