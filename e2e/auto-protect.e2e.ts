import { doubleTap, expect, test, testEachLaunch } from './support';

const rules = { armed: true, dailyLossLimit: '500', autoProtectBufferPct: '10' };

testEachLaunch(
  'check 5: a floating loss of 451 closes everything, locks out until the reset, logs and alerts',
  async ({ page, world }) => {
    await world.trader({ rules });
    await world.order();
    await world.open();
    await expect(page.getByRole('heading', { name: 'Protected', exact: true })).toBeVisible();

    await world.quote('1.09551');
    await expect(page.getByTestId('left-today')).toHaveText('$1.00');
    expect((await world.brokerView()).positions).toHaveLength(1);

    await world.quote('1.09549');
    await expect(page.getByRole('status')).toContainText('Auto-protect fired');
    await expect(page.getByTestId('left-today')).toHaveText('$0.00');
    await expect(page.getByText('Until Thu 5 Mar, 00:00')).toBeVisible();
    expect((await world.brokerView()).positions).toEqual([]);

    await page.getByRole('button', { name: 'Activity' }).tap();
    await page.getByRole('checkbox', { name: 'Auto-closes' }).tap();
    await page.getByRole('button', { name: /^Auto-close/ }).tap();
    const receipt = page.getByRole('dialog', { name: 'Auto-close' });
    await expect(receipt).toContainText('Auto-protect line$9,550.00');
    await expect(receipt).toContainText('Equity that tripped it$9,549.00');
    await expect(receipt).toContainText('Filled at 1.09549');
  },
);

test('check 6: a trade opened on a desktop is closed too, and the alert waits for the app', async ({
  page,
  world,
}) => {
  await world.trader({ rules });
  await world.order({ volume: '0.4' });
  await world.atBroker({ type: 'open', symbol: 'EURUSD', side: 'buy', volume: '0.6' });
  await world.quote('1.09549');
  expect((await world.brokerView()).positions).toEqual([]);

  await world.open('/', { missedAlerts: true });
  await expect(page.getByRole('dialog', { name: 'While you were away' })).toContainText(/auto-protect/i);
  await page.getByRole('button', { name: 'Got it' }).tap();
  await expect.poll(async () => (await world.request('GET', '/notifications')).unseenCount).toBe(0);

  await page.getByRole('button', { name: 'Activity' }).tap();
  await page.getByRole('button', { name: /^Auto-close/ }).tap();
  const receipt = page.getByRole('dialog', { name: 'Auto-close' });
  await expect(receipt).toContainText('Buy 0.6 EURUSD-$270.60');
  await expect(receipt).toContainText('Buy 0.4 EURUSD-$180.40');
});

test('a lost broker link shows as not protected, until it is back', async ({ page, world }) => {
  await world.trader({ rules });
  await world.open();
  await expect(page.getByRole('heading', { name: 'Protected', exact: true })).toBeVisible();

  await world.atBroker({ type: 'link', up: false });
  await expect(page.getByRole('heading', { name: 'Not protected' })).toBeVisible();

  await world.atBroker({ type: 'link', up: true });
  await expect(page.getByRole('heading', { name: 'Protected', exact: true })).toBeVisible();
});

test('after a gap the breach comes first, and is still shown the next morning until dismissed', async ({
  page,
  world,
}) => {
  await world.trader({ rules });
  await world.order();
  await world.open();
  await expect(page.getByRole('heading', { name: 'Protected', exact: true })).toBeVisible();
  await world.quote('1.0925');
  await expect(page.getByRole('status')).toContainText(/breached/i);

  await world.relaunch(() => world.setClock('2026-03-05T09:00:00Z'));
  await expect(page.getByRole('dialog', { name: 'While you were away' })).toContainText(/auto-protect/i);
  await page.getByRole('button', { name: 'Got it' }).tap();
  await expect(page.getByRole('heading', { name: 'Limit breached' })).toBeVisible();
  await doubleTap(page.getByRole('button', { name: 'Dismiss breach' }));
  await page.getByRole('button', { name: 'Dismiss it' }).tap();
  await expect(page.getByRole('heading', { name: 'Protected', exact: true })).toBeVisible();
});

test('tapping an alert opens the list, where those still waiting are seen', async ({ page, world }) => {
  await world.trader({ rules });
  await world.order();
  await world.open();
  await expect(page.getByRole('heading', { name: 'Protected', exact: true })).toBeVisible();
  await world.quote('1.0925');
  await page
    .getByRole('status')
    .filter({ hasText: /breached/ })
    .tap();
  await expect(page.getByText('Auto-protect fired')).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await expect.poll(async () => (await world.request('GET', '/notifications')).unseenCount).toBe(0);
});
