import { getDiscipline, getPartner, invitePartner } from '@risk-guardian/core/wire';
import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { fakeServer } from '@/testing/fake-server';
import { NOW } from '@/testing/fixtures';
import { renderApp, settle, tap } from '@/testing/render-app';

import { shiftMonth, weeksOf } from './month';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/picture.png' }));

const aDay = (date, changes = {}) => ({
  date,
  clean: true,
  isOngoing: false,
  trades: 2,
  netPnl: '120',
  blocks: 0,
  breaches: 0,
  coolOffs: 0,
  ...changes,
});
const record = {
  today: '2026-03-04',
  streak: 1,
  bestStreak: 4,
  days: [aDay('2026-02-27', { clean: false, blocks: 2 }), aDay('2026-03-03')],
  unwatchedDays: ['2026-03-02'],
  reports: [],
  certificate: {
    issuedOn: '2026-03-04',
    since: '2026-02-27',
    streak: 1,
    bestStreak: 4,
    cleanDays: 1,
    tradingDays: 2,
    grade: 'B',
  },
};

beforeEach(() => {
  fakeServer.on(getDiscipline, () => record);
  fakeServer.on(getPartner, () => ({ partner: null }));
});

it('lays a month out in whole weeks from Monday', () => {
  const weeks = weeksOf('2026-03');
  expect(weeks.map((week) => week.length)).toEqual([7, 7, 7, 7, 7, 7]);
  expect([weeks[0][0], weeks[0][6], weeks[5][6]]).toEqual(['2026-02-23', '2026-03-01', '2026-04-05']);
  expect(weeksOf('2027-02')).toHaveLength(4);
  expect(shiftMonth('2026-01', -1)).toBe('2025-12');
});

it('goes back as far as the first day, and says why a day was not clean', async () => {
  await renderApp('/discipline');
  expect(screen.getByRole('button', { name: '3 March: Clean' })).toBeOnTheScreen();
  expect(screen.getByLabelText('2 March: Not watched')).toBeOnTheScreen();
  await tap('Previous month');
  await tap('27 February: Not clean');
  expect(screen.getByText('2 trades closed · 2 blocked orders')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('hands the share sheet a picture with no money, login or address', async () => {
  await renderApp('/discipline');
  await tap('Share certificate');
  expect(screen.getByTestId('certificate')).toHaveTextContent(/1 clean day/);
  expect(screen.getByTestId('certificate')).not.toHaveTextContent(/\$|100001|@/);
  await tap('Share picture');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/picture.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

it('checks and tidies a partner’s address', async () => {
  fakeServer.on(invitePartner, ({ body }) => {
    const partner = { ...body, status: 'invited', invitedAt: NOW, lastCheckInAt: null };
    fakeServer.on(getPartner, () => ({ partner }));
    return { partner };
  });
  await renderApp('/discipline');
  fireEvent.changeText(screen.getByLabelText('Partner’s e-mail'), 'partner');
  await tap('Send invitation');
  expect(screen.getByText(/must look like name@/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Partner’s e-mail'), ' Partner@Example.com ');
  await tap('Send invitation');
  expect(screen.getByText('partner@example.com')).toBeOnTheScreen();
});

it('says when the invitation was refused, and offers another', async () => {
  const partner = { email: 'nobody@example.com', status: 'invited', invitedAt: NOW, lastCheckInAt: null };
  fakeServer.on(getPartner, () => ({ partner }));
  await renderApp('/discipline');
  fakeServer.on(getPartner, () => ({ partner: { ...partner, status: 'undeliverable' } }));
  await settle(11_000);
  expect(screen.getByText('Not delivered')).toBeOnTheScreen();
  expect(screen.getByLabelText('Partner’s e-mail')).toBeOnTheScreen();
});
