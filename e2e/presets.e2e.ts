import { expect, test, testEachLaunch } from './support';
import { button, field } from './support/ticket';

test('a preset with no known reset asks for it, and setting it leaves the sessions alone', async ({
  page,
  world,
}) => {
  const sessions = [{ days: [3], start: '09:00', end: '11:00' }];
  await world.trader({ rules: { sessions } });
  await world.open('/rules/presets/city-traders-imperium');
  await button(page, 'Apply preset').tap();
  await expect(button(page, 'Correct today’s floor')).toBeVisible();
  await expect(page.getByText(/Yours starts at 00:00 UTC/)).toBeVisible();

  await button(page, /^Reset time zone/).tap();
  await field(page, 'Search').fill('athens');
  await button(page, /^Europe\/Athens/).tap();
  await expect(page.getByText('Your trading sessions keep their hours, in UTC time.')).toBeVisible();
  await button(page, 'Save the change').tap();
  await expect(page.getByText('22:00', { exact: true })).toBeVisible();
  expect((await world.account()).rules).toMatchObject({ sessions, sessionTimezone: 'UTC' });
});

testEachLaunch('a preset is found, applied in one tap, and its floor corrected', async ({ page, world }) => {
  await world.trader({ broker: { deposit: '100000' } });
  await world.open('/rules?preset=1');
  await field(page, 'Search').fill('ftm');
  await button(page, /^FTMO/).tap();
  await expect(field(page, 'Account size')).toHaveValue('100000');
  await expect(page.getByText('Off → 5%')).toBeVisible();
  await expect(
    page.getByText(/^Closes everything if equity falls to its line, today \$95,500.00/),
  ).toBeVisible();
  await button(page, 'Apply preset').tap();

  await expect(page.getByText('$95,000.00', { exact: true })).toBeVisible();
  await expect(page.getByText('$90,000.00', { exact: true })).toBeVisible();
  await expect(page.getByText('23:00', { exact: true })).toBeVisible();
  await button(page, 'Correct today’s floor').tap();
  await field(page, 'The floor on your firm’s dashboard').fill('95.120,50');
  await button(page, 'Save').tap();
  await expect(page.getByText('$95,120.50', { exact: true })).toBeVisible();

  await button(page, 'They match: arm the guard').tap();
  await expect(button(page, /^FTMO 2-Step/)).toContainText('Phase 1 · $100,000');
  expect(await world.account()).toMatchObject({
    dailyFloor: '95120.5',
    rules: { armed: true, presetId: 'ftmo:2-step:phase-1:100000' },
  });
});

test('a size that does not fit the account is questioned', async ({ page, world }) => {
  await world.trader();
  await world.open('/rules/presets/ftmo');
  await page.getByRole('checkbox', { name: '100k' }).tap();
  await button(page, 'Apply preset').tap();
  const question = page.getByRole('dialog', { name: 'Is this the right preset?' });
  await expect(question).toContainText('trading would stop at once');
  await button(question, 'Cancel').tap();
  expect((await world.account()).rules.presetId).toBeNull();
});

test('an older preset is brought up to date, with the stop that it sets shown first', async ({
  page,
  world,
}) => {
  const older = { requireSL: false, keepBuffer: false, protectiveStops: false, dailyLossLimit: '3' };
  await world.trader({ rules: { presetId: 'ftmo:2-step:phase-1:10000', ...older } });
  await world.order();
  await world.open('/rules');
  await button(page, 'See what would change').tap();
  await expect(page.getByText('Buy 1 EURUSD: no stop → 1.0973')).toBeVisible();
  await button(page, 'Update my rules').tap();
  await button(page, 'Save and set them').tap();
  await expect(page.getByText('Your rules are up to date')).toBeVisible();
  expect((await world.account()).rules).toMatchObject({ protectiveStops: true, dailyLossLimit: '3' });
});

test('after passing, the next phase is applied on the same login', async ({ page, world }) => {
  const history = ['23', '24', '25', '26'].map((day) => ({
    symbol: 'EURUSD',
    side: 'buy',
    volume: '1',
    profit: '260',
    openAt: `2026-02-${day}T10:00:00Z`,
    closeAt: `2026-02-${day}T11:00:00Z`,
  }));
  await world.trader({ broker: { history }, rules: { presetId: 'ftmo:2-step:phase-1:10000' } });
  await expect
    .poll(async () => (await world.request('GET', '/notifications')).notifications[0]?.kind)
    .toBe('passed');
  await world.open('/rules');
  await button(page, 'Go on to Phase 2').tap();
  await button(page, 'Start Phase 2 on this login').tap();
  await expect(button(page, 'Correct today’s floor')).toBeVisible();
  expect((await world.account()).rules.presetId).toBe('ftmo:2-step:phase-2:10000');
});
