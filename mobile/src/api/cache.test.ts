import { WEEK_MS } from '@risk-guardian/core/values';

import { deviceStorage } from '@/storage';

import { keepCacheSaved, queryClient, restoreCache } from './cache';
import { endSession } from './sign-in-state';

const KEY = 'REACT_QUERY_OFFLINE_CACHE';

async function saveAndQuit() {
  const stopSaving = keepCacheSaved();
  queryClient.setQueryData(['answer'], 42);
  await jest.advanceTimersByTimeAsync(5000);
  stopSaving();
  queryClient.clear();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => endSession());

test('saved answers are back at once, and marked to be read again', async () => {
  await saveAndQuit();
  restoreCache();
  expect(queryClient.getQueryState(['answer'])).toMatchObject({ data: 42, isInvalidated: true });
});

test.each([
  ['over a week old', (saved) => JSON.stringify({ ...saved, timestamp: Date.now() - WEEK_MS - 1 })],
  ['from another release', (saved) => JSON.stringify({ ...saved, buster: 'other' })],
  ['cut short', (saved) => JSON.stringify(saved).slice(0, -9)],
])('answers that are %s are left out', async (_, spoil) => {
  await saveAndQuit();
  deviceStorage.setItem(KEY, spoil(JSON.parse(deviceStorage.getItem(KEY))));
  restoreCache();
  expect(queryClient.getQueryData(['answer'])).toBeUndefined();
});

test('signing out erases what a screen saved, even one that has not been loaded', () => {
  deviceStorage.setItem('note-drafts', 'private');
  endSession();
  expect(deviceStorage.getItem('note-drafts')).toBeNull();
});
