import {
  amountPattern,
  hideAmounts,
  formatCountdown,
  formatDateTime,
  formatDuration,
  formatMoney,
} from './format';

test.each([
  ['1234567.5', 'USD', {}, '$1,234,567.50'],
  ['-451', 'EUR', { signed: true }, '-€451.00'],
  ['12.3', 'USD', { signed: true }, '+$12.30'],
  ['-0.001', 'USD', { signed: true }, '$0.00'],
  ['1500', 'JPY', {}, '¥1,500'],
  ['99', 'CZK', {}, '99.00 CZK'],
  ['100000', 'USD', { whole: true }, '$100,000'],
  ['900719925474099.31', 'USD', {}, '$900,719,925,474,099.31'],
])('%s %s %j is %s', (amount, currency, style, text) => {
  expect(formatMoney(amount, currency, style)).toBe(text);
  expect(hideAmounts(`Lost ${text}, so far.`, amountPattern([currency]))).toBe('Lost ••••, so far.');
});

test('hiding amounts leaves sizes, prices and times', () => {
  const text = 'Buy 1.00 DAX at 1.10123, 2.50% risk, before 12:30 USD CPI';
  expect(hideAmounts(text, amountPattern(['USD', 'CZK']))).toBe(text);
});

test('times are in the phone’s zone unless another is named', () => {
  const at = Date.parse('2026-07-01T22:30:00Z');
  expect(formatDateTime(at)).toBe('Thu 2 Jul, 00:30');
  expect(formatDateTime(at, 'America/New_York')).toBe('Wed 1 Jul, 18:30');
});

test('a countdown reads zero only once it is over', () => {
  expect([-5, 1, 1_799_000, 50_400_000].map(formatCountdown)).toEqual([
    '00:00',
    '00:01',
    '29:59',
    '14:00:00',
  ]);
});

test('a duration keeps its two largest units', () => {
  expect([45_000, 720_000, 11_100_000, 187_200_000].map(formatDuration)).toEqual([
    '45 s',
    '12 min',
    '3 h 5 min',
    '2 d 4 h',
  ]);
});
