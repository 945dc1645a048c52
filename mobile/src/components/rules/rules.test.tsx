import { CATALOGUE } from '@risk-guardian/core/presets';
import { RULE_FIELDS, RULES } from '@risk-guardian/core/rules';
import {
  editRules,
  getAccount,
  getCatalogue,
  lockRules,
  previewRules,
  RequestError,
} from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/cache';
import { keyOf } from '@/api/hooks';
import { deviceStorage } from '@/storage';
import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount } from '@/testing/fixtures';
import { renderApp, settle, tap } from '@/testing/render-app';
import { acceptRuleEdits } from '@/testing/rule-fixtures';

const { rules, resetsAt } = anAccount();
const LOCKED = anAccount({ rules: { ...rules, lockedUntil: resetsAt } });
const button = (name) => screen.getByRole('button', { name });
const press = (name) => fireEvent.press(button(name));
const edits = () => fakeServer.received(editRules).map(({ query, body }) => ({ ...query, ...body }));

async function open(url, account = anAccount(), effects = {}) {
  fakeServer.on(getCatalogue, () => CATALOGUE);
  acceptRuleEdits(account, effects);
  await renderApp(url, { accounts: [account] });
}

function typeDailyLimit(text) {
  fireEvent.press(screen.getByText('Daily loss limit'));
  fireEvent.changeText(screen.getByLabelText('New value'), text);
}

async function queueDailyLimit(text) {
  typeDailyLimit(text);
  press('Save');
  await settle();
}

test('the screen says that orders made in MetaTrader cannot be refused', async () => {
  await open('/rules');
  expect(screen.getByText(/cannot refuse an order placed in MetaTrader/)).toBeOnTheScreen();
});

