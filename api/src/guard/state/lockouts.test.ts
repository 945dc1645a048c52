import { expect, test } from 'vitest';
import { LockoutState, lockoutFields } from './lockouts';

function savedAfter(change) {
  const stored = lockoutFields.parse({});
  let saved = null;
  change(new LockoutState(stored, { saveState: () => (saved = structuredClone(stored)), touchState() {} }));
  return saved?.lockouts;
}

const daily = { cause: 'dailyLoss', since: 10, until: 90 };
const byEdit = { ...daily, causedBy: 'edit' };

test('a new lockout is saved at once', () => {
  expect(savedAfter((lockouts) => lockouts.impose(daily))).toEqual([daily]);
});

test.each([
  [daily, { ...daily, since: 50, until: 120 }, { ...daily, until: 120 }],
  [byEdit, { ...daily, since: 50 }, daily],
  [daily, { ...byEdit, until: 120 }, { ...daily, until: 120 }],
])('%j and then %j are saved as one', (first, second, merged) => {
  expect(savedAfter((lockouts) => [first, second].forEach((one) => lockouts.impose(one)))).toEqual([merged]);
});
