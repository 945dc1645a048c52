import fc from 'fast-check';
import { expect, test } from 'vitest';
import { identityOf } from './account-row';
import { PasswordVault } from './password-vault';

const vault = new PasswordVault('one key');
const credentials = { platform: 'MT5', server: 'Broker-Demo', login: '1', password: 'secret' } as const;

test('any password comes back as it was sealed, and never seals the same way twice', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (password) => {
    const sealed = vault.seal('account', password);
    expect(vault.unseal('account', sealed)).toBe(password);
    expect(vault.seal('account', password)).not.toBe(sealed);
  });
  fc.assert(property, { seed: 1 });
});

test('a sealed password opens under no other key or account, nor when cut short', () => {
  const sealed = vault.seal('account', 'secret');
  expect(new PasswordVault('another key').unseal('account', sealed)).toBeNull();
  expect(vault.unseal('another account', sealed)).toBeNull();
  expect(vault.unseal('account', sealed.slice(0, 24))).toBeNull();
});

test('a fingerprint depends on the key and on every field', () => {
  const changes = [
    {},
    { platform: 'MT4' },
    { server: 'broker-demo' },
    { login: '2' },
    { password: 'Secret' },
  ] as const;
  const prints = changes.map((change) => vault.fingerprint({ ...credentials, ...change }));
  expect(new Set([...prints, new PasswordVault('another key').fingerprint(credentials)]).size).toBe(6);
});

test('an account’s identity ignores case, spaces and leading zeros', () => {
  expect(identityOf({ server: 'ftmo - SERVER\u00a03', login: '007' })).toBe(
    identityOf({ server: 'FTMO-Server3', login: '7' }),
  );
  expect(identityOf({ server: 'FTMO-Server3', login: '7' })).not.toBe(
    identityOf({ server: 'FTMO-Server2', login: '7' }),
  );
});
