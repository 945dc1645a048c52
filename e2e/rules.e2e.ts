import type { Page } from '@playwright/test';

import { doubleTap, expect, test, testEachLaunch } from './support';
import { button, field } from './support/ticket';

async function typeRule(page: Page, name: string, value: string) {
  await button(page, new RegExp(`^${name}`)).tap();
  const sheet = page.getByRole('dialog', { name });
  await field(sheet, 'New value').fill(value);
  return sheet;
}

async function setRule(page: Page, name: string, value: string) {
  const sheet = await typeRule(page, name, value);
  await button(sheet, 'Save').tap();
  await expect(sheet).toBeHidden();
}

test('check 8: under a lock the daily limit cannot be raised, and can be lowered', async ({
  page,
  world,
}) => {
  await world.trader({ rules: { armed: true, dailyLossLimit: '500' } });
  await world.open('/rules');
  await button(page, 'Lock until reset').tap();
  await button(page, 'Cancel').tap();
  expect((await world.account()).rules.lockedUntil).toBeNull();
  await button(page, 'Lock until reset').tap();
  await button(page, 'Lock').tap();
  await expect(page.getByText('Rules are locked')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Order guard' })).toBeDisabled();
  await button(page, /^All firm rules/).tap();
  await expect(button(page, /^Reset time zone/)).toBeDisabled();
  await button(page, 'Back').tap();
  await button(page, /^Auto-protect buffer/).tap();
  await button(page.getByRole('dialog', { name: 'Auto-protect buffer' }), 'Dismiss').tap();

  const sheet = await typeRule(page, 'Daily loss limit', '600');
  await expect(sheet.getByRole('alert')).toHaveText('Locked until 00:00: rules can only be tightened.');
  await expect(button(sheet, 'Save')).toBeDisabled();
  await expect(button(sheet, 'Turn this rule off')).toBeDisabled();
  await field(sheet, 'New value').press('Enter');
  expect((await world.account()).rules.dailyLossLimit).toBe('500');

  await field(sheet, 'New value').fill('400');
  await button(sheet, 'Save').tap();
  await expect(button(page, /^Daily loss limit/)).toContainText('Today’s floor is $9,600.00');
  await page.reload();
  await expect(button(page, /^Daily loss limit/)).toContainText('$400.00 a day');
  expect((await world.account()).rules.dailyLossLimit).toBe('400');
});

test('check 8: the server refuses a raise that the form let through, and saves a lower limit', async ({
  page,
  world,
}) => {
  await world.trader({ rules: { armed: true, dailyLossLimit: '500' } });
  await world.open('/rules');
  const sheet = await typeRule(page, 'Daily loss limit', '600');

  // The rules are locked from another phone while the raise is on its way.
  await page.route(
    /\/rules(\?|$)/,
    async (route) => {
      await world.request('POST', `/accounts/${world.accountId}/rules/lock`);
      await route.continue();
    },
    { times: 1 },
  );
  const answer = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await button(sheet, 'Save').tap();
  await button(page, 'Save the change').tap();
  expect((await answer).status()).toBe(409);
  await expect(sheet.getByRole('alert')).toHaveText(
    'Your rules are locked until the reset, and this change would loosen: Daily loss limit.',
  );
  expect((await world.account()).rules.dailyLossLimit).toBe('500');

  await field(sheet, 'New value').fill('400');
  await button(sheet, 'Save').tap();
  await expect(page.getByText('Rules are locked')).toBeVisible();
  await expect(button(page, /^Daily loss limit/)).toContainText('$400.00 a day');
  expect((await world.account()).rules.dailyLossLimit).toBe('400');
});

test('a limit that would close positions at once is asked about first', async ({ page, world }) => {
  await world.trader({ rules: { dailyLossLimit: '500' } });
  await world.order();
  await world.quote('1.09800');
  await world.open('/rules');

  const sheet = await typeRule(page, 'Daily loss limit', '150');
  await button(sheet, 'Save').tap();
  await button(page, 'Keep things as they are').tap();
  expect((await world.brokerView()).positions).toHaveLength(1);

  await button(sheet, 'Save').tap();
  await button(page, 'Save and close them').tap();
  await expect.poll(async () => (await world.brokerView()).positions).toEqual([]);
});

test('sessions, the reset clock and choices are edited', async ({ page, world }) => {
  await world.trader({ rules: { maxDrawdown: '1000' } });
  await world.open('/rules');
  await button(page, /^Trading sessions/).tap();
  await button(page, 'Add a session').tap();
  await page.getByRole('checkbox', { name: 'Fri' }).tap();
  await field(page, 'From').fill('930');
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await button(page, 'Save').tap();
  await expect(button(page, /^Trading sessions/)).toContainText('09:30–17:00');

  await button(page, /^All firm rules/).tap();
  await button(page, /^Drawdown type/).tap();
  await page.getByRole('radio', { name: 'Trailing' }).tap();
  await page.getByRole('switch', { name: 'Floor stops at the start balance' }).tap();
  await button(page, 'Save').tap();
  await expect(button(page, /^Drawdown type/)).toContainText('Trailing');

  await button(page, /^Reset time zone/).tap();
  await field(page, 'Search').fill('new york');
  await button(page, /^America\/New York/).tap();
  await button(page, 'Save the change').tap();
  await expect(button(page, /^Reset time zone/)).toContainText('America/New York');
  expect((await world.account()).rules).toMatchObject({
    sessions: [{ days: [1, 2, 3, 4], start: '09:30', end: '17:00' }],
    drawdownType: 'trailing',
    trailStopsAtStart: true,
    resetTimezone: 'America/New_York',
  });
});

test('offline, only tightening waits, and each edit is judged again on arrival', async ({
  page,
  context,
  world,
}) => {
  await world.trader({ rules: { dailyLossLimit: '500', maxTradesPerDay: 10 } });
  await world.open('/rules');
  await expect(button(page, /^Daily loss limit/)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByTestId('stale-banner')).toBeVisible({ timeout: 30_000 });

  const sheet = await typeRule(page, 'Daily loss limit', '900');
  await expect(sheet.getByRole('alert')).toHaveText('Offline: rules can only be tightened.');
  await button(sheet, 'Dismiss').tap();
  await expect(sheet).toBeHidden();
  await setRule(page, 'Daily loss limit', '400');
  await setRule(page, 'Trades per day', '5');
  await expect(button(page, /^Daily loss limit/)).toContainText('Not yet in force: $400');

  // Tightened further on another phone, so the waiting 400 has become a loosening.
  await world.request('PATCH', `/accounts/${world.accountId}/rules`, { dailyLossLimit: '300' });
  await context.setOffline(false);
  await expect(page.getByText('Refused when it reached the server')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Not yet in force')).toHaveCount(0);
  expect((await world.account()).rules).toMatchObject({ dailyLossLimit: '300', maxTradesPerDay: 5 });
});

async function breaks(world) {
  const { events } = await world.request('GET', `/accounts/${world.accountId}/events`);
  return events.filter(({ kind }) => kind === 'breach' || kind === 'ruleBreak');
}

async function loseToday(world, price = '1.09600') {
  const { id } = await world.atBroker({ type: 'open', symbol: 'EURUSD', side: 'buy', volume: '1' });
  await world.quote(price);
  await world.atBroker({ type: 'close', id });
}

testEachLaunch(
  'a limit set too tight is asked about, and taking it back costs nothing',
  async ({ page, world }) => {
    await world.trader({ rules: { armed: true, dailyLossLimit: '900' } });
    await loseToday(world);
    await world.open('/rules');
    const sheet = await typeRule(page, 'Daily loss limit', '3%');
    await expect(sheet).toContainText('$9,100.00 → $9,700.00');
    await doubleTap(button(sheet, 'Save'));
    await expect(page.getByRole('dialog', { name: 'Stop trading for today?' })).toBeVisible();
    expect((await world.account()).rules.dailyLossLimit).toBe('900');
    await button(page, 'Save and stop trading').tap();
    await expect(sheet).toBeHidden();
    await expect(page.getByText('Taking it back ends this lockout.').first()).toBeVisible();

    await button(await typeRule(page, 'Daily loss limit', '9'), 'Save').tap();
    await expect(page.getByText('This ends the lockout that trading did not cause.')).toBeVisible();
    await button(page, 'Save the change').tap();
    await expect.poll(async () => (await world.account()).lockouts).toEqual([]);
    expect(await breaks(world)).toEqual([]);
  },
);

test('with amounts hidden, a wrong digit in a floor is still shown, and mending it costs nothing', async ({
  page,
  world,
}) => {
  await world.trader({ rules: { armed: true, dailyLossLimit: '500' } });
  await world.open('/rules/floors');
  await button(page, 'Hide amounts').tap();
  const correctTo = async (floor: string) => {
    await button(page, 'Correct today’s floor').tap();
    await field(page, 'The floor on your firm’s dashboard').fill(floor);
    await button(page, 'Save').tap();
  };
  await correctTo('10500');
  await expect(page.getByRole('dialog', { name: 'Stop trading for today?' })).toContainText(
    '$9,500.00 → $10,500.00',
  );
  await button(page, 'Save and stop trading').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await world.relaunch(() => world.seeAlerts());
  await correctTo('9500');
  await button(page, 'Save the change').tap();
  await expect.poll(async () => (await world.account()).lockouts).toEqual([]);
  expect(await breaks(world)).toEqual([]);
});

test('a zone in Settings that would wipe today’s loss says so first', async ({ page, world }) => {
  await world.trader({ rules: { dailyLossLimit: '900' } });
  await loseToday(world);
  await world.setClock('2026-03-04T16:00:00Z');
  await world.open('/settings');
  await button(page, /^Time zone/).tap();
  await field(page, 'Search').fill('tokyo');
  await button(page, /^Asia\/Tokyo/).tap();
  await expect(page.getByRole('dialog', { name: 'Check this change' })).toContainText('$400.00 → $0.00');
  await button(page, 'Keep things as they are').tap();
  expect((await world.account()).dailyUsed).toBe('400');
});

test('a review’s rule that today’s trades already exceed is asked about first', async ({ page, world }) => {
  const tradesOn = (day: string, profits: string[]) =>
    profits.map((profit, hour) => ({
      symbol: 'EURUSD',
      side: 'buy',
      volume: '1',
      openAt: `2026-03-${day}T0${hour}:10:00Z`,
      closeAt: `2026-03-${day}T0${hour}:30:00Z`,
      profit,
    }));
  const history = [
    ...tradesOn('03', ['80', '60', '70', '-150', '-120']),
    ...tradesOn('04', Array(5).fill('5')),
  ];
  await world.trader({ broker: { history }, rules: { armed: true } });
  await world.open('/coach');
  await button(page, 'Add as rule').tap();
  await expect(page.getByRole('dialog', { name: 'Stop trading for today?' })).toContainText(
    'You have made 5 trades today',
  );
  await button(page, 'Keep things as they are').tap();
  expect(await world.account()).toMatchObject({ lockouts: [], rules: { maxTradesPerDay: null } });
});
