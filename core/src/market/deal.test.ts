import { expect, test } from 'vitest';
import { balanceDealKind } from './deal';

test.each([
  ['', 'cash'],
  ['Initial deposit', 'cash'],
  ['Coffee money for the division', 'cash'],
  ['Swap-free challenge', 'cash'],
  ['Payout less fee', 'cash'],
  ['WITHDRAWAL_FEE adjustment', 'cash'],
  ['Dividend US30', 'charge'],
  ['Dividend adjustment', 'charge'],
  ['US30 div.', 'charge'],
  ['IndexRollover', 'charge'],
  ['swap correction', 'charge'],
  ['Inactivity fees', 'charge'],
  ['Commission #4711', 'commission'],
  ['Balance adjustment', 'adjustment'],
  ['Correction', 'adjustment'],
  ['News profit removal', 'adjustment'],
])('a balance deal with the comment %j is %s', (comment, kind) => {
  expect(balanceDealKind(comment)).toBe(kind);
});
