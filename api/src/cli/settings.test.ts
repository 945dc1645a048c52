import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { readLiveSettings, readSettings } from './settings';

it('listens on loopback unless told, and takes an empty variable as unset', () => {
  expect(readSettings({ TRG_PORT: ' ', TRG_SCRIPTED: '' })).toMatchObject({
    TRG_HOST: '127.0.0.1',
    TRG_PORT: 8080,
    TRG_SCRIPTED: false,
  });
});

it('reads lists and addresses as people write them', () => {
  expect(
    readSettings({
      TRG_TRUSTED_PROXIES: '10.0.0.0/8, ::1',
      TRG_CORS_ORIGINS: 'https://App.example.com/',
      TRG_PUBLIC_URL: 'https://guard.example.com/',
    }),
  ).toMatchObject({
    TRG_TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
    TRG_CORS_ORIGINS: ['https://app.example.com'],
    TRG_PUBLIC_URL: 'https://guard.example.com',
  });
});

it('names every problem at once, and repeats no value', () => {
  const read = () =>
    readLiveSettings({
      TRG_PORT: 'eighty',
      TRG_ENCRYPTION_KEY: 'hunter2',
      TRG_CORS_ORIGINS: 'nowhere',
      TRG_TRUSTED_PROXIES: '10.0.0.0/99',
    });
  for (const name of [
    'PORT',
    'CORS_ORIGINS',
    'TRUSTED_PROXIES must list',
    'ENCRYPTION_KEY',
    'METAAPI_TOKEN',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
  ]) {
    expect(read).toThrow(`TRG_${name} `);
  }
  expect(read).not.toThrow('hunter2');
});

it('refuses to be live and scripted', () => {
  expect(() => readLiveSettings({ TRG_SCRIPTED: '1' })).toThrow('TRG_SCRIPTED cannot be used with --live');
});

it('has each of its variables in .env.example, and no other', () => {
  const textOf = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');
  const read = (textOf('./settings.ts') + textOf('./store-settings.ts')).match(/TRG_\w+(?=:)/g);
  expect(new Set(textOf('../../../.env.example').match(/TRG_\w+(?==)/g))).toEqual(new Set(read));
});
