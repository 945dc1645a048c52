import { protectionReason } from '@risk-guardian/core/protection';
import { CATALOGUE } from '@risk-guardian/core/presets';
import {
  dismissBreach,
  editRules,
  getCatalogue,
  listAccounts,
  listIfThenPlans,
} from '@risk-guardian/core/wire';
import { act, screen } from '@testing-library/react-native';

import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { aPosition } from '@/testing/market-fixtures';
import { renderApp, settle, tap } from '@/testing/render-app';
import { acceptRuleEdits } from '@/testing/rule-fixtures';
import { delayAnswers } from '@/testing/trade-screen';

import { gaugeOf } from './limit-gauge';
import { remedyFor } from './remedies';

const accountId = 'account-1';
const { rules, limits } = anAccount();
const open = (changes) => renderApp('/', { accounts: [anAccount(changes)] });
const reasons = (...codes) => codes.map((code) => ({ code, message: `Because of ${code}.` }));

test('check 1: without an account it offers to connect one', async () => {
  await renderApp('/', { accounts: [] });
  expect(screen.getByRole('button', { name: 'Connect account' })).toBeTruthy();
  expect(screen.getByText(/^Simulated/)).toBeTruthy();
});

test('what is left today follows the socket, and a lockout counts down on the server’s clock', async () => {
  await renderApp('/');
  expect(screen.getByText('Protected')).toBeTruthy();
  expect(screen.getByTestId('left-today')).toHaveTextContent('$450.00');

  act(() => {
    const figures = anAccount({ equity: '9700', remainingDD: '200', todayPnl: '-300' });
    fakeSocket().deliver('equity', { accountId, figures });
    const lockouts = [{ cause: 'cooldown', since: NOW, until: NOW + 30 * 60_000 }];
    fakeSocket().deliver('lockout', { accountId, lockouts });
  });
  await settle();
  expect(screen.getByTestId('left-today')).toHaveTextContent('$150.00');
  expect(screen.getByTestId('today-pnl')).toHaveTextContent('-$300.00');
  expect(screen.getByText(/^(30:0|29:5)\d$/)).toBeTruthy();
});

test('offline it keeps the figures, marks them stale, and refetches on return', async () => {
  await renderApp('/');
  act(() => fakeSocket().disconnect());
  expect(screen.getByTestId('stale-banner')).toBeTruthy();
  expect(screen.queryByText('Protected')).toBeNull();
  expect(screen.getAllByText(/When last seen, Wed 4 Mar, 11:00: Protected\./)).not.toEqual([]);
  expect(screen.getByTestId('left-today')).toHaveTextContent('$450.00');

  fakeServer.on(listAccounts, () => ({ accounts: [anAccount({ equity: '9670' })] }));
  act(() => fakeSocket().connect());
  await settle();
  expect(screen.queryByTestId('stale-banner')).toBeNull();
  expect(screen.getByTestId('left-today')).toHaveTextContent('$120.00');
});

test('a socket that is back is not yet word that the account is protected', async () => {
  await renderApp('/');
  act(() => fakeSocket().disconnect());
  delayAnswers(3000);
  act(() => fakeSocket().connect());
  await settle();
  expect(screen.getByText('Checking')).toBeTruthy();
  expect(screen.getByText('As of Wed 11:00')).toBeTruthy();

  act(() => fakeSocket().deliver('account', { accountId, account: anAccount() }));
  await settle();
  expect(screen.getByText('Protected')).toBeTruthy();
});

test('disarming asks first', async () => {
  acceptRuleEdits(anAccount());
  await renderApp('/');
  for (const answer of ['Stay armed', 'Disarm']) {
    expect(fakeServer.received(editRules)).toEqual([]);
    await tap('Guard armed', 'switch');
    await tap(answer);
  }
  expect(fakeServer.received(editRules)).toMatchObject([{ body: { armed: false } }]);
});

test('a locked guard cannot be disarmed', async () => {
  const { resetsAt } = anAccount();
  await renderApp('/', { accounts: [anAccount({ rules: { ...rules, lockedUntil: resetsAt } })] });
  expect(screen.getByRole('switch', { name: 'Guard armed' })).toBeDisabled();
  expect(screen.getByText(/^Locked until 01:00/)).toBeTruthy();
});