test('under a lock, a limit in another unit is compared in money', async () => {
  await open('/rules', LOCKED);
  typeDailyLimit('');
  fireEvent.press(screen.getByRole('radio', { name: 'Percent' }));
  fireEvent.changeText(screen.getByLabelText('New value'), '6');
  expect(button('Save')).toBeDisabled();
  expect(screen.getByText('Locked until 01:00: rules can only be tightened.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('New value'), '4');
  press('Save');
  await settle();
  expect(edits()).toEqual([{ dailyLossLimit: '4', dailyLossBasis: 'percent' }]);
});

test('under a lock, switches go only the tighter way', async () => {
  await open('/rules', LOCKED);
  expect(screen.getByRole('switch', { name: 'Auto-protect' })).toBeDisabled();
  fireEvent.press(screen.getByRole('switch', { name: 'Stop-loss required' }));
  await settle();
  expect(edits()).toEqual([{ requireSL: true }]);
});

test('under a lock, a preset that would move the reset cannot be applied', async () => {
  await open('/rules/presets/ftmo', LOCKED);
  expect(button('Apply preset')).toBeDisabled();
  expect(
    screen.getByText(/rules can only be tightened. This preset would loosen: .*Reset time zone/),
  ).toBeOnTheScreen();
});

test('a failed save is shown, and what was typed stays', async () => {
  await open('/rules');
  fakeServer.isReachable = false;
  await queueDailyLimit('900');
  expect(screen.getByLabelText('New value')).toHaveDisplayValue('900');
  expect(screen.getByText(/^The server did not answer/)).toBeOnTheScreen();
  expect(screen.queryByText(/Not yet in force/)).toBeNull();
});

test('offline edits are kept on the phone, and the last of a field is sent as tighten-only', async () => {
  await open('/rules');
  act(() => fakeSocket().disconnect());
  await queueDailyLimit('450');
  await queueDailyLimit('400');
  expect(screen.getByText('Not yet in force: $400')).toBeOnTheScreen();
  expect(deviceStorage.getItem('rule-queue')).toContain('"400"');
  expect(edits()).toEqual([]);

  act(() => fakeSocket().connect());
  await settle();
  expect(edits()).toEqual([{ only: 'tighten', dailyLossLimit: '400', dailyLossBasis: 'amount' }]);
  expect(screen.queryByText(/Not yet in force/)).toBeNull();
});

test('an offline edit that would close positions is never confirmed for the trader', async () => {
  await open('/rules');
  fakeServer.on(editRules, () => {
    throw new RequestError('confirmClose', 'This would close your open positions at once.');
  });
  act(() => fakeSocket().disconnect());
  await queueDailyLimit('100');
  act(() => fakeSocket().connect());
  await settle(60_000);
  expect(edits()).toHaveLength(1);
  expect(
    screen.getByText('Daily loss limit: $100. This would close your open positions at once.'),
  ).toBeOnTheScreen();
});

test.each([
  ['UTC', 1],
  ['Europe/Prague', 0],
])(
  'sessions typed offline in UTC, arriving at a reset zone of %s, are sent %i times',
  async (resetTimezone, count) => {
    await open('/rules/sessions');
    fakeServer.on(getAccount, () => anAccount({ rules: { ...rules, resetTimezone } }));
    act(() => fakeSocket().disconnect());
    press('Add a session');
    press('Save');
    await settle();
    act(() => fakeSocket().connect());
    await settle();
    expect(edits()).toHaveLength(count);
    expect(screen.queryAllByText(/enter these hours again/)).toHaveLength(1 - count);
  },
);

test('a preset on another clock says that the sessions keep their hours', async () => {
  const sessions = [{ days: [1], start: '08:00', end: '17:00' }];
  await open('/rules/presets/ftmo', anAccount({ rules: { ...rules, sessions } }));
  expect(screen.getByText('Your trading sessions keep their hours, in UTC time.')).toBeOnTheScreen();
});

describe('with a catalogue cached by an earlier release, which assumed a reset', () => {
  beforeEach(() => {
    const assumed = { time: '17:00', timezone: 'America/New_York', isKnown: false };
    const firms = CATALOGUE.firms.map((firm) => ({ ...firm, reset: firm.reset ?? assumed }));
    queryClient.setQueryData(keyOf(getCatalogue), { ...CATALOGUE, firms }, { updatedAt: 1 });
  });

  test('a preset opens before the server answers', async () => {
    fakeServer.on(getCatalogue, () => new Promise(() => {}));
    await renderApp('/rules/presets/city-traders-imperium');
    expect(screen.getByText('What will change')).toBeOnTheScreen();
  });

  test('it is read again, and asks for the reset in place of changing it', async () => {
    await open('/rules/presets/city-traders-imperium');
    expect(screen.getByText(/Yours starts at 00:00 UTC/)).toBeOnTheScreen();
    expect(screen.queryByText('Reset time')).toBeNull();
  });
});

describe.each(['unlocked', 'locked', 'offline'])('%s', (state) => {
  const everyRule = {
    ...rules,
    dailyLossLimit: '5',
    dailyLossBasis: 'percent',
    dailyPercentOf: 'dayStart',
    drawdownType: 'trailing',
    maxIdeaLoss: '200',
    newsBlackoutMinutes: 1,
    phaseTarget: '800',
    minTradingDays: 3,
    lockedUntil: state === 'locked' ? resetsAt : null,
  };

  test('every rule has a row, and its editor opens', async () => {
    const unseen = new Set(RULE_FIELDS.filter((field) => !RULES[field].partOf && field !== 'sessions'));
    await open('/rules', anAccount({ rules: everyRule }));
    if (state === 'offline') act(() => fakeSocket().disconnect());
    const tapEach = async () => {
      for (const field of unseen) {
        const [row] = screen.queryAllByText(RULES[field].label);
        if (!row) continue;
        unseen.delete(field);
        if (RULES[field].unit === 'switch') continue;
        fireEvent.press(row);
        const isBarred = state !== 'unlocked' && RULES[field].looserWhen === 'changed';
        expect([field, screen.queryAllByRole('heading', { name: RULES[field].label }).length]).toEqual([
          field,
          isBarred ? 0 : 1,
        ]);
        expect(screen.queryByText('Go back')).toBeNull();
        if (!isBarred) fireEvent.press(screen.getByLabelText('Dismiss'));
      }
    };
    await tapEach();
    fireEvent.press(screen.getByText('All firm rules'));
    await settle();
    await tapEach();
    expect([...unseen]).toEqual([]);
  });
});

test('offline, going back to the value in force takes the waiting edit back', async () => {
  await open('/rules');
  act(() => fakeSocket().disconnect());
  await queueDailyLimit('400');
  await queueDailyLimit('500');
  await tap('Protective stops', 'switch');
  expect(screen.getByText('Not yet in force: On')).toBeOnTheScreen();
  await tap('Protective stops', 'switch');
  act(() => fakeSocket().connect());
  await settle();
  expect(edits()).toEqual([]);
});

test('a lock whose reply is lost is asked for again, and never called "Not locked"', async () => {
  await open('/rules');
  fakeServer.isReachable = false;
  fakeServer.on(lockRules, () => ({ rules: LOCKED.rules }));
  press('Lock until reset');
  await settle();
  press('Lock');
  await settle(3000);
  expect(screen.getByText('Lock not confirmed')).toBeOnTheScreen();
});

test('what prices add while the trader reads is asked about again', async () => {
  const held = { id: '7', symbol: 'EURUSD', side: 'buy', volume: '1', sl: null };
  await open('/rules', anAccount(), { stops: [{ ...held, newSl: '1.0955' }] });
  fireEvent.press(screen.getByRole('switch', { name: 'Protective stops' }));
  await settle();
  expect(screen.getByText('Buy 1 EURUSD: no stop → 1.0955')).toBeOnTheScreen();
  acceptRuleEdits(anAccount(), { closes: [held] });
  press('Save and set them');
  await settle();
  expect(edits()).toEqual([]);
  press('Save and close them');
  await settle();
  expect(edits()).toEqual([{ protectiveStops: true, confirmClose: true }]);
  expect(fakeServer.received(previewRules)).toHaveLength(3);
});

test('arming hand-set rules offers the three safeguards', async () => {
  await open('/rules', anAccount({ rules: { ...rules, armed: false } }));
  fireEvent.press(screen.getByRole('switch', { name: 'Order guard' }));
  await settle();
  fireEvent.press(screen.getAllByRole('switch', { name: 'Keep the buffer whole' }).at(-1));
  press('Arm the guard');
  await settle();
  expect(edits()).toEqual([{ armed: true, requireSL: true, protectiveStops: true }]);
});

test('the floors name the true peak once the floor has stopped', async () => {
  const trailing = { ...rules, drawdownType: 'trailing', trailStopsAtStart: true };
  const { baseline, limits } = anAccount();
  const drawdown = { amount: '1000', floor: '10000', line: '10100' };
  const peaks = { ...baseline.peaks, closedBalance: '11400' };
  await open(
    '/rules/floors',
    anAccount({ rules: trailing, baseline: { ...baseline, peaks }, limits: { ...limits, drawdown } }),
  );
  expect(screen.getByText('$11,400.00')).toBeOnTheScreen();
});

test('with the link down over a reset, the floors are unknown, not off', async () => {
  const limits = { dailyLoss: null, drawdown: null, ownDaily: null };
  await open('/rules/floors', anAccount({ baseline: null, dayStart: null, isLive: false, limits }));
  expect(screen.getAllByText(/^Not known until the link/)).toHaveLength(2);
});
