import { fakeSocket } from '@/testing/fake-socket';

import { openLink } from './socket';

const lockout = (accountId) => fakeSocket().deliver('lockout', { accountId, lockouts: [] });

async function follow(accountId) {
  const listener = { onEvent: jest.fn(), onGap: jest.fn(), onLink: jest.fn(), onUnauthorized: jest.fn() };
  const link = openLink('token', listener);
  link.follow(accountId);
  await Promise.resolve();
  return { link, ...listener };
}

test('only a skipped number asks for a refetch', async () => {
  const { onGap, onEvent } = await follow('a');
  lockout('a');
  lockout('a');
  expect(onGap).not.toHaveBeenCalled();

  fakeSocket().sequence += 1;
  lockout('a');
  expect(onGap).toHaveBeenCalledTimes(1);
  expect(onEvent).toHaveBeenCalledTimes(3);
});

test('after a lost link it joins again and refetches', async () => {
  const { onGap, onLink } = await follow('a');
  fakeSocket().disconnect();
  fakeSocket().connect();
  expect(onLink.mock.calls).toEqual([[true], [false], [true]]);
  expect(onGap).toHaveBeenCalledTimes(1);
  expect(fakeSocket().sent).toEqual([
    ['join', { accountId: 'a' }],
    ['join', { accountId: 'a' }],
  ]);
});

test('switching account leaves the old room, and drops what still comes from it', async () => {
  const { link, onEvent } = await follow('a');
  link.follow('b');
  lockout('a');
  expect(onEvent).not.toHaveBeenCalled();
  expect(fakeSocket().sent.slice(1)).toEqual([
    ['leave', { accountId: 'a' }],
    ['join', { accountId: 'b' }],
  ]);
});

test('a refused token is reported, and any other refusal is tried again', async () => {
  jest.useFakeTimers();
  const { onUnauthorized, onLink } = await follow('a');
  fakeSocket().refuse('unavailable');
  expect(onLink).toHaveBeenLastCalledWith(false);
  jest.advanceTimersByTime(8000);
  expect(onLink).toHaveBeenLastCalledWith(true);

  fakeSocket().refuse('unauthorized');
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
