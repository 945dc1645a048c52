import { expect, pullDown, test, testEachLaunch } from './support';

const history = ['02-23', '02-24', '02-25'].map((day) => ({
  symbol: 'EURUSD',
  side: 'buy',
  volume: '1',
  openAt: `2026-${day}T10:00:00Z`,
  closeAt: `2026-${day}T12:00:00Z`,
  profit: '300',
}));

testEachLaunch('a challenge is followed on the Dashboard until it is passed', async ({ page, world }) => {
  await world.trader({ broker: { history }, rules: { armed: true, presetId: 'ftmo:2-step:phase-1:10000' } });
  await world.open();
  await expect(page.getByRole('img', { name: /^Balance from/ })).toBeVisible();
  await expect(page.getByText('Target $11,000.00')).toBeVisible();
  await expect(page.getByText('$100.00 to go')).toBeVisible();

  await page.getByRole('button', { name: '2 firm rules are yours to keep' }).tap();
  await expect(page.getByRole('dialog')).toContainText('2,000 requests a day');
  await page.getByRole('button', { name: 'Dismiss', exact: true }).tap();

  await world.order({ sl: '1.09900', tp: '1.10100' });
  await world.quote('1.10100');
  await expect(page.getByRole('heading', { name: 'Passed, by our count' })).toBeVisible();
  await expect(page.getByTestId('challenge-profit')).toHaveText('+$1,000.00');
  await page.getByRole('button', { name: 'Start the next phase' }).tap();
  await expect(page).toHaveURL('/rules/presets/next');
});

test('on a small phone, protection and the room show without scrolling', async ({ page, world }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await world.trader({
    rules: { armed: true, presetId: 'ftmo:2-step:funded:10000', protectiveStops: false },
  });
  await world.open();
  await expect(page.getByRole('heading', { name: 'Partly protected' })).toBeInViewport();
  const [room, tabs] = [page.getByTestId('left-today'), page.getByRole('tab', { name: 'Dashboard' })];
  await expect(room).toHaveText('$450.00');
  const { y, height } = await room.boundingBox();
  expect(y + height).toBeLessThan((await tabs.boundingBox()).y);

  await page.getByRole('button', { name: 'Review changes' }).tap();
  await expect(page).toHaveURL('/rules/presets/update');
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('button', { name: 'Hide amounts' }).tap();
  await expect(page.getByText(/\$\d/)).toHaveCount(0);
  await Promise.all([page.waitForResponse(/\/accounts$/), pullDown(page)]);
});

test('millions in a currency without a sign are not cut off on a small phone', async ({ page, world }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await world.trader({ broker: { currency: 'CZK', deposit: '12000000' }, rules: { maxDrawdown: '1200000' } });
  await world.open();
  for (const amount of [page.getByTestId('equity'), page.getByTestId('left-today')]) {
    await expect(amount).toContainText('0,000.00 CZK');
    expect(await amount.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  }
});
