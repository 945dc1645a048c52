import { doubleTap, expect, test, testEachLaunch } from './support';

/** Three winners, then two losers, on the morning before the tests' day. */
const history = ['80', '60', '70', '-150', '-120'].map((profit, index) => ({
  symbol: 'EURUSD',
  side: 'buy',
  volume: '1',
  openAt: `2026-03-03T0${index + 4}:00:00Z`,
  closeAt: `2026-03-03T0${index + 4}:30:00Z`,
  profit,
}));

testEachLaunch('check 12: Add as rule sets the maximum to 3 trades, and logs it', async ({ page, world }) => {
  await world.trader({ broker: { history } });
  await world.open();
  await page.getByRole('tab', { name: 'Coach' }).tap();
  await expect(page.getByText('Max 3 trades a day')).toBeVisible();

  await page.getByRole('button', { name: 'Add as rule' }).tap();
  await expect(page.getByText('In your rules')).toBeVisible();
  expect((await world.account()).rules.maxTradesPerDay).toBe(3);

  const [logged] = (await world.request('GET', `/accounts/${world.accountId}/events`)).events;
  expect(logged).toMatchObject({
    kind: 'ruleChange',
    reason: 'review',
    detail: { changes: [{ field: 'maxTradesPerDay', from: null, to: 3 }] },
  });
  await page.getByRole('tab', { name: 'Dashboard' }).tap();
  await page.getByRole('button', { name: /Activity/ }).tap();
  await expect(page.getByText(logged.message)).toBeVisible();
});

test('a plan is made, edited, shown in a cool-off and deleted', async ({ page, world }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await world.trader({ rules: { armed: true } });
  await world.open('/coach');
  await page.getByRole('radio', { name: 'Plans' }).tap();
  await button('New plan').tap();
  await page.getByLabel('Your plan').fill('Make tea');
  await button('Back').tap();
  await button('Keep editing').tap();
  await doubleTap(button('Save plan'));

  await button(/Make tea/).tap();
  await page.getByLabel('Your plan').fill('Never saved');
  await button('Back').tap();
  await button('Discard').tap();
  await button(/Make tea/).tap();
  await page.getByLabel('Your plan').fill('Walk the dog');
  await button('Save plan').tap();
  await expect(button(/Walk the dog/)).toBeVisible();

  await world.order({ sl: '1.09900' });
  await world.quote('1.09900');
  await world.order({ volume: '2' });
  await expect(page.getByText('Cooling off', { exact: true })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(30:0|29:)\d+$/);
  await expect(page.getByText('Walk the dog', { exact: true })).toHaveCount(2);

  await button(/^If .*Walk the dog/).tap();
  await button('Delete plan').tap();
  await button('Delete').tap();
  await expect(page.getByText('No if-then plans yet')).toBeVisible();
});

test('the second launch shows what happened while the app was closed', async ({ page, world }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await world.trader({ rules: { armed: true, requireSL: true, cooldownMinutes: 30 } });
  await world.open('/coach');
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Dashboard' }).tap();
  for (const [screen, words] of [
    ['Activity', 'Rules changed'],
    ['Alerts', 'No alerts'],
  ]) {
    await button(screen).tap();
    await expect(page.getByText(words)).toBeVisible();
    await button('Back').tap();
  }

  await world.relaunch(async () => {
    await world.order();
    await world.order({ sl: '1.09900' });
    await world.quote('1.09900');
    await world.request('PATCH', `/accounts/${world.accountId}/rules`, { dailyLossLimit: '110' });
    await world.setClock('2026-03-04T11:00:00Z');
    await world.order({ volume: '0.1', sl: '1.09810' });
    await world.quote('1.09840');
  });
  await button('Got it').tap();
  for (const [screen, words] of [
    ['Activity', 'Stop-loss required'],
    ['Alerts', 'Auto-protect fired'],
  ]) {
    await page.getByRole('button', { name: screen }).tap();
    await expect(page.getByText(words).first()).toBeVisible();
    await button('Back').tap();
  }
  await page.getByRole('tab', { name: 'Coach' }).tap();
  await expect(page.getByText('Today so far')).toBeVisible();
});
