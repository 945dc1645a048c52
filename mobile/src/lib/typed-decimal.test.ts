import { parseTyped } from './typed-decimal';
import { parseTime } from './typed-time';

test.each([
  ['1,5', '1.5'],
  ['1.5', '1.5'],
  [',5', '0.5'],
  ['0,010', '0.01'],
  ['2,', '2'],
  ['1.000', '1'],
  ['1,0980', '1.098'],
  [' 0.5 % ', '0.5'],
  ['$1,250.50', '1250.5'],
  ['1.250,50 €', '1250.5'],
  ['10 000', '10000'],
  ['10\u202f000,5', '10000.5'],
  ['10’000.25', '10000.25'],
  ['1,000,000', '1000000'],
  ['1000,000', '1000'],
  ['１２．５', '12.5'],
  ['١٫٥', '1.5'],
  ['۲۵', '25'],
])('%s is %s', (typed, value) => {
  expect(parseTyped(typed)).toEqual({ value, problem: null });
});

test.each([
  'abc',
  '.',
  '-1',
  '1e3',
  '1,2,3',
  '1.5.2',
  '1,00.5',
  '1 5',
  '1,000,5',
  '0',
  '0,0',
  '9'.repeat(16),
])('%s is refused with a message', (typed) => {
  expect(parseTyped(typed)).toEqual({ value: null, problem: expect.any(String) });
});

test('a percentage is not taken for an amount of money', () => {
  expect(parseTyped('3%', { isMoney: true })).toEqual({
    value: null,
    problem: 'Enter an amount, not a percentage.',
  });
});

test('a number that reads two ways is asked about, and both ways of retyping it are read', () => {
  expect(parseTyped('1,000').problem).toBe('“1,000” can be read two ways. Type 1000 or 1.');
  expect(parseTyped('10,000').problem).toContain('Type 10000 or 10.');
  expect(parseTyped('1,250').problem).toContain('Type 1250 or 1,25.');
  expect(parseTyped('1,125').problem).toContain('Type 1125 or 1,1250.');
  expect(parseTyped('1,1250').value).toBe('1.125');
  expect(parseTyped('10.000', { isMoney: true }).problem).toContain('two ways');
});

test('the market price settles a price that reads two ways', () => {
  expect(parseTyped('150,250', { near: '150.4' }).value).toBe('150.25');
  expect(parseTyped('39,500', { near: '39620' }).value).toBe('39500');
  expect(parseTyped('39.500', { near: '39620' }).value).toBe('39500');
  expect(parseTyped('1,100', { near: '30' }).problem).toContain('two ways');
});

test('an empty field is no mistake, and zero passes where it is allowed', () => {
  expect(parseTyped('  ')).toEqual({ value: null, problem: null });
  expect(parseTyped('0', { allowZero: true }).value).toBe('0');
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['1700', '17:00'],
  ['9.30', '09:30'],
  ['9:30 PM', '21:30'],
  ['12am', '00:00'],
  ['24:00', '00:00'],
  ['24:01', null],
  ['9:60', null],
  ['9:5', null],
  ['13pm', null],
  ['', null],
])('the time %s is %s', (typed, time) => {
  expect(parseTime(typed)).toBe(time);
});
