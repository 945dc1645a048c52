import { WEEK_MS } from '@risk-guardian/core/values';

import { deviceStorage } from '@/storage';
import olderCache from '@/testing/saved-cache-0.2.0.json';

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
  ['from another release, and unknown to this one', (saved) => JSON.stringify({ ...saved, buster: 'other' })],
  ['cut short', (saved) => JSON.stringify(saved).slice(0, -9)],
])('answers that are %s are left out', async (_, spoil) => {
  await saveAndQuit();
  deviceStorage.setItem(KEY, spoil(JSON.parse(deviceStorage.getItem(KEY))));
  restoreCache();
  expect(queryClient.getQueryData(['answer'])).toBeUndefined();
});

describe('what release 0.2.0 saved', () => {
  const restore = (saved) => {
    deviceStorage.setItem(KEY, JSON.stringify({ ...saved, timestamp: Date.now() }));
    restoreCache();
  };

  test.each(olderCache.clientState.queries)('opens whole: $queryKey.0', ({ queryKey, state }) => {
    restore(olderCache);
    expect(queryClient.getQueryData(queryKey)).toMatchObject(state.data);
  });

  test('gains the fields that are new', () => {
    restore(olderCache);
    expect(queryClient.getQueryData(['/accounts', {}])).toMatchObject({
      accounts: [{ protectionReasons: [], stops: [], rules: { protectiveStops: false } }],
    });
  });

  test('loses only an answer that no longer fits', () => {
    restore(JSON.parse(JSON.stringify(olderCache).replace('"email":', '"address":')));
    expect(queryClient.getQueryData(['/me', {}])).toBeUndefined();
    expect(queryClient.getQueryData(['/accounts', {}])).toBeDefined();
  });
});

test('signing out erases what a screen saved, even one that has not been loaded', () => {
  deviceStorage.setItem('note-drafts', 'private');
  endSession();
  expect(deviceStorage.getItem('note-drafts')).toBeNull();
});
