import { limitsOf } from '../../limits';
import { defaultRules } from '../../rules';

export const NOW = Date.parse('2027-02-03T09:30:00Z');

export const GBPUSD = {
  name: 'GBPUSD',
  description: '',
  baseCurrency: 'GBP',
  profitCurrency: 'USD',
  digits: 5,
  tickSize: '0.00001',
  contractSize: '100000',
  minVolume: '0.01',
  maxVolume: '50',
  volumeStep: '0.01',
  minDistance: '0',
  tradingHours: null,
};

export function flatBaseline(amount = '20000') {
  return {
    dayBalance: amount,
    dayEquity: amount,
    peaks: { closedBalance: amount, endOfDayBalance: amount, equity: amount },
  };
}

export function sampleRules(patch = {}) {
  return { ...defaultRules('UTC'), armed: true, startBalance: '20000', ...patch };
}

/** A flat 20,000 USD account, with GBPUSD at 1.25 and no spread. */
export function sampleContext(patch = {}, { baseline = flatBaseline(), ...fields } = {}) {
  const rules = sampleRules(patch);
  return {
    now: NOW,
    rules,
    mode: 'trade',
    currency: 'USD',
    symbol: GBPUSD,
    quote: { symbol: 'GBPUSD', bid: '1.25', ask: '1.25', tickValue: '1', at: NOW },
    tickValue: '1',
    isTickValueDerived: false,
    commissionPerLot: '0',
    equity: '20000',
    equityAtStops: fields.equity ?? '20000',
    hasPositionWithoutStop: false,
    limits: limitsOf(rules, baseline),
    lockouts: [],
    resetsAt: Date.parse('2027-02-04T00:00:00Z'),
    slotsUsed: 0,
    sessionOpensAt: null,
    news: [],
    isCalendarKnown: true,
    netted: null,
    ...fields,
  };
}

/** A one-lot market buy that risks 250. */
export function sampleOrder(fields = {}) {
  return { symbol: 'GBPUSD', side: 'buy', type: 'market', volume: '1', sl: '1.2475', ...fields };
}
