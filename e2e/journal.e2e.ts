import { expect, START, test } from './support';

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

test('the journal nets each day, takes in a new trade and scrolls to the first', async ({ page, world }) => {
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
});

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
  await page.getByText('Note saved').tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('fomo · Chased the move')).toBeVisible();

  const { trades } = await world.request('GET', `/accounts/${world.accountId}/trades`);
  expect(trades).toMatchObject([{ note: 'Chased the move', tags: ['fomo'] }]);
});