describe('protection', () => {
  test.each(protectionReason.shape.code.options)('%s has a remedy', (code) => {
    const { advice, action } = remedyFor(code, accountId);
    expect(advice ?? action.label).toMatch(/\w/);
  });

  test('every reason is stated, and a breach is dismissed only after a question', async () => {
    fakeServer.on(dismissBreach, () => ({}));
    await open({
      protection: 'breached',
      protectionReasons: reasons('breach', 'noStopAtBroker', 'newsUnknown'),
    });
    expect(screen.getByText('Limit breached')).toBeTruthy();
    await tap('1 more reason');
    expect(screen.getAllByText(/^Because of/)).toHaveLength(3);

    await tap('Dismiss breach');
    expect(fakeServer.received(dismissBreach)).toEqual([]);
    fakeServer.on(listAccounts, () => ({ accounts: [anAccount()] }));
    await tap('Dismiss it');
    expect(screen.getByText('Protected')).toBeTruthy();
  });

  test('a floor that an edit put above equity is not called a breach', async () => {
    await open({ protection: 'breached', protectionReasons: reasons('belowFloor') });
    expect(screen.getByText('Below a floor')).toBeTruthy();
  });

  test('a lost link is not protection, even before the server says so', async () => {
    await open({ isLive: false });
    expect(screen.getByText('Not protected')).toBeTruthy();
    expect(screen.getByText('As of Wed 11:00')).toBeTruthy();
    expect(screen.getByText('Equity, last known')).toBeTruthy();
  });

  test('the firm’s rules that no guard can keep are one tap away', async () => {
    fakeServer.on(getCatalogue, () => CATALOGUE);
    await open({ rulesLeftToTrader: 2, rules: { ...rules, presetId: 'maven:2-step:phase-1:10000' } });
    await tap('2 firm rules are yours to keep');
    expect(screen.getByText(/^Five losing positions/)).toBeTruthy();
  });

  test('the switcher gives each account’s name, protection and room', async () => {
    const other = { id: 'account-2', name: 'FTMO 10K', equity: '9775', protection: 'partly' };
    await renderApp('/', { accounts: [anAccount(), anAccount(other)] });
    await tap(/^Switch account/);
    expect(screen.getByRole('button', { name: 'FTMO 10K' })).toHaveTextContent(/Partly protected.*\$225\.00/);
    await tap('FTMO 10K');
    expect(screen.getByTestId('left-today')).toHaveTextContent('$225.00');
  });
});

describe('the room', () => {
  const ownDaily = { amount: '200', floor: '9800', line: '9800' };

  test.each([
    ['runs to the line', { equity: '9675' }, '$125.00', '$9,500.00'],
    ['grows with the day’s profit', { equity: '10200' }, '$650.00', '$9,550.00'],
    ['runs to the floor where nothing closes', { mode: 'monitor' }, '$500.00', 'Closes nothing'],
    [
      'counts the trader’s own stop',
      { rules: { ...rules, ownDailyLimit: '200' }, limits: { ...limits, ownDaily } },
      '$200.00',
      '$9,800.00',
    ],
    [
      'is unknown with the link down over a reset',
      { isLive: false, limits: { ...limits, dailyLoss: null } },
      '–',
      /^Not known/,
    ],
  ])('%s', async (_, changes, amount, caption) => {
    await open(changes);
    expect(screen.getByTestId('left-today')).toHaveTextContent(amount);
    expect(screen.getByText(caption)).toBeTruthy();
    expect(screen.getByRole('progressbar', { name: 'Daily loss' })).toBeTruthy();
  });

  test('names a cap’s line, also with no other limit', async () => {
    await open({ rules: { ...rules, dailyLossLimit: null, maxDrawdown: null, maxIdeaLoss: '200' } });
    expect(screen.getByText('-$180.00')).toBeTruthy();
  });

  test('says why no size is allowed, and which positions have no stop', async () => {
    const position = aPosition({ sl: null });
    await open({ equityAtStops: '9500', positions: [position] });
    expect(screen.getByText(/^No size is allowed: with every stop hit/)).toBeTruthy();
    expect(screen.getByText('No stop-loss on 1 position.')).toBeTruthy();
  });

  test.each([
    ['10200', { share: 1, tone: 'success' }],
    ['9750', { share: 0.5, tone: 'warning' }],
    ['9549', { share: 0.098, tone: 'danger' }],
    ['9400', { share: 0, tone: 'danger' }],
  ])('the daily gauge at an equity of %s', (equity, gauge) => {
    expect(gaugeOf(limits.dailyLoss, equity)).toEqual({ ...gauge, lineShare: 0.1 });
  });
});

test.each([true, false])(
  'a lockout shows its plan, and says "Locked out" only while armed (%s)',
  async (armed) => {
    const plans = [{ id: '1', trigger: 'dailyLoss', action: 'Walk the dog', active: true }];
    fakeServer.on(listIfThenPlans, () => ({ plans }));
    await open({
      rules: { ...rules, armed },
      lockouts: [{ cause: 'dailyLoss', since: NOW, until: NOW + 60_000 }],
    });
    expect(screen.getByText('Walk the dog')).toBeTruthy();
    expect(screen.queryAllByText(/Locked out|stopped trading/)).toHaveLength(armed ? 2 : 0);
    expect(screen.queryAllByText(/Orders still pass/)).toHaveLength(armed ? 0 : 1);
  },
);
