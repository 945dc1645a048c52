import { defaultRules } from '@risk-guardian/core/rules';
import { accountView, type AccountView, type UserProfile } from '@risk-guardian/core/wire';

/** A Wednesday, 11:00 in the tests' zone, Berlin. */
export const NOW = Date.parse('2026-03-04T10:00:00Z');

export const aUser = (changes: Partial<UserProfile> = {}): UserProfile => ({
  id: 'user-1',
  email: 'trader@example.com',
  createdAt: NOW,
  entitlementActive: true,
  resetTimezone: 'UTC',
  notifyByPush: true,
  notifyByEmail: true,
  ...changes,
});

const sentAt = new Date(NOW).toISOString();

/** As the server sends it, so that the schema fills in each field that has a default. */
const SENT_ACCOUNT = {
  id: 'account-1',
  platform: 'MT5',
  server: 'Sandbox',
  login: '100001',
  name: 'MT5 100001',
  customName: null,
  newPassword: null,
  firm: null,
  status: 'connected',
  failure: null,
  connectedAt: sentAt,
  serverTime: sentAt,
  lastTickAt: sentAt,
  balance: '10000',
  equity: '10000',
  equityAtStops: '10000',
  dayStart: '10000',
  todayPnl: '0',
  closedToday: '0',
  dailyUsed: '0',
  dailyFloor: '9500',
  drawdownFloor: '9000',
  remainingDD: '500',
  limits: {
    dailyLoss: { amount: '500', floor: '9500', line: '9550' },
    drawdown: { amount: '1000', floor: '9000', line: '9100' },
  },
  positions: [],
  isLive: true,
  protection: 'protected',
  mode: 'trade',
  currency: 'USD',
  isNetting: false,
  rules: {
    ...defaultRules('UTC'),
    armed: true,
    startBalance: '10000',
    dailyLossLimit: '500',
    maxDrawdown: '1000',
    autoProtectBufferPct: '10',
  },
  baseline: {
    dayBalance: '10000',
    dayEquity: '10000',
    peaks: { closedBalance: '10000', endOfDayBalance: '10000', equity: '10000' },
  },
  tradesToday: 0,
  resetsAt: '2026-03-05T00:00:00.000Z',
  orders: [],
  lockouts: [],
  nextBlackout: null,
  warnings: [],
};

/** 10,000 USD, flat and armed, with a daily limit of 500, a drawdown of 1,000 and a buffer of 10%. */
export const anAccount = (changes: Partial<AccountView> = {}): AccountView => ({
  ...accountView.parse(SENT_ACCOUNT),
  ...changes,
});
