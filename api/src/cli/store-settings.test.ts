import { expect, test } from 'vitest';
import { readSettings } from './settings';
import { storeSettingsOf } from './store-settings';

test('each store is off until its settings are given', () => {
  expect(storeSettingsOf(readSettings({}))).toEqual({ apple: undefined, google: undefined });
  const settings = readSettings({
    TRG_GOOGLE_PACKAGE_NAME: 'a.b',
    TRG_GOOGLE_SERVICE_ACCOUNT_FILE: 'key.json',
  });
  expect(storeSettingsOf(settings)).toEqual({
    apple: undefined,
    google: { packageName: 'a.b', serviceAccountFile: 'key.json' },
  });
});

test('a store that is half set up stops a live start, naming what is missing', () => {
  expect(() => readSettings({ TRG_APPLE_KEY_ID: 'K' }, { isLive: true })).toThrow(
    'TRG_APPLE_KEY_FILE is not set (needed with TRG_APPLE_KEY_ID)',
  );
});
